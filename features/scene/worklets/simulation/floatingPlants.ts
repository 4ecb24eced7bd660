'worklet';

import type { CollectibleId } from '../../types';
import type { Anchor, AnchorName } from '../layout/pondLayout';
import { getBearing, getDistance, type Point } from '../math';
import { SPRITE_FRAMES, type SpriteName } from '../sprites';
import { listRefractingRipples } from './ripples';
import type { FloatingPlant, PondScene, Ripple, Spring } from './types';

interface PlantSpec {
  sprite: SpriteName;
  anchorName: AnchorName;
  /** From the anchor, at anchor scale 1. */
  offset: Point;
  restRotation: number;
  diameter: number;
  collectibleId?: CollectibleId;
}

/** In drawing order. */
// prettier-ignore
export const LEAF_SPECS: PlantSpec[] = [
  { sprite: 'leafLarge', anchorName: 'lotusCluster', offset: { x: -22, y: -34 }, restRotation: 0.6, diameter: 108 },
  { sprite: 'leafMedium', anchorName: 'lotusCluster', offset: { x: 42, y: 32 }, restRotation: -0.5, diameter: 82 },
  { sprite: 'leafYoung', anchorName: 'lotusCluster', offset: { x: -24, y: 66 }, restRotation: 1.7, diameter: 64 },
  { sprite: 'leafSmall', anchorName: 'lotusCluster', offset: { x: 72, y: 96 }, restRotation: 3.2, diameter: 34 },
  { sprite: 'leafMedium', anchorName: 'lilyCluster', offset: { x: 0, y: -40 }, restRotation: 2.6, diameter: 82 },
  { sprite: 'leafYoung', anchorName: 'lilyCluster', offset: { x: -2, y: 64 }, restRotation: 4.2, diameter: 66 },
  { sprite: 'leafSmall', anchorName: 'lilyCluster', offset: { x: -58, y: 72 }, restRotation: 0.2, diameter: 30 },
  { sprite: 'leafMedium', anchorName: 'cornerCluster', offset: { x: 0, y: 6 }, restRotation: 1.2, diameter: 78 },
  { sprite: 'leafSmall', anchorName: 'cornerCluster', offset: { x: -34, y: -54 }, restRotation: 5, diameter: 38 },
];

// prettier-ignore
export const FLOWER_SPECS: PlantSpec[] = [
  { sprite: 'lotusBud', anchorName: 'lotusCluster', offset: { x: 46, y: -30 }, restRotation: 0.5, diameter: 24 },
  { sprite: 'pinkLotus', anchorName: 'lotusCluster', offset: { x: 6, y: 6 }, restRotation: 0, diameter: 76, collectibleId: 'pinkLotus' },
  { sprite: 'whiteWaterLily', anchorName: 'lilyCluster', offset: { x: -34, y: 14 }, restRotation: 0, diameter: 60, collectibleId: 'whiteWaterLily' },
];

const SPRING = { stiffness: 70, damping: 7 };
const SWAY_SPRING = { stiffness: 16, damping: 2.6 };
const IDLE_DRIFT = {
  distance: 2.2,
  angle: 0.045,
  rate: 0.45,
  rateFactorY: 0.8,
  rateFactorAngle: 0.7,
};
/** The velocities that a wobble of strength 1 adds. */
const WOBBLE = { sway: 34, twist: 1.5, dip: 1.1 };
/** Wobble strength per second while a full ripple passes under a plant. */
const RIPPLE_WOBBLE_RATE = 2.4;

function createSpring(): Spring {
  return { value: 0, velocity: 0 };
}

function stepSpring(spring: Spring, config: typeof SPRING, stepSeconds: number): void {
  const acceleration = -config.stiffness * spring.value - config.damping * spring.velocity;
  spring.velocity += acceleration * stepSeconds;
  spring.value += spring.velocity * stepSeconds;
}

/** In drawing order. */
export function listFloatingPlants(scene: PondScene): FloatingPlant[] {
  return scene.leaves.concat(scene.flowers);
}

export function getRestPosition(plant: FloatingPlant, anchor: Anchor): Point {
  const cosine = Math.cos(anchor.rotation) * anchor.scale;
  const sine = Math.sin(anchor.rotation) * anchor.scale;
  return {
    x: anchor.x + plant.offset.x * cosine - plant.offset.y * sine,
    y: anchor.y + plant.offset.x * sine + plant.offset.y * cosine,
  };
}

export function createFloatingPlant(spec: PlantSpec): FloatingPlant {
  return {
    collectibleId: null,
    ...spec,
    x: 0,
    y: 0,
    rotation: 0,
    scale: 1,
    radius: 0,
    swayX: createSpring(),
    swayY: createSpring(),
    twist: createSpring(),
    dip: createSpring(),
  };
}

/** Pushes `plant` away from `source`. A `strength` of 1 is a direct touch. */
export function wobblePlant(plant: FloatingPlant, source: Point, strength: number): void {
  const angle = getBearing(source, plant);
  plant.swayX.velocity += Math.cos(angle) * WOBBLE.sway * strength;
  plant.swayY.velocity += Math.sin(angle) * WOBBLE.sway * strength;
  plant.twist.velocity += (Math.cos(angle) < 0 ? -1 : 1) * WOBBLE.twist * strength;
  plant.dip.velocity += WOBBLE.dip * strength;
}

function applyRippleWobble(plant: FloatingPlant, ripples: Ripple[], stepSeconds: number): void {
  for (let index = 0; index < ripples.length; index++) {
    const ripple = ripples[index];
    if (Math.abs(ripple.y - plant.y) > ripple.radius + plant.radius) continue;
    const frontDistance = Math.abs(getDistance(ripple, plant) - ripple.radius);
    if (frontDistance > plant.radius) continue;
    const amplitude = ripple.strength * ripple.fade;
    wobblePlant(plant, ripple, amplitude * RIPPLE_WOBBLE_RATE * stepSeconds);
  }
}

function posePlant(scene: PondScene, plant: FloatingPlant): void {
  const anchor = scene.anchors[plant.anchorName];
  const rest = getRestPosition(plant, anchor);
  const frame = SPRITE_FRAMES[plant.sprite];
  const phase = scene.timeSeconds * IDLE_DRIFT.rate + plant.restRotation * 2;
  const driftAngle = Math.sin(phase * IDLE_DRIFT.rateFactorAngle) * IDLE_DRIFT.angle;
  plant.x = rest.x + plant.swayX.value + Math.sin(phase) * IDLE_DRIFT.distance;
  plant.y =
    rest.y + plant.swayY.value + Math.cos(phase * IDLE_DRIFT.rateFactorY) * IDLE_DRIFT.distance;
  plant.rotation = plant.restRotation + plant.twist.value + driftAngle;
  plant.radius = (plant.diameter / 2) * anchor.scale * (1 - plant.dip.value);
  plant.scale = (2 * plant.radius * frame.pixelsPerPoint) / frame.width;
}

export function stepFloatingPlants(scene: PondScene, stepSeconds: number): void {
  const ripples = listRefractingRipples(scene);
  for (const plant of listFloatingPlants(scene)) {
    applyRippleWobble(plant, ripples, stepSeconds);
    stepSpring(plant.swayX, SWAY_SPRING, stepSeconds);
    stepSpring(plant.swayY, SWAY_SPRING, stepSeconds);
    stepSpring(plant.twist, SPRING, stepSeconds);
    stepSpring(plant.dip, SPRING, stepSeconds);
    posePlant(scene, plant);
  }
}
