'worklet';

import { FULL_TURN, getDistance, lerp, smoothstep, type Point } from '../math';
import { SPINE_SEGMENT_COUNT } from '../simulation/koi';
import { getRippleSlope } from '../simulation/ripples';
import type { Koi, Ripple } from '../simulation/types';

/** A joint of the spine, with the unit vector that points toward the head there. */
export interface SpineJoint extends Point {
  forwardX: number;
  forwardY: number;
}

/** A little over one wavelength on the body is what makes an S. */
const WAVE_PHASE_PER_SEGMENT = (1.05 * FULL_TURN) / SPINE_SEGMENT_COUNT;
/** The largest angle between a segment and the path, at full effort. */
const WAVE_AMPLITUDE = { head: 0.2, tail: 0.72 };
/** The head is rigid, so these segments share one angle. */
const SKULL_SEGMENT_COUNT = 2;
const GLIDE_AMPLITUDE_FACTOR = 0.62;
/** A koi that is already bent into a turn beats less. */
const TURN_BEND = { start: 0.6, end: 2.2, amplitudeFactor: 0.45 };
const SCALE_LOSS_AT_BED = 0.14;
const RIPPLE_DISPLACEMENT = 4;

/** A deep koi is farther from the eye. */
export function getDepthScale(koi: Koi): number {
  return 1 - SCALE_LOSS_AT_BED * koi.depth;
}

function getWaveAmplitude(koi: Koi): number {
  const bend = Math.abs(koi.segmentAngles[SPINE_SEGMENT_COUNT - 1] - koi.heading);
  const turnFactor = lerp(
    1,
    TURN_BEND.amplitudeFactor,
    smoothstep(TURN_BEND.start, TURN_BEND.end, bend),
  );
  return lerp(GLIDE_AMPLITUDE_FACTOR, 1, koi.effort) * turnFactor;
}

function refractJoints(joints: SpineJoint[], ripple: Ripple): void {
  for (const joint of joints) {
    const distance = getDistance(ripple, joint) + 1;
    const displacement = (getRippleSlope(ripple, distance) * RIPPLE_DISPLACEMENT) / distance;
    joint.x += (joint.x - ripple.x) * displacement;
    joint.y += (joint.y - ripple.y) * displacement;
  }
}

/** The joints from mouth to tail tip: the path, plus the swimming wave, seen through `ripples`. */
export function poseSpine(koi: Koi, ripples: Ripple[]): SpineJoint[] {
  const segmentLength = (koi.length * getDepthScale(koi)) / SPINE_SEGMENT_COUNT;
  const amplitude = getWaveAmplitude(koi);
  const joints: SpineJoint[] = [];
  let { x, y } = koi;
  let previousAngle = 0;
  for (let index = 0; index <= SPINE_SEGMENT_COUNT; index++) {
    const segment = Math.min(Math.max(index, SKULL_SEGMENT_COUNT - 1), SPINE_SEGMENT_COUNT - 1);
    const tailFraction = segment / (SPINE_SEGMENT_COUNT - 1);
    const envelope =
      WAVE_AMPLITUDE.head + (WAVE_AMPLITUDE.tail - WAVE_AMPLITUDE.head) * tailFraction ** 2;
    const wave = Math.sin(koi.wavePhase - segment * WAVE_PHASE_PER_SEGMENT);
    const angle = koi.segmentAngles[segment] + wave * envelope * amplitude;
    const jointAngle = index === 0 ? angle : (angle + previousAngle) / 2;
    joints.push({ x, y, forwardX: Math.cos(jointAngle), forwardY: Math.sin(jointAngle) });
    x -= Math.cos(angle) * segmentLength;
    y -= Math.sin(angle) * segmentLength;
    previousAngle = angle;
  }
  for (const ripple of ripples) refractJoints(joints, ripple);
  return joints;
}
