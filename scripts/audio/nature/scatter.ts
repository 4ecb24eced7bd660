import type { Envelope } from '../dsp/envelope';
import type { Range } from '../dsp/interpolation';
import type { Random } from '../dsp/random';
import { drawEventTimes, drawLogUniform, drawSigned } from '../dsp/random';
import type { StereoSignal } from '../dsp/signal';
import { addEvent, createSignal } from '../dsp/signal';

export interface Scatter {
  peakRateHz: number;
  frequencyHz: Range;
  /** Ratio of the farthest distance to the nearest. */
  distanceRatio: number;
  renderEvent: (random: Random, frequencyHz: number) => Float32Array;
}

/** Renders events that occur at random times, evenly over an area around the listener. */
export function renderScatter(
  random: Random,
  scatter: Scatter,
  getDensity: Envelope,
): StereoSignal {
  const signal = createSignal();
  for (const startSeconds of drawEventTimes(random, scatter.peakRateHz, getDensity)) {
    const distance = Math.sqrt(1 + random() * (scatter.distanceRatio ** 2 - 1));
    const event = scatter.renderEvent(random, drawLogUniform(random, scatter.frequencyHz));
    // Sparse events are also softer; at full gain they would stand out as isolated clicks.
    const gain = Math.sqrt(getDensity(startSeconds)) / distance;
    addEvent(signal, event, { startSeconds, gain, pan: drawSigned(random) });
  }
  return signal;
}
