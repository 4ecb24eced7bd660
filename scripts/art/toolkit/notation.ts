import { createClosedSpline, createSpline, mirrorAcrossXAxis, type Point } from './geometry';

/** Parses space-separated tuples of comma-separated numbers, like SVG's `points` attribute. */
export function parseTuples(notation: string): number[][] {
  return notation.split(' ').map((tuple) => tuple.split(',').map(Number));
}

export function parsePoints(notation: string): Point[] {
  return parseTuples(notation).map(([x, y]) => [x, y]);
}

export function parseCurve(notation: string): Point[] {
  return createSpline(parsePoints(notation));
}

export function parseOutline(notation: string): Point[] {
  return createClosedSpline(parsePoints(notation));
}

/** Completes an outline from its lower half, whose first and last points lie on the x axis. */
export function parseSymmetricOutline(notation: string): Point[] {
  const half = parsePoints(notation);
  return createClosedSpline([...half, ...mirrorAcrossXAxis(half.slice(1, -1)).reverse()]);
}
