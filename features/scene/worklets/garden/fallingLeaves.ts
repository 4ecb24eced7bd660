'worklet';

import { FULL_TURN, lerp, type Point, smoothstep } from '../math';
import { getRandomBetween, getRandomInRange } from '../random';
import { type GardenLayout, OPEN_WATER_Y } from './gardenLayout';

export interface FallingLeaf extends Point {
  isRed: boolean;
  rotation: number;
  /** Vertical foreshortening: the leaf tumbles in the air and lies flat on the water. */
  tilt: number;
  opacity: number;
  /** 0 in the air. Rises to 1 while the leaf floats and fades. */
  floatProgress: number;
}

const LEAF_COUNT = 6;
const CYCLE_SECONDS = { min: 17, max: 26 };
/** The part of a cycle that is spent in the air. */
const FALL_FRACTION = 0.7;
const FADE_IN_FRACTION = 0.05;
/** The part of the fall after which a leaf levels out, and of the float after which it fades. */
const LEVELING_START = 0.85;
const FADE_OUT_START = 0.6;
/** Distances from the leaf's own side of the window, as fractions of the width. */
const START_INSET = { min: 0.05, max: 0.17 };
const LANDING_INSET = { min: 0.16, max: 0.44 };
/** In landscape units. */
const START_Y = 40;
const SWING_WIDTH = 14;
const SWING_HEIGHT = 4;
const LANDING_DEPTH = 26;
const SWING_COUNT = { min: 2.5, max: 4 };
const FLOATING_TILT = 0.4;
const TUMBLE = { depth: 0.4, turnsPerSwing: 1.5 };
/** Large odd factors keep the generators of neighboring leaves and cycles uncorrelated. */
const INDEX_SEED_FACTOR = 2654435761;
const CYCLE_SEED_FACTOR = 40503;

function computeFallingLeaf(layout: GardenLayout, index: number, timeSeconds: number): FallingLeaf {
  const { width, scale } = layout;
  const cycleSeconds = lerp(CYCLE_SECONDS.min, CYCLE_SECONDS.max, index / LEAF_COUNT);
  const cycles = timeSeconds / cycleSeconds + (index + 0.5) / LEAF_COUNT;
  const random = { seed: index * INDEX_SEED_FACTOR + Math.floor(cycles) * CYCLE_SEED_FACTOR };
  const progress = cycles % 1;
  const fallProgress = Math.min(1, progress / FALL_FRACTION);
  const floatProgress = Math.max(0, (progress - FALL_FRACTION) / (1 - FALL_FRACTION));
  const flutter = smoothstep(1, LEVELING_START, fallProgress);

  const inset =
    width *
    lerp(getRandomInRange(random, START_INSET), getRandomInRange(random, LANDING_INSET), progress);
  const landingY = layout.top + (OPEN_WATER_Y + getRandomBetween(random, 0, LANDING_DEPTH)) * scale;
  const swingAngle = FULL_TURN * getRandomInRange(random, SWING_COUNT) * fallProgress;
  const swing = Math.sin(swingAngle) * flutter;
  const tumble = TUMBLE.depth * (1 - Math.cos(swingAngle * TUMBLE.turnsPerSwing));
  const startsOnRight = index % 3 === 1;
  const fallY = lerp(START_Y * layout.canopyScale, landingY, fallProgress);
  return {
    x: (startsOnRight ? width - inset : inset) + swing * SWING_WIDTH * scale,
    y: fallY - swing * swing * SWING_HEIGHT * scale,
    isRed: index % 2 === 0,
    rotation: getRandomBetween(random, 0, FULL_TURN) + fallProgress * Math.PI - swing,
    tilt: lerp(FLOATING_TILT, 1, flutter * (1 - tumble)),
    opacity:
      smoothstep(0, FADE_IN_FRACTION, progress) * smoothstep(1, FADE_OUT_START, floatProgress),
    floatProgress,
  };
}

/** Each leaf drops from the canopy, lands on the water and fades, as a pure function of time. */
export function computeFallingLeaves(layout: GardenLayout, timeSeconds: number): FallingLeaf[] {
  return Array.from({ length: LEAF_COUNT }, (_, index) =>
    computeFallingLeaf(layout, index, timeSeconds),
  );
}
