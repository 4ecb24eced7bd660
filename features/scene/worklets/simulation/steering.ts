'worklet';

import type { SceneCircle } from '../../types';
import { confineToWater, getEdgeDistance, getPanelDistance } from '../layout/shoreline';
import {
  approachTarget,
  clamp,
  getAngleDifference,
  getBearing,
  getDistance,
  offsetPoint,
  type Point,
} from '../math';
import { findOpenWater } from './openWater';
import type { PondScene, Swimmer } from './types';

/** The target motion of one swimmer during one step. */
export interface Course {
  /** The sum of every attraction and repulsion. Only its angle matters. */
  direction: Point;
  speed: number;
  /** The minimum radius of a turn, which prevents rotation without forward motion. */
  turnRadius: number;
}

const LOOK_AHEAD_DISTANCE = 42;
const SHORE_AVOIDANCE_RANGE = 62;
const PANEL_AVOIDANCE_RANGE = 44;
const OBSTACLE_AVOIDANCE_RANGE = 34;
const AVOIDANCE_WEIGHT = 2.4;
const MIN_SHORE_DISTANCE = 16;
/** Turn rate per radian of heading error. */
const TURN_GAIN = 2.2;
const TURN_RESPONSE_RATE = 7;
const SPEED_RESPONSE_RATE = 2;
const WAYPOINT_ARRIVAL_DISTANCE = 56;
const WAYPOINT_TIMEOUT_SECONDS = 16;
const PREFERRED_WAYPOINT_DISTANCE = 300;
/** The path to a point farther around the ring than this would lead through it. */
const MAX_ANGLE_AROUND_RING = 1.7;
const RING_CROSSING_PREFERENCE = -0.95;
/** The share of a waypoint's preference that depends on its alignment with the heading. */
const ALIGNMENT_WEIGHT = 0.25;
/** A goal with a larger heading error counts as behind the swimmer. */
const REAR_HEADING_ERROR = 0.8 * Math.PI;
/** Limits the push on a swimmer that is far under the panel, in avoidance ranges. */
const MAX_PANEL_OVERLAP = 2;

export function createSwimmer(position: Point, heading: number): Swimmer {
  const { x, y } = position;
  return { x, y, heading, turnRate: 0, speed: 0, waypoint: { x, y }, waypointSeconds: 0 };
}

export function createCourse(angle: number, speed: number, turnRadius: number): Course {
  return { direction: { x: Math.cos(angle), y: Math.sin(angle) }, speed, turnRadius };
}

function isAcrossRing({ layout: { ring } }: PondScene, from: Point, to: Point): boolean {
  if (!ring) return false;
  const angle = getAngleDifference(getBearing(ring, from), getBearing(ring, to));
  return Math.abs(angle) > MAX_ANGLE_AROUND_RING;
}

/** Picks a new waypoint when the current one is reached or has timed out. Returns whether it did. */
export function renewWaypoint(
  scene: PondScene,
  swimmer: Swimmer,
  obstacles: SceneCircle[],
  stepSeconds: number,
): boolean {
  swimmer.waypointSeconds -= stepSeconds;
  const hasArrived = getDistance(swimmer, swimmer.waypoint) < WAYPOINT_ARRIVAL_DISTANCE;
  if (!hasArrived && swimmer.waypointSeconds > 0) return false;
  swimmer.waypointSeconds = WAYPOINT_TIMEOUT_SECONDS;
  // A far point ahead gives a long arc.
  swimmer.waypoint = findOpenWater(scene, obstacles, (point) => {
    if (isAcrossRing(scene, swimmer, point)) return RING_CROSSING_PREFERENCE;
    const alignment = Math.cos(getBearing(swimmer, point) - swimmer.heading);
    const distanceScore = Math.min(getDistance(swimmer, point) / PREFERRED_WAYPOINT_DISTANCE, 1);
    return distanceScore * (1 - ALIGNMENT_WEIGHT + ALIGNMENT_WEIGHT * alignment);
  });
  return true;
}

