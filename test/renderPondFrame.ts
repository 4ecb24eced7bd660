import { AlphaType, ColorType } from '@shopify/react-native-skia';

import { loadPondImages, type SceneSettings } from '@/features/scene';
import { rasterizeScene } from '@/features/scene/utils/rasterizeScene';
import { SKIA_BINDINGS } from '@/features/scene/utils/skiaBindings';
import { createPondRenderer } from '@/features/scene/worklets/drawing/renderer';
import type { PondRenderer } from '@/features/scene/worklets/drawing/types';
import { compileWaterEffects } from '@/features/scene/worklets/drawing/waterShader';
import { createScene } from '@/features/scene/worklets/simulation/createScene';
import type { PondScene } from '@/features/scene/worklets/simulation/types';

import { fileImageLoader } from './fileImageLoader';

export interface PondFrame {
  width: number;
  height: number;
  /** RGBA bytes, row by row. */
  pixels: Uint8Array;
}

export async function createTestRenderer(): Promise<PondRenderer> {
  const images = await loadPondImages(fileImageLoader);
  return createPondRenderer(SKIA_BINDINGS, images, compileWaterEffects(SKIA_BINDINGS));
}

export async function renderSceneFrame(scene: PondScene, pixelsPerPoint = 1): Promise<PondFrame> {
  const image = rasterizeScene(scene, await createTestRenderer(), pixelsPerPoint);
  const size = { width: image.width(), height: image.height() };
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const pixels = image.readPixels(0, 0, { ...size, ...format }) as Uint8Array;
  image.dispose();
  return { ...size, pixels };
}

/** The first frame of a new pond, with the water shader, at one pixel per point. */
export function renderPondFrame(settings: SceneSettings, seed = 1): Promise<PondFrame> {
  return renderSceneFrame(createScene(settings, seed));
}
