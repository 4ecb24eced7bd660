import { clamp, lerp, parseSymmetricOutline, type Point } from '../../toolkit';

/** Coordinates are in koi units, with the snout at the left and the spine on the x axis. */
export const BODY_OUTLINE = parseSymmetricOutline(
  '6,0 7,4 11,8.2 19,12.8 30,16.6 44,19.4 62,21 82,20.4 102,17.8 122,13.8 140,9.8 155,6.9 166,5.6 173,4.2 176,0',
);
export const BODY_LENGTH = 177;
export const BODY_HALF_WIDTH = 22;
const MIN_HALF_WIDTH = 0.5;

const LOWER_EDGE: readonly Point[] = BODY_OUTLINE.slice(0, Math.ceil(BODY_OUTLINE.length / 2));

export function getHalfWidth(x: number): number {
  const index = LOWER_EDGE.findIndex(([edgeX]) => edgeX > x);
  if (index < 1) return MIN_HALF_WIDTH;
  const [[fromX, fromY], [toX, toY]] = [LOWER_EDGE[index - 1], LOWER_EDGE[index]];
  return Math.max(MIN_HALF_WIDTH, lerp(fromY, toY, clamp((x - fromX) / (toX - fromX))));
}
