import { sum } from 'd3-array';

import type { Envelope } from '../dsp/envelope';
import { createRandomEnvelope } from '../dsp/envelope';
import type { Range } from '../dsp/interpolation';
import { calculateSmoothStep, interpolateLog } from '../dsp/interpolation';
import { renderNoiseBand } from '../dsp/noise';
import type { Random } from '../dsp/random';
import { drawLogUniform, drawUniform } from '../dsp/random';
import type { StereoSignal } from '../dsp/signal';
import { addEvent, convertDbToGain, createSignal, LOOP_SECONDS, wrapPosition } from '../dsp/signal';

export interface Wave {
  startSeconds: number;
  gain: number;
  /** Factor on every duration of the wave. */
  timeScale: number;
  /** Pan at which the crest starts to break; it then travels to the opposite side. */
  pan: number;
}

/** Timing of one stage of a wave. */
export interface Stage {
  delaySeconds: number;
  riseSeconds: number;
  fallSeconds: number;
}

export interface NoiseStage extends Stage {
  /** Center frequency when the stage is silent and when it is loudest. */
  frequencyHz: Range;
  quality: number;
  turbulenceDb: number;
}

/** A wave breaks in sections, one after another along the shore. */
const SECTION = {
  count: 4,
  intervalSeconds: [0.2, 0.65],
  gain: [0.72, 1],
  frequencyRatio: [0.8, 1.25],
  turbulenceIntervalSeconds: 0.11,
} as const;
const FALL_EXPONENT = 2;

/** Level of `stage`, from 0 to 1, at `seconds` after its own start. */
function calculateStageLevel({ riseSeconds, fallSeconds }: Stage, seconds: number): number {
  if (seconds < riseSeconds) return calculateSmoothStep(seconds / riseSeconds);
  return Math.max(0, 1 - (seconds - riseSeconds) / fallSeconds) ** FALL_EXPONENT;
}

function renderSection(random: Random, stage: NoiseStage, timeScale: number): Float32Array {
  const getTurbulence = createRandomEnvelope(random, SECTION.turbulenceIntervalSeconds);
  const frequencyRatio = drawLogUniform(random, SECTION.frequencyRatio);
  const getLevel: Envelope = (seconds) => calculateStageLevel(stage, seconds / timeScale);
  return renderNoiseBand(random, {
    durationSeconds: (stage.riseSeconds + stage.fallSeconds) * timeScale,
    quality: stage.quality,
    getFrequencyHz: (seconds) =>
      frequencyRatio * interpolateLog(stage.frequencyHz, getLevel(seconds)),
    getGain: (seconds) =>
      getLevel(seconds) * convertDbToGain(stage.turbulenceDb * getTurbulence(seconds)),
  });
}

export function renderNoiseStage(
  random: Random,
  waves: readonly Wave[],
  stage: NoiseStage,
): StereoSignal {
  const signal = createSignal();
  for (const wave of waves) {
    let startSeconds = wave.startSeconds + stage.delaySeconds * wave.timeScale;
    for (let index = 0; index < SECTION.count; index++) {
      addEvent(signal, renderSection(random, stage, wave.timeScale), {
        startSeconds,
        gain: wave.gain * drawUniform(random, SECTION.gain),
        pan: wave.pan * Math.cos((Math.PI * index) / (SECTION.count - 1)),
      });
      startSeconds += drawUniform(random, SECTION.intervalSeconds);
    }
  }
  return signal;
}

export function createStageDensity(waves: readonly Wave[], stage: Stage): Envelope {
  return (seconds) =>
    sum(waves, (wave) => {
      const waveSeconds = wrapPosition(seconds - wave.startSeconds, LOOP_SECONDS) / wave.timeScale;
      return wave.gain * calculateStageLevel(stage, waveSeconds - stage.delaySeconds);
    });
}
