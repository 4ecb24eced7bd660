import { renderImpact } from './impact';
import type { AmbienceProfile } from './masterAmbience';
import { masterAmbience } from './masterAmbience';
import type { NoiseBed } from './noiseBed';
import { renderNoiseBed } from './noiseBed';
import type { Scatter } from './scatter';
import { renderScatter } from './scatter';
import { createRandomEnvelope } from '../dsp/envelope';
import type { Envelope } from '../dsp/envelope';
import { calculateSmoothStep, interpolateLinear } from '../dsp/interpolation';
import type { Random } from '../dsp/random';
import { mixLayers } from '../dsp/signal';
import type { StereoSignal } from '../dsp/signal';

const PROFILE: AmbienceProfile = {
  reverb: { decaySeconds: 1.8, cutoffHz: [3500, 600], wetDb: -6 },
  octaveBandsDb: [-5, 0, -2.5, -9, -16, -25, -33],
  correlation: 0.52,
};

const GUST_INTERVAL_SECONDS = 6.5;

/** Each layer follows the gust, blended with an eddy of its own. */
const EDDY = { intervalSeconds: 1.9, weight: 0.2 };

/** Air sheds vortices at a rate proportional to its speed, so each band rises with the gust. */
const LAYERS = {
  body: {
    levelDb: 0,
    frequencyHz: [150, 340],
    gain: [0.17, 1],
    quality: 0.8,
    flutterDb: 3,
    flutterSeconds: 0.5,
  },
  canopy: {
    levelDb: -5,
    frequencyHz: [330, 850],
    gain: [0.08, 1],
    quality: 1,
    flutterDb: 3,
    flutterSeconds: 0.8,
  },
  needles: {
    levelDb: -15,
    frequencyHz: [900, 2100],
    gain: [0.04, 1],
    quality: 0.7,
    flutterDb: 5,
    flutterSeconds: 0.22,
  },
  lowResonance: {
    levelDb: -7,
    frequencyHz: [200, 430],
    gain: [0.1, 1],
    quality: 5,
    flutterDb: 8,
    flutterSeconds: 2.3,
  },
  highResonance: {
    levelDb: -12,
    frequencyHz: [360, 780],
    gain: [0.04, 1],
    quality: 7,
    flutterDb: 10,
    flutterSeconds: 3.1,
  },
} satisfies Record<string, NoiseBed & { levelDb: number }>;

const RUSTLE: Scatter = {
  peakRateHz: 420,
  frequencyHz: [1300, 3800],
  distanceRatio: 5,
  renderEvent: (random, frequencyHz) =>
    renderImpact(random, { frequencyHz, quality: 2, spray: 0.5 }),
};
const RUSTLE_LEVEL_DB = -24;
const RUSTLE_GUST_EXPONENT = 4;

function createLocalSpeed(random: Random, getGust: Envelope): Envelope {
  const getEddy = createRandomEnvelope(random, EDDY.intervalSeconds);
  return (seconds) => interpolateLinear([getGust(seconds), getEddy(seconds)], EDDY.weight);
}

export function renderWind(random: Random): StereoSignal {
  const getPressure = createRandomEnvelope(random, GUST_INTERVAL_SECONDS);
  // The S-curve separates gusts from lulls and flattens the strongest gusts.
  const getGust: Envelope = (seconds) => calculateSmoothStep(getPressure(seconds));
  const getRustle: Envelope = (seconds) => getGust(seconds) ** RUSTLE_GUST_EXPONENT;
  const mix = mixLayers([
    ...Object.values(LAYERS).map((layer) => ({
      signal: renderNoiseBed(random, layer, createLocalSpeed(random, getGust)),
      levelDb: layer.levelDb,
    })),
    { signal: renderScatter(random, RUSTLE, getRustle), levelDb: RUSTLE_LEVEL_DB },
  ]);
  return masterAmbience(random, mix, PROFILE);
}
