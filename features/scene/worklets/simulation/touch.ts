'worklet';

import { getShoreDistance } from '../layout/shoreline';
import { findNearest, getDistance, type Point } from '../math';
import { listFloatingPlants, wobblePlant } from './floatingPlants';
import { startFrogJump } from './frog';
import { startleKoi } from './koi';
import { getPresence } from './presence';
import { addRipple, RIPPLE_STRENGTHS } from './ripples';
import type { PondScene } from './types';

const NEAREST_LEAF_WOBBLE = 0.55;
/** A dragged finger leaves a ripple each time it has moved this far. */
const DRAG_RIPPLE_SPACING = 44;

function convertToSceneUnits(scene: PondScene, touchPoint: Point): Point {
  const { pointsPerUnit } = scene.layout;
  return { x: touchPoint.x / pointsPerUnit, y: touchPoint.y / pointsPerUnit };
}

/** `touchPoint` is in points, relative to the canvas. */
export function beginTouch(scene: PondScene, touchPoint: Point): void {
  if (scene.settings.isMotionReduced) return;
  const point = convertToSceneUnits(scene, touchPoint);
  const touchedPlants = listFloatingPlants(scene).filter(
    (plant) =>
      getPresence(scene, plant.collectibleId) > 0 && getDistance(plant, point) <= plant.radius,
  );

  if (touchedPlants.length > 0) {
    for (const plant of touchedPlants) wobblePlant(plant, point, 1);
    addRipple(scene, touchedPlants[0], RIPPLE_STRENGTHS.landing);
    if (touchedPlants.includes(scene.leaves[scene.frog.leafIndex])) startFrogJump(scene);
    return;
  }
  const nearestLeaf = findNearest(scene.leaves, point);
  if (nearestLeaf) wobblePlant(nearestLeaf, point, NEAREST_LEAF_WOBBLE);
  if (getShoreDistance(scene.layout.shoreline, point) < 0) return;
  addRipple(scene, point, RIPPLE_STRENGTHS.touch);
  startleKoi(scene, point);
  scene.finger = { ...point, restSeconds: 0 };
}

export function moveTouch(scene: PondScene, touchPoint: Point): void {
  const point = convertToSceneUnits(scene, touchPoint);
  if (!scene.finger || getDistance(scene.finger, point) < DRAG_RIPPLE_SPACING) return;
  scene.finger.x = point.x;
  scene.finger.y = point.y;
  addRipple(scene, point, RIPPLE_STRENGTHS.landing);
}

export function endTouch(scene: PondScene): void {
  scene.finger = null;
}
