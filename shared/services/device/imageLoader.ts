import { loadData, Skia } from '@shopify/react-native-skia';

import type { ImageLoader, TextureName } from '@/shared/services/ImageLoader';

const TEXTURE_ASSETS: Record<TextureName, number> = {
  atlas: require('@/assets/art/atlas.webp'),
  bed: require('@/assets/art/bed.webp'),
  caustics: require('@/assets/art/caustics.webp'),
  garden: require('@/assets/art/garden.webp'),
};

export const deviceImageLoader: ImageLoader = {
  async loadImage(name) {
    const encodedImage = await loadData(TEXTURE_ASSETS[name], (data) =>
      Skia.Image.MakeImageFromEncoded(data),
    );
    if (!encodedImage) throw new Error(`Cannot decode the texture "${name}".`);
    // Skia decodes lazily, which would otherwise happen on the UI thread during the first frame.
    const rasterImage = encodedImage.makeNonTextureImage();
    encodedImage.dispose();
    if (!rasterImage) throw new Error(`Cannot rasterize the texture "${name}".`);
    return rasterImage;
  },
};
