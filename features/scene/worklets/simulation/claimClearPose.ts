'worklet';

import type { SceneCircle } from '../../types';
import type { PondLayout } from '../layout/pondLayout';
import { FULL_TURN, getDistance } from '../math';
import { getRandomBetween, type RandomState } from '../random';
import { getClearance, pickRandomPoint } from './openWater';
import { locateOnBody, type BodyPose } from './stageKoi';

interface BodySize {
  length: number;
  halfWidth: number;
}

/** The water that is still free while a picture is being composed. */
export interface FreeWater {
  layout: PondLayout;
  random: RandomState;
  obstacles: SceneCircle[];
}

const CANDIDATE_COUNT = 150;
const MAX_BEND = 0.6;
/** The head, the middle and the tail. A tail may come closer to obstacles than the rest. */
const BODY_SAMPLES = [
  { fraction: 0.12, widthFactor: 1 },
  { fraction: 0.45, widthFactor: 1 },
  { fraction: 0.82, widthFactor: 0.5 },
];
/** Clearance above this does not raise the score, which leaves large gaps for later bodies. */
const SUFFICIENT_CLEARANCE = 24;
/** Among poses with sufficient clearance, those near the center score highest. */
const PENALTY_PER_CENTER_DISTANCE = 0.03;

function listBodyCircles(pose: BodyPose, size: BodySize): SceneCircle[] {
  return BODY_SAMPLES.map(({ fraction, widthFactor }) => {
    const { x, y } = locateOnBody(pose, size.length, fraction);
    return { x, y, radius: size.halfWidth * widthFactor };
  });
}

/** Stops early, with a low score, once the pose cannot exceed `bestScore`. */
function scorePose(water: FreeWater, pose: BodyPose, size: BodySize, bestScore: number): number {
  const { width, height, panel } = water.layout;
  const center = { x: width / 2, y: (height + (panel?.y ?? height)) / 4 };
  const penalty = getDistance(pose, center) * PENALTY_PER_CENTER_DISTANCE;
  let score = SUFFICIENT_CLEARANCE - penalty;
  for (const circle of listBodyCircles(pose, size)) {
    if (score <= bestScore) break;
    const clearance = getClearance(water.layout, circle, water.obstacles) - circle.radius;
    score = Math.min(score, clearance - penalty);
  }
  return score;
}

/** Finds the best of many random poses for a body of `size`, and marks its water as taken. */
export function claimClearPose(water: FreeWater, size: BodySize): BodyPose {
  let bestPose = { x: 0, y: 0, heading: 0, bend: 0 };
  let bestScore = -Infinity;
  for (let index = 0; index < CANDIDATE_COUNT; index++) {
    const { x, y } = pickRandomPoint(water.layout, water.random);
    const heading = getRandomBetween(water.random, 0, FULL_TURN);
    const pose = { x, y, heading, bend: getRandomBetween(water.random, -MAX_BEND, MAX_BEND) };
    const score = scorePose(water, pose, size, bestScore);
    if (score > bestScore) {
      bestPose = pose;
      bestScore = score;
    }
  }
  water.obstacles.push(...listBodyCircles(bestPose, size));
  return bestPose;
}
