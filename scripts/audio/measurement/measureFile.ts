import { statSync } from 'node:fs';

import type { Loudness } from '../ffmpeg';
import { decodeFile, measureLoudness } from '../ffmpeg';
import { measureCorrelation, measureOctaveBandsDb, measureSpreadDb } from './levels';
import { measureLoopClickDb, measureLoopDipDb } from './loopPoint';

const SHORT_WINDOW_SECONDS = 0.01;
const LONG_WINDOW_SECONDS = 1;

export interface Measurement extends Loudness {
  byteCount: number;
  sampleCount: number;
  /** The loudest 400 ms above the integrated loudness. */
  prominenceLu: number;
  loopDipDb: number;
  loopClickDb: number;
  octaveBandsDb: number[];
  shortSpreadDb: number;
  longSpreadDb: number;
  correlation: number;
}

/** Measures the decoded file, so that the figures include the effects of the codec. */
export function measureFile(filePath: string): Measurement {
  const signal = decodeFile(filePath);
  const loudness = measureLoudness(signal);
  return {
    ...loudness,
    prominenceLu: loudness.maximumMomentaryLufs - loudness.integratedLufs,
    byteCount: statSync(filePath).size,
    sampleCount: signal[0].length,
    loopDipDb: measureLoopDipDb(signal),
    loopClickDb: measureLoopClickDb(signal),
    octaveBandsDb: measureOctaveBandsDb(signal),
    shortSpreadDb: measureSpreadDb(signal, SHORT_WINDOW_SECONDS),
    longSpreadDb: measureSpreadDb(signal, LONG_WINDOW_SECONDS),
    correlation: measureCorrelation(signal),
  };
}
