import { least, median, range, sum } from 'd3-array';

import type { StereoSignal } from './dsp/signal';
import { convertToSamples, LOOP_SECONDS, sliceCircular } from './dsp/signal';
import { measureWindowLevelsDb } from './measurement/levels';
import { DIP_WINDOW_SECONDS } from './measurement/loopPoint';

/** How far from the end to search. Music has to start in the decay before its first bar. */
const SEARCH_SECONDS = { nature: LOOP_SECONDS / 2, music: 2.5 };
const STEADY_RADIUS_WINDOW_COUNT = 5;
const ZERO_CROSSING_RADIUS_SAMPLE_COUNT = 2;

/** Level of the loop point relative to the median: quiet, but not a gap. */
const LOOP_POINT_LEVEL_DB = -2.5;

function findQuietWindowIndex(signal: StereoSignal, searchSeconds: number): number {
  const levelsDb = measureWindowLevelsDb(signal, DIP_WINDOW_SECONDS);
  const targetDb = (median(levelsDb) ?? NaN) + LOOP_POINT_LEVEL_DB;
  const radius = STEADY_RADIUS_WINDOW_COUNT;
  const firstIndex = levelsDb.length - Math.round(searchSeconds / DIP_WINDOW_SECONDS);
  const calculateError = (index: number): number =>
    sum(levelsDb.slice(index - radius, index + radius), (levelDb) => (levelDb - targetDb) ** 2);
  return least(range(firstIndex, levelsDb.length - radius), calculateError) ?? 0;
}

/** Playback starts from silence, so a step at the first sample would be a click. */
function findZeroCrossing([left, right]: StereoSignal, center: number, radius: number): number {
  const offsets = range(-ZERO_CROSSING_RADIUS_SAMPLE_COUNT, ZERO_CROSSING_RADIUS_SAMPLE_COUNT);
  const calculateEnergy = (index: number): number =>
    sum(offsets, (offset) => left[index + offset] ** 2 + right[index + offset] ** 2);
  return least(range(center - radius, center + radius), calculateEnergy) ?? center;
}

/** Rotates a circular signal to start at a quiet, steady moment. */
export function alignLoopPoint(
  signal: StereoSignal,
  category: keyof typeof SEARCH_SECONDS,
): StereoSignal {
  const windowSize = convertToSamples(DIP_WINDOW_SECONDS);
  const windowIndex = findQuietWindowIndex(signal, SEARCH_SECONDS[category]);
  const start = findZeroCrossing(signal, windowIndex * windowSize, 2 * windowSize);
  return sliceCircular(signal, start, signal[0].length);
}
