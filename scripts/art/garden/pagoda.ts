import { fillShape, type PaintContext, type Point, withTransform } from '../toolkit';

const PAGODA_POSITION: Point = [243, 134];
const PAGODA_COLOR = '#679DA0';
const PAGODA_STORY_COUNT = 5;
const PAGODA_STORY_HEIGHT = 6.4;

/** A distant silhouette. */
export function paintPagoda({ canvas }: PaintContext): void {
  withTransform(canvas, { position: PAGODA_POSITION }, () => {
    for (let story = 0; story < PAGODA_STORY_COUNT; story++) {
      const floorY = -story * PAGODA_STORY_HEIGHT;
      const eaveY = floorY - PAGODA_STORY_HEIGHT * 0.62;
      const [wall, eave] = [5 - story * 0.55, 12 - story * 1.1];
      const side: Point[] = [
        [wall, floorY + 1],
        [wall, eaveY],
        [eave - 1.5, eaveY - 0.2],
        [eave, eaveY - 1.8],
        [wall + 1.5, eaveY - 2],
        [1, eaveY - 4.6],
      ];
      const oppositeSide = side.map(([x, y]): Point => [-x, y]).reverse();
      fillShape(canvas, [...side, ...oppositeSide], PAGODA_COLOR);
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
