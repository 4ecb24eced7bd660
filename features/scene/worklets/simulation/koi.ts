'worklet';

import type { CollectibleId } from '../../types';
import {
  approachTarget,
  findNearest,
  FULL_TURN,
  getBearing,
  getDistance,
  offsetPoint,
  type Point,
} from '../math';
import { getRandomBetween, type RandomState } from '../random';
import { SPRITE_FRAMES, type SpriteName } from '../sprites';
import { planChase, planCruise, planOrbit, planVisit } from './koiCourse';
import { getPresence } from './presence';
import { createSwimmer, dragSegments, followCourse, renewWaypoint, type Course } from './steering';
import type { Koi, Pellet, PondScene } from './types';

interface KoiVariety {
  sprite: SpriteName;
  scale: number;
  maxDepth: number;
  collectibleId: CollectibleId | null;
}

export const SPINE_SEGMENT_COUNT = 14;

const VARIETIES: KoiVariety[] = [
  { sprite: 'koiKohaku', scale: 0.92, maxDepth: 0.3, collectibleId: null },
  { sprite: 'koiSanke', scale: 0.78, maxDepth: 0.7, collectibleId: null },
  { sprite: 'koiShowa', scale: 0.7, maxDepth: 1, collectibleId: null },
  { sprite: 'koiOrange', scale: 0.62, maxDepth: 0.4, collectibleId: null },
  { sprite: 'koiGolden', scale: 0.8, maxDepth: 0.3, collectibleId: 'goldenKoi' },
  { sprite: 'koiButterfly', scale: 0.82, maxDepth: 0.35, collectibleId: 'butterflyKoi' },
];

const MAX_JOINT_ANGLE = 0.2;
export const CENTER_LENGTH_FRACTION = 0.33;
const STROKE_CYCLE_SECONDS = 5.5;
const EFFORT_RESPONSE_RATE = 2.5;
/** Above this speed a koi pushes without gliding. */
const MAX_GLIDE_SPEED = 60;
const WAVE_RATE = { resting: 1.3, perSpeed: 0.055, perEffort: 0.9 };
const DEPTH_RESPONSE_RATE = { cruising: 0.5, rising: 1.4 };
/** Favors shallow water, where the colors show. */
const DEPTH_EXPONENT = 2;
const VISITING_DEPTH_FRACTION = 0.3;
const STARTLE = { range: 130, seconds: 0.7, escapeDistance: 220, depth: 0.7 };
const FINGER_REST_SECONDS = 0.9;

/** Every position is the origin until `stageKoi` sets it. */
export function createKoiSchool(random: RandomState): Koi[] {
  return VARIETIES.map((variety) => {
    const frame = SPRITE_FRAMES[variety.sprite];

    return {
      ...createSwimmer({ x: 0, y: 0 }, 0),
      ...variety,
      shadowSprite: variety.sprite === 'koiButterfly' ? 'koiButterflyShadow' : 'koiShadow',
      length: (frame.width / frame.pixelsPerPoint) * variety.scale,
      center: { x: 0, y: 0 },
      segmentAngles: new Array<number>(SPINE_SEGMENT_COUNT).fill(0),
      wavePhase: 0,
      effort: 0,
      strokePhase: getRandomBetween(random, 0, FULL_TURN),
      depth: 0,
      cruisingDepth: 0,
      startledSeconds: 0,
    };
  });
}

export function listPresentKoi(scene: PondScene): Koi[] {
  return scene.koi.filter((koi) => getPresence(scene, koi.collectibleId) > 0);
}

export function startleKoi(scene: PondScene, splash: Point): void {
  for (const koi of scene.koi) {
    if (getDistance(koi, splash) > STARTLE.range) continue;
    koi.startledSeconds = STARTLE.seconds;
    koi.cruisingDepth = STARTLE.depth;
    koi.waypoint = offsetPoint(koi, getBearing(splash, koi), STARTLE.escapeDistance);
    koi.waypointSeconds = 2 * STARTLE.seconds;
  }
}

