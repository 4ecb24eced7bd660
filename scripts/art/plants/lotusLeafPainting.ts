import {
  createArc,
  createBlob,
  createNoise,
  createRange,
  createSpline,
  createTaperedOutline,
  fillCircle,
  fillShape,
  fillWatercolor,
  FULL_TURN,
  type HexColor,
  mixColors,
  moveFromLight,
  movePoint,
  type PaintContext,
  type Point,
  type Random,
  replaceAlpha,
  samplePolyline,
  smoothstep,
  strokeLine,
  transformPoints,
  withClip,
} from '../toolkit';
import { FOLIAGE_SHADE, SUNLIGHT } from './foliage';

export interface LotusLeaf {
  name: string;
  diameter: number;
  /** From the center to the rim. */
  colors: readonly HexColor[];
  rimColor: HexColor;
  veinCount: number;
  dropletCount: number;
}

const NOTCH_ANGLE = 0.5;
const NOTCH_HALF_ANGLE = 0.13;
/** Fractions of the radius. */
const RIM = { radius: 0.975, unevenness: 0.035, scallopDepth: 0.003, cornerRounding: 0.09 };
const RIM_POINT_COUNT = 180;
/** Space in the frame for the contact shadow. */
const CONTACT_MARGIN = 2;
/** Each droplet is `angleStep` past the previous one and smaller by `shrinkRate`. */
const DROPLET = { angleStep: 0.3, baseRadius: 1.6, radiusRatio: 0.035, shrinkRate: 0.55 };
const BLOOM_COLORS = ['#E3E67A', '#2C8F86', '#CFE9B4', '#2C8F86'];

function createLeafOutline(
  random: Random,
  leaf: LotusLeaf,
  center: Point,
  radius: number,
): Point[] {
  const noise = createNoise(random, 1);
  const span = Math.PI - NOTCH_HALF_ANGLE;
  const rim = createRange(RIM_POINT_COUNT, -span, span).map((offset) => {
    const angle = NOTCH_ANGLE + Math.PI + offset;
    const cornerRounding =
      RIM.cornerRounding * smoothstep(span - 0.2, span + 0.12, Math.abs(offset)) ** 2;
    const ruffle =
      RIM.unevenness * noise(Math.cos(angle), Math.sin(angle)) +
      RIM.scallopDepth * Math.cos(offset * leaf.veinCount * 2);
    return movePoint(center, angle, radius * (RIM.radius + ruffle - cornerRounding));
  });
  const apex = movePoint(center, NOTCH_ANGLE, radius * 0.1);
  const getNotchPoint = (side: number): Point =>
    movePoint(center, NOTCH_ANGLE + side * NOTCH_HALF_ANGLE * 0.4, radius * 0.62);
  return [
    ...createSpline([apex, getNotchPoint(1), rim[0]]),
    ...rim,
    ...createSpline([rim[rim.length - 1], getNotchPoint(-1), apex]),
  ];
}

/** Paints forked veins, each in a soft crease that is lit on one side. */
function paintVeins(
  { canvas, random }: PaintContext,
  leaf: LotusLeaf,
  center: Point,
  radius: number,
): void {
  const veinColor = mixColors(leaf.colors[0], SUNLIGHT, 0.55);
  function paintVein(
    start: Point,
    angle: number,
    length: number,
    width: number,
    forkCount: number,
  ): void {
    const spine = createArc(start, angle, length, random.jitter(0.22));
    fillShape(canvas, createTaperedOutline(spine, [width, width * 0.6]), veinColor, {
      opacity: 0.3 + 0.14 * forkCount,
    });
    if (forkCount === 0) return;
    const end = samplePolyline(spine, 1);
    for (const side of [-1, 1]) {
      paintVein(
        end.point,
        end.angle + side * random.between(0.22, 0.42),
        length * 0.5,
        width * 0.6,
        forkCount - 1,
      );
    }
  }
  for (const turn of createRange(leaf.veinCount, 0.05, 0.95)) {
    const angle = NOTCH_ANGLE + turn * FULL_TURN + random.jitter(0.05);
    const createCrease = (offset: number): Point[] =>
      createTaperedOutline(createArc(center, angle + offset, radius), [
        0,
        radius * 0.07,
        radius * 0.13,
        radius * 0.1,
      ]);
    fillShape(canvas, createCrease(0.07), FOLIAGE_SHADE, {
      blur: radius * 0.03,
      opacity: random.between(0.08, 0.18),
    });
    fillShape(canvas, createCrease(-0.13), SUNLIGHT, {
      blur: radius * 0.035,
      opacity: random.between(0.04, 0.13),
    });
    paintVein(center, angle, radius * random.between(0.5, 0.62), 0.45 + radius * 0.012, 2);
  }
  fillCircle(canvas, center, radius * 0.07, veinColor, { blur: radius * 0.03, opacity: 0.85 });
}

