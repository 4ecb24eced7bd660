import {
  createArc,
  createBlob,
  createNoise,
  createTaperedOutline,
  fillCanvas,
  fillShape,
  getDistance,
  mixColors,
  moveFromLight,
  type NoiseField,
  type PaintContext,
  type Point,
  type Random,
  smoothstep,
  transformPoints,
} from '../toolkit';

export const SAND_COLOR = '#A6A68C';
const PEBBLE_COLORS = [
  '#D9D5BC',
  '#C9C2A4',
  '#B4B6A6',
  '#98A39C',
  '#7C8B8A',
  '#D2BE94',
  '#C4AC88',
  '#EDE9D4',
  '#8E9877',
];
const FLOOR_SHADE = '#33494A';
const WEED_COLORS = ['#66805C', '#7F9660', '#56705C'];
/** From boulders to gravel. Each size fills the gaps that the larger ones leave. */
const PEBBLE_SIZES = [
  { radius: 19, attemptCount: 60 },
  { radius: 12, attemptCount: 900 },
  { radius: 7.5, attemptCount: 4200 },
  { radius: 4.4, attemptCount: 9000 },
  { radius: 2.4, attemptCount: 9000 },
];
/** Density rises from 0 to 1 over `range` of the noise, which is raised in shallow water. */
const DENSITY = {
  featureSize: 130,
  range: [-0.3, 0.35],
  depthWeight: 0.6,
  neutralDepth: 0.85,
} as const;
/** The least distance between two centers, as a fraction of the sum of their radii. */
const MIN_SPACING_RATIO = 0.9;
const WEED = { attemptCount: 26, bladeCount: 13, angle: -0.7, depth: 0.4, depthTolerance: 0.1 };

interface Pebble {
  center: Point;
  radius: number;
}

function scatterPebbles(random: Random, size: number, getDepth: NoiseField): Pebble[] {
  const noise = createNoise(random, 2);
  const pebbles: Pebble[] = [];
  for (const pebbleSize of PEBBLE_SIZES) {
    for (let attempt = 0; attempt < pebbleSize.attemptCount; attempt++) {
      const [x, y] = [random.between(0, size), random.between(0, size)];
      const radius = pebbleSize.radius * random.between(0.75, 1.2);
      const depthBias = DENSITY.depthWeight * (DENSITY.neutralDepth - getDepth(x, y));
      const density = smoothstep(
        ...DENSITY.range,
        noise(x / DENSITY.featureSize, y / DENSITY.featureSize) + depthBias,
      );
      const isOverlapping = (other: Pebble): boolean =>
        Math.abs(other.center[0] - x) < other.radius + radius &&
        getDistance(other.center, [x, y]) < (other.radius + radius) * MIN_SPACING_RATIO;
      if (random.chance(density) && !pebbles.some(isOverlapping)) {
        pebbles.push({ center: [x, y], radius });
      }
    }
  }
  return pebbles.reverse();
}

function paintPebble({ canvas, random }: PaintContext, { center, radius }: Pebble): void {
  const outline = createBlob(random, {
    center,
    radius: [radius * 1.12, radius * random.between(0.72, 0.95)],
    rotation: random.jitter(Math.PI),
    irregularity: 0.13,
    pointCount: 7,
  });
  const color = random.pick(PEBBLE_COLORS);
  const shadow = transformPoints(outline, { position: [radius * 0.14, radius * 0.24] });
  fillShape(canvas, shadow, FLOOR_SHADE, { blur: radius * 0.18, opacity: 0.75 });
  fillShape(canvas, outline, {
    center: moveFromLight(center, -radius * 0.4),
    radius: radius * 1.5,
    colors: [mixColors(color, '#FFFFF0', 0.3), color, mixColors(color, FLOOR_SHADE, 0.42)],
  });
}

function paintWeed({ canvas, random }: PaintContext, root: Point): void {
  for (let index = 0; index < WEED.bladeCount; index++) {
    const spine = createArc(
      root,
      WEED.angle + random.jitter(1.3),
      random.between(22, 58),
      random.normal(0.5, 0.7),
    );
    fillShape(canvas, createTaperedOutline(spine, [1, 3, 3, 2, 0]), random.pick(WEED_COLORS), {
      opacity: 0.7,
    });
  }
}

/** Paints the pond's floor as it would look drained: sand, clusters of pebbles and eelgrass. */
export function paintFloor(context: PaintContext, size: number, getDepth: NoiseField): void {
  const { canvas, random } = context;
  fillCanvas(canvas, SAND_COLOR);
  scatterPebbles(random, size, getDepth).forEach((pebble) => paintPebble(context, pebble));
  for (let attempt = 0; attempt < WEED.attemptCount; attempt++) {
    const root: Point = [random.between(0, size), random.between(0, size)];
    if (Math.abs(getDepth(...root) - WEED.depth) < WEED.depthTolerance) paintWeed(context, root);
  }
}
