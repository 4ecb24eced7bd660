import type { Image } from 'canvaskit-wasm';

import { fillCanvas, withLayer } from './drawing';
import type { Point } from './geometry';
import { drawImage, renderImage } from './image';
import { writeImage } from './output';
import { addPaperGrain } from './paperGrain';
import { createRandom } from './random';
import type { PaintContext } from './watercolor';

/** Sizes are in points, and `paint` draws with the origin at the top-left corner. */
interface Painting {
  width: number;
  height: number;
  pixelsPerPoint?: number;
  /** Strength of the paper grain in [0, 1]. */
  grain?: number;
  paint(context: PaintContext): void;
}

/** One frame of the atlas. `name` seeds its generator, so sprites never affect each other. */
export interface SpriteDefinition extends Painting {
  name: string;
  /** Defaults to the center. */
  anchor?: Point;
  /** Adds a blurred silhouette, named `<name>Shadow` unless `shadow.name` is given. */
  shadow?: { blur: number; name?: string };
}

/** One image file. `outputPath` is relative to the project root and seeds the generator. */
export interface ImageJob extends Painting {
  outputPath: string;
  quality?: number;
}

/** The anchor is in pixels from the image's top-left corner. */
export interface RenderedSprite {
  name: string;
  image: Image;
  pixelsPerPoint: number;
  anchor: Point;
}

const DEFAULT_PIXELS_PER_POINT = 3;
const DEFAULT_GRAIN = 0.25;
const SHADOW_PIXELS_PER_POINT = 0.75;
const SHADOW_COLOR = '#02303F';
const SHADOW_PADDING_SIGMAS = 3;

export function getAnchor({ anchor, width, height }: SpriteDefinition): Point {
  return anchor ?? [width / 2, height / 2];
}

function renderPainting(painting: Painting, seed: string): Image {
  const { pixelsPerPoint = DEFAULT_PIXELS_PER_POINT, grain = DEFAULT_GRAIN } = painting;
  const width = Math.ceil(painting.width * pixelsPerPoint);
  const height = Math.ceil(painting.height * pixelsPerPoint);
  const image = renderImage(width, height, (canvas) => {
    canvas.scale(pixelsPerPoint, pixelsPerPoint);
    painting.paint({ canvas, random: createRandom(seed) });
  });
  if (grain === 0) return image;
  const grainedImage = addPaperGrain(image, pixelsPerPoint, grain);
  image.delete();
  return grainedImage;
}

function renderShadow(sprite: RenderedSprite, name: string, blur: number): RenderedSprite {
  const scale = SHADOW_PIXELS_PER_POINT / sprite.pixelsPerPoint;
  const sigma = blur * SHADOW_PIXELS_PER_POINT;
  const padding = Math.ceil(sigma * SHADOW_PADDING_SIGMAS);
  const width = sprite.image.width() * scale;
  const height = sprite.image.height() * scale;
  const image = renderImage(
    Math.ceil(width) + 2 * padding,
    Math.ceil(height) + 2 * padding,
    (canvas) => {
      withLayer(canvas, { blur: sigma }, () =>
        drawImage(canvas, sprite.image, [padding, padding, width, height]),
      );
      fillCanvas(canvas, SHADOW_COLOR, { blendMode: 'SrcIn' });
    },
  );
  const anchor: Point = [sprite.anchor[0] * scale + padding, sprite.anchor[1] * scale + padding];
  return { name, image, pixelsPerPoint: SHADOW_PIXELS_PER_POINT, anchor };
}

/** Returns the sprite, followed by its shadow if it has one. */
export function renderSprite(definition: SpriteDefinition): RenderedSprite[] {
  const { name, shadow, pixelsPerPoint = DEFAULT_PIXELS_PER_POINT } = definition;
  const [anchorX, anchorY] = getAnchor(definition);
  const sprite: RenderedSprite = {
    name,
    image: renderPainting(definition, name),
    pixelsPerPoint,
    anchor: [anchorX * pixelsPerPoint, anchorY * pixelsPerPoint],
  };
  return shadow
    ? [sprite, renderShadow(sprite, shadow.name ?? `${name}Shadow`, shadow.blur)]
    : [sprite];
}

export function writeImageJob(job: ImageJob): void {
  const image = renderPainting(job, job.outputPath);
  writeImage(job.outputPath, image, job.quality);
  image.delete();
}
