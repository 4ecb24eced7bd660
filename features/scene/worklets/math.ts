'worklet';

export interface Point {
  x: number;
  y: number;
}

export const FULL_TURN = 2 * Math.PI;

export function clamp(value: number, min: number, max: number): number {
  return value < min ? min : value > max ? max : value;
}

export function lerp(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function mixValues(from: number[], to: number[], fraction: number): number[] {
  return from.map((value, index) => lerp(value, to[index], fraction));
}

/** 0 at `start`, 1 at `end`, and eased between them. `start` may be greater than `end`. */
export function smoothstep(start: number, end: number, value: number): number {
  const fraction = clamp((value - start) / (end - start), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** Exponential approach that gives the same curve at every frame rate. */
export function approachTarget(
  value: number,
  target: number,
  ratePerSecond: number,
  stepSeconds: number,
): number {
  return target + (value - target) * Math.exp(-ratePerSecond * stepSeconds);
}

/** Linear approach that reaches `target` exactly. */
export function moveTowardTarget(value: number, target: number, maxChange: number): number {
  const difference = target - value;
  return Math.abs(difference) <= maxChange ? target : value + Math.sign(difference) * maxChange;
}

export function getDistance(from: Point, to: Point): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function getBearing(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

/** The shortest signed rotation from angle `from` to angle `to`, in radians. */
export function getAngleDifference(from: number, to: number): number {
  return to - from - FULL_TURN * Math.round((to - from) / FULL_TURN);
}

/** `approachTarget` for angles, along the shorter rotation. The result is not wrapped. */
export function approachAngle(
  angle: number,
  targetAngle: number,
  ratePerSecond: number,
  stepSeconds: number,
): number {
  const nearestTarget = angle + getAngleDifference(angle, targetAngle);
  return approachTarget(angle, nearestTarget, ratePerSecond, stepSeconds);
}

export function offsetPoint(origin: Point, angle: number, distance: number): Point {
  return { x: origin.x + Math.cos(angle) * distance, y: origin.y + Math.sin(angle) * distance };
}

export function findNearest<Item extends Point>(items: Item[], point: Point): Item | null {
  let nearest: Item | null = null;
  let nearestDistance = Infinity;
  for (const item of items) {
    const distance = getDistance(point, item);
    if (distance < nearestDistance) {
      nearest = item;
      nearestDistance = distance;
    }
  }
  return nearest;
}
