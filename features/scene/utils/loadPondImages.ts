import type { ImageLoader } from '@/shared/services/ImageLoader';

import type { PondImages } from '../worklets/drawing/types';

const imagesByLoader = new WeakMap<ImageLoader, Promise<PondImages>>();

async function decodePondImages(imageLoader: ImageLoader): Promise<PondImages> {
  const [atlas, bed, caustics] = await Promise.all([
    imageLoader.loadImage('atlas'),
    imageLoader.loadImage('bed'),
    imageLoader.loadImage('caustics'),
  ]);
  return { atlas, bed, caustics };
}

/**
 * The live pond and the widget snapshot share one decoded copy, so callers must not dispose of
 * the images. A failed load is tried again by the next call.
 */
export function loadPondImages(imageLoader: ImageLoader): Promise<PondImages> {
  const images =
    imagesByLoader.get(imageLoader) ??
    decodePondImages(imageLoader).catch((error: unknown) => {
      imagesByLoader.delete(imageLoader);
      throw error;
    });
  imagesByLoader.set(imageLoader, images);
  return images;
}
