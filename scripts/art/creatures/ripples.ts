import {
  createTaperedOutline,
  fillShape,
  FULL_TURN,
  type HexColor,
  type PaintContext,
  type Point,
  sampleCircle,
} from '../toolkit';

interface Ripples {
  center: Point;
  radii: readonly number[];
  /** Width and opacity of the innermost ring. The others are thinner and fainter. */
  width: number;
  opacity: number;
  color?: HexColor;
}

const RING_POINT_COUNT = 120;
const RING_WIDTHS = [0.3, 0.8, 1, 0.55, 0.9, 0.6, 0.3];

/** The fraction of width and opacity lost over the whole set of rings. */
const OUTER_FADE = 0.55;

/** Paints concentric rings, each as one stroke of varying width. */
export function paintRipples({ canvas, random }: PaintContext, ripples: Ripples): void {
  const { center, radii, color = '#F0FFF8' } = ripples;
  radii.forEach((radius, index) => {
    const strength = 1 - (OUTER_FADE * index) / radii.length;
    const startAngle = random.between(0, FULL_TURN);
    const ring = sampleCircle(center, radius, RING_POINT_COUNT, startAngle, startAngle + FULL_TURN);
    const widths = RING_WIDTHS.map((ratio) => ratio * ripples.width * strength);
    fillShape(canvas, createTaperedOutline(ring, widths), color, {
      opacity: ripples.opacity * strength,
    });
  });
}
