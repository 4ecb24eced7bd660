'worklet';

import type { SceneRect } from '../../types';
import type { Point } from '../math';

/** One edge of the convex polygon of water. Its unit normal points into the water. */
export interface ShoreEdge {
  normalX: number;
  normalY: number;
  offset: number;
}

/** The legs of the right triangle that each bank sprite fills, at bank scale 1. */
const BANK_SIZES = {
  topLeft: { width: 200, height: 230 },
  bottomRight: { width: 220, height: 300 },
  bottomLeft: { width: 130, height: 110 },
};

/** The water continues past the window, so a swimmer may be cropped by this much. */
const WINDOW_OVERSCAN = 24;

/** The water lies to the right of the line from `start` to `end`, with y pointing down. */
function createEdge(start: Point, end: Point): ShoreEdge {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const normalX = (start.y - end.y) / length;
  const normalY = (end.x - start.x) / length;
  return { normalX, normalY, offset: -(normalX * start.x + normalY * start.y) };
}

export function createShoreline(width: number, height: number, bankScale: number): ShoreEdge[] {
  const { topLeft, bottomRight, bottomLeft } = BANK_SIZES;
  return [
    { normalX: 1, normalY: 0, offset: WINDOW_OVERSCAN },
    { normalX: 0, normalY: 1, offset: WINDOW_OVERSCAN },
    { normalX: -1, normalY: 0, offset: width + WINDOW_OVERSCAN },
    { normalX: 0, normalY: -1, offset: height + WINDOW_OVERSCAN },
    createEdge({ x: 0, y: topLeft.height * bankScale }, { x: topLeft.width * bankScale, y: 0 }),
    createEdge(
      { x: width, y: height - bottomRight.height * bankScale },
      { x: width - bottomRight.width * bankScale, y: height },
    ),
    createEdge(
      { x: bottomLeft.width * bankScale, y: height },
      { x: 0, y: height - bottomLeft.height * bankScale },
    ),
  ];
}

/** The signed distance from `edge` to `point`. Negative on land. */
export function getEdgeDistance(edge: ShoreEdge, point: Point): number {
  return edge.normalX * point.x + edge.normalY * point.y + edge.offset;
}

/** The distance from `point` to the nearest shore. Negative on land. */
export function getShoreDistance(shoreline: ShoreEdge[], point: Point): number {
  let nearestDistance = Infinity;
  for (let index = 0; index < shoreline.length; index++) {
    const edge = shoreline[index];
    const distance = getEdgeDistance(edge, point);
    if (distance < nearestDistance) nearestDistance = distance;
  }
  return nearestDistance;
}

/** Moves `point` out of every edge that it is within `margin` of. */
export function confineToWater(shoreline: ShoreEdge[], point: Point, margin: number): void {
  for (let index = 0; index < shoreline.length; index++) {
    const edge = shoreline[index];
    const overlap = margin - getEdgeDistance(edge, point);
    if (overlap <= 0) continue;
    point.x += edge.normalX * overlap;
    point.y += edge.normalY * overlap;
  }
}

/** The distance from `point` to a panel that reaches the bottom edge. Negative under it. */
export function getPanelDistance(panel: SceneRect, point: Point): number {
  return Math.max(panel.y - point.y, panel.x - point.x, point.x - panel.x - panel.width);
}
