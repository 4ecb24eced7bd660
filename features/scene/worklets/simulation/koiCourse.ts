'worklet';

import type { SceneCircle, SceneMode } from '../../types';
import {
  clamp,
  FULL_TURN,
  getAngleDifference,
  getBearing,
  getDistance,
  lerp,
  offsetPoint,
  smoothstep,
  type Point,
} from '../math';
import { getDuckPresence } from './ducks';
import {
  avoidObstacles,
  createCourse,
  repelFromCircles,
  repelFromPoint,
  type Course,
} from './steering';
import type { Koi, PondScene } from './types';

const CRUISING_SPEEDS: Record<SceneMode, number> = { pond: 36, focus: 21, breathe: 36, sleep: 14 };
const GLIDE_SPEED_FACTOR = 0.62;
const PUSH_SPEED_FACTOR = 1.4;
const CRUISING_TURN_RADIUS = 52;
/** A koi that is behind the digits when a session starts leaves at this higher speed. */
const RING_EXIT = { radiusFraction: 0.85, speed: 52 };
const STARTLED = { speed: 170, turnRadius: 44 };
/** The turn is tighter than the reach of a koi's suction, so no pellet is orbited. */
const CHASE = { speed: 150, arrivalSpeed: 40, brakingDistance: 190, turnRadius: 26 };
const VISIT = { speed: 78, arrivalSpeed: 9, brakingDistance: 170, turnRadius: 40 };
/** Weak, so that koi favor open water and still sometimes pass under a leaf. */
const COVER_AVOIDANCE = { lookAhead: 30, weight: 0.6 };

const MIN_VISIT_DISTANCE = 30;
const SEPARATION = {
  range: 150,
  weight: 2.4,
  braking: 0.7,
  rearAwareness: 0.5,
  sideSharpness: 6,
  layeringCrowding: 0.7,
};
const VISIT_SEPARATION = { range: 46, weight: 2 };
const PASSING_DEPTH = 0.8;
/** The Breathe ring's radius with the breath out, as a fraction of its full radius. */
const EXHALED_RING_FRACTION = 0.6;
/** The two lanes merge as the circle grows and has space for every koi. */
const LANE_NARROWING = 0.7;
const INHALATION_LEAD = 2.5;
export const ORBIT_GAP = 36;
const ORBIT = { laneWidth: 26, speed: 44, turnRadius: 36, correctionDistance: 34 };
const ORBIT_ENTRY = { maxAlignment: -0.15, range: 40, speed: 80, turnRadius: 28 };
/** Speed factors: a koi speeds up to close a gap, and to return to its radius. */
const ORBIT_SPEED_FACTORS = { minSpacing: 0.55, maxSpacing: 1.5, base: 0.8, perInwardAngle: 0.7 };

/**
 * Veers sideways around `neighbor`, and slows when it is straight ahead. A plain repulsion would
 * send two koi into U-turns. Returns how crowded they are, from 0 to 1.
 */
function avoidNeighbor(koi: Koi, neighbor: Point, course: Course, weight: number): number {
  const deltaX = neighbor.x - koi.center.x;
  const deltaY = neighbor.y - koi.center.y;
  const distance = Math.sqrt(deltaX * deltaX + deltaY * deltaY) + 1;
  if (distance >= SEPARATION.range) return 0;
  const forwardX = Math.cos(koi.heading);
  const forwardY = Math.sin(koi.heading);
  const ahead = (deltaX * forwardX + deltaY * forwardY) / distance;
  const toRight = (deltaY * forwardX - deltaX * forwardY) / distance;
  const crowding = 1 - distance / SEPARATION.range;
  const urgency = crowding * weight * Math.max(ahead + SEPARATION.rearAwareness, 0);
  const push = urgency * clamp(toRight * SEPARATION.sideSharpness, -1, 1) * SEPARATION.weight;
  course.direction.x += forwardY * push;
  course.direction.y -= forwardX * push;
  course.speed *= 1 - SEPARATION.braking * crowding * weight * ahead;
  return crowding;
}

function avoidNeighbors(scene: PondScene, school: Koi[], koi: Koi, course: Course): void {
  for (let index = 0; index < school.length; index++) {
    const other = school[index];
    if (other === koi) continue;
    const crowding = avoidNeighbor(koi, other.center, course, 1);
    // Two koi that cross anyway do so one well below the other.
    if (crowding < SEPARATION.layeringCrowding) continue;
    if (koi.depth > other.depth) koi.cruisingDepth = Math.max(koi.cruisingDepth, PASSING_DEPTH);
  }
  for (const duck of scene.ducks) avoidNeighbor(koi, duck, course, getDuckPresence(scene, duck));
}

