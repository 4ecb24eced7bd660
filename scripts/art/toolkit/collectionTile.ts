import { type DropShadow, withLayer } from './drawing';
import type { ImageJob } from './jobs';
import type { PaintContext } from './watercolor';

const TILE_WIDTH = 200;
const TILE_HEIGHT = 160;
const TILE_SHADOW: DropShadow = { offset: [3, 5], blur: 3.5, color: '#06343A66' };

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
