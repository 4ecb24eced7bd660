'worklet';

import type { SceneCircle } from '../../types';
import { getPanelDistance, getShoreDistance } from '../layout/shoreline';
import { getDistance, type Point } from '../math';
import { getRandomBetween } from '../random';
import type { PondScene } from './types';

const CANDIDATE_COUNT = 14;
/** Clearance beyond this makes a point no better. */
const SUFFICIENT_CLEARANCE = 60;
/** Keeps points out of the overscan and off the edge of the window. */
const SHORE_MARGIN = 30;

/** The distance from `point` to the shore, the panel or the nearest of `obstacles`. */
export function getClearance(scene: PondScene, point: Point, obstacles: SceneCircle[]): number {
  const { shoreline, panel } = scene.layout;
  let clearance = getShoreDistance(shoreline, point) - SHORE_MARGIN;
  if (panel) clearance = Math.min(clearance, getPanelDistance(panel, point));
  for (const obstacle of obstacles) {
    clearance = Math.min(clearance, getDistance(point, obstacle) - obstacle.radius);
  }
  return clearance;
}

/**
 * Samples random points and returns the best one in open water.
 * `getPreference` returns from 0 to 1 and ranks points of similar clearance.
 */
export function findOpenWater(
  scene: PondScene,
  obstacles: SceneCircle[],
  getPreference: (point: Point) => number,
): Point {
  const { width, height, panel } = scene.layout;
  const isPanelFullWidth = panel !== null && panel.width > width - 2 * SUFFICIENT_CLEARANCE;
  const bottom = isPanelFullWidth ? panel.y : height;
  let bestPoint = { x: width / 2, y: bottom / 2 };
  let bestScore = -Infinity;
  for (let index = 0; index < CANDIDATE_COUNT; index++) {
    const point = {
      x: getRandomBetween(scene.random, SHORE_MARGIN, width - SHORE_MARGIN),
      y: getRandomBetween(scene.random, SHORE_MARGIN, bottom - SHORE_MARGIN),
    };
    const clearance = getClearance(scene, point, obstacles) / SUFFICIENT_CLEARANCE;
    const score = clearance < 0 ? clearance : Math.min(clearance, 1) * (1 + getPreference(point));
    if (score > bestScore) {
      bestPoint = point;
      bestScore = score;
    }
  }
  return bestPoint;
}
