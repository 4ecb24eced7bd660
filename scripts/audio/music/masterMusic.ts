import type { Compressor } from '../dsp/compressor';
import { applyCompressor } from '../dsp/compressor';
import type { Random } from '../dsp/random';
import type { Reverb } from '../dsp/reverb';
import { applyReverb } from '../dsp/reverb';
import type { StereoSignal } from '../dsp/signal';
import type { EqualizerCurve } from '../dsp/spectrum';
import { applyEqualizer } from '../dsp/spectrum';

export interface MusicProfile {
  reverb: Reverb;
  equalizer: EqualizerCurve;
}

/** Reduces the peaks of coinciding notes. It precedes the reverb, which masks its gain changes. */
const COMPRESSOR: Compressor = { windowSampleCount: 4096, thresholdDb: 2, ratio: 2.5 };

export function masterMusic(
  random: Random,
  mix: StereoSignal,
  profile: MusicProfile,
): StereoSignal {
  const compressed = applyCompressor(applyEqualizer(mix, profile.equalizer), COMPRESSOR);
  return applyReverb(random, compressed, profile.reverb);
}