/** Assigns each pellet, oldest first, to the nearest koi that has none. */
function assignPellets(school: Koi[], pellets: Pellet[]): Map<Koi, Pellet> {
  const assignments = new Map<Koi, Pellet>();
  for (const pellet of pellets.slice(0, school.length)) {
    const idleKoi = school.filter((koi) => !assignments.has(koi));
    const nearestKoi = findNearest(idleKoi, pellet);
    if (nearestKoi) assignments.set(nearestKoi, pellet);
  }
  return assignments;
}

function findAttraction(scene: PondScene, koi: Koi): Point | null {
  if (koi.startledSeconds > 0) return null;
  if (scene.finger && scene.finger.restSeconds > FINGER_REST_SECONDS) return scene.finger;
  return findNearest(scene.pellets, koi);
}

function moveKoi(scene: PondScene, koi: Koi, course: Course, stepSeconds: number): void {
  followCourse(scene, koi, course, stepSeconds);
  const segmentsTraveled = (koi.speed * stepSeconds * SPINE_SEGMENT_COUNT) / koi.length;
  dragSegments(koi.segmentAngles, koi.heading, segmentsTraveled, MAX_JOINT_ANGLE);
  koi.center = offsetPoint(koi, koi.segmentAngles[2], -koi.length * CENTER_LENGTH_FRACTION);

  // Smaller koi beat faster, which also keeps their strokes out of phase.
  koi.strokePhase += (FULL_TURN * stepSeconds) / (STROKE_CYCLE_SECONDS * koi.scale);
  const isPushing = course.speed > MAX_GLIDE_SPEED || Math.sin(koi.strokePhase) > 0;
  koi.effort = approachTarget(koi.effort, isPushing ? 1 : 0, EFFORT_RESPONSE_RATE, stepSeconds);
  const waveRate =
    WAVE_RATE.resting + WAVE_RATE.perSpeed * koi.speed + WAVE_RATE.perEffort * koi.effort;
  koi.wavePhase += (waveRate * stepSeconds) / Math.sqrt(koi.scale);
  koi.startledSeconds = Math.max(koi.startledSeconds - stepSeconds, 0);
}

function stepCruise(scene: PondScene, school: Koi[], koi: Koi, stepSeconds: number): void {
  if (renewWaypoint(scene, koi, scene.obstacles.overhead, stepSeconds)) {
    koi.cruisingDepth = getRandomBetween(scene.random, 0, 1) ** DEPTH_EXPONENT;
  }
  const depth = koi.cruisingDepth * koi.maxDepth;
  koi.depth = approachTarget(koi.depth, depth, DEPTH_RESPONSE_RATE.cruising, stepSeconds);
  const { ring } = scene.layout;
  const minRingDistance = ring ? Math.min(getDistance(ring, koi), ring.radius) : 0;
  moveKoi(scene, koi, planCruise(scene, school, koi), stepSeconds);
  // A U-turn beside the ring would cut through the digits, so the head slides along it.
  if (ring && getDistance(ring, koi) < minRingDistance) {
    Object.assign(koi, offsetPoint(ring, getBearing(ring, koi), minRingDistance));
  }
}

export function stepKoi(scene: PondScene, stepSeconds: number): void {
  const school = listPresentKoi(scene);
  const assignments = assignPellets(school, scene.pellets);
  const orbitRing = scene.settings.mode === 'breathe' ? scene.layout.ring : null;

  for (const koi of school) {
    const pellet = assignments.get(koi);
    const attraction = findAttraction(scene, koi);
    let course: Course;
    if (pellet) course = planChase(koi, pellet);
    else if (orbitRing) course = planOrbit(scene, school, koi, orbitRing);
    else if (attraction) course = planVisit(scene, school, koi, attraction);
    else {
      stepCruise(scene, school, koi, stepSeconds);
      continue;
    }
    const depth = pellet ? 0 : koi.maxDepth * VISITING_DEPTH_FRACTION;
    koi.depth = approachTarget(koi.depth, depth, DEPTH_RESPONSE_RATE.rising, stepSeconds);
    // An interrupted koi picks a new waypoint afterward, which disperses the school.
    koi.waypointSeconds = 0;
    moveKoi(scene, koi, course, stepSeconds);
  }
}
