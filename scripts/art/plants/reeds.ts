import {
  createArc,
  createRange,
  createRingAngles,
  createSpline,
  createTaperedOutline,
  fillCanvas,
  fillCircle,
  fillShape,
  fillWatercolor,
  movePoint,
  type PaintContext,
  type Point,
  type Polyline,
  sampleCircle,
  samplePolyline,
  type SpriteDefinition,
  strokeLine,
  transformPoints,
} from '../toolkit';
import { paintBlade, paintTuft } from './foliage';
import { paintPetal, paintPetalRing, type PetalStyle } from './petal';

const UPWARD = -Math.PI / 2;
const BLADE_SHADOW = { elevation: 2, opacity: 0.35, isInternal: true };
const ROOT_FADE_HEIGHT = 9;
const STEM_COLORS = ['#3C7C48', '#8DB95E'];

const IRIS_FALL: PetalStyle = {
  widths: [0.1, 0.2, 0.46, 0.76, 0.86, 0.76, 0.5, 0.04],
  colors: ['#E4DAFB', '#9C84EA', '#7C62DA', '#A48FF0'],
  edgeColor: '#40289A',
  shadeColor: '#271668',
  veinOpacity: 0.4,
};
const IRIS_STANDARD: PetalStyle = {
  ...IRIS_FALL,
  widths: [0.1, 0.3, 0.5, 0.52, 0.36, 0],
  colors: ['#8F72DD', '#C4B1F6', '#E6DCFD'],
  edgeColor: '#7659CC',
  veinOpacity: 0.25,
};
const IRIS_ROOT: Point = [50, 118];
const IRIS_FLOWERS: { center: Point; size: number; rotation: number }[] = [
  { center: [52, 23], size: 20.5, rotation: 1.5 },
  { center: [24, 52], size: 19, rotation: 0.7 },
  { center: [74, 62], size: 18, rotation: 2.1 },
];
const IRIS_BUDS: Point[] = [
  [80, 34],
  [44, 76],
];

function createStem(root: Point, tip: Point): Point[] {
  const rootX = root[0] + (tip[0] - root[0]) * 0.12;
  return createSpline([
    [rootX, root[1]],
    [rootX + (tip[0] - rootX) * 0.36, (root[1] + tip[1]) / 2],
    tip,
  ]);
}

function paintStem(context: PaintContext, spine: Polyline): void {
  paintBlade(context, {
    spine,
    widths: [2.2, 1.7, 1.3],
    colors: STEM_COLORS,
    shadow: BLADE_SHADOW,
  });
}

/** Fades out everything painted near and below `root`, so the clump needs a layer of its own. */
function fadeRoot({ canvas }: PaintContext, root: Point): void {
  const colors = ['#00000000', '#000000'];
  fillCanvas(
    canvas,
    { from: movePoint(root, UPWARD, ROOT_FADE_HEIGHT), to: movePoint(root, UPWARD, 1), colors },
    { blendMode: 'DstOut' },
  );
}

function paintIrisFlower(
  context: PaintContext,
  center: Point,
  size: number,
  rotation: number,
): void {
  paintPetalRing(context, { center, count: 3, length: size, rotation }, IRIS_FALL);
  for (const angle of createRingAngles(3, rotation)) {
    const signal = createArc(movePoint(center, angle, size * 0.2), angle, size * 0.48);
    fillShape(context.canvas, createTaperedOutline(signal, [1.4, 4.4, 0]), '#FFFFFF', {
      blur: 0.6,
      opacity: 0.85,
    });
    fillShape(context.canvas, createTaperedOutline(signal, [1, 2.3, 0]), '#FFCF33');
  }
  paintPetalRing(
    context,
    { center, count: 3, length: size * 0.66, rotation: rotation + Math.PI / 3 },
    IRIS_STANDARD,
  );
  paintPetalRing(context, { center, count: 3, length: size * 0.32, rotation }, IRIS_STANDARD);
}

