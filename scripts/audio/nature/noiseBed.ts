import type { Envelope } from '../dsp/envelope';
import { createRandomEnvelope } from '../dsp/envelope';
import type { Range } from '../dsp/interpolation';
import { interpolateLog } from '../dsp/interpolation';
import { renderNoiseBand } from '../dsp/noise';
import type { Random } from '../dsp/random';
import type { StereoSignal } from '../dsp/signal';
import { convertDbToGain } from '../dsp/signal';

export interface NoiseBed {
  /** Center frequency and gain at intensity 0 and 1. */
  frequencyHz: Range;
  gain: Range;
  quality: number;
  /** Range and time scale of the level fluctuation, which is independent in each channel. */
  flutterDb: number;
  flutterSeconds: number;
}

/** The right channel follows the intensity later, so that a change travels across the scene. */
const RIGHT_CHANNEL_LAG_SECONDS = 0.6;

/** Renders the diffuse sound of sources too many and too distant to be heard one by one. */
export function renderNoiseBed(
  random: Random,
  bed: NoiseBed,
  getIntensity: Envelope,
): StereoSignal {
  const renderChannel = (lagSeconds: number): Float32Array => {
    const getFlutter = createRandomEnvelope(random, bed.flutterSeconds);
    return renderNoiseBand(random, {
      quality: bed.quality,
      getFrequencyHz: (seconds) =>
        interpolateLog(bed.frequencyHz, getIntensity(seconds - lagSeconds)),
      getGain: (seconds) =>
        interpolateLog(bed.gain, getIntensity(seconds - lagSeconds)) *
        convertDbToGain(bed.flutterDb * getFlutter(seconds)),
    });
  };
  return [renderChannel(0), renderChannel(RIGHT_CHANNEL_LAG_SECONDS)];
}
