import { max, median, range } from 'd3-array';

import { measureLevelDb, measureWindowLevelsDb } from './levels';
import type { StereoSignal } from '../dsp/signal';
import {
  AAC_FRAME_SAMPLE_COUNT,
  convertPowerToDb,
  convertToSamples,
  wrapPosition,
} from '../dsp/signal';

export const DIP_WINDOW_SECONDS = 0.05;
const CLICK_CONTEXT_SECONDS = 0.25;

/** How far the quieter of the first and last window lies below the median window of the loop. */
export function measureLoopDipDb(signal: StereoSignal): number {
  const size = convertToSamples(DIP_WINDOW_SECONDS);
  const medianDb = median(measureWindowLevelsDb(signal, DIP_WINDOW_SECONDS)) ?? NaN;
  return medianDb - Math.min(measureLevelDb(signal, 0, size), measureLevelDb(signal, -size));
}

function findPeakCurvaturePower(signal: StereoSignal, indices: readonly number[]): number {
  const powers = signal.flatMap((channel) => {
    const getSample = (index: number): number => channel[wrapPosition(index, channel.length)];
    return indices.map(
      (index) => (getSample(index - 1) - 2 * getSample(index) + getSample(index + 1)) ** 2,
    );
  });
  return max(powers) ?? NaN;
}

/** Peak second difference within one AAC frame of the loop point, relative to that around it. */
export function measureLoopClickDb(signal: StereoSignal): number {
  const radius = AAC_FRAME_SAMPLE_COUNT;
  const contextRadius = convertToSamples(CLICK_CONTEXT_SECONDS);
  const contextIndices = [...range(-contextRadius, -radius), ...range(radius, contextRadius)];
  return convertPowerToDb(
    findPeakCurvaturePower(signal, range(-radius, radius)) /
      findPeakCurvaturePower(signal, contextIndices),
  );
}
