import { mean } from 'd3-array';

import type { Compressor } from '../dsp/compressor';
import { applyCompressor } from '../dsp/compressor';
import type { Random } from '../dsp/random';
import type { Reverb } from '../dsp/reverb';
import { applyReverb } from '../dsp/reverb';
import type { StereoSignal } from '../dsp/signal';
import { mapChannels } from '../dsp/signal';
import { applyEqualizer } from '../dsp/spectrum';
import { measureCorrelation, measureOctaveBandsDb, OCTAVE_CENTERS_HZ } from '../measurement/levels';

export interface AmbienceProfile {
  reverb: Reverb;
  /** Target level of each band of `OCTAVE_CENTERS_HZ`, relative to the loudest. */
  octaveBandsDb: readonly number[];
  /** Target correlation of the left and right channels. */
  correlation: number;
}

/** The equalizer trims a mix; a larger error has to be corrected in the levels of its layers. */
const MAXIMUM_CORRECTION_DB = 6;
const LOW_CUT = [30, -30] as const;
const HIGH_CUT = [13_000, -12] as const;

/** Limits the peaks of coinciding near events. */
const PEAK_LIMITER: Compressor = { windowSampleCount: 64, thresholdDb: 9, ratio: 5 };

function matchOctaveBands(signal: StereoSignal, targetsDb: readonly number[]): StereoSignal {
  const errorsDb = measureOctaveBandsDb(signal).map((levelDb, index) => targetsDb[index] - levelDb);
  const meanErrorDb = mean(errorsDb) ?? 0;
  const corrections = OCTAVE_CENTERS_HZ.map((frequencyHz, index) => {
    const errorDb = errorsDb[index] - meanErrorDb;
    const gainDb = Math.sign(errorDb) * Math.min(Math.abs(errorDb), MAXIMUM_CORRECTION_DB);
    return [frequencyHz, gainDb] as const;
  });
  return applyEqualizer(signal, [LOW_CUT, ...corrections, HIGH_CUT]);
}

function calculateSideToMidRatio(correlation: number): number {
  return Math.sqrt((1 - correlation) / (1 + correlation));
}

function matchCorrelation(signal: StereoSignal, correlation: number): StereoSignal {
  const sideGain =
    calculateSideToMidRatio(correlation) / calculateSideToMidRatio(measureCorrelation(signal));
  return mapChannels(signal, (channel, channelIndex) => {
    const opposite = signal[1 - channelIndex];
    return channel.map(
      (sample, index) => (sample + opposite[index] + sideGain * (sample - opposite[index])) / 2,
    );
  });
}

/** Applies the reverb, tonal balance and stereo width of `profile`. */
export function masterAmbience(
  random: Random,
  mix: StereoSignal,
  profile: AmbienceProfile,
): StereoSignal {
  const reverberant = applyReverb(random, mix, profile.reverb);
  const equalized = matchOctaveBands(reverberant, profile.octaveBandsDb);
  return applyCompressor(matchCorrelation(equalized, profile.correlation), PEAK_LIMITER);
}
