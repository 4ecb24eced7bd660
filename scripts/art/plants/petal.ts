import {
  createArc,
  createRingAngles,
  createTaperedOutline,
  fillShape,
  fillWatercolor,
  type HexColor,
  movePoint,
  type PaintContext,
  type Point,
  strokeLine,
} from '../toolkit';
import { paintShadow } from './foliage';

export interface PetalStyle {
  /** Widths from the base to the tip, as fractions of the length. */
  widths: readonly number[];
  /** From the base to the tip. */
  colors: readonly HexColor[];
  edgeColor: HexColor;
  shadeColor: HexColor;
  veinOpacity: number;
}

interface Petal {
  base: Point;
  angle: number;
  length: number;
}

const VEIN_SPREADS = [0, 0.22, 0.46, 0.7];

/** Paints a cupped petal: a shadow on what lies below, a shaded half and a lit rim. */
export function paintPetal(
  context: PaintContext,
  { base, angle, length }: Petal,
  style: PetalStyle,
): void {
  const { canvas, random } = context;
  const spine = createArc(base, angle, length, random.jitter(0.16));
  const tip = spine[spine.length - 1];
  const createOutline = (spread: number): Point[] =>
    createTaperedOutline(
      spine,
      style.widths.map((width) => width * length * spread),
    );
  const outline = createOutline(1);
  paintShadow(canvas, createOutline(1.08), {
    elevation: length * 0.06,
    color: style.shadeColor,
    opacity: 0.5,
    isInternal: true,
  });
  fillWatercolor(context, outline, {
    fill: { from: base, to: tip, colors: style.colors },
    edgeColor: style.edgeColor,
    edgeWidth: length * 0.07,
    edgeOpacity: 0.3,
    outlineWidth: 0.25,
    outlineOpacity: 0.6,
    texture: 0.2,
  });
  const inner = createOutline(0.62);
  const count = spine.length;
  const sides = [
    [...outline.slice(0, count), ...inner.slice(0, count).reverse()],
    [...outline.slice(count), ...inner.slice(count).reverse()],
  ];
  const [litSide, shadedSide] = Math.cos(angle + 0.5) > 0 ? sides : sides.reverse();
  fillShape(canvas, litSide, '#FFFFFF', { opacity: 0.3, blur: 0.3, blendMode: 'SrcATop' });
  fillShape(canvas, shadedSide, style.shadeColor, {
    opacity: 0.14,
    blur: 0.4,
    blendMode: 'SrcATop',
  });
  VEIN_SPREADS.forEach((spread) =>
    strokeLine(canvas, createOutline(spread), 0.2, style.edgeColor, { opacity: style.veinOpacity }),
  );
}

interface PetalRing {
  center: Point;
  count: number;
  length: number;
  rotation: number;
}

/** Paints every other petal first, so that the ring interleaves and has no seam. */
export function paintPetalRing(context: PaintContext, ring: PetalRing, style: PetalStyle): void {
  const { random } = context;
  const angles = createRingAngles(ring.count, ring.rotation);
  for (const parity of [0, 1]) {
    for (const angle of angles.filter((_, index) => index % 2 === parity)) {
      const base = movePoint(ring.center, angle, ring.length * 0.06);
      paintPetal(
        context,
        {
          base,
          angle: angle + random.jitter(0.07),
          length: ring.length * random.between(0.86, 0.95),
        },
        style,
      );
    }
  }
}
