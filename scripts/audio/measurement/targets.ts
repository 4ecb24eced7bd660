import { LOOP_SAMPLE_COUNT } from '../dsp/signal';
import type { SoundDefinition } from '../soundDefinitions';
import type { Measurement } from './measureFile';

const LOUDNESS_TOLERANCE_LU = 0.5;
const MAXIMUM_TRUE_PEAK_DBTP = -3;
const MAXIMUM_LOOP_DIP_DB = 6;
const MAXIMUM_LOOP_CLICK_DB = 3;
const MAXIMUM_EVENT_PROMINENCE_LU = 8;

type Limit = readonly [name: string, value: number, maximum: number];

/** Returns one message for each target that `measurement` misses. */
export function findMissedTargets(sound: SoundDefinition, measurement: Measurement): string[] {
  const { integratedLufs } = measurement;
  const commonLimits: Limit[] = [
    ['loudness error (LU)', Math.abs(integratedLufs - sound.loudnessLufs), LOUDNESS_TOLERANCE_LU],
    ['true peak (dBTP)', measurement.truePeakDbtp, MAXIMUM_TRUE_PEAK_DBTP],
  ];
  const loopLimits: Limit[] = [
    ['length error (samples)', Math.abs(measurement.sampleCount - LOOP_SAMPLE_COUNT), 0],
    ['loop dip (dB)', measurement.loopDipDb, MAXIMUM_LOOP_DIP_DB],
    ['loop click (dB)', measurement.loopClickDb, MAXIMUM_LOOP_CLICK_DB],
    ['event prominence (LU)', measurement.prominenceLu, MAXIMUM_EVENT_PROMINENCE_LU],
  ];
  return [...commonLimits, ...(sound.category === 'cue' ? [] : loopLimits)]
    .filter(([, value, maximum]) => Number.isNaN(value) || value > maximum)
    .map(([name, value, maximum]) => `${name} is ${value.toFixed(1)}, maximum ${maximum}`);
}
