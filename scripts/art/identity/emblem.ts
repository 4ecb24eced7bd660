import type { Canvas } from 'canvaskit-wasm';

import { type KoiPose, paintCurvedKoi } from '../creatures/koi/curvedKoi';
import { createKoiPainter } from '../creatures/koi/paintKoi';
import { KOHAKU, type KoiVariety } from '../creatures/koi/varieties';
import { paintRipples } from '../creatures/ripples';
import { PINK_LOTUS } from '../plants/waterFlowers';
import {
  createRandom,
  type DropShadow,
  fillCanvas,
  paintSprite,
  type Point,
  withLayer,
} from '../toolkit';
import { STENCIL_PAINTER } from './stencil';

/** The emblem is painted around the origin and fills a square of this size. */
export const EMBLEM_SIZE = 200;

const LOTUS_CENTER: Point = [49, 1];
const LOTUS_SCALE = 0.66;
const RIPPLE_RADII = [31, 42, 60, 88];
const INNER_RIPPLE_COUNT = 2;
const POSE: KoiPose = {
  headingDegrees: [172, 168, 146, 110, 68, 26, -2, 0],
  finSpreadDegrees: [16, -8],
  position: [0, 3],
  scale: 1.04,
};
/** The stencil has no lotus, so its koi is centered. */
const STENCIL_POSITION: Point = [10, 3];
const SHADOW: DropShadow = { offset: [4, 7], blur: 4.5, color: '#03283099' };

/** A kohaku with larger patches and denser fins, which stay distinct at 60 pixels. */
const EMBLEM_KOI: KoiVariety = {
  ...KOHAKU,
  finColors: {
    ...KOHAKU.finColors,
    shade: '#FFD2B4',
    streak: { color: '#FFF4E6', probability: 1, lengthRatio: 0.85 },
  },
  markings: [
    {
      ...KOHAKU.markings[0],
      roughness: 0.8,
      patches: '29,0,14,10 70,-8,17,16 86,7,16,15 128,-2,14,12 150,2,5,4',
    },
  ],
};

export function paintBackground(canvas: Canvas): void {
  fillCanvas(canvas, {
    center: [34, -4],
    radius: 175,
    colors: ['#3DB4A2', '#1C8888', '#10606E', '#093E52'],
  });
}

function paintEmblemRipples(canvas: Canvas, radii: readonly number[]): void {
  const context = { canvas, random: createRandom('emblem') };
  paintRipples(context, {
    center: LOTUS_CENTER,
    radii,
    width: 2,
    opacity: 0.42,
    color: '#D6FFF0',
  });
}

function paintSubject(canvas: Canvas): void {
  const context = { canvas, random: createRandom('emblem') };
  paintCurvedKoi(canvas, createKoiPainter(EMBLEM_KOI), POSE);
  paintSprite(context, PINK_LOTUS, { position: LOTUS_CENTER, scale: LOTUS_SCALE });
}

/** The koi and the nearest ripples, for a transparent background. */
export function paintCutout(canvas: Canvas): void {
  paintEmblemRipples(canvas, RIPPLE_RADII.slice(0, INNER_RIPPLE_COUNT));
  paintSubject(canvas);
}

/** The koi with its shadow and every ripple, for compositing over the background. */
export function paintForeground(canvas: Canvas): void {
  paintEmblemRipples(canvas, RIPPLE_RADII);
  withLayer(canvas, { shadow: SHADOW }, () => paintSubject(canvas));
}

export function paintStencil(canvas: Canvas): void {
  paintCurvedKoi(canvas, STENCIL_PAINTER, { ...POSE, position: STENCIL_POSITION });
}
