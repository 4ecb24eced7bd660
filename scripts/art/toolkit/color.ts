import { clamp, createRange, lerp } from './math';

/** `#RRGGBB` or `#RRGGBBAA`. */
export type HexColor = string;

/** Returns red, green, blue and alpha in [0, 1]. */
export function parseColor(color: HexColor): number[] {
  if (!/^#([0-9a-f]{2}){3,4}$/i.test(color)) {
    throw new Error(`Expected color as #RRGGBB or #RRGGBBAA, received "${color}".`);
  }
  const digits = color.padEnd(9, 'f');
  return [1, 3, 5, 7].map((index) => parseInt(digits.slice(index, index + 2), 16) / 255);
}

function formatColor(channels: number[]): HexColor {
  const bytes = channels.map((channel) => Math.round(clamp(channel) * 255));
  return `#${Buffer.from(bytes).toString('hex')}`;
}

/** Interpolates parsed colors. A `fraction` outside [0, 1] extrapolates. */
export function lerpChannels(
  from: readonly number[],
  to: readonly number[],
  fraction: number,
): number[] {
  return from.map((value, index) => lerp(value, to[index], fraction));
}

export function mixColors(from: HexColor, to: HexColor, fraction: number): HexColor {
  return formatColor(lerpChannels(parseColor(from), parseColor(to), fraction));
}

export function replaceAlpha(color: HexColor, alpha: number): HexColor {
  return formatColor([...parseColor(color).slice(0, 3), alpha]);
}

/** Samples evenly spaced `colors` at `fraction` in [0, 1]. */
export function sampleColors(colors: readonly HexColor[], fraction: number): HexColor {
  const position = clamp(fraction) * (colors.length - 1);
  const index = Math.min(Math.floor(position), colors.length - 2);
  return mixColors(colors[index], colors[index + 1], position - index);
}

const RAMP_SIZE = 512;

/** A lookup table of `sampleColors` that returns parsed channels, for per-pixel use. */
export function createColorRamp(colors: readonly HexColor[]): (fraction: number) => number[] {
  const table = createRange(RAMP_SIZE).map((fraction) =>
    parseColor(sampleColors(colors, fraction)),
  );
  return (fraction) => table[Math.round(clamp(fraction) * (RAMP_SIZE - 1))];
}
