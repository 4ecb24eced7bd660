import { renderBubble } from './bubble';
import { renderImpact } from './impact';
import type { AmbienceProfile } from './masterAmbience';
import { masterAmbience } from './masterAmbience';
import type { NoiseBed } from './noiseBed';
import { renderNoiseBed } from './noiseBed';
import type { Scatter } from './scatter';
import { renderScatter } from './scatter';
import { createRandomEnvelope } from '../dsp/envelope';
import type { Range } from '../dsp/interpolation';
import { interpolateLinear, interpolateLog } from '../dsp/interpolation';
import { drawEventTimes, drawLogUniform, drawSigned, drawUniform } from '../dsp/random';
import type { Random } from '../dsp/random';
import { addEvent, createSignal, mixLayers } from '../dsp/signal';
import type { StereoSignal } from '../dsp/signal';

const PROFILE: AmbienceProfile = {
  reverb: { decaySeconds: 0.35, cutoffHz: [6000, 1500], wetDb: -11 },
  octaveBandsDb: [-22, -15, -7, -0.5, 0, -3.5, -9],
  correlation: 0.28,
};
const LEVELS_DB = { current: -16, riffle: -7.5, splashes: -13, eddies: 0 };

/** A point source at which water flows over a stone and releases bursts of bubbles. */
interface Eddy {
  frequencyHz: Range;
  burstRateHz: number;
  gain: number;
  pan: number;
}

const EDDIES: readonly Eddy[] = [
  { frequencyHz: [270, 620], burstRateHz: 3, gain: 0.3, pan: 0.15 },
  { frequencyHz: [480, 1100], burstRateHz: 8, gain: 0.6, pan: -0.45 },
  { frequencyHz: [650, 1500], burstRateHz: 11, gain: 0.85, pan: 0.55 },
  { frequencyHz: [850, 2100], burstRateHz: 13, gain: 1, pan: -0.75 },
  { frequencyHz: [1200, 2900], burstRateHz: 15, gain: 1, pan: 0.8 },
  { frequencyHz: [1800, 4200], burstRateHz: 19, gain: 0.85, pan: -0.2 },
  { frequencyHz: [3000, 6500], burstRateHz: 22, gain: 0.6, pan: 0.25 },
];

const BURST = {
  bubbleCount: [3, 13],
  durationSeconds: [0.03, 0.2],
  /** Size of each bubble relative to the typical one of its burst, as a frequency ratio. */
  frequencyRatio: [0.75, 1.45],
  gain: [0.45, 1],
  bubbleGain: [0.1, 1],
  panVariation: 0.2,
} as const;

const SURGE_INTERVAL_SECONDS = 0.45;
const SURGE_DENSITY: Range = [0.2, 1];
const FLOW_INTERVAL_SECONDS = 7;
const FLOW_GAIN: Range = [0.55, 1];

const CURRENT: NoiseBed = {
  frequencyHz: [300, 480],
  gain: [0.7, 1],
  quality: 0.4,
  flutterDb: 7,
  flutterSeconds: 0.17,
};
const RIFFLE: Scatter = {
  peakRateHz: 900,
  frequencyHz: [900, 8000],
  distanceRatio: 5,
  renderEvent: renderBubble,
};
const SPLASHES: Scatter = {
  peakRateHz: 130,
  frequencyHz: [1300, 4200],
  distanceRatio: 4,
  renderEvent: (random, frequencyHz) =>
    renderImpact(random, { frequencyHz, quality: 3, spray: 0.7 }),
};

function addBurst(random: Random, signal: StereoSignal, eddy: Eddy, seconds: number): void {
  const frequencyHz = drawLogUniform(random, eddy.frequencyHz);
  const durationSeconds = drawLogUniform(random, BURST.durationSeconds);
  const gain = eddy.gain * drawLogUniform(random, BURST.gain);
  const bubbleCount = Math.round(drawUniform(random, BURST.bubbleCount));
  for (let index = 0; index < bubbleCount; index++) {
    const bubble = renderBubble(random, frequencyHz * drawLogUniform(random, BURST.frequencyRatio));
    addEvent(signal, bubble, {
      startSeconds: seconds + random() * durationSeconds,
      gain: gain * drawLogUniform(random, BURST.bubbleGain),
      pan: eddy.pan + drawSigned(random, BURST.panVariation),
    });
  }
}

function renderEddies(random: Random): StereoSignal {
  const signal = createSignal();
  for (const eddy of EDDIES) {
    const getSurge = createRandomEnvelope(random, SURGE_INTERVAL_SECONDS);
    const getFlow = createRandomEnvelope(random, FLOW_INTERVAL_SECONDS);
    const times = drawEventTimes(random, eddy.burstRateHz, (seconds) =>
      interpolateLinear(SURGE_DENSITY, getSurge(seconds)),
    );
    for (const seconds of times) {
      const gain = eddy.gain * interpolateLog(FLOW_GAIN, getFlow(seconds));
      addBurst(random, signal, { ...eddy, gain }, seconds);
    }
  }
  return signal;
}

export function renderStream(random: Random): StereoSignal {
  const getFlow = createRandomEnvelope(random, FLOW_INTERVAL_SECONDS);
  const getSurge = createRandomEnvelope(random, SURGE_INTERVAL_SECONDS);
  const getDensity = (seconds: number): number => interpolateLinear(FLOW_GAIN, getFlow(seconds));
  const mix = mixLayers([
    { signal: renderNoiseBed(random, CURRENT, getFlow), levelDb: LEVELS_DB.current },
    { signal: renderScatter(random, RIFFLE, getDensity), levelDb: LEVELS_DB.riffle },
    { signal: renderScatter(random, SPLASHES, getSurge), levelDb: LEVELS_DB.splashes },
    { signal: renderEddies(random), levelDb: LEVELS_DB.eddies },
  ]);
  return masterAmbience(random, mix, PROFILE);
}
