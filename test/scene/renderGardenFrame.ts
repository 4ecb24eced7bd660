import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import type { SceneLight, SceneMode, SceneRect } from '@/features/scene';
import { SKIA_BINDINGS } from '@/features/scene/utils/skiaBindings';
import { drawGarden } from '@/features/scene/worklets/garden/drawGarden';
import { computeGardenLayout } from '@/features/scene/worklets/garden/gardenLayout';
import {
  type GardenLighting,
  selectGardenLighting,
} from '@/features/scene/worklets/garden/gardenLighting';
import { createGardenRenderer } from '@/features/scene/worklets/garden/gardenRenderer';
import { readTextureFile } from '@/scripts/art/stills/readTextureFile';

/** The upper halves of flip phones and book phones. */
export const GARDEN_SIZES = [
  { width: 412, height: 450 },
  { width: 840, height: 370 },
  { width: 884, height: 550 },
  { width: 700, height: 420 },
];

interface FrameOptions {
  width?: number;
  height?: number;
  mode?: SceneMode;
  light?: SceneLight;
  lighting?: GardenLighting;
  timeSeconds?: number;
  /** Defaults to the whole frame. */
  region?: SceneRect;
}

const renderer = createGardenRenderer(SKIA_BINDINGS, readTextureFile(Skia, 'garden'));

/** Returns the RGBA bytes of each pixel in `region`, at one pixel per point. */
export function renderGardenFrame(options: FrameOptions = {}): number[][] {
  const { width = 412, height = 450, mode = 'pond', light = 'day', timeSeconds = 0 } = options;
  const {
    lighting = selectGardenLighting({ mode, light }),
    region = { x: 0, y: 0, width, height },
  } = options;
  const surface = Skia.Surface.Make(region.width, region.height)!;
  const canvas = surface.getCanvas();
  canvas.translate(-region.x, -region.y);
  drawGarden(
    canvas,
    { layout: computeGardenLayout(width, height), lighting, timeSeconds },
    renderer,
  );
  const bytes = canvas.readPixels(0, 0, {
    width: region.width,
    height: region.height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  })!;
  surface.dispose();
  return Array.from({ length: bytes.length / 4 }, (_, index) => [
    ...bytes.subarray(4 * index, 4 * index + 4),
  ]);
}

/** The mean of the color channels, from 0 to 255. */
export function getMeanBrightness(pixels: number[][]): number {
  return (
    pixels.reduce((sum, [red, green, blue]) => sum + red + green + blue, 0) / (3 * pixels.length)
  );
}

/** The mean absolute difference of the color channels, from 0 to 255. */
export function getMeanDifference(first: number[][], second: number[][]): number {
  return getMeanBrightness(
    first.map((pixel, index) =>
      pixel.map((value, channel) => Math.abs(value - second[index][channel])),
    ),
  );
}
