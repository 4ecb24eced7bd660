import {
  createNoise,
  fillCircle,
  fillWatercolor,
  FULL_TURN,
  type HexColor,
  moveFromLight,
  movePoint,
  type PaintContext,
  type Point,
  type Polyline,
  type Random,
  sampleColors,
  withClip,
} from '../toolkit';
import { FOLIAGE_SHADE } from './foliage';

const MOSS_COLORS = ['#1C4F3F', '#326E44', '#5A9348', '#8CB556', '#C2D676'];
const DABS_PER_SQUARE_POINT = 0.55;
const CUSHION_SIZE = 17;
const PATCH_SIZE = 45;
/** How far each term moves a dab along MOSS_COLORS. */
const COLOR_WEIGHT = { base: 0.42, height: 0.4, light: 0.6, patch: 0.35 };
const LEAVES_PER_FLOWER = 1.5;
const LEAF_LOBE_COUNT = 4;
const FLOWER_PETAL_COUNT = 5;

/** Fills `outline` with cushions of moss, built from small dabs that are lit by their slope. */
export function paintMoss(context: PaintContext, outline: Polyline): void {
  const { canvas, random } = context;
  const [cushionNoise, patchNoise] = [createNoise(random, 1), createNoise(random, 2)];
  const getHeight = (x: number, y: number): number =>
    Math.abs(cushionNoise(x / CUSHION_SIZE, y / CUSHION_SIZE));
  const [xValues, yValues] = [0, 1].map((axis) => outline.map((point) => point[axis]));
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  fillWatercolor(context, outline, { fill: MOSS_COLORS[2] });
  withClip(canvas, outline, () => {
    for (let index = 0; index < (right - left) * (bottom - top) * DABS_PER_SQUARE_POINT; index++) {
      const [x, y] = [random.between(left, right), random.between(top, bottom)];
      const light = getHeight(x + 1, y + 1.4) - getHeight(x - 1, y - 1.4);
      const level =
        COLOR_WEIGHT.base +
        COLOR_WEIGHT.height * getHeight(x, y) +
        COLOR_WEIGHT.light * light +
        COLOR_WEIGHT.patch * patchNoise(x / PATCH_SIZE, y / PATCH_SIZE);
      fillCircle(
        canvas,
        [x, y],
        random.between(0.5, 1.4),
        sampleColors(MOSS_COLORS, level + random.jitter(0.09)),
        { opacity: 0.85 },
      );
    }
  });
}

interface FlowerPatch {
  center: Point;
  radius: number;
  count: number;
  colors: readonly HexColor[];
}

function pickPatchPoint(random: Random, { center, radius }: FlowerPatch): Point {
  return movePoint(center, random.jitter(Math.PI), radius * Math.sqrt(random.between(0, 1)));
}

/** Paints a cluster of small five-petaled flowers over round leaves. */
export function paintFlowerPatch({ canvas, random }: PaintContext, patch: FlowerPatch): void {
  function paintRosette(
    petalCount: number,
    size: number,
    color: HexColor,
    eyeColor: HexColor,
  ): void {
    const center = pickPatchPoint(random, patch);
    const rotation = random.jitter(Math.PI);
    fillCircle(canvas, moveFromLight(center, size * 0.5), size, FOLIAGE_SHADE, {
      blur: 0.8,
      opacity: 0.45,
    });
    for (let index = 0; index < petalCount; index++) {
      const petalCenter = movePoint(
        center,
        rotation + (index / petalCount) * FULL_TURN,
        size * 0.58,
      );
      fillCircle(canvas, petalCenter, (size * 2.1) / petalCount, color);
    }
    fillCircle(canvas, center, size * 0.24, eyeColor);
  }
  for (let index = 0; index < patch.count * LEAVES_PER_FLOWER; index++) {
    const color = sampleColors(['#2E7048', '#74B065'], random.between(0, 1));
    paintRosette(LEAF_LOBE_COUNT, random.between(2.6, 3.6), color, color);
  }
  for (let index = 0; index < patch.count; index++) {
    paintRosette(
      FLOWER_PETAL_COUNT,
      random.between(1.7, 2.6),
      random.pick(patch.colors),
      '#F4C542',
    );
  }
}
