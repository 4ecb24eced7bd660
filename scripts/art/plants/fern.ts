import {
  createArc,
  createRange,
  createTaperedOutline,
  fillShape,
  type HexColor,
  lerp,
  mixColors,
  movePoint,
  type PaintContext,
  type Point,
  type Polyline,
  sampleColors,
  samplePolyline,
  sampleProfile,
  strokeLine,
} from '../toolkit';
import { FOLIAGE_SHADE, paintShadow, paintUnderstory, SUNLIGHT } from './foliage';

interface Fern {
  root: Point;
  angle: number;
  spread: number;
  length: number;
  frondCount: number;
  /** Bend shared by all fronds. */
  sweep: number;
  /** From the oldest frond to the youngest. */
  colors: readonly HexColor[];
}

/** Pinna length along a frond, as a fraction of the frond's length. */
const PINNA_LENGTHS = [0.07, 0.15, 0.18, 0.165, 0.125, 0.075, 0.014];
const PINNA_WIDTHS = [0.8, 1, 0.88, 0.68, 0.42, 0];
/** Each pair of values applies at the base and at the tip of a frond. */
const PINNA = {
  angles: [1.4, 0.85],
  widthScales: [1, 0.45],
  /** Width as a fraction of the frond's length. */
  widthRatio: 0.064,
  /** Above 1, the pinnae are closer together toward the tip. */
  spacingExponent: 1.25,
  /** Half the offset between the pinnae of a pair, as a fraction of the frond's length. */
  stagger: 0.007,
  bend: 0.4,
} as const;
/** Pinnae are lighter toward the tip of the frond and where they point at the light. */
const PINNA_LIGHT = { tipWeight: 0.3, headingWeight: 0.13, headingOffset: 0.6 };
const PINNA_PAIR_COUNT = 17;
const LOBE_SPACING = 2.3;
const LOBE_WIDTHS = [0.68, 0.92, 1.06, 1];
const LOBE_ANGLE = 1.15;
/** The bare part of the rachis, as a fraction of its length. */
const STALK_FRACTION = 0.14;

/** A narrow leaflet with forward-pointing lobes. */
function createPinnaOutline(spine: Polyline, length: number, width: number): Point[] {
  const lobeCount = Math.max(2, Math.round(length / LOBE_SPACING));
  const createSide = (side: number): Point[] =>
    createRange(lobeCount * LOBE_WIDTHS.length + 1).map((fraction, index) => {
      const { point, angle } = samplePolyline(spine, fraction);
      const lobe = LOBE_WIDTHS[index % LOBE_WIDTHS.length];
      return movePoint(
        point,
        angle + side * LOBE_ANGLE,
        (lobe * width * sampleProfile(PINNA_WIDTHS, fraction)) / 2,
      );
    });
  return [...createSide(-1), ...createSide(1).reverse()];
}

function paintFrond(
  { canvas, random }: PaintContext,
  rachis: Polyline,
  length: number,
  color: HexColor,
): void {
  const pinnae = createRange(PINNA_PAIR_COUNT).flatMap((fraction) =>
    [-1, 1].map((side) => {
      const position =
        lerp(STALK_FRACTION, 0.99, 1 - (1 - fraction) ** PINNA.spacingExponent) +
        side * PINNA.stagger;
      const { point, angle } = samplePolyline(rachis, position);
      const pinnaLength =
        length * sampleProfile(PINNA_LENGTHS, fraction) * random.between(0.9, 1.08);
      const heading = angle + side * lerp(...PINNA.angles, fraction) + random.jitter(0.07);
      const spine = createArc(point, heading, pinnaLength, -side * PINNA.bend);
      const outline = createPinnaOutline(
        spine,
        pinnaLength,
        length * PINNA.widthRatio * lerp(...PINNA.widthScales, fraction),
      );
      const light =
        PINNA_LIGHT.tipWeight * fraction -
        PINNA_LIGHT.headingWeight * Math.sin(heading + PINNA_LIGHT.headingOffset) +
        random.jitter(0.05);
      return { spine, outline, light };
    }),
  );
  pinnae.forEach(({ outline }) => paintShadow(canvas, outline, { elevation: 3.4, opacity: 0.55 }));
  for (const { spine, outline, light } of pinnae) {
    const colors = [
      mixColors(color, FOLIAGE_SHADE, 0.16 - light * 0.4),
      mixColors(color, SUNLIGHT, 0.14 + light),
    ];
    fillShape(canvas, outline, { from: spine[0], to: spine[spine.length - 1], colors });
    strokeLine(canvas, spine.slice(0, -4), 0.22, FOLIAGE_SHADE, { opacity: 0.25 });
  }
  fillShape(canvas, createTaperedOutline(rachis, [1.1, 0.8, 0.2]), {
    from: rachis[0],
    to: samplePolyline(rachis, 0.4).point,
    colors: [FOLIAGE_SHADE, mixColors(color, SUNLIGHT, 0.4)],
  });
}

/** Paints a crown of fronds in two layers: long dark ones under short light ones. */
export function paintFern(context: PaintContext, fern: Fern): void {
  const { random } = context;
  const sides = createRange(fern.frondCount, -1, 1);
  paintUnderstory(context.canvas, fern.root, fern.length * 0.85);
  for (const layer of [0, 1]) {
    for (const side of sides.filter((_, index) => index % 2 === layer)) {
      const length = fern.length * random.between(0.8, 1) * (1 - 0.14 * layer);
      const bend = fern.sweep + side * 0.45 + random.jitter(0.35);
      const rachis = createArc(
        fern.root,
        fern.angle + side * fern.spread - bend * 0.3,
        length,
        bend,
      );
      paintFrond(
        context,
        rachis,
        length,
        sampleColors(fern.colors, layer * 0.6 + random.between(0, 0.4)),
      );
    }
  }
}
