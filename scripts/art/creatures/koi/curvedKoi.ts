import type { Canvas } from 'canvaskit-wasm';

import type { KoiPainter } from './paintKoi';
import {
  createRange,
  getCanvasKit,
  movePoint,
  parsePoints,
  type Point,
  type Polyline,
  renderImage,
  samplePolyline,
  sampleProfile,
  toRadians,
  type Transform,
  withPaint,
  withTransform,
} from '../../toolkit';

export interface KoiPose extends Transform {
  /** The direction of the spine at even steps from snout to tail. */
  headingDegrees: readonly number[];
  /** How far the paired fins swing out from the body, on the -y side and on the +y side. */
  finSpreadDegrees: readonly [number, number];
}

const JOINT_COUNT = 120;
const COLUMN_COUNT = 13;
/** Texels of the straight koi per output pixel. Above 2, bilinear sampling aliases. */
const OVERSAMPLING = 1.5;

/** Returns the spine's joints, centered on their bounds. */
function createSpine(length: number, headingDegrees: readonly number[]): Point[] {
  const joints: Point[] = [[0, 0]];
  createRange(JOINT_COUNT - 1).forEach((fraction, index) => {
    const heading = toRadians(sampleProfile(headingDegrees, fraction));
    joints.push(movePoint(joints[index], heading, length / (JOINT_COUNT - 1)));
  });
  const [centerX, centerY] = [0, 1].map((axis) => {
    const values = joints.map((joint) => joint[axis]);
    return (Math.min(...values) + Math.max(...values)) / 2;
  });
  return joints.map(([x, y]) => [x - centerX, y - centerY]);
}

function offsetFromSpine(spine: Polyline, fraction: number, offset: number): Point {
  const { point, angle } = samplePolyline(spine, fraction);
  return movePoint(point, angle + Math.PI / 2, offset);
}

function createGridIndices(): number[] {
  return Array.from({ length: (JOINT_COUNT - 1) * COLUMN_COUNT }, (_, index) => index)
    .filter((index) => (index + 1) % COLUMN_COUNT !== 0)
    .flatMap((index) => [
      index,
      index + 1,
      index + COLUMN_COUNT,
      index + 1,
      index + COLUMN_COUNT + 1,
      index + COLUMN_COUNT,
    ]);
}

/** Paired fins are rigid, since the mesh would stretch the outer one and compress the inner. */
function paintPairedFins(
  canvas: Canvas,
  painter: KoiPainter,
  spine: Polyline,
  pose: KoiPose,
): void {
  const [length] = painter.fins.size;
  for (const fin of painter.fins.paired) {
    const [rootX, rootY] = parsePoints(fin.guides[1])[0];
    const heading = samplePolyline(spine, rootX / length).angle;
    for (const [index, side] of [-1, 1].entries()) {
      const rotation = heading + side * toRadians(pose.finSpreadDegrees[index]);
      const position = offsetFromSpine(spine, rootX / length, side * rootY);
      withTransform(canvas, { position, rotation, scale: [1, side] }, () => {
        canvas.translate(-rootX, -rootY);
        painter.paintPairedFin(canvas, fin);
      });
    }
  }
}

function paintBentTrunk(canvas: Canvas, painter: KoiPainter, spine: Polyline): void {
  const [scaleX, , , skewY] = canvas.getTotalMatrix();
  const pixelsPerUnit = OVERSAMPLING * Math.hypot(scaleX, skewY);
  const { BlendMode, FilterMode, MakeVertices, MipmapMode, TileMode, VertexMode } = getCanvasKit();
  const [width, height] = painter.fins.size.map((units) => Math.round(units * pixelsPerUnit));
  const image = renderImage(width, height, (straightCanvas) =>
    withTransform(straightCanvas, { position: [0, height / 2], scale: pixelsPerUnit }, () =>
      painter.paintTrunk(straightCanvas),
    ),
  );
  const grid = createRange(JOINT_COUNT).flatMap((lengthFraction) =>
    createRange(COLUMN_COUNT).map((widthFraction) => ({ lengthFraction, widthFraction })),
  );
  const positions = grid.flatMap(({ lengthFraction, widthFraction }) =>
    offsetFromSpine(spine, lengthFraction, ((widthFraction - 0.5) * height) / pixelsPerUnit),
  );
  const textureCoordinates = grid.flatMap(({ lengthFraction, widthFraction }) => [
    lengthFraction * width,
    widthFraction * height,
  ]);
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
  withPaint(shader, {}, (paint) => canvas.drawVertices(vertices, BlendMode.SrcOver, paint));
  vertices.delete();
  image.delete();
}

/** Paints a koi bent along `pose.headingDegrees`, with its spine centered on `pose.position`. */
export function paintCurvedKoi(canvas: Canvas, painter: KoiPainter, pose: KoiPose): void {
  const spine = createSpine(painter.fins.size[0], pose.headingDegrees);
  withTransform(canvas, pose, () => {
    paintPairedFins(canvas, painter, spine, pose);
    paintBentTrunk(canvas, painter, spine);
  });
}
