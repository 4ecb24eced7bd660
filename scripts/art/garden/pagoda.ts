import {
  createSymmetricOutline,
  fillShape,
  type PaintContext,
  type Point,
  withTransform,
} from '../toolkit';

const PAGODA_POSITION: Point = [243, 134];
const PAGODA_COLOR = '#679DA0';
const PAGODA_STORY_COUNT = 5;
const PAGODA_STORY_HEIGHT = 6.4;
const WALL = { halfWidth: 5, insetPerStory: 0.55 };
const EAVE = { halfWidth: 12, insetPerStory: 1.1, heightRatio: 0.62 };

/** A distant silhouette. */
export function paintPagoda({ canvas }: PaintContext): void {
  withTransform(canvas, { position: PAGODA_POSITION }, () => {
    for (let story = 0; story < PAGODA_STORY_COUNT; story++) {
      const floorY = -story * PAGODA_STORY_HEIGHT;
      const eaveY = floorY - PAGODA_STORY_HEIGHT * EAVE.heightRatio;
      const wallX = WALL.halfWidth - story * WALL.insetPerStory;
      const eaveX = EAVE.halfWidth - story * EAVE.insetPerStory;
      const side: Point[] = [
        [wallX, floorY + 1],
        [wallX, eaveY],
        [eaveX - 1.5, eaveY - 0.2],
        [eaveX, eaveY - 1.8],
        [wallX + 1.5, eaveY - 2],
        [1, eaveY - 4.6],
      ];
      fillShape(canvas, createSymmetricOutline(side), PAGODA_COLOR);
    }
    const roofY = -PAGODA_STORY_COUNT * PAGODA_STORY_HEIGHT;
    fillShape(
      canvas,
      [
        [-0.9, roofY],
        [0, roofY - 13],
        [0.9, roofY],
      ],
      PAGODA_COLOR,
    );
  });
}
