import { createFadeEnvelope } from './envelope';
import type { Range } from './interpolation';
import { interpolateLog } from './interpolation';
import type { Random } from './random';
import { drawSigned } from './random';
import type { StereoSignal } from './signal';
import {
  convertDbToGain,
  convertToSamples,
  mapChannels,
  mixLayers,
  SAMPLE_RATE_HZ,
  TWO_PI,
} from './signal';
import { convolveCircular } from './spectrum';

export interface Reverb {
  /** Time for the tail to fall by 60 dB. */
  decaySeconds: number;
  /** Low-pass cutoff at the start and at the end of the tail. */
  cutoffHz: Range;
  /** Level of the reverberation relative to the direct sound. */
  wetDb: number;
}

const TAIL_DECAY_DB = -60;
const BUILD_UP_SECONDS = 0.035;

/** Share of the opposite channel in each channel's input, so that panned sources fill the space. */
const CROSSFEED = 0.35;

function renderImpulseResponse(random: Random, { decaySeconds, cutoffHz }: Reverb): Float32Array {
  const getFade = createFadeEnvelope(BUILD_UP_SECONDS, BUILD_UP_SECONDS, decaySeconds);
  let filtered = 0;
  return new Float32Array(convertToSamples(decaySeconds)).map((_, index) => {
    const seconds = index / SAMPLE_RATE_HZ;
    const progress = seconds / decaySeconds;
    const smoothing = 1 - Math.exp((-TWO_PI * interpolateLog(cutoffHz, progress)) / SAMPLE_RATE_HZ);
    filtered += smoothing * (drawSigned(random) - filtered);
    return filtered * getFade(seconds) * convertDbToGain(TAIL_DECAY_DB * progress);
  });
}

export function applyReverb(random: Random, dry: StereoSignal, reverb: Reverb): StereoSignal {
  const wet = mapChannels(dry, (channel, channelIndex) => {
    const opposite = dry[1 - channelIndex];
    const input = channel.map((sample, index) => sample + CROSSFEED * opposite[index]);
    return convolveCircular(input, renderImpulseResponse(random, reverb));
  });
  return mixLayers([
    { signal: dry, levelDb: 0 },
    { signal: wet, levelDb: reverb.wetDb },
  ]);
}
