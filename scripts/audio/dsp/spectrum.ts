import { bisectLeft } from 'd3-array';
import FFT from 'fft.js';

import { interpolateLinear } from './interpolation';
import type { StereoSignal } from './signal';
import { convertDbToGain, mapChannels, SAMPLE_RATE_HZ } from './signal';

/** Control points in ascending frequency, joined by lines on a logarithmic frequency axis. */
export type EqualizerCurve = readonly (readonly [frequencyHz: number, gainDb: number])[];

const transformsBySize = new Map<number, FFT>();

function getTransform(size: number): FFT {
  const transform = transformsBySize.get(size) ?? new FFT(size);
  transformsBySize.set(size, transform);
  return transform;
}

/** Returns interleaved complex bins, valid up to Nyquist. The length must be a power of two. */
export function calculateSpectrum(samples: Float32Array): Float64Array {
  const spectrum = new Float64Array(2 * samples.length);
  getTransform(samples.length).realTransform(spectrum, samples);
  return spectrum;
}

function invertSpectrum(spectrum: Float64Array): Float32Array {
  const sampleCount = spectrum.length / 2;
  const transform = getTransform(sampleCount);
  const complexSamples = new Float64Array(spectrum.length);
  transform.completeSpectrum(spectrum);
  transform.inverseTransform(complexSamples, spectrum);
  return new Float32Array(sampleCount).map((_, index) => complexSamples[2 * index]);
}

/** Circular convolution: the tail of the response wraps to the start of `samples`. */
export function convolveCircular(samples: Float32Array, response: Float32Array): Float32Array {
  const paddedResponse = new Float32Array(samples.length);
  paddedResponse.set(response);
  const spectrum = calculateSpectrum(samples);
  const responseSpectrum = calculateSpectrum(paddedResponse);
  for (let index = 0; index <= samples.length; index += 2) {
    const real = spectrum[index];
    const imaginary = spectrum[index + 1];
    spectrum[index] = real * responseSpectrum[index] - imaginary * responseSpectrum[index + 1];
    spectrum[index + 1] = real * responseSpectrum[index + 1] + imaginary * responseSpectrum[index];
  }
  return invertSpectrum(spectrum);
}

function createGainFunction(curve: EqualizerCurve): (frequencyHz: number) => number {
  const frequenciesHz = curve.map(([frequencyHz]) => frequencyHz);
  return (frequencyHz) => {
    const index = bisectLeft(frequenciesHz, frequencyHz);
    const [lowHz, lowDb] = curve[Math.max(index - 1, 0)];
    const [highHz, highDb] = curve[Math.min(index, curve.length - 1)];
    const fraction =
      lowHz === highHz ? 0 : Math.log(frequencyHz / lowHz) / Math.log(highHz / lowHz);
    return convertDbToGain(interpolateLinear([lowDb, highDb], fraction));
  };
}

/** Applies `curve` circularly and with zero phase. */
export function applyEqualizer(signal: StereoSignal, curve: EqualizerCurve): StereoSignal {
  const getGain = createGainFunction(curve);
  return mapChannels(signal, (channel) => {
    const spectrum = calculateSpectrum(channel);
    for (let bin = 0; bin <= channel.length / 2; bin++) {
      const gain = getGain((bin * SAMPLE_RATE_HZ) / channel.length);
      spectrum[2 * bin] *= gain;
      spectrum[2 * bin + 1] *= gain;
    }
    return invertSpectrum(spectrum);
  });
}
