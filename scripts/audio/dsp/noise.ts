import type { Envelope } from './envelope';
import type { Random } from './random';
import { drawSigned } from './random';
import { convertToSamples, LOOP_SECONDS, SAMPLE_RATE_HZ, wrapPosition } from './signal';

const CONTROL_BLOCK_SAMPLE_COUNT = 32;
const PRE_ROLL_SAMPLE_COUNT = 8192;

/** A state-variable band-pass filter with unity peak gain, stable while its frequency moves. */
export class BandPassFilter {
  private readonly damping: number;
  private coefficient = 0;
  private bandState = 0;
  private lowState = 0;

  /** `quality` is the Q factor: the center frequency divided by the bandwidth. */
  constructor(frequencyHz: number, quality: number) {
    this.damping = 1 / quality;
    this.setFrequency(frequencyHz);
  }

  setFrequency(frequencyHz: number): void {
    this.coefficient = Math.tan((Math.PI * frequencyHz) / SAMPLE_RATE_HZ);
  }

  processSample(input: number): number {
    const { coefficient, damping } = this;
    const band =
      (this.bandState + coefficient * (input - this.lowState)) /
      (1 + coefficient * (coefficient + damping));
    this.bandState = 2 * band - this.bandState;
    this.lowState += 2 * coefficient * band;
    return band * damping;
  }
}

interface NoiseBand {
  quality: number;
  getFrequencyHz: Envelope;
  getGain: Envelope;
  durationSeconds?: number;
}

/** Renders a moving band of noise whose power depends on `getGain` and not on its frequency. */
export function renderNoiseBand(
  random: Random,
  { quality, getFrequencyHz, getGain, durationSeconds = LOOP_SECONDS }: NoiseBand,
): Float32Array {
  const noise = new Float32Array(convertToSamples(durationSeconds)).map(() => drawSigned(random));
  const output = new Float32Array(noise.length);
  const firstStage = new BandPassFilter(getFrequencyHz(0), quality);
  const secondStage = new BandPassFilter(getFrequencyHz(0), quality);
  let gain = 0;
  let gainStep = 0;
  // The pre-roll filters the end of the noise first, so the filter state is continuous in a loop.
  for (let position = -PRE_ROLL_SAMPLE_COUNT; position < noise.length; position++) {
    const index = position < 0 ? wrapPosition(position, noise.length) : position;
    if (position % CONTROL_BLOCK_SAMPLE_COUNT === 0) {
      const seconds = index / SAMPLE_RATE_HZ;
      const frequencyHz = getFrequencyHz(seconds);
      firstStage.setFrequency(frequencyHz);
      secondStage.setFrequency(frequencyHz);
      const targetGain = getGain(seconds) * Math.sqrt(quality / frequencyHz);
      gainStep = (targetGain - gain) / CONTROL_BLOCK_SAMPLE_COUNT;
    }
    gain += gainStep;
    output[index] = gain * secondStage.processSample(firstStage.processSample(noise[index]));
  }
  return output;
}
