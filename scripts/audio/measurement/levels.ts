import { max, quantile, range } from 'd3-array';

import type { StereoSignal } from '../dsp/signal';
import {
  calculateMeanProduct,
  calculatePower,
  convertPowerToDb,
  convertToSamples,
  mapChannels,
  SAMPLE_RATE_HZ,
  TWO_PI,
} from '../dsp/signal';
import { calculateSpectrum } from '../dsp/spectrum';

export const OCTAVE_CENTERS_HZ = [125, 250, 500, 1000, 2000, 4000, 8000];

const FRAME_SAMPLE_COUNT = 8192;
const HANN_WINDOW = new Float32Array(FRAME_SAMPLE_COUNT).map(
  (_, index) => (1 - Math.cos((TWO_PI * index) / FRAME_SAMPLE_COUNT)) / 2,
);

/** RMS level of the samples from `start` to `end`; negative indices count from the end. */
export function measureLevelDb(signal: StereoSignal, start: number, end?: number): number {
  const segment = mapChannels(signal, (channel) => channel.subarray(start, end));
  return convertPowerToDb(calculatePower(segment));
}

/** RMS levels of consecutive windows. */
export function measureWindowLevelsDb(signal: StereoSignal, windowSeconds: number): number[] {
  const size = convertToSamples(windowSeconds);
  return range(0, signal[0].length - size + 1, size).map((start) =>
    measureLevelDb(signal, start, start + size),
  );
}

/** The 95th minus the 5th percentile of the window levels. */
export function measureSpreadDb(signal: StereoSignal, windowSeconds: number): number {
  const levelsDb = measureWindowLevelsDb(signal, windowSeconds);
  return (quantile(levelsDb, 0.95) ?? NaN) - (quantile(levelsDb, 0.05) ?? NaN);
}

export function measureCorrelation([left, right]: StereoSignal): number {
  return (
    calculateMeanProduct(left, right) /
    Math.sqrt(calculateMeanProduct(left, left) * calculateMeanProduct(right, right))
  );
}

/** Level of each band of `OCTAVE_CENTERS_HZ` relative to the loudest, by Welch's method. */
export function measureOctaveBandsDb(signal: StereoSignal): number[] {
  const bandIndexByBin = range(FRAME_SAMPLE_COUNT / 2).map((bin) =>
    Math.round(Math.log2((bin * SAMPLE_RATE_HZ) / FRAME_SAMPLE_COUNT / OCTAVE_CENTERS_HZ[0])),
  );
  const powers = OCTAVE_CENTERS_HZ.map(() => 0);
  for (const channel of signal) {
    for (const start of range(0, channel.length - FRAME_SAMPLE_COUNT + 1, FRAME_SAMPLE_COUNT / 2)) {
      const frame = HANN_WINDOW.map((weight, index) => weight * channel[start + index]);
      const spectrum = calculateSpectrum(frame);
      bandIndexByBin.forEach((bandIndex, bin) => {
        if (bandIndex < 0 || bandIndex >= powers.length) return;
        powers[bandIndex] += spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2;
      });
    }
  }
  const maximumPower = max(powers) ?? NaN;
  return powers.map((power) => convertPowerToDb(power / maximumPower));
}
