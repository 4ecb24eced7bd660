import { MOON_RADIUS, paintMoonDisk } from '../creatures/moon';
import {
  createArc,
  createNoise,
  createTaperedOutline,
  defineAnchoredSprite,
  fillCircle,
  fillShape,
  lerpChannels,
  paintPixels,
  smoothstep,
  type SpriteDefinition,
} from '../toolkit';

const CLOUD_WIDTH = 300;
const CLOUD_HEIGHT = 56;
const CLOUD_PIXELS_PER_POINT = 1.4;
const CLOUD_NOISE = { amplitude: 0.6, frequencyX: 2.2, frequencyY: 2.6, skew: 0.3 };
/** The inputs between which the opacity rises from 0 to 1. */
const CLOUD_OPACITY_RANGE = { density: [0.25, 0.85], envelope: [0, 0.25] } as const;
/** Red, green and blue. */
const CLOUD_COLORS = { top: [1, 1, 0.98], bottom: [1, 0.98, 0.92] };

export const CLOUD: SpriteDefinition = {
  name: 'cloud',
  width: CLOUD_WIDTH,
  height: CLOUD_HEIGHT,
  pixelsPerPoint: CLOUD_PIXELS_PER_POINT,
  grain: 0,
  paint({ canvas, random }) {
    const noise = createNoise(random, 5);
    const columnCount = Math.ceil(CLOUD_WIDTH * CLOUD_PIXELS_PER_POINT);
    const rowCount = Math.ceil(CLOUD_HEIGHT * CLOUD_PIXELS_PER_POINT);
    paintPixels(
      canvas,
      [0, 0, CLOUD_WIDTH, CLOUD_HEIGHT],
      [columnCount, rowCount],
      (column, row) => {
        const [x, y] = [(2 * column) / columnCount - 1, (2 * row) / rowCount - 1];
        const envelope = 1 - Math.hypot(x, y);
        const { amplitude, frequencyX, frequencyY, skew } = CLOUD_NOISE;
        const density = envelope + amplitude * noise(x * frequencyX + y * skew, y * frequencyY);
        const opacity =
          smoothstep(...CLOUD_OPACITY_RANGE.density, density) *
          smoothstep(...CLOUD_OPACITY_RANGE.envelope, envelope);
        return [...lerpChannels(CLOUD_COLORS.top, CLOUD_COLORS.bottom, row / rowCount), opacity];
      },
    );
  },
};

const MOON_SIZE = 2 * MOON_RADIUS + 2;

export const SKY_MOON = defineAnchoredSprite({
  name: 'moon',
  width: MOON_SIZE,
  height: MOON_SIZE,
  pixelsPerPoint: 2,
  paint: ({ canvas }) => paintMoonDisk(canvas),
});

export const SUN: SpriteDefinition = {
  name: 'sun',
  width: 50,
  height: 50,
  pixelsPerPoint: 2,
  grain: 0,
  paint: ({ canvas }) =>
    fillCircle(
      canvas,
      [25, 25],
      24,
      { center: [25, 25], radius: 24, colors: ['#FFFEF6', '#FFFCEC', '#FFF6D8'] },
      { blur: 0.3 },
    ),
};

/** One streak of light on the water. The canvas tints it. */
export const GLINT: SpriteDefinition = {
  name: 'glint',
  width: 40,
  height: 4,
  grain: 0,
  paint: ({ canvas }) =>
    fillShape(canvas, createTaperedOutline(createArc([1, 2], 0, 38), [0, 1.9, 0]), '#FFFFFF', {
      blur: 0.25,
    }),
};
