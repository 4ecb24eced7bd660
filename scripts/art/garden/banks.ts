import {
  HORIZON_Y,
  LANDSCAPE_HEIGHT,
  LANDSCAPE_WIDTH,
} from '@/features/scene/worklets/garden/gardenLayout';

import {
  createArc,
  createBlob,
  createNoise,
  createRange,
  createSpline,
  createTaperedOutline,
  fillShape,
  fillWatercolor,
  movePoint,
  type PaintContext,
  type Point,
  sampleColors,
  samplePolyline,
  strokeLine,
  transformPoints,
  withClip,
} from '../toolkit';
import { paintClump } from './foliage';

/** Each shore runs from the back of a promontory, around its tip, to the front. */
const SHORES: Point[][] = [
  [
    [-10, 190],
    [90, 188],
    [200, 194],
    [290, 200],
    [350, 207],
    [384, 217],
    [380, 226],
    [340, 231],
    [300, 236],
    [250, 235],
    [205, 243],
    [150, 246],
    [90, 258],
    [40, 260],
    [-10, 270],
  ],
  [
    [910, 186],
    [800, 189],
    [700, 193],
    [620, 199],
    [565, 207],
    [533, 216],
    [536, 226],
    [575, 230],
    [620, 238],
    [680, 239],
    [730, 247],
    [790, 248],
    [850, 260],
    [910, 264],
  ],
];
const LAWN_COLORS = ['#BCD394', '#9BC26C', '#6FA556', '#4C8A4E'];
const GRASS_COLORS = ['#3C7A48', '#79AC56', '#CFE08A'];
const FRINGE_COLORS = ['#2A6246', '#54904E', '#8FBA62'];
const EARTH_COLOR = '#2F5444';
const SHADOW_COLOR = '#1D4F44';
const FAR_SHORE_COLOR = '#A9CBA2';
const BANK_THICKNESS = 2.4;
const SHORE_NOISE = { amplitude: 3.5, featureSize: 22 };
const FRINGE_CLUMP_COUNT = 150;
/** The near edge starts at this fraction of a shore's length. */
const FRINGE_START_FRACTION = 0.36;
const SEDGE_PROBABILITY = 0.1;
/** A blade is 1 point long at the horizon, plus `lengthGain` for each point below it. */
const GRASS = { bladeCount: 9000, bottomY: LANDSCAPE_HEIGHT - 28, lengthGain: 0.045 };
const GRASS_SUNLIGHT = { mean: 0.55, patchWidth: 50, patchHeight: 9, jitter: 0.2 };

const STEPPING_STONES: Point[] = [
  [358, 219],
  [344, 215.5],
  [331, 212],
  [317, 209.5],
  [558, 219],
  [573, 216],
  [587, 212.5],
  [602, 210.5],
  [615, 207],
];
const STEPPING_STONE_COLOR = '#D9D6C2';

export function paintGroundShadow(
  { canvas, random }: PaintContext,
  [x, y]: Point,
  width: number,
): void {
  const shadow = createBlob(random, {
    center: [x + width * 0.1, y],
    radius: [width * 0.56, 2 + width * 0.04],
  });
  fillShape(canvas, shadow, SHADOW_COLOR, { blur: 2, opacity: 0.5 });
}

function paintGrass({ canvas, random }: PaintContext): void {
  const noise = createNoise(random, 3);
  for (const y of createRange(GRASS.bladeCount, HORIZON_Y, GRASS.bottomY)) {
    const root: Point = [random.between(0, LANDSCAPE_WIDTH), y];
    const length = 1 + (y - HORIZON_Y) * GRASS.lengthGain;
    const tip = movePoint(root, -Math.PI / 2 + random.jitter(0.5), length);
    const sunlight =
      GRASS_SUNLIGHT.mean +
      noise(root[0] / GRASS_SUNLIGHT.patchWidth, y / GRASS_SUNLIGHT.patchHeight) +
      random.jitter(GRASS_SUNLIGHT.jitter);
    strokeLine(canvas, [root, tip], 0.6, sampleColors(GRASS_COLORS, sunlight), { opacity: 0.45 });
  }
}

function paintSedge({ canvas, random }: PaintContext, root: Point): void {
  const height = random.between(7, 14);
  for (const lean of createRange(13, -1, 1)) {
    const blade = createArc(
      [root[0] + lean * 2, root[1]],
      -Math.PI / 2 + lean * 0.5,
      height * random.between(0.6, 1.1),
      lean * 1.1,
    );
    fillShape(
      canvas,
      createTaperedOutline(blade, [0.9, 0.8, 0]),
      sampleColors(GRASS_COLORS, random.between(0, 1)),
    );
  }
}

/** Moss and sedge that hang over the near edge of a bank. */
function paintFringe(context: PaintContext, shore: Point[]): void {
  const { random } = context;
  for (const fraction of createRange(FRINGE_CLUMP_COUNT, FRINGE_START_FRACTION, 1)) {
    const { point } = samplePolyline(shore, fraction);
    const radius: Point = [random.between(2.5, 7), random.between(1, 3)];
    paintClump(context, {
      center: [point[0], point[1] + random.jitter(1.2)],
      radius,
      colors: FRINGE_COLORS,
      leafSize: 0.9,
      density: 2.4,
    });
    if (random.chance(SEDGE_PROBABILITY)) paintSedge(context, [point[0], point[1] + 1]);
  }
}

export function paintBanks(context: PaintContext): void {
  const { canvas, random } = context;
  strokeLine(
    canvas,
    [
      [0, HORIZON_Y + 0.5],
      [LANDSCAPE_WIDTH, HORIZON_Y + 0.5],
    ],
    2.4,
    FAR_SHORE_COLOR,
    { blur: 0.6 },
  );
  const noise = createNoise(random, 2);
  for (const shore of SHORES) {
    const outline = createSpline(shore).map(([x, y]): Point => [
      x,
      y + SHORE_NOISE.amplitude * noise(x / SHORE_NOISE.featureSize, y / SHORE_NOISE.featureSize),
    ]);
    fillShape(
      canvas,
      transformPoints(outline, { position: [0, BANK_THICKNESS * 2] }),
      SHADOW_COLOR,
      { blur: 2, opacity: 0.4 },
    );
    fillShape(canvas, transformPoints(outline, { position: [0, BANK_THICKNESS] }), EARTH_COLOR);
    fillWatercolor(context, outline, {
      fill: { from: [0, HORIZON_Y - 6], to: [0, 262], colors: LAWN_COLORS },
      textureSize: 26,
    });
    withClip(canvas, outline, () => paintGrass(context));
    paintFringe(context, outline);
  }
  for (const center of STEPPING_STONES) {
    const outline = createBlob(random, { center, radius: [5.4, 1.5] });
    fillWatercolor(context, outline, {
      fill: STEPPING_STONE_COLOR,
      edgeColor: EARTH_COLOR,
      edgeWidth: 0,
    });
  }
}
