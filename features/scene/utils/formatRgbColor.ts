/** Formats red, green and blue `channels` from 0 to 1 as a style color. */
export function formatRgbColor(channels: number[]): string {
  return `rgb(${channels.map((channel) => Math.round(255 * channel)).join(', ')})`;
}
