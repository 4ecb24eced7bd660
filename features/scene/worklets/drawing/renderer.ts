'worklet';

import type { SkImage, SkPaint } from '@shopify/react-native-skia';

import type { Lighting } from '../light';
import { createSpriteBatch } from './spriteBatch';
import type { PondImages, PondPaints, PondRenderer, SkiaBindings, WaterEffects } from './types';

function createPaints(skia: SkiaBindings, atlas: SkImage): PondPaints {
  const { Skia, BlendMode, FilterMode, MipmapMode, TileMode } = skia;
  const paints = {
    water: Skia.Paint(),
    land: Skia.Paint(),
    creature: Skia.Paint(),
    glow: Skia.Paint(),
    plain: Skia.Paint(),
    koiMesh: Skia.Paint(),
    plainMesh: Skia.Paint(),
  };
  // Sprites have soft edges of their own, and antialiased quads cost more.
  for (const paint of Object.values(paints)) paint.setAntiAlias(false);
  paints.water.setBlendMode(BlendMode.Src);
  paints.glow.setBlendMode(BlendMode.Screen);
  const atlasShader = atlas.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.Nearest,
  );
  paints.koiMesh.setShader(atlasShader);
  paints.plainMesh.setShader(atlasShader);
  atlasShader.dispose();
  return paints;
}

export function createPondRenderer(
  skia: SkiaBindings,
  images: PondImages,
  waterEffects: WaterEffects | null,
): PondRenderer {
  return {
    skia,
    images,
    waterEffects,
    waterTextures: null,
    paints: createPaints(skia, images.atlas),
    batch: createSpriteBatch(skia, images.atlas),
    meshes: {},
    appliedLighting: null,
  };
}

export function setColorMatrix(skia: SkiaBindings, paint: SkPaint, matrix: number[]): void {
  const colorFilter = skia.Skia.ColorFilter.MakeMatrix(matrix);
  paint.setColorFilter(colorFilter);
  colorFilter.dispose();
}

export function applyLighting(renderer: PondRenderer, lighting: Lighting): void {
  if (renderer.appliedLighting === lighting) return;
  renderer.appliedLighting = lighting;
  const { skia, paints } = renderer;
  setColorMatrix(skia, paints.land, lighting.landMatrix);
  setColorMatrix(skia, paints.creature, lighting.koiMatrix);
  setColorMatrix(skia, paints.water, lighting.waterMatrix);
}
