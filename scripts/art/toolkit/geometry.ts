import { clamp, FULL_TURN, interpolateCatmullRom, lerp, sampleProfile } from './math';
import type { Random } from './random';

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
/** The light is at the upper left of every picture. */
const SHADOW_ANGLE = 1;

export function movePoint([x, y]: Point, angle: number, distance: number): Point {
  return [x + Math.cos(angle) * distance, y + Math.sin(angle) * distance];
}

/** Moves `point` the way shadows fall. A negative `distance` moves it toward the light. */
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

/** The outline of a stroke along `spine` whose full width passes smoothly through `widths`. */
export function createTaperedOutline(spine: Polyline, widths: readonly number[]): Point[] {
  const createSide = (side: number): Point[] =>
    spine.map((point, index) => {
      const fraction = index / (spine.length - 1);
      const halfWidth = Math.max(0, sampleProfile(widths, fraction)) / 2;
      const normal = samplePolyline(spine, fraction).angle + (side * Math.PI) / 2;
      return movePoint(point, normal, halfWidth);
    });
  return [...createSide(-1), ...createSide(1).reverse()];
}

interface BlobOptions {
  center: Point;
  radius: number | Point;
  rotation?: number;
  /** The largest change of radius, as a fraction of it. */
  irregularity?: number;
  pointCount?: number;
}

/** An irregular ellipse. */
export function createBlob(random: Random, options: BlobOptions): Point[] {
  const { center, radius, rotation, irregularity = 0.12, pointCount = 8 } = options;
  const points = Array.from({ length: pointCount }, (_, index) =>
    movePoint([0, 0], (index / pointCount) * FULL_TURN, 1 + random.jitter(irregularity)),
  );
  return createClosedSpline(transformPoints(points, { position: center, rotation, scale: radius }));
}
