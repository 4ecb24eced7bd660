import {
  createBlob,
  fillShape,
  fillWatercolor,
  getAngle,
  lerpPoint,
  moveFromLight,
  movePoint,
  type PaintContext,
  type Point,
  type Polyline,
  replaceAlpha,
  strokeLine,
} from '../toolkit';
import { paintShadow } from './foliage';
import { paintMoss } from './groundCover';
import { createStone, type Stone, type StoneOptions } from './stoneShape';
import { paintStone } from './stoneSurface';

const WATER_SHADE = '#04505C';
const WATER_GLINT = '#EFFFF2';
const SUBMERGED_FOOT = '#6FB5A0';
/** Each ring is a partial arc. The two nearest form the meniscus. */
const RING_DISTANCES = [0.7, 0.9, 3.4, 6.5];
const RING_ARC_FRACTION = 0.42;
const SUBMERGED_COLORS = ['#B7D8B6', '#3F8C82'];

function expandOutline({ outline, center }: Stone, distance: number): Point[] {
  return outline.map((point) => movePoint(point, getAngle(center, point), distance));
}

function paintSubmergedPebbles(context: PaintContext, stone: Stone): void {
  const { canvas, random } = context;
  const size = Math.min(...stone.radius);
  for (let index = 0; index < size / 3; index++) {
    const center = lerpPoint(
      stone.center,
      random.pick(expandOutline(stone, 6)),
      random.between(0.9, 1.08),
    );
    const radius = random.between(2, 5);
    const outline = createBlob(random, {
      center,
      radius: [radius * 1.3, radius],
      rotation: random.jitter(Math.PI),
    });
    paintShadow(canvas, outline, { elevation: 1.6, color: WATER_SHADE, opacity: 0.28 });
    fillWatercolor(context, outline, {
      fill: {
        from: moveFromLight(center, -radius),
        to: moveFromLight(center, radius * 1.4),
        colors: SUBMERGED_COLORS,
      },
      opacity: random.between(0.3, 0.6),
    });
  }
}

/** Paints the submerged part of `stone`, its shadow and the rings at its waterline. */
function paintWaterline({ canvas, random }: PaintContext, stone: Stone): void {
  const size = Math.min(...stone.radius);
  const foot = expandOutline(stone, 1.5 + size * 0.14);
  paintShadow(canvas, foot, { elevation: 2 + size * 0.2, color: WATER_SHADE, opacity: 0.5 });
  fillShape(canvas, foot, SUBMERGED_FOOT, { opacity: 0.5, blur: 0.6 });
  for (const distance of RING_DISTANCES) {
    const ring = expandOutline(stone, distance);
    const startIndex = Math.floor(random.between(0, ring.length));
    const arc = [...ring, ...ring].slice(startIndex, startIndex + ring.length * RING_ARC_FRACTION);
    const colors = [replaceAlpha(WATER_GLINT, 0), WATER_GLINT, replaceAlpha(WATER_GLINT, 0)];
    strokeLine(
      canvas,
      arc,
      0.55,
      { from: arc[0], to: arc[arc.length - 1], colors },
      { opacity: Math.min(0.75, 1.5 / distance) },
    );
  }
}

/** Paints stones in water, in front of mossy `land`, whose first point is its inland corner. */
export function paintShore(
  context: PaintContext,
  stoneOptions: readonly StoneOptions[],
  land?: Polyline,
): void {
  const { canvas, random } = context;
  const stones = stoneOptions.map((options) =>
    createStone(random, {
      ...options,
      mossAngle: land && getAngle(options.center, land[0]) + random.jitter(0.7),
    }),
  );
  if (land) {
    paintShadow(canvas, land, { elevation: 9, color: WATER_SHADE });
    stones.forEach((stone) => paintSubmergedPebbles(context, stone));
  }
  stones.forEach((stone) => paintWaterline(context, stone));
  if (land) paintMoss(context, land);
  for (const stone of stones) {
    const size = Math.min(...stone.radius);
    if (land) {
      paintShadow(canvas, expandOutline(stone, 1), { elevation: 1 + size * 0.14, opacity: 0.5 });
    }
    paintStone(context, stone);
  }
}
