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
import { interpolateLinear } from '../dsp/interpolation';
import { drawCyclicTimes, drawLogUniform, drawSigned, drawUniform } from '../dsp/random';
import type { Random } from '../dsp/random';
import { addEvent, createSignal, mixLayers } from '../dsp/signal';
import type { StereoSignal } from '../dsp/signal';

const PROFILE: AmbienceProfile = {
  reverb: { decaySeconds: 0.6, cutoffHz: [6000, 1200], wetDb: -9 },
  octaveBandsDb: [-10, -9, -3, 0, -1, -4.5, -10],
  correlation: 0.34,
};
const LEVELS_DB = { rumble: -13, wash: -6, patter: -2, leaves: 0, drips: -8, pond: -15 };

const INTENSITY_INTERVAL_SECONDS = 11;
const DENSITY: Range = [0.25, 1];

const RUMBLE: NoiseBed = {
  frequencyHz: [130, 180],
  gain: [0.6, 1],
  quality: 0.6,
  flutterDb: 3,
  flutterSeconds: 1.5,
};
const WASH: NoiseBed = {
  frequencyHz: [1400, 2300],
  gain: [0.25, 1],
  quality: 0.35,
  flutterDb: 3,
  flutterSeconds: 0.7,
};
const PATTER: Scatter = {
  peakRateHz: 520,
  frequencyHz: [600, 3200],
  distanceRatio: 7,
  renderEvent: (random, frequencyHz) =>
    renderImpact(random, { frequencyHz, quality: 2.5, spray: 0.35 }),
};
const LEAVES: Scatter = {
  peakRateHz: 60,
  frequencyHz: [480, 1900],
  distanceRatio: 3.5,
  renderEvent: (random, frequencyHz) =>
    renderImpact(random, { frequencyHz, quality: 5.5, spray: 0.05 }),
};
const POND: Scatter = {
  peakRateHz: 5,
  frequencyHz: [900, 3000],
  distanceRatio: 4,
  renderEvent: renderBubble,
};

/** Water that collects on a leaf falls onto the same lower leaf at nearly regular intervals. */
const DRIP = {
  sourceCount: 9,
  frequencyHz: [300, 760],
  quality: 6,
  spray: 0.04,
  intervalSeconds: [0.7, 2.4],
  intervalVariation: 0.3,
  flowIntervalSeconds: 13,
  gain: [0.5, 1],
} as const;

function renderDrips(random: Random): StereoSignal {
  const signal = createSignal();
  for (let index = 0; index < DRIP.sourceCount; index++) {
    const frequencyHz = drawLogUniform(random, DRIP.frequencyHz);
    const pan = interpolateLinear([-1, 1], (index + random()) / DRIP.sourceCount);
    const meanSeconds = drawLogUniform(random, DRIP.intervalSeconds);
    const variationSeconds = meanSeconds * DRIP.intervalVariation;
    const offsetSeconds = drawSigned(random, meanSeconds);
    const getFlow = createRandomEnvelope(random, DRIP.flowIntervalSeconds);
    const intervalSeconds: Range = [meanSeconds - variationSeconds, meanSeconds + variationSeconds];
    for (const seconds of drawCyclicTimes(random, intervalSeconds)) {
      const drip = renderImpact(random, { frequencyHz, quality: DRIP.quality, spray: DRIP.spray });
      const gain = getFlow(seconds) * drawUniform(random, DRIP.gain);
      addEvent(signal, drip, { startSeconds: seconds + offsetSeconds, gain, pan });
    }
  }
  return signal;
}

export function renderRain(random: Random): StereoSignal {
  const getIntensity = createRandomEnvelope(random, INTENSITY_INTERVAL_SECONDS);
  const getDensity = (seconds: number): number => interpolateLinear(DENSITY, getIntensity(seconds));
  const mix = mixLayers([
    { signal: renderNoiseBed(random, RUMBLE, getIntensity), levelDb: LEVELS_DB.rumble },
    { signal: renderNoiseBed(random, WASH, getIntensity), levelDb: LEVELS_DB.wash },
    { signal: renderScatter(random, PATTER, getDensity), levelDb: LEVELS_DB.patter },
    { signal: renderScatter(random, LEAVES, getDensity), levelDb: LEVELS_DB.leaves },
    { signal: renderScatter(random, POND, getDensity), levelDb: LEVELS_DB.pond },
    { signal: renderDrips(random), levelDb: LEVELS_DB.drips },
  ]);
  return masterAmbience(random, mix, PROFILE);
}
