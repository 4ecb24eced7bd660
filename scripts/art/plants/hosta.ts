import {
  createArc,
  createRingAngles,
  createTaperedOutline,
  fillShape,
  fillWatercolor,
  type HexColor,
  mixColors,
  movePoint,
  type PaintContext,
  type Point,
  strokeLine,
} from '../toolkit';
import { FOLIAGE_SHADE, paintShadow, paintUnderstory, SUNLIGHT } from './foliage';

interface Hosta {
  root: Point;
  radius: number;
  color: HexColor;
  marginColor: HexColor;
}

const LEAF_WIDTHS = [0.08, 0.54, 0.72, 0.76, 0.72, 0.6, 0.4, 0.16, 0];
const VEIN_SPREADS = [0, 0.24, 0.48, 0.7];
/** From the outer ring inward. Distances and lengths are fractions of the plant's radius. */
const LEAF_RINGS = [
  { count: 9, distance: 0.42, length: 0.58, shade: 0.14 },
  { count: 6, distance: 0.2, length: 0.54, shade: 0.03 },
  { count: 3, distance: 0.03, length: 0.42, shade: 0 },
];

function paintHostaLeaf(
  context: PaintContext,
  hosta: Hosta,
  spine: Point[],
  length: number,
  shade: number,
): void {
  const { canvas, random } = context;
  const createOutline = (spread: number, variation = 0): Point[] =>
    createTaperedOutline(
      spine,
      LEAF_WIDTHS.map((width) => width * length * (spread + random.jitter(variation))),
    );
  const outline = createOutline(1);
  const [from, to] = [spine[0], spine[spine.length - 1]];
  const color = mixColors(hosta.color, FOLIAGE_SHADE, shade);
  paintShadow(canvas, outline, { elevation: 3, opacity: 0.55 });
  fillWatercolor(context, outline, {
    fill: mixColors(hosta.marginColor, color, 0.1 + shade),
    edgeColor: color,
    edgeWidth: 0,
    texture: 0.3,
  });
  fillWatercolor(context, createOutline(0.78, 0.07), {
    fill: {
      from,
      to,
      colors: [mixColors(color, FOLIAGE_SHADE, 0.22), color, mixColors(color, SUNLIGHT, 0.25)],
    },
    texture: 0.4,
  });
  fillShape(
    canvas,
    [...spine, ...outline.slice(spine.length)],
    to[0] > from[0] ? FOLIAGE_SHADE : SUNLIGHT,
    { opacity: 0.15 },
  );
  for (const spread of VEIN_SPREADS) {
    strokeLine(canvas, createOutline(spread), 0.3, FOLIAGE_SHADE, { opacity: 0.2 });
  }
}

export function paintHosta(context: PaintContext, hosta: Hosta): void {
  const { random } = context;
  paintUnderstory(context.canvas, hosta.root, hosta.radius);
  for (const ring of LEAF_RINGS) {
    const firstAngle = random.jitter(Math.PI);
    for (const ringAngle of createRingAngles(ring.count, firstAngle)) {
      const angle = ringAngle + random.jitter(0.22);
      const length = hosta.radius * ring.length * random.between(0.86, 1.08);
      const base = movePoint(hosta.root, angle, hosta.radius * ring.distance);
      paintHostaLeaf(
        context,
        hosta,
        createArc(base, angle, length, random.jitter(0.8)),
        length,
        ring.shade,
      );
    }
  }
}
