import {
  createRange,
  createSpline,
  fillCircle,
  fillShape,
  fillWatercolor,
  lerpPoint,
  movePoint,
  type PaintContext,
  type Point,
  type Polyline,
  strokeLine,
  transformPoints,
  withClip,
} from '../toolkit';
import { paintClump } from './foliage';

/** A boulder seen from the side, with the middle of its foot at (x, y). */
export type Rock = readonly [x: number, y: number, width: number, height: number];

const STONE_PALETTES = [
  ['#DAD6C6', '#ABAB9F', '#6F7A79'],
  ['#D9CBB6', '#AC9F8E', '#756F6A'],
  ['#C5CCC6', '#939F9D', '#5B6A6E'],
];
const SHADE_COLOR = '#34464C';
const SUNLIT_COLOR = '#FFFAE6';
const MOSS_COLORS = ['#40703C', '#74A046', '#B9CE68'];
const CORNER_COUNT = 7;
const CORNER_ROUNDING = 0.2;
const MOSS_PROBABILITY = 0.6;
const SPECKLE = { density: 0.35, darkProbability: 0.6 };

export function paintSpeckles(
  { canvas, random }: PaintContext,
  [x, y]: Point,
  halfSize: number,
): void {
  for (let index = 0; index < halfSize * halfSize * SPECKLE.density; index++) {
    const center: Point = [x + random.jitter(halfSize), y + random.jitter(halfSize)];
    const color = random.chance(SPECKLE.darkProbability) ? SHADE_COLOR : SUNLIT_COLOR;
    fillCircle(canvas, center, random.between(0.15, 0.45), color, { opacity: 0.3 });
  }
}

export function paintMossClump(context: PaintContext, center: Point, radius: Point): void {
  paintClump(context, { center, radius, colors: MOSS_COLORS, leafSize: 0.7, density: 1 });
  paintClump(context, {
    center,
    radius: [radius[0] * 0.7, radius[1] * 0.7],
    colors: MOSS_COLORS,
    leafSize: 0.7,
  });
}

function roundCorners(corners: Polyline): Point[] {
  return corners.flatMap((corner, index) => {
    const before = lerpPoint(corner, corners.at(index - 1) ?? corner, CORNER_ROUNDING);
    const after = lerpPoint(corner, corners[(index + 1) % corners.length], CORNER_ROUNDING);
    return createSpline([before, lerpPoint(corner, lerpPoint(before, after, 0.5), 0.5), after]);
  });
}

export function paintRock(context: PaintContext, [x, y, width, height]: Rock): void {
  const { canvas, random } = context;
  const lean = random.jitter(0.25);
  const unitCorners = createRange(CORNER_COUNT, Math.PI, 2 * Math.PI).map((angle, index): Point => {
    if (index === 0 || index === CORNER_COUNT - 1) return [Math.cos(angle), 0];
    const [cornerX, cornerY] = movePoint(
      [0, 0],
      angle + random.jitter(0.2),
      random.between(0.88, 1.12),
    );
    return [cornerX - lean * cornerY, cornerY];
  });
  const corners = transformPoints(unitCorners, { position: [x, y], scale: [width / 2, height] });
  const foot: Point = [x + random.jitter(width * 0.2), y + width * 0.05];
  const outline = roundCorners([...corners, foot]);
  fillWatercolor(context, outline, {
    fill: {
      from: [x - width * 0.25, y - height],
      to: [x + width * 0.2, y + 2],
      colors: random.pick(STONE_PALETTES),
    },
    edgeColor: SHADE_COLOR,
    edgeWidth: 1,
    edgeOpacity: 0.25,
    texture: 0.75,
    textureSize: 9,
  });
  withClip(canvas, outline, () => {
    const shoulder: Point = [
      x + width * random.between(0, 0.18),
      y - height * random.between(0.55, 0.72),
    ];
    const leftShoulder: Point = [x - width * 0.2, y - height * random.between(0.5, 0.65)];
    fillShape(canvas, [...corners.slice(1, 5), shoulder, leftShoulder], SUNLIT_COLOR, {
      opacity: 0.36,
      blur: 0.4,
    });
    fillShape(
      canvas,
      [shoulder, ...corners.slice(4), foot, [foot[0] + width * 0.12, y - height * 0.3]],
      SHADE_COLOR,
      { opacity: 0.3, blur: 0.4 },
    );
    const crack: Point[] = [
      leftShoulder,
      [leftShoulder[0] + random.jitter(3), y - height * 0.3],
      [leftShoulder[0] - width * 0.08, y],
    ];
    strokeLine(canvas, crack, 0.5, SHADE_COLOR, { opacity: 0.3 });
    paintSpeckles(context, [x, y - height / 2], Math.max(width, height) / 2);
    strokeLine(canvas, [corners[0], foot, corners[CORNER_COUNT - 1]], 3.5, SHADE_COLOR, {
      opacity: 0.55,
      blur: 1,
    });
    if (random.chance(MOSS_PROBABILITY)) {
      paintMossClump(context, random.pick(corners.slice(2, 5)), [width * 0.36, height * 0.3]);
    }
  });
}
