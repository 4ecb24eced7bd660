'worklet';

import type { SceneCircle, SceneMode } from '../../types';
import {
  clamp,
  getAngleDifference,
  getBearing,
  getDistance,
  lerp,
  offsetPoint,
  smoothstep,
  type Point,
} from '../math';
import { avoidObstacles, createCourse, repelFromPoint, type Course } from './steering';
import type { Koi, PondScene } from './types';

const CRUISING_SPEEDS: Record<SceneMode, number> = { pond: 36, focus: 21, breathe: 36, sleep: 14 };
const GLIDE_SPEED_FACTOR = 0.62;
const PUSH_SPEED_FACTOR = 1.4;
const CRUISING_TURN_RADIUS = 52;
const STARTLED = { speed: 170, turnRadius: 44 };
const CHASE = { speed: 135, arrivalSpeed: 34, brakingDistance: 110, turnRadius: 30 };
const CURIOSITY = { speed: 52, arrivalSpeed: 9, brakingDistance: 130, turnRadius: 40 };
const FINGER_KEEP_AWAY_DISTANCE = 30;
const SEPARATION = { range: 92, weight: 2, lookAhead: 24 };
/** Koi this far apart in depth pass over each other. */
const PASSING_DEPTH_DIFFERENCE = 0.7;
/** The Breathe ring's radius with the breath out, as a fraction of its full radius. */
const EXHALED_RING_FRACTION = 0.6;
const ORBIT = { gap: 36, laneWidth: 20, speed: 44, turnRadius: 36, correctionDistance: 34 };

function avoidOtherKoi(school: Koi[], koi: Koi, course: Course): void {
  const probe = offsetPoint(koi, koi.heading, SEPARATION.lookAhead);
  for (const other of school) {
    if (other === koi || getDistance(probe, other) > SEPARATION.range + other.length) continue;
    const depthOverlap = 1 - Math.abs(other.depth - koi.depth) / PASSING_DEPTH_DIFFERENCE;
    const weight = SEPARATION.weight * Math.max(depthOverlap, 0.3);
    const bodyCenter = offsetPoint(other, other.segmentAngles[3], -other.length * 0.45);
    repelFromPoint(course, probe, other, SEPARATION.range, weight);
    repelFromPoint(course, probe, bodyCenter, SEPARATION.range, weight);
  }
}

export function planCruise(scene: PondScene, school: Koi[], koi: Koi): Course {
  const isStartled = koi.startledSeconds > 0;
  const strokeFactor = lerp(GLIDE_SPEED_FACTOR, PUSH_SPEED_FACTOR, koi.effort);
  const course = createCourse(
    getBearing(koi, koi.waypoint),
    isStartled ? STARTLED.speed : CRUISING_SPEEDS[scene.settings.mode] * strokeFactor,
    isStartled ? STARTLED.turnRadius : CRUISING_TURN_RADIUS,
  );
  avoidOtherKoi(school, koi, course);
  avoidObstacles(scene, koi, scene.obstacles.underwater, course);
  return course;
}

function planArrival(koi: Koi, goal: Point, pace: typeof CHASE): Course {
  const distance = getDistance(koi, goal);
  const bearing = getBearing(koi, goal);
  const speed = lerp(pace.arrivalSpeed, pace.speed, smoothstep(0, pace.brakingDistance, distance));
  // A goal inside the turning circle would be orbited forever, so the koi first swims on.
  const sideways = Math.abs(Math.sin(bearing - koi.heading));
  const isInsideTurn = distance < 1.6 * pace.turnRadius * sideways;
  return createCourse(isInsideTurn ? koi.heading : bearing, speed, pace.turnRadius);
}

export function planChase(koi: Koi, pellet: Point): Course {
  return planArrival(koi, pellet, CHASE);
}

/** Comes close to a finger, or to a pellet that another koi will take. */
export function planVisit(scene: PondScene, school: Koi[], koi: Koi, goal: Point): Course {
  const course = planArrival(koi, goal, CURIOSITY);
  repelFromPoint(course, koi, goal, FINGER_KEEP_AWAY_DISTANCE, SEPARATION.weight);
  avoidOtherKoi(school, koi, course);
  avoidObstacles(scene, koi, scene.obstacles.underwater, course);
  return course;
}

/** The clockwise angle around `ring` from `koi` to the next koi, as a multiple of an even share. */
function getOrbitHeadway(school: Koi[], koi: Koi, ring: SceneCircle): number {
  const angle = getBearing(ring, koi);
  let smallestGap = 2 * Math.PI;
  for (const other of school) {
    if (other === koi) continue;
    const gap = getAngleDifference(angle + Math.PI, getBearing(ring, other)) + Math.PI;
    smallestGap = Math.min(smallestGap, gap);
  }
  return (smallestGap * school.length) / (2 * Math.PI);
}

/** Circles the Breathe ring clockwise, evenly spaced, at a radius that follows the breath. */
export function planOrbit(scene: PondScene, school: Koi[], koi: Koi, ring: SceneCircle): Course {
  const lane = school.indexOf(koi) % 2;
  const ringRadius = ring.radius * lerp(EXHALED_RING_FRACTION, 1, scene.breathLevel);
  const radius = ringRadius + ORBIT.gap + lane * ORBIT.laneWidth * (1 - scene.breathLevel / 2);
  const distance = getDistance(ring, koi);
  const inwardAngle = Math.atan((distance - radius) / ORBIT.correctionDistance);
  // Steering lags by the turn that a circle needs, so the course leads by that much.
  const leadAngle = koi.speed / radius / 2;
  const spacingFactor = clamp(getOrbitHeadway(school, koi, ring), 0.55, 1.5);
  const speed = ORBIT.speed * spacingFactor * (0.8 + Math.abs(inwardAngle) * 0.7);
  const tangent = getBearing(ring, koi) + Math.PI / 2;
  return createCourse(tangent + inwardAngle + leadAngle, speed, ORBIT.turnRadius);
}
