'worklet';

import { approachTarget, getAngleDifference, getBearing, getDistance, type Point } from '../math';
import { getRandomBetween, getRandomInRange, pickRandomItem } from '../random';
import { findOpenWater } from './openWater';
import { getVisitorPresence } from './presence';
import type { Dragonfly, PondScene } from './types';

/** The leaves that each dragonfly lands on: those that carry no flower and no frog. */
const PERCH_LEAF_INDICES = [
  [3, 2],
  [6, 1],
];
const LANDING_PROBABILITY = 0.3;
const HOVER_SECONDS = { min: 1.4, max: 3.2 };
const PERCH_SECONDS = { min: 7, max: 15 };
const PREFERRED_DART_DISTANCE = 130;
const RESPONSE_RATES = { dart: 3.2, turn: 10, altitude: 3 };
const ARRIVAL_DISTANCE = 10;

export function createDragonflies(findPose: () => Point & { heading: number }): Dragonfly[] {
  return (['dragonflyBlue', 'dragonflyRed'] as const).map((sprite, index) => {
    const { x, y, heading } = findPose();
    return {
      x,
      y,
      sprite,
      heading,
      destination: { x, y },
      leafIndex: null,
      waitSeconds: 1 + index,
      altitude: 1,
    };
  });
}

function chooseDestination(scene: PondScene, dragonfly: Dragonfly, perchIndices: number[]): void {
  const mayLand = dragonfly.leafIndex === null;
  if (mayLand && getRandomBetween(scene.random, 0, 1) < LANDING_PROBABILITY) {
    dragonfly.leafIndex = pickRandomItem(scene.random, perchIndices);
    dragonfly.waitSeconds = getRandomInRange(scene.random, PERCH_SECONDS);
    return;
  }
  dragonfly.leafIndex = null;
  dragonfly.waitSeconds = getRandomInRange(scene.random, HOVER_SECONDS);
  dragonfly.destination = findOpenWater(scene, scene.obstacles.overhead, (point) => {
    const error = Math.abs(getDistance(dragonfly, point) - PREFERRED_DART_DISTANCE);
    return PREFERRED_DART_DISTANCE / (PREFERRED_DART_DISTANCE + error);
  });
}

function moveDragonfly(scene: PondScene, dragonfly: Dragonfly, stepSeconds: number): void {
  const { leafIndex } = dragonfly;
  const destination = leafIndex === null ? dragonfly.destination : scene.leaves[leafIndex];
  const hasArrived = getDistance(dragonfly, destination) < ARRIVAL_DISTANCE;
  const turn = hasArrived
    ? 0
    : getAngleDifference(dragonfly.heading, getBearing(dragonfly, destination));
  dragonfly.heading += approachTarget(0, turn, RESPONSE_RATES.turn, stepSeconds);
  // It turns first and darts once it faces the destination.
  const dartRate = RESPONSE_RATES.dart * Math.max(Math.cos(turn), 0);
  dragonfly.x = approachTarget(dragonfly.x, destination.x, dartRate, stepSeconds);
  dragonfly.y = approachTarget(dragonfly.y, destination.y, dartRate, stepSeconds);
  const altitude = hasArrived && leafIndex !== null ? 0 : 1;
  dragonfly.altitude = approachTarget(
    dragonfly.altitude,
    altitude,
    RESPONSE_RATES.altitude,
    stepSeconds,
  );
}

export function stepDragonflies(scene: PondScene, stepSeconds: number): void {
  if (getVisitorPresence(scene, 'dragonflies') === 0) return;
  scene.dragonflies.forEach((dragonfly, index) => {
    dragonfly.waitSeconds -= stepSeconds;
    if (dragonfly.waitSeconds <= 0) chooseDestination(scene, dragonfly, PERCH_LEAF_INDICES[index]);
    moveDragonfly(scene, dragonfly, stepSeconds);
  });
}
