'worklet';

import { approachAngle, getBearing, lerp } from '../math';
import { getRandomInRange, pickRandomItem } from '../random';
import { wobblePlant } from './floatingPlants';
import { addRipple, RIPPLE_STRENGTHS } from './ripples';
import type { Frog, PondScene } from './types';

/** The medium leaf of the lily cluster. */
const FIRST_LEAF_INDEX = 4;
const FIRST_HEADING = -2.6;
const FIRST_SIT_SECONDS = 14;
const SIT_SECONDS = { min: 9, max: 26 };
const CROUCH_SECONDS = 0.8;
const JUMP_SECONDS = 0.6;
const TURN_RESPONSE_RATE = 9;
const MIN_LEAF_DIAMETER = 60;
const TAKEOFF_WOBBLE = 0.6;

export function createFrog(): Frog {
  return {
    x: 0,
    y: 0,
    activity: 'sitting',
    activitySeconds: FIRST_SIT_SECONDS,
    heading: FIRST_HEADING,
    leafIndex: FIRST_LEAF_INDEX,
    targetLeafIndex: FIRST_LEAF_INDEX,
    progress: 0,
  };
}

/** Starts a jump to another leaf, unless one is in progress. */
export function startFrogJump(scene: PondScene): void {
  const { frog, leaves } = scene;
  if (frog.activity !== 'sitting') return;
  const currentLeaf = leaves[frog.leafIndex];
  const reachableLeaves = leaves.filter(
    (leaf) =>
      leaf !== currentLeaf &&
      leaf.anchorName === currentLeaf.anchorName &&
      leaf.diameter >= MIN_LEAF_DIAMETER,
  );
  frog.targetLeafIndex = leaves.indexOf(pickRandomItem(scene.random, reachableLeaves));
  frog.activity = 'crouching';
  frog.progress = 0;
}

function stepCrouch(scene: PondScene, frog: Frog, stepSeconds: number): void {
  const target = scene.leaves[frog.targetLeafIndex];
  frog.heading = approachAngle(
    frog.heading,
    getBearing(frog, target),
    TURN_RESPONSE_RATE,
    stepSeconds,
  );
  frog.progress += stepSeconds / CROUCH_SECONDS;
  if (frog.progress < 1) return;
  frog.activity = 'jumping';
  frog.progress = 0;
  wobblePlant(scene.leaves[frog.leafIndex], target, TAKEOFF_WOBBLE);
}

function stepJump(scene: PondScene, frog: Frog, stepSeconds: number): void {
  frog.progress += stepSeconds / JUMP_SECONDS;
  if (frog.progress < 1) return;
  const target = scene.leaves[frog.targetLeafIndex];
  wobblePlant(target, scene.leaves[frog.leafIndex], 1);
  addRipple(scene, target, RIPPLE_STRENGTHS.landing);
  frog.activity = 'sitting';
  frog.activitySeconds = getRandomInRange(scene.random, SIT_SECONDS);
  frog.leafIndex = frog.targetLeafIndex;
  frog.progress = 0;
}

export function stepFrog(scene: PondScene, stepSeconds: number): void {
  const { frog, leaves } = scene;
  if (frog.activity === 'crouching') stepCrouch(scene, frog, stepSeconds);
  else if (frog.activity === 'jumping') stepJump(scene, frog, stepSeconds);
  else if (scene.settings.mode === 'pond') frog.activitySeconds -= stepSeconds;
  if (frog.activitySeconds <= 0) startFrogJump(scene);

  const fraction = frog.activity === 'jumping' ? frog.progress : 0;
  frog.x = lerp(leaves[frog.leafIndex].x, leaves[frog.targetLeafIndex].x, fraction);
  frog.y = lerp(leaves[frog.leafIndex].y, leaves[frog.targetLeafIndex].y, fraction);
}
