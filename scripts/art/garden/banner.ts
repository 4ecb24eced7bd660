import { ImageFormat } from '@shopify/react-native-skia/lib/commonjs/headless';

import { drawGarden } from '@/features/scene/worklets/garden/drawGarden';
import { computeGardenLayout } from '@/features/scene/worklets/garden/gardenLayout';
import { selectGardenLighting } from '@/features/scene/worklets/garden/gardenLighting';
import { createGardenRenderer } from '@/features/scene/worklets/garden/gardenRenderer';

import { createNodeRenderer } from '../stills/createNodeRenderer';
import { readTextureFile } from '../stills/readTextureFile';
import { writeOutputFile } from '../toolkit';

const WIDTH_PIXELS = 1600;
const HEIGHT_PIXELS = 880;
const WEBP_QUALITY = 88;

/** Draws the daytime garden with the app's own drawing code. */
export async function writeGardenBanner(): Promise<void> {
  const { skia } = await createNodeRenderer();
  const surface = skia.Skia.Surface.Make(WIDTH_PIXELS, HEIGHT_PIXELS);
  if (!surface) throw new Error(`Cannot create a surface of ${WIDTH_PIXELS} x ${HEIGHT_PIXELS}.`);
  const frame = {
    layout: computeGardenLayout(WIDTH_PIXELS, HEIGHT_PIXELS),
    lighting: selectGardenLighting({ mode: 'pond', light: 'day' }),
    timeSeconds: 0,
  };
  drawGarden(
    surface.getCanvas(),
    frame,
    createGardenRenderer(skia, readTextureFile(skia.Skia, 'garden')),
  );
  const bytes = surface.makeImageSnapshot().encodeToBytes(ImageFormat.WEBP, WEBP_QUALITY);
  writeOutputFile('assets/art/garden-banner.webp', bytes);
}
