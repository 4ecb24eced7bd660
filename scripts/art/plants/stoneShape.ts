import {
  createNoise,
  createRange,
  FULL_TURN,
  type HexColor,
  lerp,
  movePoint,
  type Point,
  type Random,
  transformPoints,
} from '../toolkit';

export interface StoneOptions {
  center: Point;
  radius: Point;
  rotation?: number;
  colors?: readonly HexColor[];
  /** Moss cover in [0, 1]. */
  moss?: number;
  /** The direction from the center toward the mossy side. */
  mossAngle?: number;
  /** Height of the top facet, as a fraction of the shorter radius. Lower is flatter. */
  topHeight?: number;
}

export interface Stone extends StoneOptions {
  outline: Point[];
  /** Height in points above the ground or the waterline; negative outside the outline. */
  getHeight(x: number, y: number): number;
}

/** A facet falls at `steepness` and is zero at `distance` from the center of a unit stone. */
const SIDES = { count: 7, steepness: [1.5, 2.6], distance: [0.78, 1.08] } as const;
/** Shoulders bevel the top: each is at `height` at `distance` from the center. */
const SHOULDERS = {
  count: 6,
  steepness: [0.6, 1.25],
  distance: [0.12, 0.5],
  height: 0.72,
} as const;
/** Higher values give crisper edges between facets. */
const FACET_SHARPNESS = 17;
/** The weight of a plain dome in the height field, which rounds the corners. */
const ROUNDNESS = 0.27;
const OUTLINE_POINT_COUNT = 90;
const OUTLINE_SEARCH_STEP = 0.004;
const DEFAULT_TOP_HEIGHT = 0.7;
const DOME = { height: 0.85, exponent: 1.4 };
const BUMPS = { height: 0.05, frequency: 1.5 };

interface Facet {
  slope: Point;
  height: number;
}

function createFacets(random: Random, topHeight: number): Facet[] {
  const createRing = (count: number, createFacet: (angle: number) => Facet): Facet[] =>
    Array.from({ length: count }, (_, index) =>
      createFacet(((index + random.jitter(0.3)) / count) * FULL_TURN),
    );
  const sides = createRing(SIDES.count, (angle) => {
    const steepness = random.between(...SIDES.steepness);
    return {
      slope: movePoint([0, 0], angle, steepness),
      height: steepness * random.between(...SIDES.distance),
    };
  });
  const shoulders = createRing(SHOULDERS.count, (angle) => {
    const steepness = random.between(...SHOULDERS.steepness);
    return {
      slope: movePoint([0, 0], angle, steepness),
      height: SHOULDERS.height + steepness * random.between(...SHOULDERS.distance),
    };
  });
  return [
    ...sides,
    ...shoulders,
    { slope: [random.jitter(0.16), random.jitter(0.16)], height: topHeight },
  ];
}

/** Models a stone as the smooth minimum of tilted planes, which gives worn facets. */
export function createStone(random: Random, options: StoneOptions): Stone {
  const { center, radius, rotation = 0, topHeight = DEFAULT_TOP_HEIGHT } = options;
  const facets = createFacets(random, topHeight);
  const bumps = createNoise(random, 3, 16);
  const [cosine, sine] = [Math.cos(rotation), Math.sin(rotation)];

  function getUnitHeight([x, y]: Point): number {
    let sum = 0;
    for (const { slope, height } of facets) {
      sum += Math.exp(FACET_SHARPNESS * (slope[0] * x + slope[1] * y - height));
    }
    const dome = DOME.height * (1 - (x * x + y * y) ** DOME.exponent);
    return (
      lerp(-Math.log(sum) / FACET_SHARPNESS, dome, ROUNDNESS) +
      BUMPS.height * bumps(x * BUMPS.frequency, y * BUMPS.frequency)
    );
  }

  const unitOutline = createRange(OUTLINE_POINT_COUNT, 0, FULL_TURN).map((angle) => {
    let distance = 0.5;
    while (getUnitHeight(movePoint([0, 0], angle, distance)) > 0) distance += OUTLINE_SEARCH_STEP;
    return movePoint([0, 0], angle, distance);
  });
  return {
    ...options,
    outline: transformPoints(unitOutline, { position: center, rotation, scale: radius }),
    getHeight(x, y) {
      const [offsetX, offsetY] = [x - center[0], y - center[1]];
      const unitX = (offsetX * cosine + offsetY * sine) / radius[0];
      const unitY = (offsetY * cosine - offsetX * sine) / radius[1];
      return getUnitHeight([unitX, unitY]) * Math.min(...radius);
    },
  };
}
