import type { Canvas } from 'canvaskit-wasm';

import { type KoiPose, paintCurvedKoi } from '../creatures/koi/curvedKoi';
import { createKoiPainter } from '../creatures/koi/paintKoi';
import { KOHAKU, type KoiVariety } from '../creatures/koi/varieties';
import { paintRipples } from '../creatures/ripples';
import {
  createRandom,
  type DropShadow,
  fillCanvas,
  fillCircle,
  type Point,
  withLayer,
} from '../toolkit';
import { STENCIL_PAINTER } from './stencil';

/** The emblem is painted around the origin and fills a square of this size. */
export const EMBLEM_SIZE = 200;

const RIPPLE_CENTER: Point = [28, 8];
const RIPPLE_RADII = [11, 23, 39, 60, 86, 118];
const INNER_RIPPLE_COUNT = 3;
const POSE: KoiPose = {
  headingDegrees: [176, 170, 146, 108, 66, 26, 4, 22],
  position: [4, 6],
  scale: 1.04,
  pixelsPerUnit: 6,
};
const SHADOW: DropShadow = { offset: [4, 7], blur: 4.5, color: '#032830A6' };

/** A kohaku with fewer and larger patches, which stay distinct at 60 pixels. */
const EMBLEM_KOI: KoiVariety = {
  ...KOHAKU,
  markings: [
    {
      ...KOHAKU.markings[0],
      roughness: 0.8,
      patches: '29,0,14,10 70,-8,17,16 86,7,16,15 128,-2,14,12 150,2,5,4',
    },
  ],
};

export function paintWater(canvas: Canvas): void {
  fillCanvas(canvas, {
    center: [34, -4],
    radius: 175,
    colors: ['#3DB4A2', '#1C8888', '#10606E', '#093E52'],
  });
}

function paintEmblemRipples(canvas: Canvas, radii: readonly number[]): void {
  const context = { canvas, random: createRandom('emblem') };
  paintRipples(context, {
    center: RIPPLE_CENTER,
    radii,
    width: 2.2,
    opacity: 0.6,
    color: '#D6FFF0',
  });
  fillCircle(canvas, RIPPLE_CENTER, 3.2, '#FFD27A');
}

/** The koi and the nearest ripples, for a transparent background. */
export function paintCutout(canvas: Canvas): void {
  paintEmblemRipples(canvas, RIPPLE_RADII.slice(0, INNER_RIPPLE_COUNT));
  paintCurvedKoi(canvas, createKoiPainter(EMBLEM_KOI), POSE);
}

/** The koi with its shadow and every ripple, to be laid over the water. */
export function paintForeground(canvas: Canvas): void {
  paintEmblemRipples(canvas, RIPPLE_RADII);
  withLayer(canvas, { shadow: SHADOW }, () =>
    paintCurvedKoi(canvas, createKoiPainter(EMBLEM_KOI), POSE),
  );
}

export function paintStencil(canvas: Canvas): void {
  paintCurvedKoi(canvas, STENCIL_PAINTER, POSE);
}
