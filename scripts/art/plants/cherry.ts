import {
  createArc,
  createRange,
  createRingAngles,
  createSpline,
  fillCircle,
  fillWatercolor,
  FULL_TURN,
  type HexColor,
  mirrorAcrossXAxis,
  mixColors,
  moveFromLight,
  movePoint,
  type PaintContext,
  type Point,
  sampleColors,
  type SpriteDefinition,
  strokeLine,
  type Transform,
  transformPoints,
} from '../toolkit';
import { type Bark, createBranches, type Limb, listBranchNodes, paintBough } from './branch';
import { paintBlade, paintShadow } from './foliage';

const CHERRY_BARK: Bark = { color: '#553B38', shadeColor: '#271A1E', lightColor: '#AE9088' };
const BLOSSOM_COLORS = ['#E689A8', '#F7BCCD', '#FDE0E7', '#FFF6F6'];
const BLOSSOM_CENTER_COLOR = '#D9487A';
const BLOSSOM_SHADE = '#8E3560';
const PETAL_COUNT = 5;
const STAMEN_COUNT = 9;
/** Half of a unit petal along +x, which ends in the notch at its tip. */
const PETAL_EDGE = createSpline([
  [0, 0],
  [0.28, 0.22],
  [0.6, 0.38],
  [0.88, 0.28],
  [1, 0.11],
  [0.89, 0],
]);
const PETAL_OUTLINE = [...PETAL_EDGE, ...mirrorAcrossXAxis(PETAL_EDGE).reverse()];

function paintCherryPetal(
  context: PaintContext,
  outline: Point[],
  size: number,
  color: HexColor,
): void {
  const colors = [
    mixColors(color, BLOSSOM_CENTER_COLOR, 0.7),
    color,
    mixColors(color, '#FFFFFF', 0.45),
  ];
  fillWatercolor(context, outline, {
    fill: { center: outline[0], radius: size, colors, stops: [0.05, 0.48, 1] },
    edgeColor: mixColors(color, BLOSSOM_CENTER_COLOR, 0.6),
    edgeWidth: 0,
    outlineWidth: 0.25,
    texture: 0.15,
  });
}

function paintBlossom(context: PaintContext, center: Point, size: number, color: HexColor): void {
  const { canvas, random } = context;
  const tilt: Transform = {
    position: center,
    rotation: random.jitter(Math.PI),
    scale: [size, size * random.between(0.72, 1)],
  };
  const petals = createRingAngles(PETAL_COUNT).map((rotation) =>
    transformPoints(
      transformPoints(PETAL_OUTLINE, { rotation: rotation + random.jitter(0.08) }),
      tilt,
    ),
  );
  paintShadow(canvas, petals.flat(), { elevation: 1.6, color: BLOSSOM_SHADE, isInternal: true });
  petals.forEach((outline) => paintCherryPetal(context, outline, size, color));
  for (const angle of createRange(STAMEN_COUNT, 0, FULL_TURN)) {
    const tip = movePoint(center, angle + random.jitter(0.2), size * random.between(0.28, 0.44));
    strokeLine(canvas, [center, tip], 0.2, BLOSSOM_CENTER_COLOR, { opacity: 0.7 });
    fillCircle(canvas, tip, 0.36, '#F2BE4A');
  }
  fillCircle(canvas, center, size * 0.1, '#B8325F');
}

function paintShoot(context: PaintContext, point: Point, angle: number): void {
  const { canvas, random } = context;
  const leafSpine = createArc(
    point,
    angle + random.jitter(1.2),
    random.between(11, 16),
    random.jitter(0.7),
  );
  paintBlade(context, {
    spine: leafSpine,
    widths: [0.4, 4.4, 5.2, 3, 0],
    colors: ['#8A7A3C', '#B3C264'],
  });
  for (const side of [-1, 1]) {
    const bud = movePoint(point, angle + side * random.between(0.1, 0.7), random.between(6, 10));
    strokeLine(canvas, [point, bud], 0.6, '#B9A264');
    fillCircle(canvas, bud, 1.9, {
      center: moveFromLight(bud, -0.8),
      radius: 2.8,
      colors: ['#FBC9D8', BLOSSOM_CENTER_COLOR],
    });
  }
}

const LIMBS: Limb[] = [
  {
    points: [
      [0, 76],
      [24, 72],
      [48, 78],
      [76, 68],
      [104, 72],
      [130, 60],
      [156, 62],
    ],
    baseWidth: 8,
    twigCount: 5,
  },
  {
    points: [
      [26, 72],
      [42, 52],
      [62, 44],
      [78, 32],
      [102, 28],
    ],
    baseWidth: 4,
    twigCount: 3,
  },
  {
    points: [
      [48, 78],
      [64, 98],
      [86, 106],
      [102, 116],
      [124, 120],
    ],
    baseWidth: 3.8,
    twigCount: 3,
  },
];
/** `colorPosition` samples BLOSSOM_COLORS. `maxOffset` is the distance from the node. */
const BLOSSOM_LAYERS = [
  { nodes: [0.15, 0.3, 0.5, 0.7, 0.9], probability: 0.8, colorPosition: 0.28, maxOffset: 10 },
  { nodes: [0.35, 0.7, 1], probability: 0.75, colorPosition: 0.58, maxOffset: 7 },
  { nodes: [0.55, 0.9], probability: 0.6, colorPosition: 0.88, maxOffset: 5 },
];

export const CHERRY_BOUGH: SpriteDefinition = {
  name: 'cherryBough',
  width: 182,
  height: 150,
  anchor: [12, 75],
  shadow: { blur: 4 },
  paint(context) {
    const { random } = context;
    const branches = createBranches(random, LIMBS);
    listBranchNodes(branches, [1]).forEach(({ point, angle }) => paintShoot(context, point, angle));
    paintBough(context, branches, CHERRY_BARK, BLOSSOM_LAYERS, ({ point }, layer) => {
      const center = movePoint(point, random.jitter(Math.PI), random.between(2, layer.maxOffset));
      paintBlossom(
        context,
        center,
        random.between(6, 8.8),
        sampleColors(BLOSSOM_COLORS, layer.colorPosition + random.jitter(0.14)),
      );
    });
  },
};

export const CHERRY_PETAL: SpriteDefinition = {
  name: 'cherryPetal',
  width: 9,
  height: 9,
  paint: (context) =>
    paintCherryPetal(
      context,
      transformPoints(PETAL_OUTLINE, { position: [0.5, 4.5], scale: 8 }),
      8,
      BLOSSOM_COLORS[2],
    ),
};
