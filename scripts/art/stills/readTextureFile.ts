import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { SkImage } from '@shopify/react-native-skia';

import type { SkiaBindings } from '@/features/scene/worklets/drawing/types';
import type { TextureName } from '@/shared/services/ImageLoader';

export const ART_DIRECTORY = path.join(__dirname, '../../../assets/art');

export function readTextureFile(skia: SkiaBindings['Skia'], name: TextureName): SkImage {
  const filePath = path.join(ART_DIRECTORY, `${name}.webp`);
  const data = skia.Data.fromBytes(new Uint8Array(readFileSync(filePath)));
  const image = skia.Image.MakeImageFromEncoded(data);
  if (!image) throw new Error(`Cannot decode ${filePath}.`);
  return image;
}
