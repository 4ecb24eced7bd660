import {
  createNoise,
  createSpline,
  fillShape,
  fillWatercolor,
  type HexColor,
  mixColors,
  movePoint,
  type PaintContext,
  type Point,
  type Random,
  sampleColors,
  type SpriteDefinition,
  strokeLine,
  transformPoints,
} from '../toolkit';
import { type Bark, createBranches, type Limb, paintBough } from './branch';
import { paintShadow, type ShadowStyle } from './foliage';

const AUTUMN_COLORS = ['#C22B30', '#E2452C', '#F26C2E', '#F89A3A', '#FBC957'];
const MAPLE_SHADE = '#5A1420';
const MAPLE_BARK: Bark = { color: '#5B4034', shadeColor: '#2C1D1C', lightColor: '#B0917A' };
/** Seven lobes. Lengths are fractions of the middle lobe's. */
const LOBES = [
  { angle: -2.05, length: 0.42 },
  { angle: -1.3, length: 0.72 },
  { angle: -0.63, length: 0.93 },
  { angle: 0, length: 1 },
  { angle: 0.63, length: 0.93 },
  { angle: 1.3, length: 0.72 },
  { angle: 2.05, length: 0.42 },
];
const LOBE_EDGE: Point[] = [
  [0.33, 0.108],
  [0.5, 0.135],
  [0.72, 0.075],
  [1, 0],
];

interface MapleLeaf {
  /** Where the lobes meet the stalk. */
  position: Point;
  rotation: number;
  /** Length of the middle lobe. */
  size: number;
  color: HexColor;
  /** Below 1, the leaf is turned about its midrib. */
  foreshortening?: number;
  shadow?: ShadowStyle;
}

function createLobeEdges(random: Random, leaf: MapleLeaf): [Point[], Point[]][] {
  const { position, rotation, size, foreshortening = 1 } = leaf;
  return LOBES.map(({ angle, length }) => {
    const curl = random.jitter(0.1);
    const lobeTransform = {
      rotation: angle + random.jitter(0.05),
      scale: length * random.between(0.92, 1.06),
    };
    const createEdge = (side: number): Point[] => {
      const edge = createSpline(LOBE_EDGE.map(([x, y]) => [x, side * y + curl * x ** 3]));
      return transformPoints(transformPoints(edge, lobeTransform), {
        position,
        rotation,
        scale: [size, size * foreshortening],
      });
    };
    return [createEdge(-1), createEdge(1).reverse()];
  });
}

function paintMapleLeaf(context: PaintContext, leaf: MapleLeaf): void {
  const { canvas, random } = context;
  const { position, rotation, size, color } = leaf;
  const lobes = createLobeEdges(random, leaf);
  const outline = [
    movePoint(position, rotation, -size * 0.06),
    ...lobes.flatMap((edges) => edges.flat()),
  ];
  const edgeColor = mixColors(color, MAPLE_SHADE, 0.6);
  if (leaf.shadow) paintShadow(canvas, outline, leaf.shadow);
  strokeLine(
    canvas,
    [position, movePoint(position, rotation + random.jitter(0.3), -size * 0.55)],
    size * 0.04,
    edgeColor,
  );
  fillWatercolor(context, outline, {
    fill: {
      center: position,
      radius: size,
      colors: [mixColors(color, '#FFD970', 0.42), color, mixColors(color, '#C9262C', 0.35)],
    },
    edgeColor,
    edgeWidth: 0,
    outlineWidth: 0.25,
    texture: 0.45,
    textureSize: size,
  });
  for (const [, returningEdge] of lobes) {
    fillShape(canvas, [position, ...returningEdge], edgeColor, { opacity: 0.16 });
    strokeLine(canvas, [position, returningEdge[0]], 0.22, '#FFE3A0', { opacity: 0.4 });
  }
}

export function paintFallenMapleLeaf(context: PaintContext, position: Point, size: number): void {
  const rotation = context.random.jitter(Math.PI);
  paintMapleLeaf(context, {
    position,
    rotation,
    size,
    color: AUTUMN_COLORS[2],
    shadow: { elevation: 1 },
  });
}

const LIMBS: Limb[] = [
  {
    points: [
      [182, 38],
      [160, 44],
      [138, 56],
      [112, 60],
      [88, 76],
      [60, 84],
      [30, 104],
    ],
    baseWidth: 7,
    twigCount: 6,
  },
  {
    points: [
      [160, 44],
      [140, 32],
      [112, 34],
      [86, 28],
      [56, 34],
    ],
    baseWidth: 3.4,
    twigCount: 3,
  },
  {
    points: [
      [176, 40],
      [160, 66],
      [158, 94],
      [142, 120],
      [138, 142],
      [124, 162],
    ],
    baseWidth: 4.2,
    twigCount: 6,
  },
  {
    points: [
      [116, 59],
      [108, 88],
      [92, 108],
      [84, 134],
    ],
    baseWidth: 2.6,
    twigCount: 2,
  },
];
/** Neighboring leaves have similar hues. */
const HUE_NOISE = { amplitude: 0.45, featureSize: 50 };
/** `hue` samples AUTUMN_COLORS. */
const LEAF_LAYERS = [
  { nodes: [0.2, 0.5, 0.95], probability: 0.85, hue: 0.12, shade: 0.14, size: 15 },
  { nodes: [0.55, 1], probability: 0.8, hue: 0.42, shade: 0, size: 16 },
  { nodes: [0.8], probability: 0.7, hue: 0.74, shade: 0, size: 15 },
];

export function paintMapleBough(context: PaintContext, limbs: readonly Limb[]): void {
  const { random } = context;
  const branches = createBranches(random, limbs);
  const noise = createNoise(random, 1);
  paintBough(context, branches, MAPLE_BARK, LEAF_LAYERS, ({ point, angle }, layer) => {
    const rotation = angle + random.jitter(1.3);
    const hueOffset =
      HUE_NOISE.amplitude *
      noise(point[0] / HUE_NOISE.featureSize, point[1] / HUE_NOISE.featureSize);
    const hue = layer.hue + hueOffset + random.jitter(0.12);
    paintMapleLeaf(context, {
      position: movePoint(point, rotation, random.between(2, 7)),
      rotation,
      size: layer.size * random.between(0.72, 1.18),
      foreshortening: random.between(0.72, 1),
      color: mixColors(sampleColors(AUTUMN_COLORS, hue), MAPLE_SHADE, layer.shade),
      shadow: { elevation: 2, color: MAPLE_SHADE, opacity: 0.42, isInternal: true },
    });
  });
}

const MAPLE_BOUGH: SpriteDefinition = {
  name: 'mapleBough',
  width: 182,
  height: 190,
  anchor: [170, 40],
  shadow: { blur: 4 },
  paint: (context) => paintMapleBough(context, LIMBS),
};

export function defineMapleLeaf(name: string, color: HexColor): SpriteDefinition {
  return {
    name,
    width: 18,
    height: 18,
    paint: (context) =>
      paintMapleLeaf(context, { position: [7, 9], rotation: 0, size: 9.4, color }),
  };
}

export const MAPLE_SPRITES = [MAPLE_BOUGH, defineMapleLeaf('mapleLeaf', AUTUMN_COLORS[2])];
