import { clamp, createRange, FULL_TURN, interpolateCatmullRom, lerp } from './math';

export type Point = readonly [x: number, y: number];
/** A dense list of points. Fills close it and strokes leave it open. */
export type Polyline = readonly Point[];

/** Applied in the order scale, rotation, position. Angles are clockwise radians from +x. */
export interface Transform {
  position?: Point;
  rotation?: number;
  scale?: number | Point;
}

const SAMPLES_PER_SEGMENT = 10;
/** The direction of shadows in radians. The light is at the upper left of every image. */
const SHADOW_ANGLE = 1;

export function movePoint([x, y]: Point, angle: number, distance: number): Point {
  return [x + Math.cos(angle) * distance, y + Math.sin(angle) * distance];
}

/** Moves `point` along SHADOW_ANGLE. A negative `distance` moves it toward the light. */
export function moveFromLight(point: Point, distance: number): Point {
  return movePoint(point, SHADOW_ANGLE, distance);
}

export function lerpPoint(from: Point, to: Point, fraction: number): Point {
  return [lerp(from[0], to[0], fraction), lerp(from[1], to[1], fraction)];
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function getAngle(from: Point, to: Point): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0]);
}

export function getScaleFactors(scale: Transform['scale'] = 1): Point {
  return typeof scale === 'number' ? [scale, scale] : scale;
}

export function transformPoints(points: Polyline, transform: Transform): Point[] {
  const { position = [0, 0], rotation = 0 } = transform;
  const [scaleX, scaleY] = getScaleFactors(transform.scale);
  const [cosine, sine] = [Math.cos(rotation), Math.sin(rotation)];
  return points.map(([x, y]) => [
    position[0] + x * scaleX * cosine - y * scaleY * sine,
    position[1] + x * scaleX * sine + y * scaleY * cosine,
  ]);
}

export function mirrorAcrossXAxis(points: Polyline): Point[] {
  return transformPoints(points, { scale: [1, -1] });
}

export function mirrorAcrossYAxis(points: Polyline): Point[] {
  return transformPoints(points, { scale: [-1, 1] });
}

function sampleSpline(points: Polyline, isClosed: boolean): Point[] {
  const count = points.length;
  const getControlPoint = (index: number): Point =>
    points[isClosed ? (index + count) % count : clamp(index, 0, count - 1)];
  const sampleCount = (isClosed ? count : count - 1) * SAMPLES_PER_SEGMENT + 1;
  return Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const position = sampleIndex / SAMPLES_PER_SEGMENT;
    const index = Math.floor(position);
    const neighbors = [-1, 0, 1, 2].map((offset) => getControlPoint(index + offset));
    const interpolateAxis = (axis: 0 | 1): number =>
      interpolateCatmullRom(
        neighbors.map((point) => point[axis]),
        position - index,
      );
    return [interpolateAxis(0), interpolateAxis(1)];
  });
}

/** An open Catmull-Rom spline through `points`. Concatenate two to get a sharp corner. */
export function createSpline(points: Polyline): Point[] {
  return sampleSpline(points, false);
}

export function createClosedSpline(points: Polyline): Point[] {
  return sampleSpline(points, true);
}

/** Returns the position and tangent angle at `fraction` in [0, 1] of the line's points. */
export function samplePolyline(line: Polyline, fraction: number): { point: Point; angle: number } {
  const position = clamp(fraction) * (line.length - 1);
  const index = Math.min(Math.floor(position), line.length - 2);
  return {
    point: lerpPoint(line[index], line[index + 1], position - index),
    angle: getAngle(line[index], line[index + 1]),
  };
}

/** A circular arc that leaves `start` at `angle` and turns by `bend` radians over `length`. */
export function createArc(start: Point, angle: number, length: number, bend = 0): Point[] {
  const stepCount = 2 * SAMPLES_PER_SEGMENT;
  const points = [start];
  for (let step = 0; step < stepCount; step++) {
    const heading = angle + (bend * (step + 0.5)) / stepCount;
    points.push(movePoint(points[step], heading, length / stepCount));
  }
  return points;
}

/** Returns `count` points of a circle, from `startAngle` to `endAngle`, both included. */
export function sampleCircle(
  center: Point,
  radius: number,
  count: number,
  startAngle = 0,
  endAngle = FULL_TURN,
): Point[] {
  return createRange(count, startAngle, endAngle).map((angle) => movePoint(center, angle, radius));
}
