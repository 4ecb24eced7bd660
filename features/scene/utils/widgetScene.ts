import type { CollectibleId } from '@/features/pond';

import { createScene } from '../worklets/simulation/createScene';
import type { PondScene } from '../worklets/simulation/types';

const WIDTH_POINTS = 504;
const HEIGHT_POINTS = 238;
/** The widget's buttons cover the rest. */
const UNCOVERED_FRACTION = 0.64;
const SEED = 1;

/** Gives an image of 720 x 340 pixels. */
export const WIDGET_PIXELS_PER_POINT = 720 / WIDTH_POINTS;

export function createWidgetScene(placedItemIds: readonly CollectibleId[]): PondScene {
  const panelY = HEIGHT_POINTS * UNCOVERED_FRACTION;
  return createScene(
    {
      width: WIDTH_POINTS,
      height: HEIGHT_POINTS,
      mode: 'pond',
      light: 'day',
      placedItemIds,
      panelRect: { x: 0, y: panelY, width: WIDTH_POINTS, height: HEIGHT_POINTS - panelY },
      ring: null,
      isMotionReduced: false,
    },
    SEED,
  );
}
