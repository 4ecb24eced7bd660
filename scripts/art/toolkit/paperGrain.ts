import type { Image } from 'canvaskit-wasm';

import { computeImage, readPixels } from './image';
import { createNoise } from './noise';
import { createRandom } from './random';

const GRAIN_SIZE_POINTS = 1.1;
const GRAIN_OCTAVES = 2;
const GRAIN_PERIOD = 256;
const GRAIN_CONTRAST = 0.55;

function applyGrain(byte: number, grain: number): number {
  const level = byte / 255;
  return level + grain * level * (1 - level);
}

/** Returns a copy of `image` with grain that is strongest in the midtones. Alpha is unchanged. */
export function addPaperGrain(image: Image, pixelsPerPoint: number, strength: number): Image {
  const noise = createNoise(createRandom('paper'), GRAIN_OCTAVES, GRAIN_PERIOD);
  const grainPixels = GRAIN_SIZE_POINTS * pixelsPerPoint;
  const pixels = readPixels(image);
  const width = image.width();
  return computeImage(width, image.height(), (x, y) => {
    const offset = (y * width + x) * 4;
    const alpha = pixels[offset + 3] / 255;
    const grain = alpha && strength * GRAIN_CONTRAST * noise(x / grainPixels, y / grainPixels);
    return [
      applyGrain(pixels[offset], grain),
      applyGrain(pixels[offset + 1], grain),
      applyGrain(pixels[offset + 2], grain),
      alpha,
    ];
  });
}
