'worklet';

import { offsetPoint, type Point } from '../math';
import { CENTER_LENGTH_FRACTION } from './koi';
import type { Koi } from './types';

/** The path of a body. Its position is that of the head. */
export interface BodyPose extends Point {
  heading: number;
  /** The angle from tail to head. Positive is a clockwise turn. */
  bend: number;
}

export interface KoiStaging extends BodyPose {
  depth: number;
  wavePhase: number;
}

const STAGED_EFFORT = 0.8;
const STAGED_SPEED = 30;

/** The point that is `fraction` of the way from the head to the tail. */
export function locateOnBody(pose: BodyPose, length: number, fraction: number): Point {
  return offsetPoint(pose, pose.heading - (pose.bend * fraction) / 2, -length * fraction);
}

/** Sets the pose of `koi` without a transition. */
export function stageKoi(koi: Koi, staging: KoiStaging): void {
  const { x, y, heading, bend, depth, wavePhase } = staging;
  Object.assign(koi, {
    x,
    y,
    heading,
    depth,
    wavePhase,
    segmentAngles: koi.segmentAngles.map(
      (_, index, angles) => heading - (bend * index) / angles.length,
    ),
    center: locateOnBody(staging, koi.length, CENTER_LENGTH_FRACTION),
    effort: STAGED_EFFORT,
    speed: STAGED_SPEED,
    turnRate: 0,
    waypointSeconds: 0,
  });
}
