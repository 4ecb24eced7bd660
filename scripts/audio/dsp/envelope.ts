import { range } from 'd3-array';

import { calculateSmoothStep, interpolateLinear } from './interpolation';
import type { Random } from './random';
import { LOOP_SECONDS, mapChannels, SAMPLE_RATE_HZ, wrapPosition } from './signal';
import type { StereoSignal } from './signal';

/** A control value as a function of time. */
export type Envelope = (seconds: number) => number;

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

export function applyEnvelope(signal: StereoSignal, getGain: Envelope): StereoSignal {
  return mapChannels(signal, (channel) =>
    channel.map((sample, index) => sample * getGain(index / SAMPLE_RATE_HZ)),
  );
}

function createValueNoise(random: Random, intervalSeconds: number): Envelope {
  const values = range(Math.round(LOOP_SECONDS / intervalSeconds)).map(() => random());
  const phase = random();
  return (seconds) => {
    const position = (seconds / LOOP_SECONDS) * values.length + phase;
    const index = Math.floor(position);
    const from = values[wrapPosition(index, values.length)];
    const to = values[wrapPosition(index + 1, values.length)];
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
