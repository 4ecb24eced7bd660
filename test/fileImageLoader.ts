import { Skia } from '@shopify/react-native-skia';

import { readTextureFile } from '@/scripts/art/stills/readTextureFile';
import type { ImageLoader } from '@/shared/services/ImageLoader';

export const fileImageLoader: ImageLoader = {
  loadImage: async (name) => readTextureFile(Skia, name),
};
