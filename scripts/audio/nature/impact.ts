import type { Range } from '../dsp/interpolation';
import { BandPassFilter } from '../dsp/noise';
import type { Random } from '../dsp/random';
import { drawLogUniform, drawSigned, drawUniform } from '../dsp/random';
import { calculateMeanProduct, convertToSamples, SAMPLE_RATE_HZ } from '../dsp/signal';

interface Surface {
  /** Frequency of the lowest mode. */
  frequencyHz: number;
  quality: number;
  /** Level of the spray that follows the contact. */
  spray: number;
}

/** Inharmonic, heavily damped modes give a transient with a timbre but no pitch. */
const MODES = [
  { ratio: 1, gain: 1 },
  { ratio: 1.73, gain: 0.6 },
  { ratio: 2.9, gain: 0.35 },
];
const MODE_DETUNE: Range = [0.88, 1.12];
const CONTACT_CYCLE_COUNT: Range = [0.8, 3];
const SPRAY_FREQUENCY_HZ: Range = [2200, 6000];
const SPRAY_QUALITY = 0.9;
const SPRAY_DECAY_SECONDS: Range = [0.002, 0.009];
const DURATION_SECONDS = 0.045;

/** Renders one small object striking `surface`, normalized to unit RMS. */
export function renderImpact(random: Random, surface: Surface): Float32Array {
  const modes = MODES.map(({ ratio, gain }) => {
    const frequencyHz = surface.frequencyHz * ratio * drawUniform(random, MODE_DETUNE);
    return { gain, filter: new BandPassFilter(frequencyHz, surface.quality) };
  });
  const sprayFilter = new BandPassFilter(drawLogUniform(random, SPRAY_FREQUENCY_HZ), SPRAY_QUALITY);
  const contactSeconds = drawUniform(random, CONTACT_CYCLE_COUNT) / surface.frequencyHz;
  const contactDecay = Math.exp(-1 / (contactSeconds * SAMPLE_RATE_HZ));
  const sprayDecay = Math.exp(-1 / (drawLogUniform(random, SPRAY_DECAY_SECONDS) * SAMPLE_RATE_HZ));
  const samples = new Float32Array(convertToSamples(DURATION_SECONDS));
  let contactGain = 1;
  let sprayGain = surface.spray;
  for (let index = 0; index < samples.length; index++) {
    const noise = drawSigned(random);
    let sample = sprayFilter.processSample(noise * sprayGain);
    for (const { gain, filter } of modes) {
      sample += gain * filter.processSample(noise * contactGain);
    }
    samples[index] = sample;
    contactGain *= contactDecay;
    sprayGain *= sprayDecay;
  }
  const rms = Math.sqrt(calculateMeanProduct(samples, samples));
  for (let index = 0; index < samples.length; index++) samples[index] /= rms;
  return samples;
}
