import { range } from 'd3-array';

import { interpolateLinear } from './interpolation';
import type { StereoSignal } from './signal';
import { convertDbToGain, mapChannels, wrapPosition } from './signal';
import { measureLevelDb } from '../measurement/levels';

export interface Compressor {
  /** A power of two, so that the windows tile the loop. */
  windowSampleCount: number;
  /** Relative to the RMS level of the whole signal. */
  thresholdDb: number;
  ratio: number;
}

/** Reduces the windows above the threshold. The gain is circular and falls ahead of an onset. */
export function applyCompressor(signal: StereoSignal, compressor: Compressor): StereoSignal {
  const { windowSampleCount, ratio } = compressor;
  const thresholdDb = measureLevelDb(signal, 0) + compressor.thresholdDb;
  const windowGains = range(0, signal[0].length, windowSampleCount).map((start) => {
    const excessDb = measureLevelDb(signal, start, start + windowSampleCount) - thresholdDb;
    return convertDbToGain(Math.max(0, excessDb) * (1 / ratio - 1));
  });
  const boundaryGains = windowGains.map((gain, index) =>
    Math.min(gain, windowGains[wrapPosition(index - 1, windowGains.length)]),
  );
  return mapChannels(signal, (channel) =>
    channel.map((sample, index) => {
      const position = index / windowSampleCount;
      const from = boundaryGains[Math.floor(position)];
      const to = boundaryGains[Math.ceil(position) % boundaryGains.length];
      return sample * interpolateLinear([from, to], position % 1);
    }),
  );
}
