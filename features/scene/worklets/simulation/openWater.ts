'worklet';

import type { SceneCircle } from '../../types';
import type { PondLayout } from '../layout/pondLayout';
import { getPanelDistance, getShoreDistance } from '../layout/shoreline';
import { getDistance, type Point } from '../math';
import { getRandomBetween, type RandomState } from '../random';
import type { PondScene } from './types';

const CANDIDATE_COUNT = 14;
/** Clearance above this does not raise the score. */
const SUFFICIENT_CLEARANCE = 60;
/** Keeps points out of the overscan and off the edge of the window. */
const SHORE_MARGIN = 30;

/** The distance from `point` to the shore, the panel or the nearest of `obstacles`. */
export function getClearance(layout: PondLayout, point: Point, obstacles: SceneCircle[]): number {
  const { shoreline, panel } = layout;
  let clearance = getShoreDistance(shoreline, point) - SHORE_MARGIN;
  if (panel) clearance = Math.min(clearance, getPanelDistance(panel, point));
  for (const obstacle of obstacles) {
    clearance = Math.min(clearance, getDistance(point, obstacle) - obstacle.radius);
  }
  return clearance;
}

/** A point in the window, and above the panel if that spans the window. */
export function pickRandomPoint({ width, height, panel }: PondLayout, random: RandomState): Point {
  const isPanelFullWidth = panel !== null && panel.width > width - 2 * SUFFICIENT_CLEARANCE;
  const bottom = isPanelFullWidth ? panel.y : height;
  return {
    x: getRandomBetween(random, SHORE_MARGIN, width - SHORE_MARGIN),
    y: getRandomBetween(random, SHORE_MARGIN, bottom - SHORE_MARGIN),
  };
}

/**
 * Samples random points and returns the best one in open water.
 * `getPreference` returns from -1 to 1 and ranks points of similar clearance.
 */
export function findOpenWater(
  scene: PondScene,
  obstacles: SceneCircle[],
  getPreference: (point: Point) => number,
): Point {
  let bestPoint = { x: 0, y: 0 };
  let bestScore = -Infinity;
  for (let index = 0; index < CANDIDATE_COUNT; index++) {
    const point = pickRandomPoint(scene.layout, scene.random);
    const clearance = getClearance(scene.layout, point, obstacles) / SUFFICIENT_CLEARANCE;
    const score = clearance < 0 ? clearance : Math.min(clearance, 1) * (1 + getPreference(point));
    if (score > bestScore) {
      bestPoint = point;
      bestScore = score;
    }
  }
  return bestPoint;
}
