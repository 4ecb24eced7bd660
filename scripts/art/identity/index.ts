import type { Canvas } from 'canvaskit-wasm';

import {
  computeImage,
  fillCanvas,
  type ImageJob,
  readPixels,
  renderImage,
  withTransform,
} from '../toolkit';
import { EMBLEM_SIZE, paintCutout, paintForeground, paintStencil, paintBackground } from './emblem';

interface Icon {
  name: string;
  pixelSize: number;
  /** The fraction of the image's width that the emblem's square takes. */
  scale: number;
  colorStep?: number;
  paint(canvas: Canvas): void;
}

/** Channels are rounded to this step so that the PNG compresses. Gradients need a step of 1. */
const COLOR_STEP = 5;
const IOS = { pixelSize: 1024, scale: 1 };
/** A layer is 108 dp, or 432 pixels at the highest density. Only a circle of 66 dp always shows. */
const ADAPTIVE = { pixelSize: 432, scale: 0.58 };

function paintLightIcon(canvas: Canvas): void {
  paintBackground(canvas);
  paintForeground(canvas);
}

function paintTintedIcon(canvas: Canvas): void {
  fillCanvas(canvas, '#000000');
  paintCutout(canvas);
  fillCanvas(canvas, '#000000', { blendMode: 'Saturation' });
}

const ICONS: Icon[] = [
  { name: 'icon-light', ...IOS, colorStep: 1, paint: paintLightIcon },
  { name: 'icon-dark', ...IOS, paint: paintCutout },
  { name: 'icon-tinted', ...IOS, paint: paintTintedIcon },
  { name: 'adaptive-foreground', ...ADAPTIVE, colorStep: 1, paint: paintForeground },
  { name: 'adaptive-background', ...ADAPTIVE, colorStep: 1, paint: paintBackground },
  { name: 'adaptive-monochrome', ...ADAPTIVE, paint: paintStencil },
  { name: 'notification', pixelSize: 96, scale: 1.15, paint: paintStencil },
  { name: 'splash', pixelSize: 600, scale: 0.94, paint: paintCutout },
];

function paintIcon(
  canvas: Canvas,
  { pixelSize, scale, paint, colorStep = COLOR_STEP }: Icon,
): void {
  const transform = {
    position: [pixelSize / 2, pixelSize / 2] as const,
    scale: (scale * pixelSize) / EMBLEM_SIZE,
  };
  const image = renderImage(pixelSize, pixelSize, (iconCanvas) =>
    withTransform(iconCanvas, transform, () => paint(iconCanvas)),
  );
  const pixels = readPixels(image);
  const quantizedImage = computeImage(pixelSize, pixelSize, (x, y) => {
    const offset = (y * pixelSize + x) * 4;
    return Array.from(
      pixels.subarray(offset, offset + 4),
      (value) => (Math.round(value / colorStep) * colorStep) / 255,
    );
  });
  canvas.drawImage(quantizedImage, 0, 0);
  image.delete();
  quantizedImage.delete();
}

export const IDENTITY_IMAGES: ImageJob[] = ICONS.map((icon) => ({
  outputPath: `assets/icons/${icon.name}.png`,
  width: icon.pixelSize,
  height: icon.pixelSize,
  pixelsPerPoint: 1,
  grain: 0,
  paint: ({ canvas }) => paintIcon(canvas, icon),
}));
