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
/** Each plant's foliage, as a circle that lies `reach` from its anchor in the direction `angle`. */
const FOLIAGE = {
  maple: { angle: 0.85 * Math.PI, reach: 75, radius: 70 },
  cherryBlossom: { angle: 0, reach: 75, radius: 70 },
  wisteria: { angle: Math.PI / 2, reach: 75, radius: 70 },
  waterIris: { angle: -Math.PI / 2, reach: 70, radius: 46 },
  cattails: { angle: -Math.PI / 2, reach: 70, radius: 40 },
};
type FoliageName = keyof typeof FOLIAGE;
/** The height of the status bar and the round buttons, in points. */
const TOP_CONTROLS_HEIGHT_POINTS = 110;
const TOP_CONTROLS_HEIGHT_FRACTION = 0.16;
const TOP_CONTROLS_RADIUS_PER_WIDTH = 100;

export function getFoliageCircle(layout: PondLayout, name: FoliageName): SceneCircle {
  const anchor = layout.anchors[name];
  const { angle, reach, radius } = FOLIAGE[name];
  const center = offsetPoint(anchor, anchor.rotation + angle, reach * anchor.scale);
  return { ...center, radius: radius * anchor.scale };
}

/** A circle so large that its lower edge is the straight line under the top controls. */
function getTopControlsCircle(layout: PondLayout): SceneCircle {
  const radius = TOP_CONTROLS_RADIUS_PER_WIDTH * layout.width;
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
  const foliageCircles = (Object.keys(FOLIAGE) as FoliageName[])
    .filter((name) => name === 'maple' || isPresent(name))
    .map((name) => getFoliageCircle(layout, name));

  const underwater = ringCircles.concat(stone);
  const largePlantCircles = plantCircles.filter((circle) => circle.radius >= MIN_OBSTACLE_RADIUS);
  const surface = underwater.concat(largePlantCircles);
  const overhead = underwater.concat(plantCircles, foliageCircles, getTopControlsCircle(layout));
  const cover = largePlantCircles.concat(foliageCircles);
  return { ring: ringCircles, underwater, surface, overhead, cover };
}
