import * as headlessSkia from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';

import { createPondRenderer } from '@/features/scene/worklets/drawing/renderer';
import type { PondRenderer, SkiaBindings } from '@/features/scene/worklets/drawing/types';
import { compileWaterEffects } from '@/features/scene/worklets/drawing/waterShader';

import { readTextureFile } from './readTextureFile';

/** The app's renderer on React Native Skia's headless build, with the art read from disk. */
export async function createNodeRenderer(): Promise<PondRenderer> {
  await LoadSkiaWeb();
  // The headless build declares its own copy of each type.
  const skia = { ...headlessSkia, ...headlessSkia.getSkiaExports() } as unknown as SkiaBindings;
  const images = {
    atlas: readTextureFile(skia.Skia, 'atlas'),
    bed: readTextureFile(skia.Skia, 'bed'),
    caustics: readTextureFile(skia.Skia, 'caustics'),
  };
  return createPondRenderer(skia, images, compileWaterEffects(skia));
}
