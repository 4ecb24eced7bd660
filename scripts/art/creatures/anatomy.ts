import type { Canvas } from 'canvaskit-wasm';

import {
  createEllipse,
  createTaperedOutline,
  fillShape,
  fillWatercolor,
  type HexColor,
  type PaintContext,
  type PaintOptions,
  parseCurve,
  type Point,
  type Polyline,
  type WatercolorStyle,
  withTransform,
} from '../toolkit';

/** Multiples of the pupil's radius. */
const EYE_PROPORTIONS = { irisScale: 1.3, glintScale: 0.28, glintOffset: 0.3 };
const EYE_COLOR = '#17141A';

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
  const { irisScale, glintScale, glintOffset } = EYE_PROPORTIONS;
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

/** Fills a tapered stroke along the curve through the points of `notation`. */
export function paintStripe(
  canvas: Canvas,
  notation: string,
  widths: readonly number[],
  color: HexColor,
  options?: PaintOptions,
): void {
  fillShape(canvas, createTaperedOutline(parseCurve(notation), widths), color, options);
}
