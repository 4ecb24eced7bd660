import { createRandomEnvelope } from '../dsp/envelope';
import type { Range } from '../dsp/interpolation';
import { calculateSmoothStep, interpolateLinear } from '../dsp/interpolation';
import type { Random } from '../dsp/random';
import { drawCyclicTimes, drawSigned, drawUniform } from '../dsp/random';
import type { StereoSignal } from '../dsp/signal';
import { addEvent, convertToSamples, SAMPLE_RATE_HZ, TWO_PI } from '../dsp/signal';

export interface Cricket {
  frequencyHz: number;
  /** A chirp is a train of pulses, one for each closing stroke of the wings. */
  pulseCount: number;
  pulseRateHz: number;
  chirpIntervalSeconds: number;
  gain: number;
  pan: number;
}

const PULSE = {
  dutyCycle: 0.72,
  /** The wing slows during a stroke, so the pitch falls. */
  pitchFall: 0.05,
  pitchVariation: 0.006,
  timingVariation: 0.05,
  gain: [0.75, 1],
  secondHarmonicGain: 0.03,
  windowExponent: 1.5,
} as const;

const CHIRP_INTERVAL_VARIATION = 0.07;
const CHIRP_GAIN: Range = [0.8, 1];
/** The pulses' gains follow a half sine that is longer than the chirp, so that none is silent. */
const CONTOUR_PADDING_PULSE_COUNT = 1.5;
const SHORT_CHIRP_PROBABILITY = 0.25;

/** Pitch and tempo drift together, as both follow the speed of the wings. */
const DRIFT = { intervalSeconds: 9, pitchRatio: [0.985, 1.015], advanceSeconds: 0.7 } as const;

/** A cricket sings while its random activity exceeds `threshold`, and fades over `fadeWidth`. */
const ACTIVITY = { intervalSeconds: 10, threshold: 0.24, fadeWidth: 0.22 };

function renderPulse(frequencyHz: number, durationSeconds: number): Float32Array {
  const samples = new Float32Array(convertToSamples(durationSeconds));
  let phase = 0;
  for (let index = 0; index < samples.length; index++) {
    const progress = index / samples.length;
    phase += (TWO_PI * frequencyHz * (1 - PULSE.pitchFall * progress ** 2)) / SAMPLE_RATE_HZ;
    const tone = Math.sin(phase) + PULSE.secondHarmonicGain * Math.sin(2 * phase);
    samples[index] = tone * Math.sin(Math.PI * progress) ** PULSE.windowExponent;
  }
  return samples;
}

function addChirp(random: Random, signal: StereoSignal, cricket: Cricket, seconds: number): void {
  const pulseCount = cricket.pulseCount - (random() < SHORT_CHIRP_PROBABILITY ? 1 : 0);
  for (let index = 0; index < pulseCount; index++) {
    const frequencyHz = cricket.frequencyHz * (1 + drawSigned(random, PULSE.pitchVariation));
    const position = index + drawSigned(random, PULSE.timingVariation);
    const contour = Math.sin((Math.PI * (index + 1)) / (pulseCount + CONTOUR_PADDING_PULSE_COUNT));
    addEvent(signal, renderPulse(frequencyHz, PULSE.dutyCycle / cricket.pulseRateHz), {
      startSeconds: seconds + position / cricket.pulseRateHz,
      gain: cricket.gain * contour * drawUniform(random, PULSE.gain),
      pan: cricket.pan,
    });
  }
}

/** Adds one loop of a cricket's song, in bouts with rests between them. */
export function addCricket(random: Random, signal: StereoSignal, cricket: Cricket): void {
  const getActivity = createRandomEnvelope(random, ACTIVITY.intervalSeconds);
  const getDrift = createRandomEnvelope(random, DRIFT.intervalSeconds);
  const times = drawCyclicTimes(random, [
    cricket.chirpIntervalSeconds * (1 - CHIRP_INTERVAL_VARIATION),
    cricket.chirpIntervalSeconds * (1 + CHIRP_INTERVAL_VARIATION),
  ]);
  for (const seconds of times) {
    const level = calculateSmoothStep(
      (getActivity(seconds) - ACTIVITY.threshold) / ACTIVITY.fadeWidth,
    );
    if (level === 0) continue;
    const drift = getDrift(seconds);
    const chirp = {
      ...cricket,
      frequencyHz: cricket.frequencyHz * interpolateLinear(DRIFT.pitchRatio, drift),
      gain: cricket.gain * level * drawUniform(random, CHIRP_GAIN),
    };
    addChirp(random, signal, chirp, seconds - drift * DRIFT.advanceSeconds);
  }
}
