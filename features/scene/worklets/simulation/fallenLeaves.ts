'worklet';

import { FULL_TURN, getBearing, offsetPoint } from '../math';
import { getRandomBetween, getRandomInRange } from '../random';
import { getFoliageCircle } from './obstacles';
import { getPresence } from './presence';
import { addRipple, RIPPLE_STRENGTHS } from './ripples';
import type { FallenLeaf, PondScene } from './types';

export const LEAF_FALL_SECONDS = 3;

const COUNTS = { maple: 3, cherryBlossom: 8 };
const LIFETIME_SECONDS = { min: 26, max: 48 };
const SPEEDS = { falling: 20, floating: 4.5 };
const FALLING_SPIN_FACTOR = 9;
const MAX_SPIN_RATE = 0.2;
const DRIFT_SPREAD_ANGLE = 0.8;

export function getFallenLeafPresence(scene: PondScene, leaf: FallenLeaf): number {
  return getPresence(scene, leaf.source === 'cherryBlossom' ? 'cherryBlossom' : null);
}

function createFallenLeaf(scene: PondScene, source: FallenLeaf['source']): FallenLeaf {
  const { random, layout } = scene;
  const foliage = getFoliageCircle(layout, source);
  const position = offsetPoint(foliage, getRandomBetween(random, 0, FULL_TURN), foliage.radius / 2);
  const pondCenter = { x: layout.width / 2, y: layout.height / 2 };
  const spread = getRandomBetween(random, -DRIFT_SPREAD_ANGLE, DRIFT_SPREAD_ANGLE);
  return {
    ...position,
    source,
    rotation: getRandomBetween(random, 0, FULL_TURN),
    spinRate: getRandomBetween(random, -MAX_SPIN_RATE, MAX_SPIN_RATE),
    driftAngle: getBearing(position, pondCenter) + spread,
    ageSeconds: 0,
    lifetimeSeconds: getRandomInRange(random, LIFETIME_SECONDS),
  };
}

function moveLeaf(leaf: FallenLeaf, stepSeconds: number): void {
  const height = Math.max(1 - leaf.ageSeconds / LEAF_FALL_SECONDS, 0);
  const distance = (SPEEDS.floating + SPEEDS.falling * height) * stepSeconds;
  leaf.x += Math.cos(leaf.driftAngle) * distance;
  leaf.y += Math.sin(leaf.driftAngle) * distance;
  leaf.rotation += leaf.spinRate * (1 + FALLING_SPIN_FACTOR * height) * stepSeconds;
  leaf.ageSeconds += stepSeconds;
}

/** Leaves and petals of staggered ages, as if they had been falling for a while. */
export function createFallenLeaves(scene: PondScene): FallenLeaf[] {
  return (['maple', 'cherryBlossom'] as const).flatMap((source) =>
    Array.from({ length: COUNTS[source] }, (_, index) => {
      const leaf = createFallenLeaf(scene, source);
      leaf.ageSeconds = LEAF_FALL_SECONDS;
      moveLeaf(leaf, (LIFETIME_SECONDS.min * index) / COUNTS[source]);
      return leaf;
    }),
  );
}

export function stepFallenLeaves(scene: PondScene, stepSeconds: number): void {
  scene.fallenLeaves.forEach((leaf, index) => {
    if (getFallenLeafPresence(scene, leaf) === 0) return;
    const wasFalling = leaf.ageSeconds < LEAF_FALL_SECONDS;
    moveLeaf(leaf, stepSeconds);
    if (wasFalling && leaf.ageSeconds >= LEAF_FALL_SECONDS) {
      addRipple(scene, leaf, RIPPLE_STRENGTHS.leaf);
    }
    if (leaf.ageSeconds > leaf.lifetimeSeconds) {
      scene.fallenLeaves[index] = createFallenLeaf(scene, leaf.source);
    }
  });
}
