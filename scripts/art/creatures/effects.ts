import {
  createBlob,
  createRange,
  defineAnchoredSprite,
  fillCircle,
  type PaintContext,
  replaceAlpha,
  sampleCircle,
  strokeLine,
} from '../toolkit';
import { paintBodyPart, paintGlaze } from './anatomy';

const GLOW = { radius: 32, stopCount: 16, falloff: 3.4 };
const RING = {
  radius: 60,
  pointCount: 128,
  width: 1.3,
  haloWidth: 3,
  haloBlur: 1,
  haloOpacity: 0.35,
};

function paintPellet(context: PaintContext): void {
  paintBodyPart(
    context,
    createBlob(context.random, { center: [0, 0], radius: 4, irregularity: 0.06 }),
    {
      fill: { center: [-1.2, -1.2], radius: 5.5, colors: ['#FFD088', '#F2963E', '#C86A26'] },
      edgeColor: '#8A3E16',
      edgeWidth: 0.8,
      texture: 0.45,
      textureSize: 2,
    },
  );
  paintGlaze(context.canvas, [-1.3, -1.4], [1, 0.8], '#FFF6DC');
}

function paintGlow({ canvas }: PaintContext): void {
  const colors = createRange(GLOW.stopCount).map((fraction) =>
    replaceAlpha('#FFFFFF', Math.exp(-GLOW.falloff * fraction ** 2) * (1 - fraction ** 2)),
  );
  fillCircle(canvas, [0, 0], GLOW.radius, { center: [0, 0], radius: GLOW.radius, colors });
}

function paintRippleRing({ canvas }: PaintContext): void {
  const ring = sampleCircle([0, 0], RING.radius, RING.pointCount);
  strokeLine(canvas, ring, RING.haloWidth, '#FFFFFF', {
    blur: RING.haloBlur,
    opacity: RING.haloOpacity,
  });
  strokeLine(canvas, ring, RING.width, '#FFFFFF', { blur: RING.width / 4 });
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
].map(defineAnchoredSprite);