export const WATER_IRIS: SpriteDefinition = {
  name: 'waterIris',
  width: 100,
  height: 120,
  anchor: [50, 120],
  shadow: { blur: 3 },
  paint(context) {
    const colors = ['#37804F', '#70B866', '#C0DF88'];
    const tuft = { root: IRIS_ROOT, angle: UPWARD, rootWidth: 8, colors, shadow: BLADE_SHADOW };
    paintTuft(context, { ...tuft, spread: 0.4, length: 112, bladeWidth: 6, bladeCount: 18 });
    for (const bud of IRIS_BUDS) {
      const stem = createStem(IRIS_ROOT, bud);
      const { angle } = samplePolyline(stem, 1);
      paintStem(context, stem);
      paintPetal(
        context,
        { base: bud, angle, length: 14 },
        {
          ...IRIS_FALL,
          widths: [0.12, 0.34, 0.3, 0.16, 0],
          colors: ['#6FA35A', '#6A4BCB', '#9C84EA'],
        },
      );
    }
    IRIS_FLOWERS.forEach(({ center }) => paintStem(context, createStem(IRIS_ROOT, center)));
    paintTuft(context, { ...tuft, spread: 0.7, length: 58, bladeWidth: 5, bladeCount: 9 });
    fadeRoot(context, IRIS_ROOT);
    IRIS_FLOWERS.forEach(({ center, size, rotation }) =>
      paintIrisFlower(context, center, size, rotation),
    );
  },
};

const CATTAIL_ROOT: Point = [45, 138];
const CATTAIL_HEADS: { base: Point; length: number }[] = [
  { base: [47, 44], length: 29 },
  { base: [29, 62], length: 26 },
  { base: [63, 66], length: 25 },
  { base: [42, 88], length: 19 },
];
const CATTAIL_HEAD_WIDTH = 7.4;
const CATTAIL_FLECK_COUNT = 70;

function paintCattail(context: PaintContext, base: Point, length: number): void {
  const { canvas, random } = context;
  const stem = createStem(CATTAIL_ROOT, base);
  const { angle } = samplePolyline(stem, 1);
  const radius = CATTAIL_HEAD_WIDTH / 2;
  const transform = { position: base, rotation: angle };
  const createCap = (x: number, startAngle: number): Point[] =>
    sampleCircle([x, 0], radius, 10, startAngle, startAngle + Math.PI);
  const outline = transformPoints(
    [...createCap(radius, -UPWARD), ...createCap(length - radius, UPWARD)],
    transform,
  );
  const [from, to] = transformPoints(
    [
      [0, -radius],
      [0, radius],
    ],
    transform,
  );
  paintStem(context, stem);
  strokeLine(canvas, createArc(base, angle, length + 12), 0.9, '#DCC48A');
  fillWatercolor(context, outline, {
    fill: { from, to, colors: ['#A07448', '#BD905C', '#855838', '#553524'] },
    edgeColor: '#42241A',
    edgeWidth: 1,
    textureSize: 5,
  });
  const flecks = createRange(CATTAIL_FLECK_COUNT, 2, length - 2).map((x): Point => [
    x,
    random.jitter(radius * 0.8),
  ]);
  for (const fleck of transformPoints(flecks, transform)) {
    fillCircle(canvas, fleck, 0.3, random.pick(['#DDA96E', '#42241A']), { opacity: 0.4 });
  }
}

export const CATTAILS: SpriteDefinition = {
  name: 'cattails',
  width: 90,
  height: 140,
  anchor: [45, 140],
  shadow: { blur: 3 },
  paint(context) {
    const colors = ['#448349', '#93BF5E', '#E2E290'];
    const tuft = { root: CATTAIL_ROOT, angle: UPWARD, rootWidth: 7, colors, shadow: BLADE_SHADOW };
    paintTuft(context, { ...tuft, spread: 0.3, length: 134, bladeWidth: 4.2, bladeCount: 20 });
    CATTAIL_HEADS.forEach(({ base, length }) => paintCattail(context, base, length));
    paintTuft(context, { ...tuft, spread: 0.62, length: 62, bladeWidth: 3.6, bladeCount: 10 });
    fadeRoot(context, CATTAIL_ROOT);
  },
};