export function planCruise(scene: PondScene, school: Koi[], koi: Koi): Course {
  const isStartled = koi.startledSeconds > 0;
  const { ring } = scene.layout;
  const isInRing =
    ring !== null && getDistance(ring, koi.center) < RING_EXIT.radiusFraction * ring.radius;
  const cruisingSpeed = isInRing ? RING_EXIT.speed : CRUISING_SPEEDS[scene.settings.mode];
  const strokeFactor = lerp(GLIDE_SPEED_FACTOR, PUSH_SPEED_FACTOR, koi.effort);
  const course = createCourse(
    getBearing(koi, koi.waypoint),
    isStartled ? STARTLED.speed : cruisingSpeed * strokeFactor,
    isStartled ? STARTLED.turnRadius : CRUISING_TURN_RADIUS,
  );
  avoidNeighbors(scene, school, koi, course);
  const probe = offsetPoint(koi, koi.heading, COVER_AVOIDANCE.lookAhead);
  repelFromCircles(course, probe, scene.obstacles.cover, COVER_AVOIDANCE.weight);
  avoidObstacles(scene, koi, scene.obstacles.underwater, course);
  return course;
}

function planArrival(koi: Koi, goal: Point, profile: typeof CHASE): Course {
  const distance = getDistance(koi, goal);
  const bearing = getBearing(koi, goal);
  const speed = lerp(
    profile.arrivalSpeed,
    profile.speed,
    smoothstep(0, profile.brakingDistance, distance),
  );
  return createCourse(bearing, speed, profile.turnRadius);
}

export function planChase(koi: Koi, pellet: Point): Course {
  return planArrival(koi, pellet, CHASE);
}

/** Comes close to a finger, or to a pellet that another koi will take. */
export function planVisit(scene: PondScene, school: Koi[], koi: Koi, goal: Point): Course {
  const course = planArrival(koi, goal, VISIT);
  repelFromPoint(course, koi, goal, MIN_VISIT_DISTANCE, VISIT_SEPARATION.weight);
  for (const other of school) {
    if (other !== koi)
      repelFromPoint(course, koi, other, VISIT_SEPARATION.range, VISIT_SEPARATION.weight);
  }
  avoidObstacles(scene, koi, scene.obstacles.underwater, course);
  return course;
}

/** The clockwise angle around `ring` from `koi` to the next koi, as a multiple of an even share. */
function getOrbitGapRatio(school: Koi[], koi: Koi, ring: SceneCircle): number {
  const angle = getBearing(ring, koi);
  let smallestGap = FULL_TURN;
  for (const other of school) {
    if (other === koi) continue;
    const gap = getAngleDifference(angle + Math.PI, getBearing(ring, other)) + Math.PI;
    smallestGap = Math.min(smallestGap, gap);
  }
  return (smallestGap * school.length) / FULL_TURN;
}

/** Circles the Breathe ring clockwise, evenly spaced, at a radius that follows the breath. */
export function planOrbit(scene: PondScene, school: Koi[], koi: Koi, ring: SceneCircle): Course {
  const lane = school.indexOf(koi) % 2;
  // A koi's body trails its head, so it starts outward early, or the ring would overtake it.
  const inhalation = Math.max(scene.breathLevel - scene.laggedBreathLevel, 0);
  const level = Math.min(scene.breathLevel + inhalation * INHALATION_LEAD, 1);
  const ringRadius = ring.radius * lerp(EXHALED_RING_FRACTION, 1, level);
  const radius =
    ringRadius + ORBIT_GAP + lane * ORBIT.laneWidth * (1 - LANE_NARROWING * scene.breathLevel);
  const distance = getDistance(ring, koi);
  const inwardAngle = Math.atan((distance - radius) / ORBIT.correctionDistance);
  // Steering lags by the turn that a circle needs, so the course leads by that much.
  const leadAngle = koi.speed / radius / 2;
  const { minSpacing, maxSpacing, base, perInwardAngle } = ORBIT_SPEED_FACTORS;
  const spacingFactor = clamp(getOrbitGapRatio(school, koi, ring), minSpacing, maxSpacing);
  const speed = ORBIT.speed * spacingFactor * (base + Math.abs(inwardAngle) * perInwardAngle);
  const tangent = getBearing(ring, koi) + Math.PI / 2;
  // A koi that swims against the circle turns around on the outside, away from the cue.
  const isOpposing = Math.cos(koi.heading - tangent) < ORBIT_ENTRY.maxAlignment;
  if (isOpposing && distance < radius + ORBIT_ENTRY.range) {
    return createCourse(getBearing(ring, koi), ORBIT_ENTRY.speed, ORBIT_ENTRY.turnRadius);
  }
  return createCourse(tangent + inwardAngle + leadAngle, speed, ORBIT.turnRadius);
}
