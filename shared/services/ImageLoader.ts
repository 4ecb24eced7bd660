import type { SkImage } from '@shopify/react-native-skia';

/** The base name of a WebP file in assets/art/. */
export type TextureName = 'atlas' | 'bed' | 'caustics' | 'garden';

export interface ImageLoader {
  /** Resolves to a decoded raster image. Rejects when the file cannot be read or decoded. */
  loadImage(name: TextureName): Promise<SkImage>;
}
