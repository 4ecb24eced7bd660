import { renderBubble } from './bubble';
import { renderImpact } from './impact';
import type { AmbienceProfile } from './masterAmbience';
import { masterAmbience } from './masterAmbience';
import type { NoiseBed } from './noiseBed';
import { renderNoiseBed } from './noiseBed';
import type { Scatter } from './scatter';
import { renderScatter } from './scatter';
import type { NoiseStage, Stage, Wave } from './waveStage';
import { createStageDensity, renderNoiseStage } from './waveStage';
import { createRandomEnvelope } from '../dsp/envelope';
import type { Range } from '../dsp/interpolation';
import { drawCyclicTimes, drawSigned, drawUniform } from '../dsp/random';
import type { Random } from '../dsp/random';
import { mixLayers } from '../dsp/signal';
import type { StereoSignal } from '../dsp/signal';

const PROFILE: AmbienceProfile = {
  reverb: { decaySeconds: 1.1, cutoffHz: [4000, 700], wetDb: -10 },
  octaveBandsDb: [-10, -4, -1, 0, -2, -5, -13],
  correlation: 0.64,
};
const LEVELS_DB = {
  swell: -8,
  crest: 0,
  wash: -4,
  splashes: -9,
  foam: -11,
  drain: -15,
  distantSurf: -8.5,
};

interface WaveTrain {
  intervalSeconds: Range;
  gain: Range;
  timeScale: Range;
}

/** Slow breakers, and wavelets that lap between them. */
const WAVE_TRAINS: readonly WaveTrain[] = [
  { intervalSeconds: [7.5, 12.5], gain: [0.7, 1], timeScale: [0.95, 1.3] },
  { intervalSeconds: [3, 8], gain: [0.12, 0.26], timeScale: [0.35, 0.6] },
];
const MAXIMUM_PAN = 0.75;

const NOISE_STAGES = {
  swell: {
    delaySeconds: 0,
    riseSeconds: 3,
    fallSeconds: 3.5,
    frequencyHz: [130, 300],
    quality: 0.6,
    turbulenceDb: 5,
  },
  crest: {
    delaySeconds: 1.9,
    riseSeconds: 1,
    fallSeconds: 5.5,
    frequencyHz: [420, 900],
    quality: 0.45,
    turbulenceDb: 12,
  },
  wash: {
    delaySeconds: 2.5,
    riseSeconds: 1.8,
    fallSeconds: 8,
    frequencyHz: [3300, 1900],
    quality: 0.5,
    turbulenceDb: 5,
  },
} satisfies Record<string, NoiseStage>;
const FOAM_STAGE: Stage = { delaySeconds: 3, riseSeconds: 2.2, fallSeconds: 8 };
const DRAIN_STAGE: Stage = { delaySeconds: 5, riseSeconds: 3, fallSeconds: 6 };

const SPLASHES: Scatter = {
  peakRateHz: 380,
  frequencyHz: [550, 2800],
  distanceRatio: 4,
  renderEvent: (random, frequencyHz) =>
    renderImpact(random, { frequencyHz, quality: 3, spray: 0.6 }),
};
const FOAM: Scatter = {
  peakRateHz: 1500,
  frequencyHz: [1800, 7500],
  distanceRatio: 7,
  renderEvent: renderBubble,
};
const DRAIN: Scatter = {
  peakRateHz: 320,
  frequencyHz: [520, 2400],
  distanceRatio: 5,
  renderEvent: renderBubble,
};
const DISTANT_SURF: NoiseBed = {
  frequencyHz: [380, 760],
  gain: [0.55, 1],
  quality: 0.3,
  flutterDb: 3,
  flutterSeconds: 0.8,
};
const DISTANT_SURF_INTERVAL_SECONDS = 4;

function drawWaves(random: Random, train: WaveTrain): Wave[] {
  return drawCyclicTimes(random, train.intervalSeconds).map((startSeconds) => ({
    startSeconds,
    gain: drawUniform(random, train.gain),
    timeScale: drawUniform(random, train.timeScale),
    pan: Math.sign(drawSigned(random)) * MAXIMUM_PAN,
  }));
}

export function renderWaves(random: Random): StereoSignal {
  const waves = WAVE_TRAINS.flatMap((train) => drawWaves(random, train));
  const getCrest = createStageDensity(waves, NOISE_STAGES.crest);
  const getSurf = createRandomEnvelope(random, DISTANT_SURF_INTERVAL_SECONDS);
  const getFoam = createStageDensity(waves, FOAM_STAGE);
  const getDrain = createStageDensity(waves, DRAIN_STAGE);
  const mix = mixLayers([
    { signal: renderNoiseStage(random, waves, NOISE_STAGES.swell), levelDb: LEVELS_DB.swell },
    { signal: renderNoiseStage(random, waves, NOISE_STAGES.crest), levelDb: LEVELS_DB.crest },
    { signal: renderNoiseStage(random, waves, NOISE_STAGES.wash), levelDb: LEVELS_DB.wash },
    { signal: renderScatter(random, SPLASHES, getCrest), levelDb: LEVELS_DB.splashes },
    { signal: renderScatter(random, FOAM, getFoam), levelDb: LEVELS_DB.foam },
    { signal: renderScatter(random, DRAIN, getDrain), levelDb: LEVELS_DB.drain },
    { signal: renderNoiseBed(random, DISTANT_SURF, getSurf), levelDb: LEVELS_DB.distantSurf },
  ]);
  return masterAmbience(random, mix, PROFILE);
}
