'worklet';

import { approachTarget, getBearing, getDistance, moveTowardTarget, type Point } from '../math';
import { getRandomInRange } from '../random';
import { getPresence } from './presence';
import { addRipple, RIPPLE_STRENGTHS } from './ripples';
import {
  avoidObstacles,
  createCourse,
  createSwimmer,
  followCourse,
  renewWaypoint,
} from './steering';
import type { PondScene, Turtle } from './types';

const FIRST_HEADING = -0.7;
const SPEED = 15;
/** Each stroke adds and then takes away this fraction of the speed. */
const STROKE_SURGE = 0.5;
const STROKE_RATE = 2.4;
const TURN_RADIUS = 22;
const SWIM_SECONDS = { min: 25, max: 50 };
const BASK_SECONDS = { min: 18, max: 40 };
const CLIMB = { distance: 48, responseRate: 0.9, seconds: 2 };

export function createTurtle(stone: Point): Turtle {
  return {
    ...createSwimmer(stone, FIRST_HEADING),
    activity: 'basking',
    activitySeconds: BASK_SECONDS.max,
    submersion: 0,
    strokePhase: 0,
  };
}

function stepBasking(scene: PondScene, turtle: Turtle, stepSeconds: number): void {
  const stone = scene.anchors.baskingStone;
  turtle.x = approachTarget(turtle.x, stone.x, CLIMB.responseRate, stepSeconds);
  turtle.y = approachTarget(turtle.y, stone.y, CLIMB.responseRate, stepSeconds);
  turtle.speed = 0;
  turtle.strokePhase += STROKE_RATE * turtle.submersion * stepSeconds;
  if (turtle.activitySeconds > 0) return;
  turtle.activity = 'swimming';
  turtle.activitySeconds = getRandomInRange(scene.random, SWIM_SECONDS);
  addRipple(scene, turtle, RIPPLE_STRENGTHS.gulp);
}

function moveTurtle(scene: PondScene, turtle: Turtle, goal: Point, stepSeconds: number): void {
  turtle.strokePhase += STROKE_RATE * stepSeconds;
  const speed = SPEED * (1 + STROKE_SURGE * Math.cos(turtle.strokePhase));
  const course = createCourse(getBearing(turtle, goal), speed, TURN_RADIUS);
  const { ring, underwater } = scene.obstacles;
  const isClearOfStone = turtle.activity === 'swimming' && turtle.submersion === 1;
  avoidObstacles(scene, turtle, isClearOfStone ? underwater : ring, course);
  followCourse(scene, turtle, course, stepSeconds);
}

export function stepTurtle(scene: PondScene, stepSeconds: number): void {
  if (getPresence(scene, 'pondTurtle') === 0) return;
  const { turtle } = scene;
  const stone = scene.anchors.baskingStone;
  const isAtStone = getDistance(turtle, stone) < CLIMB.distance;
  turtle.activitySeconds -= stepSeconds;

  if (turtle.activity === 'basking') {
    stepBasking(scene, turtle, stepSeconds);
  } else if (turtle.activity === 'swimming') {
    renewWaypoint(scene, turtle, scene.obstacles.surface, stepSeconds);
    moveTurtle(scene, turtle, turtle.waypoint, stepSeconds);
    if (turtle.activitySeconds <= 0) turtle.activity = 'returning';
  } else if (isAtStone) {
    turtle.activity = 'basking';
    turtle.activitySeconds = getRandomInRange(scene.random, BASK_SECONDS);
  } else {
    moveTurtle(scene, turtle, stone, stepSeconds);
  }

  const isOnStone = turtle.activity === 'basking' || (isAtStone && turtle.submersion < 1);
  turtle.submersion = moveTowardTarget(
    turtle.submersion,
    isOnStone ? 0 : 1,
    stepSeconds / CLIMB.seconds,
  );
}
