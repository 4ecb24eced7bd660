'worklet';

import type { SkCanvas, SkRect } from '@shopify/react-native-skia';

import { FULL_TURN } from '../math';
import {
  getRippleFade,
  getRippleRadius,
  listRefractingRipples,
  MAX_REFRACTING_RIPPLES,
} from '../simulation/ripples';
import type { PondScene, Ripple } from '../simulation/types';
import type { PondRenderer } from './types';

const SWELL_RATES = [0.62, 0.47];
/** Pixels of the caustic tile per second, for x and y of each of the two layers. */
const CAUSTIC_DRIFT_RATES = [3.4, 2.1, -2.6, 1.7];
/** The share of the sky's falloff that runs along x and along y. */
const SKY_FALLOFF = { x: 0.3, y: 0.75 };
/** Leaves a margin of the bed around the window for the refraction to sample. */
const VISIBLE_BED_FRACTION = 0.96;

/** The part of the bed image that covers the window. */
function getBedCrop(scene: PondScene, renderer: PondRenderer): SkRect {
  const { width, height } = scene.layout;
  const bedSize = renderer.images.bed.width();
  const pixelsPerUnit = (bedSize * VISIBLE_BED_FRACTION) / Math.max(width, height);
  return {
    x: (bedSize - width * pixelsPerUnit) / 2,
    y: (bedSize - height * pixelsPerUnit) / 2,
    width: width * pixelsPerUnit,
    height: height * pixelsPerUnit,
  };
}

/** In the order of the shader's declarations. Time is wrapped to keep float precision. */
function createUniforms(scene: PondScene, renderer: PondRenderer, ripples: Ripple[]): number[] {
  const { layout, lighting, timeSeconds } = scene;
  const crop = getBedCrop(scene, renderer);
  const tileSize = renderer.images.caustics.width();
  const matrix = lighting.waterMatrix;
  const uniforms = [crop.width / layout.width, crop.x, crop.y];
  for (const rate of SWELL_RATES) uniforms.push((timeSeconds * rate) % FULL_TURN);
  for (const rate of CAUSTIC_DRIFT_RATES) uniforms.push((timeSeconds * rate) % tileSize);
  uniforms.push(lighting.causticStrength);
  for (const row of [0, 5, 10]) uniforms.push(matrix[row], matrix[row + 1], matrix[row + 2]);
  uniforms.push(matrix[4], matrix[9], matrix[14], ...lighting.skyColor);
  uniforms.push(SKY_FALLOFF.x / layout.width, SKY_FALLOFF.y / layout.height);
  if (ripples.length === 0) return uniforms;

  for (const ripple of ripples) {
    const amplitude = ripple.strength * getRippleFade(ripple);
    uniforms.push(ripple.x, ripple.y, getRippleRadius(ripple), amplitude);
  }
  for (let index = ripples.length; index < MAX_REFRACTING_RIPPLES; index++) {
    uniforms.push(0, 0, 0, 0);
  }
  return uniforms;
}

export function drawWater(canvas: SkCanvas, scene: PondScene, renderer: PondRenderer): void {
  const { images, paints, skia, waterEffects } = renderer;
  const bounds = { x: 0, y: 0, width: scene.layout.width, height: scene.layout.height };
  if (!waterEffects) {
    const crop = getBedCrop(scene, renderer);
    const { FilterMode, MipmapMode } = skia;
    canvas.drawImageRectOptions(
      images.bed,
      crop,
      bounds,
      FilterMode.Linear,
      MipmapMode.None,
      paints.water,
    );
    return;
  }
  const ripples = listRefractingRipples(scene);
  const effect = ripples.length > 0 ? waterEffects.rippled : waterEffects.calm;
  const uniforms = createUniforms(scene, renderer, ripples);
  const shader = effect.makeShaderWithChildren(uniforms, renderer.waterTextures);
  paints.water.setShader(shader);
  canvas.drawRect(bounds, paints.water);
  shader.dispose();
}
