import type { Canvas } from 'canvaskit-wasm';

import {
  createClosedSpline,
  createRange,
  createSpline,
  createTaperedOutline,
  fillShape,
  fillWatercolor,
  type HexColor,
  movePoint,
  type PaintContext,
  type Point,
  type Polyline,
  samplePolyline,
  type SpriteDefinition,
  transformPoints,
  type WatercolorStyle,
  withTransform,
  FULL_TURN,
} from '../toolkit';

const ELLIPSE_POINT_COUNT = 40;
const CAP_POINT_COUNT = 9;
const EYE_COLOR = '#17141A';

/** Parses comma-separated tuples divided by spaces, as in the `points` attribute of SVG. */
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

export function mirrorPoints(points: Polyline): Point[] {
  return transformPoints(points, { scale: [1, -1] });
}

/** Completes an outline from its lower half, whose first and last points lie on the x axis. */
export function parseSymmetricOutline(notation: string): Point[] {
  const half = parsePoints(notation);
  return createClosedSpline([...half, ...mirrorPoints(half.slice(1, -1)).reverse()]);
}

export function createEllipse(center: Point, radius: Point, rotation = 0): Point[] {
  const circle = createRange(ELLIPSE_POINT_COUNT, 0, FULL_TURN).map((angle) =>
    movePoint([0, 0], angle, 1),
  );
  return transformPoints(circle, { position: center, scale: radius, rotation });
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

/** Runs `draw` as given and again mirrored across the x axis. */
export function paintBothSides(canvas: Canvas, draw: () => void): void {
  [-1, 1].forEach((side) => withTransform(canvas, { scale: [1, side] }, draw));
}

export interface BodyPartStyle extends WatercolorStyle {
  /** Cast onto the parts below, and never onto the background. */
  shadow?: { color: HexColor; blur: number };
}

export function paintBodyPart(
  context: PaintContext,
  outline: Polyline,
  style: BodyPartStyle,
): void {
  if (style.shadow) {
    fillShape(context.canvas, outline, style.shadow.color, {
      blur: style.shadow.blur,
      blendMode: 'SrcATop',
    });
  }
  fillWatercolor(context, outline, { outlineWidth: 0.25, texture: 0.35, textureSize: 8, ...style });
}

/** A soft elliptical wash over what is already painted: a highlight, a blush or a shade. */
export function paintGlaze(canvas: Canvas, center: Point, radius: Point, color: HexColor): void {
  const blur = Math.min(...radius) / 2;
  fillShape(canvas, createEllipse(center, radius), color, { blur, blendMode: 'SrcATop' });
}

interface Eye {
  center: Point;
  radius: Point;
  rotation?: number;
  irisColor: HexColor;
}

export function paintEye(canvas: Canvas, { center, radius, rotation, irisColor }: Eye): void {
  const [irisScale, glintScale, glintOffset] = [1.3, 0.28, 0.3];
  withTransform(canvas, { position: center, rotation, scale: radius }, () => {
    fillShape(canvas, createEllipse([0, 0], [irisScale, irisScale]), irisColor);
    fillShape(canvas, createEllipse([0, 0], [1, 1]), EYE_COLOR);
    fillShape(
      canvas,
      createEllipse([glintOffset, -glintOffset], [glintScale, glintScale]),
      '#FFFFFFE6',
    );
  });
}

/** Defines a sprite whose `paint` function draws with the origin at the anchor. */
export function defineAnchoredSprite(definition: SpriteDefinition): SpriteDefinition {
  const anchor = definition.anchor ?? [definition.width / 2, definition.height / 2];
  return {
    ...definition,
    paint: (context) =>
      withTransform(context.canvas, { position: anchor }, () => definition.paint(context)),
  };
}
