import { lerp, smoothstep } from './math';
import type { Random } from './random';

export type NoiseField = (x: number, y: number) => number;

const FIRST_OCTAVE_AMPLITUDE = 1.4;
const OCTAVE_GAIN = 0.58;
/** Shifting each octave keeps their zero crossings off a common grid. */
const OCTAVE_SHIFT = 1.37;

function interpolateSmoothly(from: number, to: number, fraction: number): number {
  return lerp(from, to, smoothstep(0, 1, fraction));
}

/** Fractal gradient noise in about [-1, 1]. Features are 1 unit wide; it tiles every `period`. */
export function createNoise(random: Random, octaveCount = 4, period = 64): NoiseField {
  const angles = Array.from({ length: period * period }, () => random.jitter(Math.PI));
  const gradientsX = angles.map(Math.cos);
  const gradientsY = angles.map(Math.sin);
  const wrapIndex = (index: number): number => ((index % period) + period) % period;

  function projectGradient(column: number, row: number, x: number, y: number): number {
    const index = wrapIndex(row) * period + wrapIndex(column);
    return gradientsX[index] * (x - column) + gradientsY[index] * (y - row);
  }

  function sampleOctave(x: number, y: number): number {
    const left = Math.floor(x);
    const top = Math.floor(y);
    return interpolateSmoothly(
      interpolateSmoothly(
        projectGradient(left, top, x, y),
        projectGradient(left + 1, top, x, y),
        x - left,
      ),
      interpolateSmoothly(
        projectGradient(left, top + 1, x, y),
        projectGradient(left + 1, top + 1, x, y),
        x - left,
      ),
      y - top,
    );
  }

  return (x, y) => {
    let sum = 0;
    let frequency = 1;
    let amplitude = FIRST_OCTAVE_AMPLITUDE;
    for (let octave = 0; octave < octaveCount; octave++) {
      const shift = octave * OCTAVE_SHIFT;
      sum += amplitude * sampleOctave(x * frequency + shift, y * frequency - shift);
      frequency *= 2;
      amplitude *= OCTAVE_GAIN;
    }
    return sum;
  };
}
