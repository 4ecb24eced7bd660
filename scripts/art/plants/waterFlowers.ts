import {
  createArc,
  createBlob,
  createRange,
  createRingAngles,
  createTaperedOutline,
  fillCircle,
  fillShape,
  fillWatercolor,
  FULL_TURN,
  mixColors,
  moveFromLight,
  movePoint,
  type PaintContext,
  type Point,
  type SpriteDefinition,
} from '../toolkit';
import { paintPetal, paintPetalRing, type PetalStyle } from './petal';

const LOTUS_PETAL: PetalStyle = {
  widths: [0.08, 0.24, 0.38, 0.48, 0.52, 0.48, 0.36, 0.18, 0],
  colors: ['#FFF3CE', '#FFF8EE', '#FFEAEC', '#FCCBD9', '#F59ABB', '#E4528F'],
  edgeColor: '#E0719D',
  shadeColor: '#B8447A',
  veinOpacity: 0.2,
};
const LILY_PETAL: PetalStyle = {
  widths: [0.08, 0.2, 0.3, 0.35, 0.33, 0.22, 0],
  colors: ['#F6E59A', '#F6F4DA', '#FFFEF8', '#FFFFFF'],
  edgeColor: '#A9BDB8',
  shadeColor: '#5E8590',
  veinOpacity: 0.14,
};
const SEPAL: PetalStyle = {
  ...LILY_PETAL,
  colors: ['#4F8A4A', '#86B264', '#D9D3A0'],
  edgeColor: '#3E7445',
};
const LOTUS_RINGS = [
  { count: 8, length: 37.5, rotation: 0.1, whiteRatio: 0 },
  { count: 8, length: 33, rotation: 0.49, whiteRatio: 0.14 },
  { count: 8, length: 25.5, rotation: 0.1, whiteRatio: 0.28 },
  { count: 8, length: 18, rotation: 0.49, whiteRatio: 0.4 },
];
const OUTER_SEED_COUNT = 7;
const LILY_RINGS = [
  { count: 8, length: 31.5, rotation: 0 },
  { count: 8, length: 28.5, rotation: 0.39 },
  { count: 8, length: 22, rotation: 0.1 },
  { count: 8, length: 15.5, rotation: 0.5 },
];

function paintStamens(
  { canvas, random }: PaintContext,
  center: Point,
  radius: number,
  count: number,
): void {
  fillCircle(canvas, center, radius * 0.85, '#D98A1C', { blur: radius * 0.14, opacity: 0.75 });
  for (const angle of createRange(count, 0, FULL_TURN)) {
    const spine = createArc(
      movePoint(center, angle, radius * 0.35),
      angle,
      radius * random.between(0.45, 0.7),
      random.jitter(0.6),
    );
    const colors = ['#E9981F', '#FFD23F', '#FFF0A8'];
    fillShape(canvas, createTaperedOutline(spine, [0.5, 0.7, 1, 0.5]), {
      center,
      radius,
      colors,
      stops: [0.3, 0.7, 1],
    });
  }
}

function paintSeedPod(context: PaintContext, center: Point, radius: number): void {
  const { canvas, random } = context;
  fillCircle(canvas, moveFromLight(center, 0.9), radius, '#9A5A12', { blur: 0.7, opacity: 0.6 });
  fillWatercolor(context, createBlob(random, { center, radius, irregularity: 0.04 }), {
    fill: {
      center: moveFromLight(center, -1.5),
      radius: radius * 1.4,
      colors: ['#F4F29A', '#C9CE52'],
    },
    edgeColor: '#9AA136',
    edgeWidth: 0.8,
    texture: 0.2,
  });
  const seeds = createRingAngles(OUTER_SEED_COUNT).map((angle) =>
    movePoint(center, angle, radius * 0.6),
  );
  for (const seed of [center, ...seeds]) {
    fillCircle(canvas, seed, 0.7, '#8F9A30');
    fillCircle(canvas, moveFromLight(seed, 0.15), 0.36, '#E8E88A');
  }
}

export const PINK_LOTUS: SpriteDefinition = {
  name: 'pinkLotus',
  width: 76,
  height: 76,
  shadow: { blur: 3 },
  paint(context) {
    const center: Point = [38, 38];
    for (const ring of LOTUS_RINGS) {
      const colors = LOTUS_PETAL.colors.map((color) =>
        mixColors(color, '#FFF6F2', ring.whiteRatio),
      );
      paintPetalRing(context, { ...ring, center }, { ...LOTUS_PETAL, colors });
    }
    paintStamens(context, center, 9.5, 56);
    paintSeedPod(context, center, 4.8);
  },
};

export const WHITE_WATER_LILY: SpriteDefinition = {
  name: 'whiteWaterLily',
  width: 64,
  height: 64,
  shadow: { blur: 3 },
  paint(context) {
    const center: Point = [32, 32];
    paintPetalRing(context, { center, count: 4, length: 31.5, rotation: 0.3 }, SEPAL);
    LILY_RINGS.forEach((ring) => paintPetalRing(context, { ...ring, center }, LILY_PETAL));
    paintStamens(context, center, 8.5, 40);
    paintStamens(context, center, 5, 20);
  },
};

export const LOTUS_BUD: SpriteDefinition = {
  name: 'lotusBud',
  width: 24,
  height: 24,
  paint(context) {
    const base: Point = [5, 19];
    const angle = -Math.PI / 4;
    const style = { ...LOTUS_PETAL, widths: [0.1, 0.42, 0.52, 0.48, 0.36, 0.18, 0] };
    [-0.13, 0.13].forEach((offset) =>
      paintPetal(context, { base, angle: angle + offset, length: 20 }, style),
    );
    paintPetal(context, { base, angle, length: 22 }, style);
    [-0.55, 0.55].forEach((offset) =>
      paintPetal(context, { base, angle: angle + offset, length: 12 }, SEPAL),
    );
  },
};
