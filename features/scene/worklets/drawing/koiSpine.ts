'worklet';

import { clamp, FULL_TURN, getDistance, lerp, smoothstep, type Point } from '../math';
import { SPINE_SEGMENT_COUNT } from '../simulation/koi';
import { getRippleSlope, RIPPLE_BAND_WIDTH } from '../simulation/ripples';
import type { Koi, Ripple } from '../simulation/types';

/** A joint of the spine, with the unit vector that points toward the head there. */
export interface SpineJoint extends Point {
  forwardX: number;
  forwardY: number;
}

/** Slightly more than one wavelength per body length gives an S-curve. */
const WAVE_PHASE_PER_SEGMENT = (1.15 * FULL_TURN) / SPINE_SEGMENT_COUNT;
/** The largest angle between a segment and the path, at full effort. */
const WAVE_AMPLITUDE = { head: 0.28, tail: 0.86 };
const WAVE_GROWTH_EXPONENT = 1.5;
/** The head is rigid, so these segments share one angle. */
const SKULL_SEGMENT_COUNT = 2;
const GLIDE_AMPLITUDE_FACTOR = 0.8;
/** A koi that is already bent into a turn beats less. */
const TURN_BEND = { start: 0.6, end: 2.2, amplitudeFactor: 0.6 };
const SCALE_LOSS_AT_BED = 0.14;
const RIPPLE_DISPLACEMENT = 4;
const CHORD_REACH = 5;

/** For each joint: the segment behind it, and the delay and size of the wave there. */
const JOINT_WAVES = Array.from({ length: SPINE_SEGMENT_COUNT + 1 }, (_, jointIndex) => {
  const segment = clamp(jointIndex, SKULL_SEGMENT_COUNT - 1, SPINE_SEGMENT_COUNT - 1);
  const growth = (segment / (SPINE_SEGMENT_COUNT - 1)) ** WAVE_GROWTH_EXPONENT;
  const envelope = lerp(WAVE_AMPLITUDE.head, WAVE_AMPLITUDE.tail, growth);
  return { segment, phaseLag: segment * WAVE_PHASE_PER_SEGMENT, envelope };
});

/** A deep koi is farther from the viewer, so it is drawn smaller. */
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
  for (let index = 0; index < joints.length; index++) {
    const joint = joints[index];
    const deltaX = joint.x - ripple.x;
    const deltaY = joint.y - ripple.y;
    const distance = Math.sqrt(deltaX * deltaX + deltaY * deltaY) + 1;
    const bandOffset = distance - ripple.radius;
    if (bandOffset > RIPPLE_BAND_WIDTH || bandOffset < -RIPPLE_BAND_WIDTH) continue;
    const displacement = (getRippleSlope(ripple, distance) * RIPPLE_DISPLACEMENT) / distance;
    joint.x += deltaX * displacement;
    joint.y += deltaY * displacement;
  }
}

/** The joints from mouth to tail tip: the path, plus the swimming wave, seen through `ripples`. */
export function poseSpine(koi: Koi, ripples: Ripple[]): SpineJoint[] {
  const segmentLength = (koi.length * getDepthScale(koi)) / SPINE_SEGMENT_COUNT;
  const amplitude = getWaveAmplitude(koi);
  const joints: SpineJoint[] = [];
  let { x, y } = koi;
  let previousX = 0;
  let previousY = 0;
  for (let index = 0; index < JOINT_WAVES.length; index++) {
    const { segment, phaseLag, envelope } = JOINT_WAVES[index];
    const angle =
      koi.segmentAngles[segment] + Math.sin(koi.wavePhase - phaseLag) * envelope * amplitude;
    const directionX = Math.cos(angle);
    const directionY = Math.sin(angle);
    // A joint faces the average of its two segments.
    const share = index === 0 ? 1 : 0.5;
    joints[index] = {
      x,
      y,
      forwardX: (directionX + previousX) * share,
      forwardY: (directionY + previousY) * share,
    };
    x -= directionX * segmentLength;
    y -= directionY * segmentLength;
    previousX = directionX;
    previousY = directionY;
  }
  for (const ripple of ripples) {
    const frontDistance = Math.abs(getDistance(ripple, koi.center) - ripple.radius);
    if (frontDistance < koi.length / 2 + RIPPLE_BAND_WIDTH) refractJoints(joints, ripple);
  }
  return joints;
}

/** A joint that faces along a long chord of the spine. A wide mesh on such joints does not fold. */
export function smoothJoint(joints: SpineJoint[], index: number): SpineJoint {
  const front = joints[index > CHORD_REACH ? index - CHORD_REACH : 0];
  const back = joints[Math.min(index + CHORD_REACH, SPINE_SEGMENT_COUNT)];
  const length = getDistance(back, front);
  const { x, y } = joints[index];
  return { x, y, forwardX: (front.x - back.x) / length, forwardY: (front.y - back.y) / length };
}
