import { ImageFormat } from '@shopify/react-native-skia';

import type { CollectibleId } from '@/features/pond';

import { supersampleScene } from './rasterizeScene';
import { SKIA_BINDINGS } from './skiaBindings';
import { createWidgetScene, WIDGET_PIXELS_PER_POINT } from './widgetScene';
import { createPondRenderer } from '../worklets/drawing/renderer';
import type { PondImages } from '../worklets/drawing/types';

const JPEG_QUALITY = 90;

/** A 720 x 340 JPEG of the pond by day. The water shader is off, because it is slow on the CPU. */
export function renderPondSnapshot(
  images: PondImages,
  placedItemIds: readonly CollectibleId[],
): Uint8Array {
  const renderer = createPondRenderer(SKIA_BINDINGS, images, null);
  const image = supersampleScene(
    createWidgetScene(placedItemIds),
    renderer,
    WIDGET_PIXELS_PER_POINT,
  );
  try {
    return image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  } finally {
    image.dispose();
  }
}
