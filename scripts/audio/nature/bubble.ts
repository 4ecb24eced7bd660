import type { Range } from '../dsp/interpolation';
import type { Random } from '../dsp/random';
import { drawLogUniform, drawUniform } from '../dsp/random';
import { convertToSamples, SAMPLE_RATE_HZ, TWO_PI } from '../dsp/signal';

// Damping of an air bubble in water: a thermal term in f and a radiation term in f^1.5.
const THERMAL_DAMPING = 0.043;
const RADIATION_DAMPING = 0.0014;
const DAMPING_VARIATION: Range = [0.8, 1.7];

/** Relative pitch rise per time constant. Only bubbles near the surface rise much. */
const PITCH_RISE: Range = [0.015, 0.14];
const TIME_CONSTANT_COUNT = 6;
const ATTACK_CYCLE_COUNT = 1.5;

/** Renders one bubble: a damped tone that starts at `frequencyHz` and rises. */
export function renderBubble(random: Random, frequencyHz: number): Float32Array {
  const dampingHz =
    (THERMAL_DAMPING * frequencyHz + RADIATION_DAMPING * frequencyHz ** 1.5) *
    drawUniform(random, DAMPING_VARIATION);
  const risePerSecond = drawLogUniform(random, PITCH_RISE) * dampingHz;
  const decayPerSample = Math.exp(-dampingHz / SAMPLE_RATE_HZ);
  const samples = new Float32Array(convertToSamples(TIME_CONSTANT_COUNT / dampingHz));
  let amplitude = 1;
  for (let index = 0; index < samples.length; index++) {
    const seconds = index / SAMPLE_RATE_HZ;
    const cycles = frequencyHz * seconds * (1 + (risePerSecond * seconds) / 2);
    samples[index] =
      amplitude * Math.min(1, cycles / ATTACK_CYCLE_COUNT) * Math.sin(TWO_PI * cycles);
    amplitude *= decayPerSample;
  }
  return samples;
}
