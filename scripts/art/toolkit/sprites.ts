import { withTransform } from './drawing';
import type { Transform } from './geometry';
import { getAnchor, type SpriteDefinition } from './jobs';
import { createRandom } from './random';
import type { PaintContext } from './watercolor';

/** Defines a sprite whose `paint` function draws with the origin at the anchor. */
export function defineAnchoredSprite(definition: SpriteDefinition): SpriteDefinition {
  const anchor = getAnchor(definition);
  return {
    ...definition,
    paint: (context) =>
      withTransform(context.canvas, { position: anchor }, () => definition.paint(context)),
  };
}

/** Paints `sprite` with the seed of its atlas frame and its anchor at `transform.position`. */
export function paintSprite(
  { canvas }: PaintContext,
  sprite: SpriteDefinition,
  transform: Transform,
): void {
  const [anchorX, anchorY] = getAnchor(sprite);
  withTransform(canvas, transform, () => {
    canvas.translate(-anchorX, -anchorY);
    sprite.paint({ canvas, random: createRandom(sprite.name) });
  });
}
