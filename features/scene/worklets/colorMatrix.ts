'worklet';

/** The weights of red, green and blue in one output channel, then its offset. */
type ChannelMix = [number, number, number, number];

export function createColorMatrix(red: ChannelMix, green: ChannelMix, blue: ChannelMix): number[] {
  const colorRows = [red, green, blue].flatMap((mix) => [mix[0], mix[1], mix[2], 0, mix[3]]);
  return colorRows.concat([0, 0, 0, 1, 0]);
}

export const IDENTITY_MATRIX = createColorMatrix([1, 0, 0, 0], [0, 1, 0, 0], [0, 0, 1, 0]);