/** Adds a push away from `center` that grows from 0 at `range` to `weight` at the center. */
export function repelFromPoint(
  course: Course,
  position: Point,
  center: Point,
  range: number,
  weight: number,
): void {
  const distance = getDistance(position, center);
  if (distance >= range || distance === 0) return;
  const push = (weight * (1 - distance / range)) / distance;
  course.direction.x += (position.x - center.x) * push;
  course.direction.y += (position.y - center.y) * push;
}

/** Adds a push that is `weight` at the edge of each circle and 0 a little outside it. */
export function repelFromCircles(
  course: Course,
  position: Point,
  circles: SceneCircle[],
  weight: number,
): void {
  for (let index = 0; index < circles.length; index++) {
    const circle = circles[index];
    const range = circle.radius + OBSTACLE_AVOIDANCE_RANGE;
    const deltaX = position.x - circle.x;
    const deltaY = position.y - circle.y;
    if (deltaX * deltaX + deltaY * deltaY > range * range) continue;
    repelFromPoint(course, position, circle, range, (weight * range) / OBSTACLE_AVOIDANCE_RANGE);
  }
}

/** Bends `course` away from the shore, the panel and `obstacles` ahead of `swimmer`. */
export function avoidObstacles(
  scene: PondScene,
  swimmer: Swimmer,
  obstacles: SceneCircle[],
  course: Course,
): void {
  const { shoreline, panel } = scene.layout;
  const probe = offsetPoint(swimmer, swimmer.heading, LOOK_AHEAD_DISTANCE);
  for (let index = 0; index < shoreline.length; index++) {
    const edge = shoreline[index];
    const distance = getEdgeDistance(edge, probe);
    if (distance >= SHORE_AVOIDANCE_RANGE) continue;
    const push = AVOIDANCE_WEIGHT * (1 - distance / SHORE_AVOIDANCE_RANGE);
    course.direction.x += edge.normalX * push;
    course.direction.y += edge.normalY * push;
  }
  if (panel) {
    const overlap = 1 - getPanelDistance(panel, probe) / PANEL_AVOIDANCE_RANGE;
    course.direction.y -= AVOIDANCE_WEIGHT * clamp(overlap, 0, MAX_PANEL_OVERLAP);
  }
  repelFromCircles(course, probe, obstacles, AVOIDANCE_WEIGHT);
}

export function followCourse(
  scene: PondScene,
  swimmer: Swimmer,
  course: Course,
  stepSeconds: number,
): void {
  const desiredHeading = Math.atan2(course.direction.y, course.direction.x);
  let headingError = getAngleDifference(swimmer.heading, desiredHeading);
  // With the goal behind it, a swimmer keeps its turn direction, or it would oscillate.
  const isGoalBehind = Math.abs(headingError) > REAR_HEADING_ERROR;
  if (isGoalBehind && headingError * swimmer.turnRate < 0) headingError = -headingError;

  swimmer.speed = approachTarget(swimmer.speed, course.speed, SPEED_RESPONSE_RATE, stepSeconds);
  const maxTurnRate = swimmer.speed / course.turnRadius;
  const turnRate = clamp(headingError * TURN_GAIN, -maxTurnRate, maxTurnRate);
  swimmer.turnRate = approachTarget(swimmer.turnRate, turnRate, TURN_RESPONSE_RATE, stepSeconds);
  swimmer.heading += swimmer.turnRate * stepSeconds;
  swimmer.x += Math.cos(swimmer.heading) * swimmer.speed * stepSeconds;
  swimmer.y += Math.sin(swimmer.heading) * swimmer.speed * stepSeconds;
  confineToWater(scene.layout.shoreline, swimmer, MIN_SHORE_DISTANCE);
}

/** Turns each segment of a chain toward the one before it, as far as the chain was pulled. */
export function dragSegments(
  angles: number[],
  heading: number,
  segmentsTraveled: number,
  maxJointAngle: number,
): void {
  const retention = Math.exp(-segmentsTraveled);
  angles[0] = heading;
  for (let index = 1; index < angles.length; index++) {
    const bend = (angles[index] - angles[index - 1]) * retention;
    angles[index] =
      angles[index - 1] + (Math.abs(bend) > maxJointAngle ? Math.sign(bend) * maxJointAngle : bend);
  }
}
