import type { Canvas } from 'canvaskit-wasm';

import { paintCurvedKoi } from '../creatures/koi/curvedKoi';
import { KOHAKU, type KoiVariety } from '../creatures/koi/varieties';
import { paintRipples } from '../creatures/ripples';
import {
  fillCanvas,
  fillCircle,
  type PaintContext,
  type Point,
  withLayer,
  createRandom,
} from '../toolkit';

/** The emblem is painted around the origin and fills a square of this size. */
export const EMBLEM_SIZE = 200;

const RIPPLE_CENTER: Point = [30, 2];
const POSE = {
  headingDegrees: [196, 186, 152, 104, 56, 18, 14, 44],
  position: [4, 0] as Point,
  scale: 1.05,
  pixelsPerUnit: 6,
};
const SHADOW = { offset: [4, 7] as Point, blur: 4.5, color: '#032830A6' };

/** A kohaku with larger patches and denser fins, which stay distinct at 60 pixels. */
const EMBLEM_KOI: KoiVariety = {
  ...KOHAKU,
  markings: [
    {
      ...KOHAKU.markings[0],
      roughness: 0.7,
      patches: '28,0,14,10 72,-8,17,16 86,6,16,16 130,0,15,13',
    },
  ],
};

export function paintWater({ canvas }: PaintContext): void {
  fillCanvas(canvas, {
    center: [-50, -70],
    radius: 240,
    colors: ['#3DB0A0', '#1C8486', '#0F5A68', '#0A4254'],
  });
  fillCircle(canvas, RIPPLE_CENTER, 46, '#6FD6BE', { blur: 24, opacity: 0.25 });
}

export function paintEmblemRipples(canvas: Canvas, radii: readonly number[]): void {
  paintRipples(
    { canvas, random: createRandom('emblem') },
    { center: RIPPLE_CENTER, radii, width: 2.4, opacity: 0.55, color: '#D6FFF0' },
  );
}

export function paintEmblemKoi(canvas: Canvas): void {
  paintCurvedKoi(canvas, EMBLEM_KOI, POSE);
}

export function paintEmblem(canvas: Canvas, radii: readonly number[]): void {
  paintEmblemRipples(canvas, radii);
  withLayer(canvas, { shadow: SHADOW }, () => paintEmblemKoi(canvas));
}
