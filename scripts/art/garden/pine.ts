import {
  createArc,
  createBlob,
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
import { getSunlight } from './foliage';
import { paintMossClump } from './rocks';

interface Limb {
  points: Point[];
  widths: number[];
}

/** A dome of needles whose flat underside is centered on `base`. */
interface NeedlePad {
  base: Point;
  width: number;
  height: number;
}

const BARK_COLOR = '#5E4636';
const BARK_SHADE_COLOR = '#2E221E';
const BARK_LIGHT_COLOR = '#B08D6A';
const NEEDLE_COLORS = ['#143F3A', '#1F5A47', '#3A7F55', '#6FA662', '#B5CF7C'];
const NEEDLE_LENGTH = 4.6;
const NEEDLES_PER_TUFT = 7;
const AREA_PER_TUFT = 4.2;
const PAD = { roundness: 0.6, lobeFrequency: 0.085, lobeDepth: 0.22 };

const LIMBS: Limb[] = [
  {
    points: [
      [636, 180],
      [616, 170],
      [598, 175],
      [578, 168],
      [556, 170],
    ],
    widths: [6, 4.4, 3, 1.4],
  },
  {
    points: [
      [632, 160],
      [652, 158],
      [668, 163],
      [690, 154],
    ],
    widths: [5.5, 3.6, 1.5],
  },
  {
    points: [
      [642, 132],
      [622, 128],
      [608, 133],
      [588, 126],
    ],
    widths: [4.6, 3, 1.3],
  },
  {
    points: [
      [644, 122],
      [658, 119],
      [668, 121],
      [680, 114],
    ],
    widths: [4, 2.6, 1.2],
  },
  {
    points: [
      [632, 102],
      [620, 101],
      [608, 97],
    ],
    widths: [3, 2, 1],
  },
  {
    points: [
      [658, 216],
      [652, 225],
      [643, 229],
    ],
    widths: [8, 5, 1.5],
  },
  {
    points: [
      [660, 228],
      [656, 208],
      [640, 188],
      [630, 164],
      [642, 140],
      [643, 118],
      [631, 100],
      [636, 76],
    ],
    widths: [19, 12, 10.5, 9, 7, 5, 2.6],
  },
];

const NEEDLE_PADS: NeedlePad[] = [
  { base: [638, 79], width: 58, height: 20 },
  { base: [606, 97], width: 40, height: 12 },
  { base: [660, 95], width: 30, height: 10 },
  { base: [680, 115], width: 52, height: 15 },
  { base: [592, 126], width: 62, height: 17 },
  { base: [688, 154], width: 64, height: 18 },
  { base: [650, 146], width: 26, height: 9 },
  { base: [598, 163], width: 38, height: 11 },
  { base: [560, 166], width: 54, height: 14 },
];

function paintLimb(context: PaintContext, limb: Limb): void {
  const { canvas, random } = context;
  const spine = createSpline(limb.points);
  const outline = createTaperedOutline(spine, limb.widths);
  const [baseWidth] = limb.widths;
  fillWatercolor(context, outline, {
    fill: BARK_COLOR,
    edgeColor: BARK_SHADE_COLOR,
    edgeWidth: 1,
    textureSize: 6,
    texture: 0.8,
  });
  withClip(canvas, outline, () => {
    const highlight = transformPoints(outline.slice(0, spine.length), { position: [0.6, 0] });
    strokeLine(canvas, highlight, baseWidth * 0.2, BARK_LIGHT_COLOR, {
      blur: baseWidth * 0.08,
      opacity: 0.7,
    });
    for (const fraction of createRange(Math.round(baseWidth * 9))) {
      const { point, angle } = samplePolyline(spine, fraction);
      const start = movePoint(point, angle + Math.PI / 2, random.jitter(baseWidth * 0.4));
      const furrow = createArc(
        start,
        angle + random.jitter(0.25),
        random.between(2, 6),
        random.jitter(1),
      );
      strokeLine(canvas, furrow, 0.5, random.chance(0.7) ? BARK_SHADE_COLOR : BARK_LIGHT_COLOR, {
        opacity: 0.5,
      });
    }
  });
}

function paintNeedleTuft(
  { canvas, random }: PaintContext,
  root: Point,
  lean: number,
  sunlight: number,
): void {
  const color = sampleColors(NEEDLE_COLORS, sunlight);
  for (const spread of createRange(NEEDLES_PER_TUFT, -1.1, 1.1)) {
    const angle = -Math.PI / 2 + lean + spread + random.jitter(0.12);
    const tip = movePoint(root, angle, NEEDLE_LENGTH * random.between(0.7, 1.1));
    strokeLine(canvas, [root, tip], 0.55, color, { opacity: 0.9 });
  }
}

function paintNeedlePad(context: PaintContext, { base, width, height }: NeedlePad): void {
  const { canvas, random } = context;
  for (const offset of createRange(5, -0.32, 0.32)) {
    const twig = createSpline([
      [base[0] + offset * width * 0.3, base[1] + 3.5],
      [base[0] + offset * width * 0.75, base[1] + 1.5],
      [base[0] + offset * width, base[1] - 3],
    ]);
    strokeLine(canvas, twig, 0.8, BARK_SHADE_COLOR);
  }
  const core = createBlob(random, {
    center: [base[0], base[1] - height * 0.36],
    radius: [width * 0.46, height * 0.4],
    pointCount: 14,
  });
  fillShape(canvas, core, NEEDLE_COLORS[0]);

  const lobePhase = random.between(0, Math.PI);
  const tufts = createRange(Math.round((width * height) / AREA_PER_TUFT)).map(() => {
    const [x, elevation] = [random.jitter(1), random.between(0, 1)];
    const lobe = Math.abs(Math.sin(x * width * PAD.lobeFrequency + lobePhase));
    const dome = (1 - x * x) ** PAD.roundness * (1 - PAD.lobeDepth * (1 - lobe));
    const root: Point = [
      base[0] + (x * width) / 2,
      base[1] - elevation * dome * height + random.jitter(0.8),
    ];
    return { root, x, sunlight: getSunlight([x, 1 - 2 * elevation]) - 0.06 + random.jitter(0.14) };
  });
  for (const { root, x, sunlight } of tufts.sort((a, b) => a.sunlight - b.sunlight)) {
    paintNeedleTuft(context, root, x * 0.7, sunlight);
  }
}

/** A cloud-pruned black pine that leans toward the bridge. */
export function paintPine(context: PaintContext): void {
  LIMBS.forEach((limb) => paintLimb(context, limb));
  paintMossClump(context, [659, 229], [15, 3]);
  NEEDLE_PADS.forEach((pad) => paintNeedlePad(context, pad));
}
