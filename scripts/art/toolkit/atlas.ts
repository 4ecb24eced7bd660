import potpack from 'potpack';

import { renderImage } from './image';
import { type RenderedSprite, renderSprite, type SpriteDefinition } from './jobs';
import { writeImage, writeOutputFile } from './output';

const WIDTH_PIXELS = 2048;
/**
 * potpack has no width option: it takes the larger of the widest box and the side of a square.
 * Compressed heights shrink that square, so that an empty box of WIDTH_PIXELS sets the width.
 */
const HEIGHT_COMPRESSION = 4;
/** Transparent space around each frame, so that filtering never samples a neighbor. */
const PADDING_PIXELS = 2;
const WEBP_QUALITY = 96;

interface PackedSprite {
  sprite: RenderedSprite;
  x: number;
  y: number;
}

function packSprites(sprites: RenderedSprite[]): { packed: PackedSprite[]; height: number } {
  const boxes = sprites.map((sprite) => ({
    sprite,
    x: 0,
    y: 0,
    w: sprite.image.width() + 2 * PADDING_PIXELS,
    h: (sprite.image.height() + 2 * PADDING_PIXELS) / HEIGHT_COMPRESSION,
  }));
  const bounds = potpack([...boxes, { w: WIDTH_PIXELS, h: 0 }]);
  if (bounds.w > WIDTH_PIXELS) {
    throw new Error(`The atlas is ${bounds.w} pixels wide, over the limit of ${WIDTH_PIXELS}.`);
  }
  const packed = boxes.map(({ sprite, x, y }) => ({
    sprite,
    x: x + PADDING_PIXELS,
    y: y * HEIGHT_COMPRESSION + PADDING_PIXELS,
  }));
  return { packed, height: bounds.h * HEIGHT_COMPRESSION };
}

function createFrame({ sprite, x, y }: PackedSprite): Record<string, number> {
  return {
    x,
    y,
    width: sprite.image.width(),
    height: sprite.image.height(),
    pixelsPerPoint: sprite.pixelsPerPoint,
    anchorX: sprite.anchor[0],
    anchorY: sprite.anchor[1],
  };
}

/** Renders and packs `definitions` into `<outputStem>.webp` and `<outputStem>.json`. */
export function writeAtlas(
  outputStem: string,
  definitions: readonly SpriteDefinition[],
  quality = WEBP_QUALITY,
): void {
  const { packed, height } = packSprites(definitions.flatMap(renderSprite));
  const image = renderImage(WIDTH_PIXELS, height, (canvas) => {
    packed.forEach(({ sprite, x, y }) => canvas.drawImage(sprite.image, x, y));
  });
  const frames = Object.fromEntries(packed.map((entry) => [entry.sprite.name, createFrame(entry)]));
  writeImage(`${outputStem}.webp`, image, quality);
  writeOutputFile(`${outputStem}.json`, `${JSON.stringify(frames, null, 2)}\n`);
  [image, ...packed.map(({ sprite }) => sprite.image)].forEach((resource) => resource.delete());
}
