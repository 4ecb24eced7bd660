import { range } from 'd3-array';

import { renderBubble } from './bubble';
import type { Cricket } from './cricket';
import { addCricket } from './cricket';
import type { AmbienceProfile } from './masterAmbience';
import { masterAmbience } from './masterAmbience';
import type { NoiseBed } from './noiseBed';
import { renderNoiseBed } from './noiseBed';
import type { Scatter } from './scatter';
import { renderScatter } from './scatter';
import { createRandomEnvelope } from '../dsp/envelope';
import { drawLogUniform, drawSigned, drawUniform } from '../dsp/random';
import type { Random } from '../dsp/random';
import { applyReverb } from '../dsp/reverb';
import type { Reverb } from '../dsp/reverb';
import { createSignal, mixLayers } from '../dsp/signal';
import type { StereoSignal } from '../dsp/signal';

const PROFILE: AmbienceProfile = {
  reverb: { decaySeconds: 0.8, cutoffHz: [6000, 1800], wetDb: -8 },
  octaveBandsDb: [-14, -16, -19, -20, -15, 0, -29],
  correlation: 0.72,
};
const LEVELS_DB = { near: 0, chorus: -9, air: -11, foliage: -20, pond: -22 };

/** Tree crickets sing low, long chirps; field crickets sing higher, in three or four pulses. */
const NEAR_CRICKETS: readonly Cricket[] = [
  {
    frequencyHz: 2980,
    pulseCount: 8,
    pulseRateHz: 47,
    chirpIntervalSeconds: 0.62,
    gain: 0.85,
    pan: -0.3,
  },
  {
    frequencyHz: 3210,
    pulseCount: 7,
    pulseRateHz: 52,
    chirpIntervalSeconds: 0.79,
    gain: 0.7,
    pan: 0.5,
  },
  {
    frequencyHz: 2780,
    pulseCount: 14,
    pulseRateHz: 42,
    chirpIntervalSeconds: 1.9,
    gain: 0.4,
    pan: 0.15,
  },
  {
    frequencyHz: 3880,
    pulseCount: 4,
    pulseRateHz: 27,
    chirpIntervalSeconds: 0.93,
    gain: 0.55,
    pan: 0.35,
  },
  {
    frequencyHz: 4290,
    pulseCount: 4,
    pulseRateHz: 31,
    chirpIntervalSeconds: 0.53,
    gain: 0.35,
    pan: -0.65,
  },
];

const CHORUS = {
  cricketCount: 26,
  frequencyHz: [2750, 4500],
  pulseCount: [4, 12],
  pulseRateHz: [28, 58],
  chirpIntervalSeconds: [0.42, 1.1],
  gain: [0.35, 1],
} as const;
const CHORUS_REVERB: Reverb = { decaySeconds: 1.5, cutoffHz: [4000, 1500], wetDb: 5 };

const BREEZE_INTERVAL_SECONDS = 8;
const AIR: NoiseBed = {
  frequencyHz: [130, 210],
  gain: [0.6, 1],
  quality: 0.4,
  flutterDb: 2,
  flutterSeconds: 1.5,
};
const FOLIAGE: NoiseBed = {
  frequencyHz: [650, 1200],
  gain: [0.3, 1],
  quality: 0.5,
  flutterDb: 4,
  flutterSeconds: 0.3,
};
const POND: Scatter = {
  peakRateHz: 14,
  frequencyHz: [420, 1500],
  distanceRatio: 4,
  renderEvent: renderBubble,
};

function drawChorusCricket(random: Random): Cricket {
  return {
    frequencyHz: drawLogUniform(random, CHORUS.frequencyHz),
    pulseCount: Math.round(drawUniform(random, CHORUS.pulseCount)),
    pulseRateHz: drawUniform(random, CHORUS.pulseRateHz),
    chirpIntervalSeconds: drawUniform(random, CHORUS.chirpIntervalSeconds),
    gain: drawLogUniform(random, CHORUS.gain),
    pan: drawSigned(random),
  };
}

function renderCrickets(random: Random, crickets: readonly Cricket[]): StereoSignal {
  const signal = createSignal();
  for (const cricket of crickets) addCricket(random, signal, cricket);
  return signal;
}

function renderChorus(random: Random): StereoSignal {
  const crickets = range(CHORUS.cricketCount).map(() => drawChorusCricket(random));
  return applyReverb(random, renderCrickets(random, crickets), CHORUS_REVERB);
}

export function renderNight(random: Random): StereoSignal {
  const getBreeze = createRandomEnvelope(random, BREEZE_INTERVAL_SECONDS);
  const mix = mixLayers([
    { signal: renderCrickets(random, NEAR_CRICKETS), levelDb: LEVELS_DB.near },
    { signal: renderChorus(random), levelDb: LEVELS_DB.chorus },
    { signal: renderNoiseBed(random, AIR, getBreeze), levelDb: LEVELS_DB.air },
    { signal: renderNoiseBed(random, FOLIAGE, getBreeze), levelDb: LEVELS_DB.foliage },
    { signal: renderScatter(random, POND, getBreeze), levelDb: LEVELS_DB.pond },
  ]);
  return masterAmbience(random, mix, PROFILE);
}
