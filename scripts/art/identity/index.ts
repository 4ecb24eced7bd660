import type { Canvas } from 'canvaskit-wasm';

import { fillCanvas, type ImageJob, withTransform } from '../toolkit';
import { EMBLEM_SIZE, paintCutout, paintForeground, paintStencil, paintWater } from './emblem';

interface Icon {
  name: string;
  pixelSize: number;
  /** The fraction of the image's width that the emblem's square takes. */
  scale: number;
  paint(canvas: Canvas): void;
}

const IOS = { pixelSize: 1024, scale: 1 };
/** A layer is 108 dp, or 432 pixels at the highest density. Only a circle of 66 dp always shows. */
const ADAPTIVE = { pixelSize: 432, scale: 0.6 };

function paintLightIcon(canvas: Canvas): void {
  paintWater(canvas);
  paintForeground(canvas);
}

function paintTintedIcon(canvas: Canvas): void {
  fillCanvas(canvas, '#000000');
  paintCutout(canvas);
  fillCanvas(canvas, '#000000', { blendMode: 'Saturation' });
}

const ICONS: Icon[] = [
  { name: 'icon-light', ...IOS, paint: paintLightIcon },
  { name: 'icon-dark', ...IOS, paint: paintCutout },
  { name: 'icon-tinted', ...IOS, paint: paintTintedIcon },
  { name: 'adaptive-foreground', ...ADAPTIVE, paint: paintForeground },
  { name: 'adaptive-background', ...ADAPTIVE, paint: paintWater },
  { name: 'adaptive-monochrome', ...ADAPTIVE, paint: paintStencil },
  { name: 'notification', pixelSize: 96, scale: 1.1, paint: paintStencil },
  { name: 'splash', pixelSize: 600, scale: 0.92, paint: paintCutout },
];

export const IDENTITY_IMAGES: ImageJob[] = ICONS.map(({ name, pixelSize, scale, paint }) => ({
  outputPath: `assets/icons/${name}.png`,
  width: pixelSize,
  height: pixelSize,
  pixelsPerPoint: 1,
  grain: 0,
  paint: ({ canvas }) =>
    withTransform(
      canvas,
      { position: [pixelSize / 2, pixelSize / 2], scale: (scale * pixelSize) / EMBLEM_SIZE },
      () => paint(canvas),
    ),
}));
