import { convertKeyToHz } from './notation';
import { createFadeEnvelope } from '../dsp/envelope';
import type { Range } from '../dsp/interpolation';
import type { Random } from '../dsp/random';
import { drawUniform } from '../dsp/random';
import type { StereoSignal } from '../dsp/signal';
import {
  convertDbToGain,
  convertToSamples,
  createSignal,
  SAMPLE_RATE_HZ,
  TWO_PI,
} from '../dsp/signal';

/** Bending modes of a metal bowl under a padded mallet; the second is tuned to a twelfth. */
const MODES = [
  { ratio: 1, gain: 1, decayRatio: 1 },
  { ratio: 2.99, gain: 0.2, decayRatio: 0.5 },
  { ratio: 5.4, gain: 0.035, decayRatio: 0.22 },
  { ratio: 8.4, gain: 0.01, decayRatio: 0.1 },
];

/** A bowl's asymmetry splits each mode into a pair of close frequencies that beat. */
const BEAT_HZ: Range = [0.7, 1.6];
const PAIRED_MODE_GAIN = 0.3;
const STEREO_PHASE_RADIANS = 0.9;
const DECAY_DB = -50;
const ATTACK_SECONDS = 0.014;
const FADE_OUT_SECONDS = 0.3;

/** Renders one strike of a singing bowl tuned to the MIDI key number `key`. */
export function renderBowl(random: Random, key: number, durationSeconds: number): StereoSignal {
  const [left, right] = createSignal(convertToSamples(durationSeconds));
  const getFade = createFadeEnvelope(ATTACK_SECONDS, FADE_OUT_SECONDS, durationSeconds);
  for (const mode of MODES) {
    const frequencyHz = convertKeyToHz(key) * mode.ratio;
    const pairedHz = frequencyHz + drawUniform(random, BEAT_HZ) * Math.sqrt(mode.ratio);
    const decayPerSample = convertDbToGain(DECAY_DB / (left.length * mode.decayRatio));
    let amplitude = mode.gain;
    for (let index = 0; index < left.length; index++) {
      const seconds = index / SAMPLE_RATE_HZ;
      const gain = amplitude * getFade(seconds);
      const tone = Math.sin(TWO_PI * frequencyHz * seconds);
      const pairedPhase = TWO_PI * pairedHz * seconds;
      left[index] +=
        gain * (tone + PAIRED_MODE_GAIN * Math.sin(pairedPhase - STEREO_PHASE_RADIANS));
      right[index] +=
        gain * (tone + PAIRED_MODE_GAIN * Math.sin(pairedPhase + STEREO_PHASE_RADIANS));
      amplitude *= decayPerSample;
    }
  }
  return [left, right];
}
