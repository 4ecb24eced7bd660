import { range } from 'd3-array';

import type { Random } from './random';
import { interpolateLinear } from './random';
import { LOOP_SECONDS, wrapIndex } from './signal';

/** A control value as a function of time. */
export type Envelope = (seconds: number) => number;

/** Rises from 0 to 1 with zero slope at both ends; `fraction` is clamped to [0, 1]. */
export function calculateSmoothStep(fraction: number): number {
  const clamped = Math.min(1, Math.max(0, fraction));
  return clamped * clamped * (3 - 2 * clamped);
}

/** Gain that is 0 at both ends of an event of `durationSeconds` and 1 between the two fades. */
export function createFadeEnvelope(
  fadeInSeconds: number,
  fadeOutSeconds: number,
  durationSeconds: number,
): Envelope {
  return (seconds) =>
    calculateSmoothStep(seconds / fadeInSeconds) *
    calculateSmoothStep((durationSeconds - seconds) / fadeOutSeconds);
}

function createValueNoise(random: Random, intervalSeconds: number): Envelope {
  const values = range(Math.round(LOOP_SECONDS / intervalSeconds)).map(() => random());
  const phase = random();
  return (seconds) => {
    const position = (seconds / LOOP_SECONDS) * values.length + phase;
    const index = Math.floor(position);
    const from = values[wrapIndex(index, values.length)];
    const to = values[wrapIndex(index + 1, values.length)];
    return interpolateLinear([from, to], calculateSmoothStep(position - index));
  };
}

/** An irrational ratio keeps the control points of the two octaves from forming a pulse. */
const DETAIL_INTERVAL_RATIO = 1 / Math.E;
const DETAIL_WEIGHT = 0.3;

/** Smooth random values in [0, 1] that change about every `intervalSeconds`; period is one loop. */
export function createRandomEnvelope(random: Random, intervalSeconds: number): Envelope {
  const getBase = createValueNoise(random, intervalSeconds);
  const getDetail = createValueNoise(random, intervalSeconds * DETAIL_INTERVAL_RATIO);
  return (seconds) => interpolateLinear([getBase(seconds), getDetail(seconds)], DETAIL_WEIGHT);
}
