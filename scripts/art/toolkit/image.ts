import type { Canvas, Image, ImageInfo } from 'canvaskit-wasm';

import { getCanvasKit } from './canvasKit';

type Rectangle = readonly [x: number, y: number, width: number, height: number];
/** Returns unpremultiplied red, green, blue and alpha in [0, 1]. */
type PixelFunction = (column: number, row: number) => readonly number[];

function createImageInfo(width: number, height: number): ImageInfo {
  const { AlphaType, ColorSpace, ColorType } = getCanvasKit();
  return {
    width,
    height,
    alphaType: AlphaType.Unpremul,
    colorType: ColorType.RGBA_8888,
    colorSpace: ColorSpace.SRGB,
  };
}

/** Runs `draw` on a transparent surface of the given size in pixels. */
export function renderImage(width: number, height: number, draw: (canvas: Canvas) => void): Image {
  const kit = getCanvasKit();
  const info = { ...createImageInfo(width, height), alphaType: kit.AlphaType.Premul };
  const pixels = kit.Malloc(Uint8Array, width * height * 4);
  const surface = kit.MakeRasterDirectSurface(info, pixels, width * 4);
  if (!surface) throw new Error(`Could not create a surface of ${width}x${height} pixels.`);
  surface.getCanvas().clear(kit.TRANSPARENT);
  draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  surface.delete();
  kit.Free(pixels);
  return image;
}

/** Builds an image of the given size in pixels. */
export function computeImage(width: number, height: number, computePixel: PixelFunction): Image {
  const pixels = new Uint8ClampedArray(width * height * 4);
  for (let index = 0; index < width * height; index++) {
    const color = computePixel(index % width, Math.floor(index / width));
    for (let channel = 0; channel < 4; channel++) {
      pixels[index * 4 + channel] = color[channel] * 255;
    }
  }
  const image = getCanvasKit().MakeImage(createImageInfo(width, height), pixels, width * 4);
  if (!image) throw new Error(`Could not create an image of ${width}x${height} pixels.`);
  return image;
}

/** Returns unpremultiplied RGBA bytes, row by row. */
export function readPixels(image: Image): Uint8Array {
  const pixels = image.readPixels(0, 0, createImageInfo(image.width(), image.height()));
  if (!(pixels instanceof Uint8Array)) {
    throw new Error(`Could not read an image of ${image.width()}x${image.height()} pixels.`);
  }
  return pixels;
}

/** Draws `image` into a rectangle with bilinear filtering. */
export function drawImage(canvas: Canvas, image: Image, [x, y, width, height]: Rectangle): void {
  const { FilterMode, MipmapMode, XYWHRect } = getCanvasKit();
  const source = XYWHRect(0, 0, image.width(), image.height());
  const target = XYWHRect(x, y, width, height);
  canvas.drawImageRectOptions(image, source, target, FilterMode.Linear, MipmapMode.None, null);
}

/** Fills `target` with a temporary image of `columnCount` by `rowCount` computed pixels. */
export function paintPixels(
  canvas: Canvas,
  target: Rectangle,
  [columnCount, rowCount]: readonly [number, number],
  computePixel: PixelFunction,
): void {
  const image = computeImage(columnCount, rowCount, computePixel);
  drawImage(canvas, image, target);
  image.delete();
}
