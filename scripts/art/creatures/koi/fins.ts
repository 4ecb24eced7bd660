import type { Fin } from './finShapes';
import {
  createNoise,
  createRange,
  createTaperedOutline,
  fillShape,
  getDistance,
  type HexColor,
  movePoint,
  type NoiseField,
  type PaintContext,
  parseCurve,
  type Point,
  type Polyline,
  type Random,
  replaceAlpha,
  samplePolyline,
  sampleProfile,
  strokeLine,
  withClip,
} from '../../toolkit';

export interface FinColors {
  root: HexColor;
  membrane: HexColor;
  ray: HexColor;
  /** The inside of the folds. */
  shade: HexColor;
  /** Colors each ray with the given `probability`, from its root to `lengthRatio` of its length. */
  streak?: { color: HexColor; probability: number; lengthRatio: number };
}

/** From root to tip. The first ROOT_STOP_COUNT stops have the root color. */
const MEMBRANE_ALPHAS = [1, 0.92, 0.7, 0.48, 0.3];
const ROOT_STOP_COUNT = 2;
const WAVE = { cyclesAlong: 2.4, cyclesAcross: 1.4, raysPerScallop: 2.6, scallopDepth: 2.6 };
const TIP_POINT_COUNT = 60;
const FOLD = { lightOpacity: 0.5, shadeOpacity: 0.4, blur: 0.6 };
const RAY = { widths: [0.1, 0.5, 0.5, 0.25], opacity: 0.65, alphas: [0, 0.4, 1, 1] };
const LEADING_RAY = { widths: [0, 1.5, 1.3, 0.8, 0.1], opacity: 0.8 };
const STREAK = { widths: [1.6, 2.6, 2.4, 0], opacity: 0.9, blur: 0.7, variation: 0.16 };
const RIM = { width: 1.8, opacity: 0.4, blur: 1 };

function shortenRay(ray: Polyline, fraction: number): Point[] {
  return createRange(ray.length, 0, fraction).map(
    (position) => samplePolyline(ray, position).point,
  );
}

/** Returns the ray at `widthFraction` in [0, 1], from the first guide to the last. */
function createRay(fin: Fin, noise: NoiseField, widthFraction: number): Point[] {
  const guides = fin.guides.map(parseCurve);
  const ray = guides[0].map((_, index): Point => [
    sampleProfile(
      guides.map((guide) => guide[index][0]),
      widthFraction,
    ),
    sampleProfile(
      guides.map((guide) => guide[index][1]),
      widthFraction,
    ),
  ]);
  const wavyRay = createRange(ray.length).map((lengthFraction) => {
    const { point, angle } = samplePolyline(ray, lengthFraction);
    const wave = noise(lengthFraction * WAVE.cyclesAlong, widthFraction * WAVE.cyclesAcross);
    return movePoint(point, angle + Math.PI / 2, 2 * fin.flutter * lengthFraction * wave);
  });
  const scallop = Math.abs(noise((widthFraction * fin.rayCount) / WAVE.raysPerScallop, 0.5));
  const length = getDistance(ray[0], ray[ray.length - 1]);
  return shortenRay(wavyRay, 1 - (WAVE.scallopDepth * fin.flutter * scallop) / length);
}

function paintStreaks(
  { canvas, random }: PaintContext,
  rays: Polyline[],
  { streak }: FinColors,
): void {
  for (const ray of rays) {
    if (!streak || !random.chance(streak.probability)) continue;
    const line = shortenRay(ray, streak.lengthRatio + random.jitter(STREAK.variation));
    fillShape(canvas, createTaperedOutline(line, STREAK.widths), streak.color, STREAK);
  }
}

/** Returns the rays of `fin`, its free edge and its whole outline. */
export function createFinGeometry(
  random: Random,
  fin: Fin,
): { rays: Polyline[]; tips: Polyline; outline: Polyline } {
  const noise = createNoise(random, 1);
  const rays = createRange(fin.rayCount).map((widthFraction) =>
    createRay(fin, noise, widthFraction),
  );
  const tips = createRange(TIP_POINT_COUNT).map(
    (widthFraction) => samplePolyline(createRay(fin, noise, widthFraction), 1).point,
  );
  return { rays, tips, outline: [...rays[0], ...tips, ...[...rays[rays.length - 1]].reverse()] };
}

/** Paints `fin` and returns its outline. */
export function paintFin(context: PaintContext, fin: Fin, colors: FinColors): Polyline {
  const { canvas, random } = context;
  const { rays, tips, outline } = createFinGeometry(random, fin);
  const root = rays[Math.floor(rays.length / 2)][0];
  const radius = Math.max(...tips.map((tip) => getDistance(root, tip)));
  const membraneColors = MEMBRANE_ALPHAS.map((alpha, index) =>
    replaceAlpha(index < ROOT_STOP_COUNT ? colors.root : colors.membrane, alpha),
  );
  fillShape(canvas, outline, { center: root, radius, colors: membraneColors });

  withClip(canvas, outline, () => {
    paintStreaks(context, rays, colors);
    const foldWidth = radius / fin.rayCount;
    for (const ray of rays) {
      const tilt = random.jitter(1);
      const opacity = tilt ** 2 * (tilt > 0 ? FOLD.lightOpacity : FOLD.shadeOpacity);
      const fold = createTaperedOutline(ray, [0, foldWidth / 2, foldWidth, foldWidth / 2]);
      fillShape(canvas, fold, tilt > 0 ? colors.membrane : colors.shade, {
        opacity,
        blur: FOLD.blur,
      });
    }
    const rayFill = {
      center: root,
      radius,
      colors: RAY.alphas.map((alpha) => replaceAlpha(colors.ray, alpha)),
    };
    rays.forEach((ray) => fillShape(canvas, createTaperedOutline(ray, RAY.widths), rayFill, RAY));
    strokeLine(canvas, tips, RIM.width, colors.ray, RIM);
  });
  fillShape(
    canvas,
    createTaperedOutline(rays[0], LEADING_RAY.widths),
    colors.membrane,
    LEADING_RAY,
  );
  return outline;
}
