import type { Canvas } from 'canvaskit-wasm';

import { paintKoi } from './paintKoi';
import type { KoiVariety } from './varieties';
import {
  createRange,
  getCanvasKit,
  movePoint,
  type Point,
  renderImage,
  sampleProfile,
  toRadians,
  withPaint,
  withTransform,
  type Transform,
} from '../../toolkit';

export interface KoiPose extends Transform {
  /** The direction of the spine at even steps from snout to tail. */
  headingDegrees: readonly number[];
  /** Resolution of the straight painting. Keep it near that of the result. */
  pixelsPerUnit: number;
}

const JOINT_COUNT = 120;
const LANE_COUNT = 13;

/** Returns the spine's joints, centered on their bounds. */
function createSpine(
  length: number,
  headingDegrees: readonly number[],
): { point: Point; angle: number }[] {
  let point: Point = [0, 0];
  const joints = createRange(JOINT_COUNT).map((fraction) => {
    const joint = { point, angle: toRadians(sampleProfile(headingDegrees, fraction)) };
    point = movePoint(point, joint.angle, length / (JOINT_COUNT - 1));
    return joint;
  });
  const [centerX, centerY] = [0, 1].map((axis) => {
    const values = joints.map((joint) => joint.point[axis]);
    return (Math.min(...values) + Math.max(...values)) / 2;
  });
  return joints.map(({ point: [x, y], angle }) => ({ point: [x - centerX, y - centerY], angle }));
}

function createGridIndices(): number[] {
  return Array.from({ length: (JOINT_COUNT - 1) * LANE_COUNT }, (_, index) => index)
    .filter((index) => (index + 1) % LANE_COUNT !== 0)
    .flatMap((index) => [
      index,
      index + 1,
      index + LANE_COUNT,
      index + 1,
      index + LANE_COUNT + 1,
      index + LANE_COUNT,
    ]);
}

/** Paints a koi bent along `pose.headingDegrees`, centered on `pose.position`. */
export function paintCurvedKoi(canvas: Canvas, variety: KoiVariety, pose: KoiPose): void {
  const { BlendMode, FilterMode, MakeVertices, MipmapMode, TileMode, VertexMode } = getCanvasKit();
  const [length, span] = variety.fins.size;
  const [width, height] = [length, span].map((units) => Math.round(units * pose.pixelsPerUnit));
  const image = renderImage(width, height, (straightCanvas) =>
    withTransform(straightCanvas, { position: [0, height / 2], scale: pose.pixelsPerUnit }, () =>
      paintKoi(straightCanvas, variety),
    ),
  );
  const lanes = createRange(LANE_COUNT);
  const positions = createSpine(length, pose.headingDegrees).flatMap(({ point, angle }) =>
    lanes.flatMap((lane) => movePoint(point, angle + Math.PI / 2, (lane - 0.5) * span)),
  );
  const textureCoordinates = createRange(JOINT_COUNT, 0, width).flatMap((x) =>
    lanes.flatMap((lane) => [x, lane * height]),
  );
  const vertices = MakeVertices(
    VertexMode.Triangles,
    positions,
    textureCoordinates,
    null,
    createGridIndices(),
  );
  const shader = image.makeShaderOptions(
    TileMode.Decal,
    TileMode.Decal,
    FilterMode.Linear,
    MipmapMode.None,
  );
  withTransform(canvas, pose, () =>
    withPaint(shader, {}, (paint) => canvas.drawVertices(vertices, BlendMode.SrcOver, paint)),
  );
  vertices.delete();
  image.delete();
}
