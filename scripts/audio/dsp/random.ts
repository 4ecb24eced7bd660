import { range } from 'd3-array';
import { randomExponential, randomLcg, randomNormal } from 'd3-random';

import type { Range } from './interpolation';
import { interpolateLinear, interpolateLog } from './interpolation';
import { LOOP_SECONDS } from './signal';

/** A seeded source of uniform values in [0, 1). */
export type Random = () => number;

export function createRandom(seed: number): Random {
  return randomLcg(seed);
}

export function drawUniform(random: Random, bounds: Range): number {
  return interpolateLinear(bounds, random());
}

export function drawLogUniform(random: Random, bounds: Range): number {
  return interpolateLog(bounds, random());
}

export function drawNormal(random: Random, deviation: number): number {
  return randomNormal.source(random)(0, deviation)();
}

export function drawSigned(random: Random, magnitude = 1): number {
  return (2 * random() - 1) * magnitude;
}

/** Times of a Poisson process whose rate is `peakRateHz` times `getDensity`, a value in [0, 1]. */
export function drawEventTimes(
  random: Random,
  peakRateHz: number,
  getDensity: (seconds: number) => number,
  durationSeconds = LOOP_SECONDS,
): number[] {
  const drawInterval = randomExponential.source(random)(peakRateHz);
  const times: number[] = [];
  for (let seconds = drawInterval(); seconds < durationSeconds; seconds += drawInterval()) {
    if (random() < getDensity(seconds)) times.push(seconds);
  }
  return times;
}

/** Times from 0 at uneven intervals, scaled so that the last interval ends with the loop. */
export function drawCyclicTimes(random: Random, intervalSeconds: Range): number[] {
  const count = Math.round(LOOP_SECONDS / interpolateLinear(intervalSeconds, 0.5));
  let totalSeconds = 0;
  const times = range(count).map(() => {
    const seconds = totalSeconds;
    totalSeconds += drawUniform(random, intervalSeconds);
    return seconds;
  });
  return times.map((seconds) => (seconds * LOOP_SECONDS) / totalSeconds);
}
