import type { Canvas } from 'canvaskit-wasm';

import {
  HORIZON_Y,
  LANDSCAPE_HEIGHT,
  LANDSCAPE_WIDTH,
} from '@/features/scene/worklets/garden/gardenLayout';

import {
  clamp,
  createArc,
  createNoise,
  createRange,
  createTaperedOutline,
  fillShape,
  fillWatercolor,
  FULL_TURN,
  lerp,
  type PaintContext,
  paintPixels,
  readPixels,
  renderImage,
  sampleCircle,
  smoothstep,
  transformPoints,
} from '../toolkit';

const WATER_HEIGHT = LANDSCAPE_HEIGHT - HORIZON_Y;
/** The last color matches the shallows of the pond bed, which continues below the hinge. */
const WATER_COLORS = ['#D2E6D6', '#93CBBC', '#5FB0A4', '#459C94'];
const GLINT_COLOR = '#F1FBF0';
const GLINT_COUNT = 110;
const WAVE = {
  count: 62,
  perspective: 0.7,
  lengthPixels: 70,
  farShiftPixels: 1.5,
  nearShiftPixels: 11,
};
/** The backs of waves, which reflect the sky instead. */
const GAP = {
  lengthPixels: 110,
  noiseOffset: 31,
  noiseRange: [0.15, 0.5],
  frequencyRatio: 1.2,
  strength: 0.55,
} as const;
/** The proximities (0 at the horizon, 1 at the bottom) between which opacity rises from 0 to 1. */
const REFLECTION_FADE_RANGE = [1.08, 0.5] as const;
const REFLECTION_OPACITY = 0.85;
const REFLECTION_PIXELS_PER_POINT = 2;
/** Multiplies red, green and blue. */
const REFLECTION_TINT = [0.9, 0.92, 0.9];

const LILY_COLORS = ['#4C9455', '#6FAE5A', '#9AC468'];
const LILY_EDGE_COLOR = '#245C48';
const LILY_NOTCH_HALF_ANGLE = 0.25;
const LILY_FORESHORTENING = 0.27;
const LILY_PADS: [x: number, y: number, radius: number][] = [
  [196, 272, 8],
  [226, 275, 11],
  [209, 281, 13],
  [247, 283, 7],
  [174, 284, 9],
  [232, 290, 10],
  [704, 271, 7],
  [682, 277, 10],
  [712, 282, 12],
  [662, 286, 7],
  [690, 290, 11],
];

export function paintLilyPads(context: PaintContext): void {
  const { canvas, random } = context;
  for (const [x, y, radius] of LILY_PADS) {
    const notchAngle = random.between(0, FULL_TURN);
    const rim = sampleCircle(
      [0, 0],
      1,
      28,
      notchAngle + LILY_NOTCH_HALF_ANGLE,
      notchAngle + FULL_TURN - LILY_NOTCH_HALF_ANGLE,
    );
    const outline = transformPoints([[0, 0], ...rim], {
      position: [x, y],
      scale: [radius, radius * LILY_FORESHORTENING],
    });
    fillShape(canvas, transformPoints(outline, { position: [0.5, 1] }), LILY_EDGE_COLOR, {
      blur: 0.6,
      opacity: 0.5,
    });
    fillWatercolor(context, outline, {
      fill: random.pick(LILY_COLORS),
      edgeColor: LILY_EDGE_COLOR,
      edgeWidth: 0,
      textureSize: 8,
    });
  }
}

/** Displaces what `paintMirrored` draws by waves that grow toward the viewer. */
function paintReflection(
  { canvas, random }: PaintContext,
  paintMirrored: (canvas: Canvas) => void,
): void {
  const columnCount = LANDSCAPE_WIDTH * REFLECTION_PIXELS_PER_POINT;
  const rowCount = WATER_HEIGHT * REFLECTION_PIXELS_PER_POINT;
  const mirrored = renderImage(columnCount, rowCount, (target) => {
    target.scale(REFLECTION_PIXELS_PER_POINT, REFLECTION_PIXELS_PER_POINT);
    target.translate(0, -HORIZON_Y);
    paintMirrored(target);
  });
  const pixels = readPixels(mirrored);
  const noise = createNoise(random, 2);
  const bounds = [0, HORIZON_Y, LANDSCAPE_WIDTH, WATER_HEIGHT] as const;
  paintPixels(canvas, bounds, [columnCount, rowCount], (column, row) => {
    const proximity = row / rowCount;
    const wavePosition = WAVE.count * proximity ** WAVE.perspective;
    const shift =
      noise(column / WAVE.lengthPixels, wavePosition) *
      lerp(WAVE.farShiftPixels, WAVE.nearShiftPixels, proximity);
    const offset = (row * columnCount + clamp(Math.round(column + shift), 0, columnCount - 1)) * 4;
    const gap = smoothstep(
      ...GAP.noiseRange,
      noise(column / GAP.lengthPixels + GAP.noiseOffset, wavePosition * GAP.frequencyRatio),
    );
    const opacity =
      REFLECTION_OPACITY *
      (1 - GAP.strength * gap) *
      smoothstep(...REFLECTION_FADE_RANGE, proximity);
    return [...REFLECTION_TINT, opacity].map(
      (factor, channel) => (factor * pixels[offset + channel]) / 255,
    );
  });
  mirrored.delete();
}

export function paintWater(context: PaintContext, paintMirrored: (canvas: Canvas) => void): void {
  const { canvas, random } = context;
  const [right, bottom] = [LANDSCAPE_WIDTH + 1, LANDSCAPE_HEIGHT + 1];
  fillWatercolor(
    context,
    [
      [-1, HORIZON_Y],
      [right, HORIZON_Y],
      [right, bottom],
      [-1, bottom],
    ],
    {
      fill: { from: [0, HORIZON_Y], to: [0, bottom], colors: WATER_COLORS },
      texture: 0.25,
      textureSize: 70,
    },
  );

  paintReflection(context, paintMirrored);

  for (const proximity of createRange(GLINT_COUNT, 0.05, 0.97)) {
    const length = random.between(10, 22 + 44 * proximity);
    const spine = createArc(
      [random.between(-20, LANDSCAPE_WIDTH), HORIZON_Y + WATER_HEIGHT * proximity],
      0.02,
      length,
      -0.04,
    );
    fillShape(canvas, createTaperedOutline(spine, [0, 0.5 + 0.7 * proximity, 0]), GLINT_COLOR, {
      opacity: random.between(0.15, 0.5),
    });
  }
}
