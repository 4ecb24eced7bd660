import {
  createArc,
  createRange,
  createSpline,
  createTaperedOutline,
  fillShape,
  fillWatercolor,
  type HexColor,
  lerp,
  type PaintContext,
  type Point,
  type Polyline,
  type Random,
  samplePolyline,
  transformPoints,
} from '../toolkit';

interface Branch {
  spine: Polyline;
  baseWidth: number;
}

/** A limb through `points`, from its base to its tip. */
export interface Limb {
  points: Polyline;
  baseWidth: number;
  twigCount: number;
}

export interface Bark {
  color: HexColor;
  shadeColor: HexColor;
  lightColor: HexColor;
}

/** Foliage at one depth of a bough. */
interface FoliageLayer {
  /** Positions along each branch, as fractions of its length. */
  nodes: readonly number[];
  /** The probability that a node has foliage. */
  probability: number;
}

interface BranchNode {
  point: Point;
  angle: number;
}

const TIP_WIDTH = 0.6;
const TAPER_EXPONENT = 0.85;
const TWIG = {
  /** The part of a limb that has twigs, as fractions of its length. */
  span: [0.3, 0.85],
  length: 21,
  /** Multiplies `length` at the base and at the tip of the limb. */
  lengthRatios: [1.2, 0.7],
  widthRatio: 0.7,
  maxWidth: 1.7,
} as const;

/** Returns each limb with twigs that leave it on alternating sides and shorten toward the tip. */
export function createBranches(random: Random, limbs: readonly Limb[]): Branch[] {
  return limbs.flatMap(({ points, baseWidth, twigCount }) => {
    const spine = createSpline(points);
    const twigs = createRange(twigCount, ...TWIG.span).map((fraction, index) => {
      const side = index % 2 === 0 ? 1 : -1;
      const { point, angle } = samplePolyline(spine, fraction + random.jitter(0.04));
      const length = TWIG.length * random.between(0.7, 1.1) * lerp(...TWIG.lengthRatios, fraction);
      return {
        spine: createArc(
          point,
          angle + side * random.between(0.7, 1.1),
          length,
          -side * random.between(0.2, 0.8),
        ),
        baseWidth: Math.min(TWIG.maxWidth, lerp(baseWidth, TIP_WIDTH, fraction) * TWIG.widthRatio),
      };
    });
    return [...twigs, { spine, baseWidth }];
  });
}

/** Paints thin branches first, so that each joint is covered by the thicker branch. */
export function paintBranches(
  context: PaintContext,
  branches: readonly Branch[],
  bark: Bark,
): void {
  const { canvas, random } = context;
  const sortedBranches = branches.toSorted((first, second) => first.baseWidth - second.baseWidth);
  for (const { spine, baseWidth } of sortedBranches) {
    const widths = createRange(9).map(
      (fraction) =>
        lerp(baseWidth, TIP_WIDTH, fraction ** TAPER_EXPONENT) * random.between(0.92, 1.08),
    );
    fillWatercolor(context, createTaperedOutline(spine, widths), {
      fill: bark.color,
      edgeColor: bark.shadeColor,
      edgeWidth: baseWidth * 0.3,
      edgeOpacity: 0.7,
      texture: 0.9,
      textureSize: 5,
    });
    const lightOffset: Point = [-0.06 * baseWidth, -0.12 * baseWidth];
    const highlight = createTaperedOutline(
      spine,
      widths.map((width) => width * random.between(0.1, 0.36)),
    );
    fillShape(canvas, transformPoints(highlight, { position: lightOffset }), bark.lightColor, {
      opacity: 0.55,
      blendMode: 'SrcATop',
    });
  }
}

/** Returns the position and heading at each of `fractions` along every branch. */
export function listBranchNodes(
  branches: readonly Branch[],
  fractions: readonly number[],
): BranchNode[] {
  return branches.flatMap(({ spine }) =>
    fractions.map((fraction) => samplePolyline(spine, fraction)),
  );
}

/** Paints `layers` from back to front, with the branches between the first and the second. */
export function paintBough<Layer extends FoliageLayer>(
  context: PaintContext,
  branches: readonly Branch[],
  bark: Bark,
  layers: readonly Layer[],
  paintFoliage: (node: BranchNode, layer: Layer) => void,
): void {
  layers.forEach((layer, layerIndex) => {
    if (layerIndex === 1) paintBranches(context, branches, bark);
    for (const node of listBranchNodes(branches, layer.nodes)) {
      if (context.random.chance(layer.probability)) paintFoliage(node, layer);
    }
  });
}
