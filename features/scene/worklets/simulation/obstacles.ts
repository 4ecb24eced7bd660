'worklet';

import type { CollectibleId, SceneCircle } from '../../types';
import type { PondLayout } from '../layout/pondLayout';
import { offsetPoint } from '../math';
import { getRestPosition } from './floatingPlants';
import type { FloatingPlant, Obstacles } from './types';

const STONE_RADIUS = 30;
/** Half a koi's width, so that its fins clear the ring too. */
const RING_MARGIN = 14;
/** Swimmers ignore leaves smaller than this. */
const MIN_OBSTACLE_RADIUS = 22;
/** The foliage of a bough, as a circle this far from its anchor. */
const FOLIAGE = { reach: 75, radius: 70 };
const GROWTH_ANGLES = { maple: 0.85 * Math.PI, cherryBlossom: 0, wisteria: Math.PI / 2 };
/** The height of the status bar and the round buttons, in points. */
const TOP_CONTROLS_HEIGHT_POINTS = 110;
const TOP_CONTROLS_HEIGHT_FRACTION = 0.16;

export function getFoliageCircle(
  layout: PondLayout,
  bough: keyof typeof GROWTH_ANGLES,
): SceneCircle {
  const anchor = layout.anchors[bough];
  const angle = anchor.rotation + GROWTH_ANGLES[bough];
  const center = offsetPoint(anchor, angle, FOLIAGE.reach * anchor.scale);
  return { ...center, radius: FOLIAGE.radius * anchor.scale };
}

/** A circle so large that its lower edge is the straight line under the top controls. */
function getTopControlsCircle(layout: PondLayout): SceneCircle {
  const radius = 100 * layout.width;
  const bottom = Math.min(
    TOP_CONTROLS_HEIGHT_POINTS / layout.pointsPerUnit,
    TOP_CONTROLS_HEIGHT_FRACTION * layout.height,
  );
  return { x: layout.width / 2, y: bottom - radius, radius };
}

export function createObstacles(
  layout: PondLayout,
  plants: FloatingPlant[],
  placedItemIds: readonly CollectibleId[],
): Obstacles {
  const { anchors, ring } = layout;
  const isPresent = (id: CollectibleId | null): boolean =>
    id === null || placedItemIds.includes(id);
  const stone = { x: anchors.baskingStone.x, y: anchors.baskingStone.y, radius: STONE_RADIUS };
  const ringCircles = ring ? [{ ...ring, radius: ring.radius + RING_MARGIN }] : [];
  const plantCircles = plants
    .filter((plant) => isPresent(plant.collectibleId))
    .map((plant) => {
      const anchor = anchors[plant.anchorName];
      return { ...getRestPosition(plant, anchor), radius: (plant.diameter / 2) * anchor.scale };
    });
  const foliageCircles = (['maple', 'cherryBlossom', 'wisteria'] as const)
    .filter((bough) => bough === 'maple' || isPresent(bough))
    .map((bough) => getFoliageCircle(layout, bough));

  const underwater = ringCircles.concat(stone);
  const largePlantCircles = plantCircles.filter((circle) => circle.radius >= MIN_OBSTACLE_RADIUS);
  const surface = underwater.concat(largePlantCircles);
  const overhead = underwater.concat(plantCircles, foliageCircles, getTopControlsCircle(layout));
  const cover = largePlantCircles.concat(foliageCircles);
  return { ring: ringCircles, underwater, surface, overhead, cover };
}
