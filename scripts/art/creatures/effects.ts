import type { Canvas } from 'canvaskit-wasm';

import {
  createRandom,
  createClosedSpline,
  type Point,
  withTransform,
  createBlob,
  createRange,
  createTaperedOutline,
  fillCircle,
  fillShape,
  type PaintContext,
  strokeLine,
  withAlpha,
  withClip,
  withLayer,
  movePoint,
  FULL_TURN,
} from '../toolkit';
import {
  createEllipse,
  defineAnchoredSprite,
  paintBodyPart,
  paintGlaze,
  parseCurve,
  parseOutline,
} from './anatomy';

const GLOW = { radius: 32, stopCount: 16, falloff: 3.4 };
const RING = { radius: 61, width: 1.3, haloWidth: 3, haloBlur: 1, haloOpacity: 0.35 };
export const MOON_RADIUS = 37;
const MARIA = [
  '-22,-16 -12,-25 -3,-20 -5,-10 -15,-7',
  '-31,-6 -22,-10 -14,-2 -10,8 -17,14 -27,8',
  '1,-20 10,-22 14,-14 8,-9 2,-12',
  '9,-7 18,-10 23,-2 18,5 10,2',
  '23,-15 29,-14 30,-7 25,-8',
  '20,6 27,4 27,14 21,15',
  '-14,13 -5,10 -2,18 -9,22',
].map(parseOutline);
const CRATER_COUNT = 26;
/** Horizontal bands of the reflection: the lower edge of each and its sideways shift. */
const MOON_BANDS = [
  { bottom: -13, shift: 0 },
  { bottom: 6, shift: 0.8 },
  { bottom: 17, shift: -1.6 },
  { bottom: 25, shift: 2.6 },
  { bottom: 31, shift: -3 },
  { bottom: 44, shift: 2.4 },
];

function paintPellet(context: PaintContext): void {
  paintBodyPart(
    context,
    createBlob(context.random, { center: [0, 0], radius: 4, irregularity: 0.06 }),
    {
      fill: { center: [-1.2, -1.2], radius: 5.5, colors: ['#FFC878', '#E8853A', '#B85A22'] },
      edgeColor: '#8A3E16',
      edgeWidth: 0.8,
      texture: 0.7,
      textureSize: 2,
    },
  );
  paintGlaze(context.canvas, [-1.3, -1.4], [1, 0.8], '#FFF6DC');
}

function paintGlow({ canvas }: PaintContext): void {
  const colors = createRange(GLOW.stopCount).map((fraction) =>
    withAlpha('#FFFFFF', Math.exp(-GLOW.falloff * fraction ** 2) * (1 - fraction ** 2)),
  );
  fillCircle(canvas, [0, 0], GLOW.radius, { center: [0, 0], radius: GLOW.radius, colors });
}

function paintRippleRing({ canvas }: PaintContext): void {
  const ring = createRange(128, 0, FULL_TURN).map((angle) =>
    movePoint([0, 0], angle, RING.radius - RING.haloBlur),
  );
  strokeLine(canvas, ring, RING.haloWidth, '#FFFFFF', {
    blur: RING.haloBlur,
    opacity: RING.haloOpacity,
  });
  strokeLine(canvas, ring, RING.width, '#FFFFFF', { blur: RING.width / 4 });
}

export function paintMoonDisk(canvas: Canvas): void {
  const context = { canvas, random: createRandom('moonSurface') };
  const disk = createClosedSpline(createEllipse([0, 0], [MOON_RADIUS, MOON_RADIUS]).slice(1));
  paintBodyPart(context, disk, {
    fill: { center: [-6, -6], radius: 46, colors: ['#FFFDF0', '#FBF5DC', '#EEE6CC'] },
    texture: 0.6,
    textureSize: 12,
  });
  withClip(canvas, disk, () => {
    withLayer(canvas, { blur: 1.1, opacity: 0.42 }, () =>
      MARIA.forEach((outline) =>
        paintBodyPart(context, outline, { fill: '#B4B8C2', texture: 1, textureSize: 6 }),
      ),
    );
    for (let index = 0; index < CRATER_COUNT; index++) {
      const center = movePoint(
        [0, 0],
        context.random.jitter(Math.PI),
        context.random.between(8, MOON_RADIUS),
      );
      const radius = context.random.between(0.6, 2);
      fillCircle(canvas, center, radius, '#A8AAB4', { opacity: 0.26, blur: 0.3 });
      fillCircle(canvas, movePoint(center, Math.PI / 4, radius / 2), radius * 0.7, '#FFFFFF', {
        opacity: 0.5,
        blur: 0.3,
      });
    }
  });
}

function paintMoon({ canvas }: PaintContext): void {
  const createEdge = (y: number): Point[] =>
    parseCurve(`-45,${y + 1} -20,${y - 0.7} 5,${y + 0.8} 25,${y - 0.5} 45,${y + 0.6}`);
  MOON_BANDS.forEach(({ bottom, shift }, index) => {
    const top = MOON_BANDS[index - 1]?.bottom ?? -44;
    withClip(canvas, [...createEdge(top - 0.4), ...createEdge(bottom).reverse()], () =>
      withTransform(canvas, { position: [shift, 0] }, () => paintMoonDisk(canvas)),
    );
  });
  MOON_BANDS.forEach(({ bottom, shift }) => {
    const gap = 0.8 + Math.abs(shift) / 2;
    const widths = shift > 0 ? [gap, gap, gap / 2, 0, gap] : [gap, 0, gap / 3, gap, gap];
    fillShape(canvas, createTaperedOutline(createEdge(bottom), widths), '#000000', {
      blendMode: 'DstOut',
      opacity: 0.85,
    });
  });
}

export const EFFECT_SPRITES = [
  { name: 'pellet', width: 10, height: 10, paint: paintPellet },
  { name: 'glow', width: 64, height: 64, pixelsPerPoint: 1, grain: 0, paint: paintGlow },
  {
    name: 'rippleRing',
    width: 128,
    height: 128,
    pixelsPerPoint: 2,
    grain: 0,
    paint: paintRippleRing,
  },
  { name: 'moon', width: 90, height: 90, paint: paintMoon },
].map(defineAnchoredSprite);
