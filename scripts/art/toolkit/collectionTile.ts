import { type DropShadow, withLayer, withTransform } from './drawing';
import type { Transform } from './geometry';
import type { ImageJob, SpriteDefinition } from './jobs';
import { createRandom } from './random';
import type { PaintContext } from './watercolor';

const TILE_WIDTH = 200;
const TILE_HEIGHT = 160;
const TILE_SHADOW: DropShadow = { offset: [3, 5], blur: 3.5, color: '#06343A66' };

/** Paints the same picture as the atlas holds, with the sprite's anchor at `transform.position`. */
export function paintSprite(
  { canvas }: PaintContext,
  sprite: SpriteDefinition,
  transform: Transform,
): void {
  const [anchorX, anchorY] = sprite.anchor ?? [sprite.width / 2, sprite.height / 2];
  withTransform(canvas, transform, () => {
    canvas.translate(-anchorX, -anchorY);
    sprite.paint({ canvas, random: createRandom(sprite.name) });
  });
}

/** A Collection tile of 200x160 points. The subject gets a soft shadow. */
export function createCollectionTile(
  collectibleId: string,
  paintSubject: (context: PaintContext) => void,
): ImageJob {
  return {
    outputPath: `assets/art/collection/${collectibleId}.webp`,
    width: TILE_WIDTH,
    height: TILE_HEIGHT,
    paint: (context) =>
      withLayer(context.canvas, { shadow: TILE_SHADOW }, () => paintSubject(context)),
  };
}
