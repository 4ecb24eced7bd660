'worklet';

import { approachTarget, findNearest, getDistance, offsetPoint, type Point } from '../math';
import { getRandomBetween } from '../random';
import { listPresentKoi } from './koi';
import { findOpenWater, getClearance } from './openWater';
import { addRipple, RIPPLE_STRENGTHS } from './ripples';
import type { Koi, Pellet, PondScene } from './types';

export const PELLET_FALL_SECONDS = 0.35;
/** Under Reduce Motion no koi swims to a pellet, so it fades away over this time. */
export const STILL_PELLET_SECONDS = 2.6;

const BITE_DISTANCE = 9;
const SUCTION = { reach: 30, responseRate: 9 };
/** A pellet floats at least this long, so that it is seen. */
const MIN_FLOAT_SECONDS = 0.8;
/** From the nearest koi, which lets the chase be seen, and from the nearest pellet. */
const PREFERRED_DISTANCES = { koi: 190, pellet: 50 };
const DISTANCE_TOLERANCE = 400;
const STILL_MOUTH_DISTANCE = 20;
const STILL_SCATTER_ANGLE = 0.7;

/** The first pellet lands away from the koi, and later ones near it, so that the school gathers. */
function findFeedingPoint(scene: PondScene): Point {
  const hasPellets = scene.pellets.length > 0;
  const neighbors: Point[] = hasPellets ? scene.pellets : listPresentKoi(scene);
  const preferredDistance = hasPellets ? PREFERRED_DISTANCES.pellet : PREFERRED_DISTANCES.koi;
  return findOpenWater(scene, scene.obstacles.overhead, (point) => {
    const distance = getDistance(findNearest(neighbors, point) ?? point, point);
    return 1 - 2 * Math.tanh(Math.abs(distance - preferredDistance) / DISTANCE_TOLERANCE);
  });
}

/** A point just ahead of a koi's mouth, taking the visible koi in turn. */
function findStillFeedingPoint(scene: PondScene): Point {
  const points = listPresentKoi(scene)
    .map((koi) => {
      const scatter = getRandomBetween(scene.random, -STILL_SCATTER_ANGLE, STILL_SCATTER_ANGLE);
      return offsetPoint(koi, koi.heading + scatter, STILL_MOUTH_DISTANCE);
    })
    .filter((point) => getClearance(scene.layout, point, scene.obstacles.overhead) > 0);
  return points.length > 0 ? points[scene.pellets.length % points.length] : findFeedingPoint(scene);
}

export function addPellet(scene: PondScene): void {
  const { isMotionReduced } = scene.settings;
  const { x, y } = isMotionReduced ? findStillFeedingPoint(scene) : findFeedingPoint(scene);
  scene.pellets.push({ x, y, ageSeconds: 0 });
}

/** Moves `pellet` toward a mouth that is within reach. Returns whether it has been swallowed. */
function applySuction(school: Koi[], pellet: Pellet, stepSeconds: number): boolean {
  const koi = findNearest(school, pellet);
  if (!koi || pellet.ageSeconds < MIN_FLOAT_SECONDS) return false;
  if (getDistance(koi, pellet) > SUCTION.reach) return false;
  pellet.x = approachTarget(pellet.x, koi.x, SUCTION.responseRate, stepSeconds);
  pellet.y = approachTarget(pellet.y, koi.y, SUCTION.responseRate, stepSeconds);
  return getDistance(koi, pellet) < BITE_DISTANCE;
}

export function stepPellets(scene: PondScene, stepSeconds: number): void {
  if (scene.pellets.length === 0) return;
  const school = listPresentKoi(scene);
  scene.pellets = scene.pellets.filter((pellet) => {
    const wasFalling = pellet.ageSeconds < PELLET_FALL_SECONDS;
    pellet.ageSeconds += stepSeconds;
    if (wasFalling && pellet.ageSeconds >= PELLET_FALL_SECONDS) {
      addRipple(scene, pellet, RIPPLE_STRENGTHS.pellet);
    }
    const isEaten = applySuction(school, pellet, stepSeconds);
    if (isEaten) addRipple(scene, pellet, RIPPLE_STRENGTHS.gulp);
    return !isEaten;
  });
}

export function stepStillPellets(scene: PondScene, stepSeconds: number): void {
  if (scene.pellets.length === 0) return;
  for (const pellet of scene.pellets) pellet.ageSeconds += stepSeconds;
  scene.pellets = scene.pellets.filter((pellet) => pellet.ageSeconds < STILL_PELLET_SECONDS);
  scene.needsRedraw = true;
}
