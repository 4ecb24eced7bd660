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

const TIP_WIDTH = 0.6;

/** Returns each limb with twigs that leave it on alternating sides and shorten toward the tip. */
export function growBranches(random: Random, limbs: readonly Limb[], twigLength: number): Branch[] {
  return limbs.flatMap(({ points, baseWidth, twigCount }) => {
    const spine = createSpline(points);
    const twigs = createRange(twigCount, 0.3, 0.85).map((fraction, index) => {
      const side = index % 2 === 0 ? 1 : -1;
      const { point, angle } = samplePolyline(spine, fraction + random.jitter(0.04));
      const length = twigLength * random.between(0.7, 1.1) * (1.2 - 0.5 * fraction);
      return {
        spine: createArc(
          point,
          angle + side * random.between(0.7, 1.1),
          length,
          -side * random.between(0.2, 0.8),
        ),
        baseWidth: Math.min(1.7, lerp(baseWidth, TIP_WIDTH, fraction) * 0.7),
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
  for (const { spine, baseWidth } of [...branches].sort(
    (first, second) => first.baseWidth - second.baseWidth,
  )) {
    const widths = createRange(9).map(
      (fraction) => lerp(baseWidth, TIP_WIDTH, fraction ** 0.85) * random.between(0.92, 1.08),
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
export function listGrowthNodes(
  branches: readonly Branch[],
  fractions: readonly number[],
): { point: Point; angle: number }[] {
  return branches.flatMap(({ spine }) =>
    fractions.map((fraction) => samplePolyline(spine, fraction)),
  );
}
