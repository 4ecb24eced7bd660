import { HORIZON_Y, LANDSCAPE_WIDTH } from '@/features/scene/worklets/garden/gardenLayout';

import {
  createRange,
  fillCanvas,
  fillShape,
  type HexColor,
  lerp,
  mixColors,
  type PaintContext,
  type Point,
  replaceAlpha,
  smoothstep,
  withLayer,
} from '../toolkit';
import { paintMound } from './foliage';

const CEDAR_WIDTH_RATIO = 0.2;
const HAZE_COLOR = '#BFDCCF';
const CEDAR_COLOR = '#2F6F62';
const GREEN_CROWN = ['#2C6A58', '#4F9166', '#93BE78'];
const LIME_CROWN = ['#44805A', '#7FAE62', '#C6D684'];
const AMBER_CROWN = ['#A8723C', '#DDA248', '#F5D47C'];
const RUST_CROWN = ['#9C4A3A', '#D8683E', '#F4A660'];
/** Repeats from left to right along each row. */
const CROWNS = [
  GREEN_CROWN,
  LIME_CROWN,
  LIME_CROWN,
  GREEN_CROWN,
  GREEN_CROWN,
  AMBER_CROWN,
  RUST_CROWN,
];

/** Multiplies a row's height, between two distances from the center of the landscape. */
const TREE_HEIGHT = { scales: [0.42, 1.22], distances: [30, 380] } as const;
/** Ordered from far to near. */
const TREE_ROWS = [
  { count: 34, height: 46, haze: 0.36, cedarProbability: 0.55 },
  { count: 27, height: 32, haze: 0.16, cedarProbability: 0.12 },
];

/** A silhouette with ragged tiers. */
export function paintCedar(
  { canvas, random }: PaintContext,
  [x, y]: Point,
  height: number,
  color: HexColor,
): void {
  const tierCount = Math.round(3 + height / 4);
  const createSide = (direction: number): Point[] =>
    createRange(tierCount, 0.14, 1).flatMap((fraction): Point[] => {
      const offsetX =
        direction * height * CEDAR_WIDTH_RATIO * fraction ** 0.8 * random.between(0.75, 1.2);
      const tierY = y - height * (1 - fraction) + random.jitter(height * 0.02);
      return [
        [x + offsetX, tierY],
        [x + offsetX * 0.5, tierY - height * 0.015],
      ];
    });
  fillShape(canvas, [[x, y - height], ...createSide(1), ...createSide(-1).reverse()], color);
}

/** The trees on the far shore. They are lowest behind the bridge, so that the mountains show. */
export function paintTreeLine(context: PaintContext): void {
  const { canvas, random } = context;
  for (const row of TREE_ROWS) {
    const addHaze = (color: HexColor): HexColor => mixColors(color, HAZE_COLOR, row.haze);
    withLayer(canvas, {}, () => {
      createRange(row.count, 0, LANDSCAPE_WIDTH).forEach((x, index) => {
        const heightScale = lerp(
          ...TREE_HEIGHT.scales,
          smoothstep(...TREE_HEIGHT.distances, Math.abs(x - LANDSCAPE_WIDTH / 2)),
        );
        const height = row.height * heightScale * random.between(0.75, 1.25);
        const base: Point = [x + random.jitter(9), HORIZON_Y + 2];
        if (random.chance(row.cedarProbability)) {
          paintCedar(context, base, height * 1.35, addHaze(CEDAR_COLOR));
          paintCedar(context, [base[0] + height * 0.3, base[1]], height, addHaze(CEDAR_COLOR));
          return;
        }
        const colors = CROWNS[index % CROWNS.length].map(addHaze);
        paintMound(context, { base, width: 24 + height * 0.9, height, colors, leafSize: 1.25 });
      });
      const mist = [replaceAlpha(HAZE_COLOR, 0), replaceAlpha(HAZE_COLOR, row.haze * 1.5)];
      fillCanvas(
        canvas,
        { from: [0, HORIZON_Y - row.height * 0.7], to: [0, HORIZON_Y], colors: mist },
        { blendMode: 'SrcATop' },
      );
    });
  }
}