/** Paints blurred washes of BLOOM_COLORS, and a gradient of `leaf.rimColor` at one side. */
function paintBlooms(context: PaintContext, leaf: LotusLeaf, center: Point, radius: number): void {
  const { canvas, random } = context;
  for (const color of BLOOM_COLORS) {
    const bloomCenter = movePoint(
      center,
      random.jitter(Math.PI),
      radius * random.between(0.5, 0.9),
    );
    const outline = createBlob(random, {
      center: bloomCenter,
      radius: radius * 0.5,
      irregularity: 0.3,
      pointCount: 16,
    });
    fillShape(canvas, outline, color, { opacity: 0.2, blur: radius * 0.08 });
  }
  const gradientCenter = movePoint(center, random.jitter(Math.PI), radius * 0.3);
  const colors = [replaceAlpha(leaf.rimColor, 0), replaceAlpha(leaf.rimColor, 0.7)];
  fillCircle(canvas, center, radius, {
    center: gradientCenter,
    radius: radius * 1.3,
    colors,
    stops: [0.78, 1],
  });
}

function paintDroplet({ canvas, random }: PaintContext, center: Point, radius: number): void {
  const outline = createBlob(random, { center, radius, irregularity: 0.07 });
  const [from, to] = [moveFromLight(center, -radius), moveFromLight(center, radius)];
  fillCircle(canvas, moveFromLight(center, radius * 0.45), radius, FOLIAGE_SHADE, {
    blur: radius * 0.25,
    opacity: 0.35,
  });
  fillShape(
    canvas,
    outline,
    { from, to, colors: ['#3E8562', '#8CC795', '#E6F8D6'] },
    { opacity: 0.9 },
  );
  strokeLine(canvas, outline, 0.25, '#F2FFF0', { opacity: 0.5 });
  fillCircle(canvas, moveFromLight(center, -radius * 0.42), radius * 0.26, '#FFFFFF');
}

export function paintLotusLeaf(context: PaintContext, leaf: LotusLeaf): void {
  const { canvas, random } = context;
  const center: Point = [leaf.diameter / 2, leaf.diameter / 2];
  const radius = leaf.diameter / 2 - CONTACT_MARGIN;
  const outline = createLeafOutline(random, leaf, center, radius);
  const edgeColor = mixColors(leaf.colors[leaf.colors.length - 1], FOLIAGE_SHADE, 0.55);
  const [litEdge, shadedEdge] = [moveFromLight(center, -radius), moveFromLight(center, radius)];
  strokeLine(canvas, outline, 1.8, '#073C40', { blur: 0.5, opacity: 0.4 });
  fillWatercolor(context, outline, {
    fill: { center, radius, colors: leaf.colors },
    edgeColor,
    edgeWidth: radius * 0.1,
    edgeOpacity: 0.42,
    texture: 0.5,
    textureSize: radius * 0.7,
  });
  withClip(canvas, outline, () => {
    fillShape(canvas, outline, {
      from: litEdge,
      to: shadedEdge,
      colors: ['#F4F7B845', '#F4F7B800', '#0D505000', '#0D505048'],
    });
    paintBlooms(context, leaf, center, radius);
    paintVeins(context, leaf, center, radius);
    const rimShade = transformPoints(outline, { position: [0.5, 0.9] });
    strokeLine(canvas, rimShade, 2, FOLIAGE_SHADE, { blur: 0.9, opacity: 0.14 });
    const rimColors = [mixColors(leaf.colors[0], SUNLIGHT, 0.4), leaf.colors[0], leaf.rimColor];
    strokeLine(
      canvas,
      outline,
      1.5,
      { from: litEdge, to: shadedEdge, colors: rimColors },
      { opacity: 0.6 },
    );
  });
  const dropletAngle = NOTCH_ANGLE + random.between(1.2, 4);
  const firstDropletRadius = DROPLET.baseRadius + radius * DROPLET.radiusRatio;
  for (let index = 0; index < leaf.dropletCount; index++) {
    const position = movePoint(
      center,
      dropletAngle + index * DROPLET.angleStep,
      radius * random.between(0.35, 0.78),
    );
    paintDroplet(context, position, firstDropletRadius / (1 + index * DROPLET.shrinkRate));
  }
}
