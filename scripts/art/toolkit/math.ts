export const FULL_TURN = Math.PI * 2;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function lerp(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function clamp(value: number, min = 0, max = 1): number {
  return Math.min(max, Math.max(min, value));
}

/** Eases from 0 at `start` to 1 at `end`. `start` may be greater than `end`. */
export function smoothstep(start: number, end: number, value: number): number {
  const fraction = clamp((value - start) / (end - start));
  return fraction * fraction * (3 - 2 * fraction);
}

/** Returns `count` evenly spaced values from `start` to `end`, both included. */
export function createRange(count: number, start = 0, end = 1): number[] {
  return Array.from({ length: count }, (_, index) =>
    lerp(start, end, count === 1 ? 0.5 : index / (count - 1)),
  );
}

/** Returns `count` angles that divide a full turn evenly, starting at `startAngle`. */
export function createRingAngles(count: number, startAngle = 0): number[] {
  return createRange(count, startAngle, startAngle + FULL_TURN * (1 - 1 / count));
}

/** Evaluates the Catmull-Rom segment between the two middle values. */
export function interpolateCatmullRom(
  [before, from, to, after]: readonly number[],
  fraction: number,
): number {
  const quadratic = 2 * before - 5 * from + 4 * to - after;
  const cubic = 3 * (from - to) + after - before;
  return from + 0.5 * fraction * (to - before + fraction * (quadratic + fraction * cubic));
}

/** Samples a smooth curve through evenly spaced `values` at `fraction` in [0, 1]. */
export function sampleProfile(values: readonly number[], fraction: number): number {
  const lastIndex = values.length - 1;
  const position = clamp(fraction) * lastIndex;
  const index = Math.floor(position);
  const neighbors = [-1, 0, 1, 2].map((offset) => values[clamp(index + offset, 0, lastIndex)]);
  return interpolateCatmullRom(neighbors, position - index);
}
