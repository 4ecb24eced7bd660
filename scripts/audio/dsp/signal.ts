export const SAMPLE_RATE_HZ = 44_100;
export const AAC_FRAME_SAMPLE_COUNT = 1024;

/** A power of two, so one FFT filters a loop circularly and the loop fills whole AAC frames. */
export const LOOP_SAMPLE_COUNT = 2 ** 23;
export const LOOP_SECONDS = LOOP_SAMPLE_COUNT / SAMPLE_RATE_HZ;
export const TWO_PI = 2 * Math.PI;

export type StereoSignal = readonly [left: Float32Array, right: Float32Array];

interface Placement {
  startSeconds: number;
  gain: number;
  /** From -1 (left) to 1 (right). */
  pan: number;
}

interface Layer {
  signal: StereoSignal;
  /** RMS level in the mix, relative to the other layers. */
  levelDb: number;
}

export function convertToSamples(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE_HZ);
}

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

export function convertPowerToDb(power: number): number {
  return 10 * Math.log10(power + Number.EPSILON);
}

/** Wraps a sample index or a time into [0, `period`). */
export function wrapPosition(position: number, period: number): number {
  return ((position % period) + period) % period;
}

export function createSignal(sampleCount = LOOP_SAMPLE_COUNT): StereoSignal {
  return [new Float32Array(sampleCount), new Float32Array(sampleCount)];
}

export function mapChannels(
  [left, right]: StereoSignal,
  transform: (channel: Float32Array, channelIndex: number) => Float32Array,
): StereoSignal {
  return [transform(left, 0), transform(right, 1)];
}

/** Copies `sampleCount` samples from `start`, reading `signal` as periodic in both directions. */
export function sliceCircular(
  signal: StereoSignal,
  start: number,
  sampleCount: number,
): StereoSignal {
  return mapChannels(signal, (channel) =>
    new Float32Array(sampleCount).map(
      (_, index) => channel[wrapPosition(start + index, channel.length)],
    ),
  );
}

export function scaleSignal(signal: StereoSignal, gain: number): StereoSignal {
  return mapChannels(signal, (channel) => channel.map((sample) => sample * gain));
}

export function calculateMeanProduct(first: Float32Array, second: Float32Array): number {
  let total = 0;
  for (let index = 0; index < first.length; index++) total += first[index] * second[index];
  return total / first.length;
}

export function calculatePower([left, right]: StereoSignal): number {
  return (calculateMeanProduct(left, left) + calculateMeanProduct(right, right)) / 2;
}

function addSamples(target: Float32Array, source: Float32Array, start: number, gain: number): void {
  let targetIndex = wrapPosition(start, target.length);
  for (let index = 0; index < source.length; index++) {
    target[targetIndex] += source[index] * gain;
    targetIndex = targetIndex + 1 === target.length ? 0 : targetIndex + 1;
  }
}

/** Adds `source` to `target` with equal-power panning. Samples past the end wrap to the start. */
export function addEvent(
  target: StereoSignal,
  source: Float32Array | StereoSignal,
  { startSeconds, gain, pan }: Placement,
): void {
  const [left, right] = source instanceof Float32Array ? [source, source] : source;
  const start = convertToSamples(startSeconds);
  const angle = ((pan + 1) * Math.PI) / 4;
  addSamples(target[0], left, start, gain * Math.cos(angle));
  addSamples(target[1], right, start, gain * Math.sin(angle));
}

export function mixLayers(layers: readonly Layer[]): StereoSignal {
  const mix = createSignal(layers[0].signal[0].length);
  for (const { signal, levelDb } of layers) {
    const gain = convertDbToGain(levelDb) / Math.sqrt(calculatePower(signal));
    addEvent(mix, signal, { startSeconds: 0, gain, pan: 0 });
  }
  return mix;
}
