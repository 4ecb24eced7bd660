import {
  createArc,
  createRange,
  createTaperedOutline,
  type HexColor,
  lerp,
  type PaintContext,
  parseCurve,
  type Polyline,
  samplePolyline,
  strokeLine,
  toRadians,
} from '../toolkit';
import { paintBodyPart } from './anatomy';

/** Full widths from root to tip, as fractions of the feather's width. */
export const POINTED_FEATHER = [0.5, 0.9, 1, 0.9, 0.6, 0];
const ROUNDED_FEATHER = [0.5, 0.75, 0.9, 1, 1, 1, 0.95, 0.86, 0.68, 0.1];

export interface Plumage {
  /** From root to tip. */
  colors: readonly HexColor[];
  edgeColor: HexColor;
  shadowColor: HexColor;
}

export interface FeatherRow {
  /** The curve on which the roots lie. Later feathers overlap earlier ones. */
  roots: string;
  count: number;
  /** Each pair runs from the first feather to the last. */
  degrees: readonly [number, number];
  lengths: readonly [number, number];
  width: number;
  bend?: number;
  profile?: readonly number[];
}

const ANGLE_JITTER = 0.05;
const LENGTH_JITTER = 0.06;
const SHADOW_BLUR = 0.7;
const SHAFT = { width: 0.18, opacity: 0.3, startIndex: 7, endIndex: -3 };
/** The part of the outline near the root has no edge, so that a row merges into the body. */
const EDGE = { width: 0.24, opacity: 0.6, rootPointCount: 7 };

function paintFeather(
  context: PaintContext,
  spine: Polyline,
  widths: number[],
  plumage: Plumage,
): void {
  const outline = createTaperedOutline(spine, widths);
  const exposedOutline = outline.slice(EDGE.rootPointCount, -EDGE.rootPointCount);
  const { canvas } = context;
  strokeLine(canvas, exposedOutline, 2 * SHADOW_BLUR, plumage.shadowColor, {
    blur: SHADOW_BLUR,
    blendMode: 'SrcATop',
  });
  paintBodyPart(context, outline, {
    fill: { from: spine[0], to: spine[spine.length - 1], colors: plumage.colors },
  });
  strokeLine(canvas, exposedOutline, EDGE.width, plumage.edgeColor, EDGE);
  strokeLine(
    canvas,
    spine.slice(SHAFT.startIndex, SHAFT.endIndex),
    SHAFT.width,
    plumage.edgeColor,
    SHAFT,
  );
}

export function paintFeatherRow(context: PaintContext, row: FeatherRow, plumage: Plumage): void {
  const { random } = context;
  const roots = parseCurve(row.roots);
  const widths = (row.profile ?? ROUNDED_FEATHER).map((ratio) => ratio * row.width);
  for (const fraction of createRange(row.count)) {
    const angle = toRadians(lerp(...row.degrees, fraction)) + random.jitter(ANGLE_JITTER);
    const length = lerp(...row.lengths, fraction) * (1 + random.jitter(LENGTH_JITTER));
    const spine = createArc(samplePolyline(roots, fraction).point, angle, length, row.bend);
    paintFeather(context, spine, widths, plumage);
  }
}
