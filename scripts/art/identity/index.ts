import type { Canvas } from 'canvaskit-wasm';

import {
  fillCanvas,
  getCanvasKit,
  type ImageJob,
  type PaintContext,
  withTransform,
} from '../toolkit';
import { EMBLEM_SIZE, paintEmblem, paintEmblemKoi, paintWater } from './emblem';

interface Icon {
  name: string;
  pixelSize: number;
  /** The fraction of the image's width that the emblem's square takes. */
  scale: number;
  paint(context: PaintContext): void;
}

const FULL_RIPPLES = [12, 27, 46, 70, 98];
const INNER_RIPPLES = [12, 27, 46];
/** Android shows the middle 72 of a layer's 108 dp, and guarantees a circle of 66 dp. */
const ADAPTIVE_SCALE = 0.58;
const LUMINANCE_ROW = [0.2, 0.7, 0.1, 0, 0];
const GRAYSCALE_MATRIX = [...LUMINANCE_ROW, ...LUMINANCE_ROW, ...LUMINANCE_ROW, 0, 0, 0, 1, 0];
const WHITE_ROW = [0, 0, 0, 0, 1];
/** White, with the red patches cut out by their low green channel. */
const STENCIL_MATRIX = [...WHITE_ROW, ...WHITE_ROW, ...WHITE_ROW, 0, 4, 0, 3, -4];

function withColorMatrix(canvas: Canvas, matrix: number[], draw: () => void): void {
  const { ColorFilter, Paint } = getCanvasKit();
  const paint = new Paint();
  const filter = ColorFilter.MakeMatrix(matrix);
  paint.setColorFilter(filter);
  canvas.saveLayer(paint);
  draw();
  canvas.restore();
  paint.delete();
  filter.delete();
}

function paintLightIcon(context: PaintContext): void {
  paintWater(context);
  paintEmblem(context.canvas, FULL_RIPPLES);
}

function paintTintedIcon({ canvas }: PaintContext): void {
  fillCanvas(canvas, '#000000');
  withColorMatrix(canvas, GRAYSCALE_MATRIX, () => paintEmblem(canvas, INNER_RIPPLES));
}

function paintCutout({ canvas }: PaintContext): void {
  paintEmblem(canvas, INNER_RIPPLES);
}

function paintStencil({ canvas }: PaintContext): void {
  withColorMatrix(canvas, STENCIL_MATRIX, () => paintEmblemKoi(canvas));
}

const ICONS: Icon[] = [
  { name: 'icon-light', pixelSize: 1024, scale: 1, paint: paintLightIcon },
  { name: 'icon-dark', pixelSize: 1024, scale: 1, paint: paintCutout },
  { name: 'icon-tinted', pixelSize: 1024, scale: 1, paint: paintTintedIcon },
  { name: 'adaptive-foreground', pixelSize: 432, scale: ADAPTIVE_SCALE, paint: paintCutout },
  { name: 'adaptive-background', pixelSize: 432, scale: ADAPTIVE_SCALE, paint: paintWater },
  { name: 'adaptive-monochrome', pixelSize: 432, scale: ADAPTIVE_SCALE, paint: paintStencil },
  { name: 'notification', pixelSize: 96, scale: 1.05, paint: paintStencil },
  { name: 'splash', pixelSize: 600, scale: 0.9, paint: paintCutout },
];

export const IDENTITY_IMAGES: ImageJob[] = ICONS.map(({ name, pixelSize, scale, paint }) => ({
  outputPath: `assets/icons/${name}.png`,
  width: pixelSize,
  height: pixelSize,
  pixelsPerPoint: 1,
  grain: 0,
  paint: (context) =>
    withTransform(
      context.canvas,
      { position: [pixelSize / 2, pixelSize / 2], scale: (scale * pixelSize) / EMBLEM_SIZE },
      () => paint(context),
    ),
}));
