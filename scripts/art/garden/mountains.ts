import { LANDSCAPE_HEIGHT, LANDSCAPE_WIDTH } from '@/features/scene/worklets/garden/gardenLayout';

import {
  clamp,
  createNoise,
  createRange,
  type PaintContext,
  paintPixels,
  smoothstep,
  type SpriteDefinition,
} from '../toolkit';
import { paintPagoda } from './pagoda';
import { createCrestFunction, createSlopeShading, type Ridge } from './ridge';
import { paintCedar } from './trees';

/** The part of the landscape that the sprite covers. */
const TOP_Y = 14;
const HEIGHT = 184;
const PIXELS_PER_POINT = 1.42;
const EDGE_MARGIN = 3;
/** Cedar density rises from 0 to 1 over `noiseRange`, sampled along the row `noiseY`. */
const GROVE = { width: 70, noiseY: 30.5, noiseRange: [-0.25, 0.35] } as const;
const RIDGE_COUNT_BEHIND_PAGODA = 2;

/** Ordered from far to near. */
const RIDGES: Ridge[] = [
  {
    crest: [70, 54, 64, 84, 74, 52, 21, 42, 74, 92, 98, 86, 72, 58, 50, 62, 56, 68],
    roughness: 9,
    relief: 0.34,
    color: '#A6C3D0',
    mistDepth: 84,
    cedarCount: 0,
  },
  {
    crest: [66, 84, 72, 58, 84, 100, 92, 108, 118, 106, 92, 104, 96, 78, 88, 70, 84],
    roughness: 9,
    relief: 0.22,
    color: '#8DB8C0',
    mistDepth: 62,
    cedarCount: 0,
  },
  {
    crest: [116, 100, 112, 126, 128, 126, 142, 150, 140, 130, 138, 124, 110, 118, 104, 112],
    roughness: 6,
    relief: 0.08,
    color: '#7AAFAE',
    mistDepth: 40,
    cedarCount: 420,
  },
  {
    crest: [134, 146, 138, 152, 162, 158, 170, 176, 166, 156, 148, 152, 136, 142],
    roughness: 4,
    relief: 0.04,
    color: '#6CA79B',
    mistDepth: 32,
    cedarCount: 520,
  },
];

function paintRidge(context: PaintContext, ridge: Ridge): void {
  const { canvas, random } = context;
  const noise = createNoise(random, 5);
  const getCrestY = createCrestFunction(ridge, noise);
  const shadeSlope = createSlopeShading(ridge, noise);
  const columnCount = Math.round(LANDSCAPE_WIDTH * PIXELS_PER_POINT);
  const crestYs = createRange(columnCount, 0, LANDSCAPE_WIDTH).map(getCrestY);

  const rowCount = Math.ceil(HEIGHT * PIXELS_PER_POINT);
  paintPixels(
    canvas,
    [0, TOP_Y, LANDSCAPE_WIDTH, HEIGHT],
    [columnCount, rowCount],
    (column, row) => {
      const y = TOP_Y + row / PIXELS_PER_POINT;
      const depth = y - crestYs[column];
      // Transparent pixels near the crest keep its color, or filtering would darken the edge.
      if (depth < -EDGE_MARGIN) return [0, 0, 0, 0];
      const coverage = clamp(depth * PIXELS_PER_POINT + 0.5);
      return [...shadeSlope(column / PIXELS_PER_POINT, y, depth), coverage];
    },
  );

  for (const x of createRange(ridge.cedarCount, 0, LANDSCAPE_WIDTH)) {
    const density = smoothstep(...GROVE.noiseRange, noise(x / GROVE.width, GROVE.noiseY));
    if (!random.chance(density)) continue;
    const height = random.between(5, 9 + 5 * density);
    paintCedar(context, [x, getCrestY(x) + random.between(2, 8)], height, ridge.color);
  }
}

/** A sprite of its own, so that each light can tint the distance toward its sky. */
export const MOUNTAINS: SpriteDefinition = {
  name: 'mountains',
  width: LANDSCAPE_WIDTH,
  height: HEIGHT,
  anchor: [LANDSCAPE_WIDTH / 2, LANDSCAPE_HEIGHT - TOP_Y],
  pixelsPerPoint: PIXELS_PER_POINT,
  paint(context) {
    context.canvas.translate(0, -TOP_Y);
    RIDGES.slice(0, RIDGE_COUNT_BEHIND_PAGODA).forEach((ridge) => paintRidge(context, ridge));
    paintPagoda(context);
    RIDGES.slice(RIDGE_COUNT_BEHIND_PAGODA).forEach((ridge) => paintRidge(context, ridge));
  },
};
