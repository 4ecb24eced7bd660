import path from 'node:path';

import type { ImageFormat as SkiaImageFormat, SkImage } from '@shopify/react-native-skia';
import { ImageFormat } from '@shopify/react-native-skia/lib/commonjs/headless';

import { rasterizeScene, supersampleScene } from '@/features/scene/utils/rasterizeScene';
import { createWidgetScene, WIDGET_PIXELS_PER_POINT } from '@/features/scene/utils/widgetScene';

import { writeOutputFile } from '../toolkit';
import { createNodeRenderer } from './createNodeRenderer';
import { ART_DIRECTORY } from './readTextureFile';
import { createResultScene, RESULT_CROP } from './resultScene';

const RESULT_WIDTH_PIXELS = 1050;
const RESULT_PIXELS_PER_POINT = RESULT_WIDTH_PIXELS / RESULT_CROP.width;
const QUALITY = 90;

function writeStill(fileName: string, image: SkImage, format: SkiaImageFormat): void {
  writeOutputFile(path.join(ART_DIRECTORY, fileName), image.encodeToBytes(format, QUALITY));
  image.dispose();
}

/** Draws the default widget image and the result cards' pictures with the app's own renderer. */
export async function renderStills(): Promise<void> {
  const renderer = await createNodeRenderer();
  const widgetImage = supersampleScene(createWidgetScene([]), renderer, WIDGET_PIXELS_PER_POINT);
  writeStill('widget-default.jpg', widgetImage, ImageFormat.JPEG);
  for (const light of ['day', 'night'] as const) {
    const scene = createResultScene(light);
    const image = rasterizeScene(scene, renderer, RESULT_PIXELS_PER_POINT, RESULT_CROP);
    writeStill(`result-${light}.webp`, image, ImageFormat.WEBP);
  }
}
