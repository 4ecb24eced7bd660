export type Range = readonly [start: number, end: number];

export function interpolateLinear([start, end]: Range, fraction: number): number {
  return start + (end - start) * fraction;
}

export function interpolateLog([start, end]: Range, fraction: number): number {
  return start * (end / start) ** fraction;
}

/** Rises from 0 to 1 with zero slope at both ends; `fraction` is clamped to [0, 1]. */
export function calculateSmoothStep(fraction: number): number {
  const clamped = Math.min(1, Math.max(0, fraction));
  return clamped * clamped * (3 - 2 * clamped);
}
