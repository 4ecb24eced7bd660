import {
  createClosedSpline,
  mirrorAcrossYAxis,
  movePoint,
  type Point,
  type Polyline,
  sampleCircle,
  samplePolyline,
  transformPoints,
} from './geometry';
import { createRange, FULL_TURN, sampleProfile } from './math';
import type { Random } from './random';

const ELLIPSE_POINT_COUNT = 40;
const CAP_POINT_COUNT = 9;

export function createEllipse(center: Point, radius: Point, rotation = 0): Point[] {
  const circle = sampleCircle([0, 0], 1, ELLIPSE_POINT_COUNT);
  return transformPoints(circle, { position: center, scale: radius, rotation });
}

/** Completes an outline from its right half, which runs from top to bottom. */
export function createSymmetricOutline(rightHalf: Polyline): Point[] {
  return [...rightHalf, ...mirrorAcrossYAxis(rightHalf).reverse()];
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

/** A tapered outline along `spine` with a round cap at each end. */
export function createLimbOutline(spine: Polyline, widths: readonly number[]): Point[] {
  const sides = createTaperedOutline(spine, widths);
  const createCap = (fraction: number, width: number, direction: number): Point[] => {
    const { point, angle } = samplePolyline(spine, fraction);
    return createRange(CAP_POINT_COUNT, -Math.PI / 2, Math.PI / 2).map((offset) =>
      movePoint(point, angle + direction + offset, width / 2),
    );
  };
  return [
    ...sides.slice(0, spine.length),
    ...createCap(1, widths[widths.length - 1], 0),
    ...sides.slice(spine.length),
    ...createCap(0, widths[0], Math.PI),
  ];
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
