'worklet';

import { confineToWater } from '../layout/shoreline';
import {
  approachTarget,
  approachAngle,
  getAngleDifference,
  getBearing,
  offsetPoint,
  type Point,
} from '../math';
import { getRandomBetween, getRandomInRange } from '../random';
import { getPresence, getVisitorPresence } from './presence';
import { addRipple, RIPPLE_STRENGTHS } from './ripples';
import {
  avoidObstacles,
  createCourse,
  createSwimmer,
  dragSegments,
  followCourse,
  renewWaypoint,
  repelFromPoint,
} from './steering';
import type { Duck, Duckling, PondScene } from './types';

export const DUCK_SPEED = 26;
export const WAKE_SEGMENT_LENGTH = 15;

export const WAKE_SEGMENT_COUNT = 7;
const WAKE_MAX_JOINT_ANGLE = 0.22;

const TURN_RADIUS = 34;
const REST_PROBABILITY = 0.55;
const REST_SECONDS = { min: 4, max: 11 };
const RIPPLE_INTERVAL_SECONDS = { min: 2, max: 4 };

const SEPARATION = { range: 110, weight: 3 };
const HEAD = { glanceAngle: 0.7, glanceRate: 0.9, anglePerTurnRate: 0.6, responseRate: 4 };
const DUCKLING_COUNT = 3;
const DUCKLING = { firstGap: 42, gap: 24, tailPull: 0.1, responseRate: 5, shoreMargin: 12 };

export function createDuck(species: Duck['species'], position: Point, heading: number): Duck {
  return {
    ...createSwimmer(position, heading),
    speed: DUCK_SPEED,
    species,
    restSeconds: 0,
    headAngle: 0,
    wakeAngles: new Array<number>(WAKE_SEGMENT_COUNT).fill(heading),
    rippleSeconds: 0,
  };
}

export function createDucklings(mother: Duck): Duckling[] {
  return Array.from({ length: DUCKLING_COUNT }, (_, index) => ({
    ...offsetPoint(mother, mother.heading, -DUCKLING.firstGap - index * DUCKLING.gap),
    heading: mother.heading,
  }));
}

export function getDuckPresence(scene: PondScene, duck: Duck): number {
  return getVisitorPresence(scene, duck.species === 'mandarinDuck' ? 'mandarinDuck' : null);
}

function moveDuck(scene: PondScene, duck: Duck, neighbors: Point[], stepSeconds: number): void {
  duck.restSeconds -= stepSeconds;
  const isResting = duck.restSeconds > 0;
  if (!isResting && renewWaypoint(scene, duck, scene.obstacles.overhead, stepSeconds)) {
    const shouldRest = getRandomBetween(scene.random, 0, 1) < REST_PROBABILITY;
    if (shouldRest) duck.restSeconds = getRandomInRange(scene.random, REST_SECONDS);
  }

  const speed = isResting ? 0 : DUCK_SPEED;
  const course = createCourse(getBearing(duck, duck.waypoint), speed, TURN_RADIUS);
  for (const neighbor of neighbors) {
    repelFromPoint(course, duck, neighbor, SEPARATION.range, SEPARATION.weight);
  }
  avoidObstacles(scene, duck, scene.obstacles.surface, course);
  followCourse(scene, duck, course, stepSeconds);
}

function stepDuck(scene: PondScene, duck: Duck, neighbors: Point[], stepSeconds: number): void {
  moveDuck(scene, duck, neighbors, stepSeconds);
  const segmentsTraveled = (duck.speed * stepSeconds) / WAKE_SEGMENT_LENGTH;
  dragSegments(duck.wakeAngles, duck.heading, segmentsTraveled, WAKE_MAX_JOINT_ANGLE);

  const headAngle =
    duck.restSeconds > 0
      ? Math.round(Math.sin(duck.restSeconds * HEAD.glanceRate)) * HEAD.glanceAngle
      : duck.turnRate * HEAD.anglePerTurnRate;
  duck.headAngle = approachTarget(duck.headAngle, headAngle, HEAD.responseRate, stepSeconds);

  duck.rippleSeconds -= stepSeconds;
  if (duck.rippleSeconds > 0) return;
  duck.rippleSeconds = getRandomInRange(scene.random, RIPPLE_INTERVAL_SECONDS);
  addRipple(scene, duck, RIPPLE_STRENGTHS.duck);
}

function stepDucklings(scene: PondScene, stepSeconds: number): void {
  let leader: Duckling = scene.ducks[0];
  let gap = DUCKLING.firstGap;
  for (const duckling of scene.ducklings) {
    const bearing = getBearing(duckling, leader);
    // A pull toward the leader's tail keeps the line from cutting across a turn.
    const tailPull = getAngleDifference(bearing, leader.heading) * DUCKLING.tailPull;
    const goal = offsetPoint(leader, bearing + tailPull, -gap);
    duckling.x = approachTarget(duckling.x, goal.x, DUCKLING.responseRate, stepSeconds);
    duckling.y = approachTarget(duckling.y, goal.y, DUCKLING.responseRate, stepSeconds);
    duckling.heading = approachAngle(duckling.heading, bearing, DUCKLING.responseRate, stepSeconds);
    confineToWater(scene.layout.shoreline, duckling, DUCKLING.shoreMargin);
    leader = duckling;
    gap = DUCKLING.gap;
  }
}

export function stepDucks(scene: PondScene, stepSeconds: number): void {
  if (scene.visitorPresence === 0) return;
  const [mother, mandarin] = scene.ducks;
  const hasMandarin = getDuckPresence(scene, mandarin) > 0;
  stepDuck(scene, mother, hasMandarin ? [mandarin] : [], stepSeconds);
  stepDucklings(scene, stepSeconds);
  if (!hasMandarin) return;
  const ducklings = getPresence(scene, 'duckFamily') > 0 ? scene.ducklings : [];
  stepDuck(scene, mandarin, [mother, ...ducklings], stepSeconds);
}
