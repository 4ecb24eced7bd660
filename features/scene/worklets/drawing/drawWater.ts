'worklet';

import type { SkCanvas, SkImage, SkMatrix, SkRect, SkShader } from '@shopify/react-native-skia';

import { FULL_TURN } from '../math';
import type { PondRenderer, SkiaBindings } from './types';
import { listRefractingRipples, MAX_REFRACTING_RIPPLES } from '../simulation/ripples';
import type { PondScene, Ripple } from '../simulation/types';

const SWELL_RATES = [0.8, 0.61];
const CAUSTIC_DRIFT_TILES_PER_SECOND = [0.0085, 0.0053];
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

function createImageShader(skia: SkiaBindings, image: SkImage, matrix: SkMatrix): SkShader {
  const { FilterMode, MipmapMode, TileMode } = skia;
  return image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.None,
    matrix,
  );
}

/** The shader's children. They are rebuilt only when the window changes size. */
export function getWaterTextures(scene: PondScene, renderer: PondRenderer): SkShader[] {
  const { width, height } = scene.layout;
  const cached = renderer.waterTextures;
  if (cached?.width === width && cached.height === height) return cached.shaders;

  cached?.shaders.forEach((shader) => shader.dispose());
  const { skia, images } = renderer;
  const crop = getBedCrop(scene, renderer);
  const unitsPerPixel = width / crop.width;
  const tilesPerPixel = 1 / images.caustics.width();
  const bedMatrix = skia.Skia.Matrix()
    .scale(unitsPerPixel, unitsPerPixel)
    .translate(-crop.x, -crop.y);
  const shaders = [
    createImageShader(skia, images.bed, bedMatrix),
    createImageShader(
      skia,
      images.caustics,
      skia.Skia.Matrix().scale(tilesPerPixel, tilesPerPixel),
    ),
  ];
  renderer.waterTextures = { width, height, shaders };
  return shaders;
}

/** In the order of the shader's declarations. Time is wrapped to keep float precision. */
function createUniforms({ lighting, timeSeconds }: PondScene, ripples: Ripple[]): number[] {
  const uniforms = SWELL_RATES.map((rate) => (timeSeconds * rate) % FULL_TURN).concat(
    CAUSTIC_DRIFT_TILES_PER_SECOND.map((rate) => (timeSeconds * rate) % 1),
    lighting.causticGain,
    0,
  );
  if (ripples.length === 0) return uniforms;

  for (const ripple of ripples) {
    const amplitude = ripple.strength * ripple.fade;
    uniforms.push(ripple.x, ripple.y, ripple.radius, amplitude);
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
  const uniforms = createUniforms(scene, ripples);
  const shader = effect.makeShaderWithChildren(uniforms, getWaterTextures(scene, renderer));
  paints.water.setShader(shader);
  canvas.drawRect(bounds, paints.water);
  shader.dispose();
}
