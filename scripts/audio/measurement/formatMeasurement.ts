import type { Measurement } from './measureFile';
import { SAMPLE_RATE_HZ } from '../dsp/signal';

export function formatMeasurement(measurement: Measurement, isLoop: boolean): string {
  const { sampleCount, integratedLufs } = measurement;
  const commonLines = [
    `${sampleCount} samples, ${(sampleCount / SAMPLE_RATE_HZ).toFixed(1)} s, ` +
      `${measurement.byteCount} bytes`,
    `${integratedLufs.toFixed(1)} LUFS, ${measurement.truePeakDbtp.toFixed(1)} dBTP`,
    `octave bands from 125 Hz: ${measurement.octaveBandsDb.map(Math.round).join(' ')} dB`,
  ];
  const loopLines = [
    `loop dip ${measurement.loopDipDb.toFixed(1)} dB, ` +
      `click ${measurement.loopClickDb.toFixed(1)} dB, ` +
      `event prominence ${measurement.prominenceLu.toFixed(1)} LU`,
    `spread ${measurement.shortSpreadDb.toFixed(1)} dB (10 ms), ` +
      `${measurement.longSpreadDb.toFixed(1)} dB (1 s), ` +
      `L/R correlation ${measurement.correlation.toFixed(2)}`,
  ];
  return [...commonLines, ...(isLoop ? loopLines : [])].map((line) => `  ${line}`).join('\n');
}
