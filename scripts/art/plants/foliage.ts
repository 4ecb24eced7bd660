import type { Canvas } from 'canvaskit-wasm';

import {
  createArc,
  createTaperedOutline,
  fillCircle,
  fillShape,
  fillWatercolor,
  type HexColor,
  lerp,
  mixColors,
  moveFromLight,
  type PaintContext,
  type Point,
  type Polyline,
  replaceAlpha,
  strokeLine,
  transformPoints,
} from '../toolkit';

export const SUNLIGHT = '#FBF7C8';
export const FOLIAGE_SHADE = '#0C3530';

/** Blur of a shadow for each point of elevation. */
const SHADOW_BLUR = 0.55;

export interface ShadowStyle {
  elevation: number;
  color?: HexColor;
  opacity?: number;
  /** Keeps the shadow off transparent pixels, for sprites whose cast shadow is a separate frame. */
  isInternal?: boolean;
}

export function paintShadow(canvas: Canvas, outline: Polyline, style: ShadowStyle): void {
  const { elevation, color = FOLIAGE_SHADE, opacity = 0.4, isInternal } = style;
  const position = moveFromLight([0, 0], elevation);
  fillShape(canvas, transformPoints(outline, { position }), color, {
    opacity,
    blur: SHADOW_BLUR * elevation,
    blendMode: isInternal ? 'SrcATop' : 'SrcOver',
  });
}

/** Darkens the ground under a plant, for contrast with its lit leaves. */
export function paintUnderstory(canvas: Canvas, center: Point, radius: number): void {
  const colors = [0.85, 0.55, 0].map((alpha) => replaceAlpha(FOLIAGE_SHADE, alpha));
  fillCircle(canvas, center, radius, { center, radius, colors }, { blendMode: 'SrcATop' });
}

interface Blade {
  spine: Polyline;
  widths: readonly number[];
  /** From the base to the tip. */
  colors: readonly HexColor[];
  shadow?: ShadowStyle;
}

/** Paints a simple leaf that is folded along its midrib, so that one half is in shade. */
export function paintBlade(context: PaintContext, { spine, widths, colors, shadow }: Blade): void {
  const { canvas } = context;
  const outline = createTaperedOutline(spine, widths);
  const [from, to] = [spine[0], spine[spine.length - 1]];
  const edgeColor = mixColors(colors[0], FOLIAGE_SHADE, 0.5);
  if (shadow) paintShadow(canvas, outline, shadow);
  fillWatercolor(context, outline, {
    fill: { from, to, colors },
    edgeColor,
    edgeWidth: 0,
    outlineWidth: 0.3,
    texture: 0.4,
  });
  const shadedSide =
    to[0] > from[0] ? outline.slice(spine.length) : outline.slice(0, spine.length).reverse();
  fillShape(canvas, [...spine, ...shadedSide], edgeColor, { opacity: 0.24 });
  strokeLine(canvas, spine.slice(0, -2), 0.3, SUNLIGHT, { opacity: 0.35 });
}

interface Tuft {
  root: Point;
  angle: number;
  /** Half of the angle that the blades fan over. */
  spread: number;
  length: number;
  bladeWidth: number;
  bladeCount: number;
  /** Bend shared by all blades, in radians. */
  sweep?: number;
  rootWidth?: number;
  colors: readonly HexColor[];
  shadow: ShadowStyle;
}

/** Multiples of this fraction spread evenly over [0, 1) without a visible pattern. */
const GOLDEN_FRACTION = 0.618;
const BLADE = { frontLengthRatio: 0.62, sideShortening: 0.2, backShade: 0.55 };
const GRASS_SHADE = '#17553F';
const GRASS_WIDTHS = [0.5, 0.9, 1, 0.9, 0.58, 0];

/** Paints a fan of arching blades, from long shaded ones at the back to short lit ones. */
export function paintTuft(context: PaintContext, tuft: Tuft): void {
  const { random } = context;
  const { root, spread, sweep = 0, rootWidth = 4, bladeCount } = tuft;

  for (let index = 0; index < bladeCount; index++) {
    const depth = 1 - index / bladeCount;
    const side = ((index * GOLDEN_FRACTION) % 1) * 2 - 1;
    const length =
      tuft.length *
      lerp(BLADE.frontLengthRatio, 1, depth) *
      (1 - BLADE.sideShortening * side * side) *
      random.between(0.85, 1);
    const start: Point = [root[0] + side * rootWidth, root[1] + random.jitter(rootWidth / 3)];
    const bend = sweep + side * spread * random.between(0.3, 1.5) + random.jitter(0.2);
    const width = tuft.bladeWidth * random.between(0.75, 1.15);
    paintBlade(context, {
      spine: createArc(start, tuft.angle + side * spread * 0.6, length, bend),
      widths: GRASS_WIDTHS.map((fraction) => fraction * width),
      colors: tuft.colors.map((color) =>
        mixColors(color, GRASS_SHADE, depth * depth * BLADE.backShade),
      ),
      shadow: tuft.shadow,
    });
  }
}
