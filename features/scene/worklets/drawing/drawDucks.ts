'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { lerp, offsetPoint, smoothstep } from '../math';
import {
  DUCK_SPEED,
  getDuckPresence,
  WAKE_SEGMENT_COUNT,
  WAKE_SEGMENT_LENGTH,
} from '../simulation/ducks';
import { getVisitorPresence } from '../simulation/presence';
import type { Duck, PondScene } from '../simulation/types';
import { SPRITE_FRAMES } from '../sprites';
import { addShadow, SHADOW_STYLES } from './shadows';
import { addSprite, type SpritePose } from './spriteBatch';
import { divideEvenly, drawSpriteMesh, getSpriteMesh } from './spriteMesh';
import type { PondRenderer, SpriteBatch } from './types';

const SPECIES = {
  duck: { head: 'duckHead', shadow: 'duckShadow', scale: 0.86, wakeOpacity: 0.42 },
  mandarinDuck: {
    head: 'mandarinDuckHead',
    shadow: 'mandarinDuckShadow',
    scale: 0.78,
    wakeOpacity: 0.62,
  },
} as const;
const NECK_OFFSET = 16;
const WADDLE = { rate: 4.2, angle: 0.045, headBob: 1.3 };
const DUCKLING = {
  scale: 0.78,
  waddleRate: 6.5,
  waddleAngle: 0.1,
  phaseStep: 2.1,
  minEffort: 0.25,
};
/** Half of the glow sprite, stretched: bright at the breast and fading toward the end. */
const WAKE_GRID = { columns: divideEvenly(0.5, 0.95, WAKE_SEGMENT_COUNT), rows: [0, 1] };
const WAKE = { start: 17, startSpread: 6, endSpread: 36, startWidth: 7, endWidth: 20 };
const WAKE_SPREAD_EXPONENT = 0.7;
const WAKE_MIN_SPEED = 2;

function getPaddleStroke(scene: PondScene, duck: Duck): number {
  return Math.sin(scene.timeSeconds * WADDLE.rate) * (duck.speed / DUCK_SPEED);
}

function poseDuck(scene: PondScene, duck: Duck): SpritePose {
  return {
    x: duck.x,
    y: duck.y,
    rotation: duck.heading + getPaddleStroke(scene, duck) * WADDLE.angle,
    scale: SPECIES[duck.species].scale,
    opacity: getDuckPresence(scene, duck),
  };
}

function poseDucklings(scene: PondScene): SpritePose[] {
  const opacity = getVisitorPresence(scene, 'duckFamily');
  return scene.ducklings.map(({ x, y, heading }, index) => {
    const waddle = Math.sin(scene.timeSeconds * DUCKLING.waddleRate + index * DUCKLING.phaseStep);
    const effort = lerp(DUCKLING.minEffort, 1, scene.ducks[0].speed / DUCK_SPEED);
    const rotation = heading + waddle * effort * DUCKLING.waddleAngle;
    return { x, y, rotation, scale: DUCKLING.scale, opacity };
  });
}

export function addDuckShadows(batch: SpriteBatch, scene: PondScene): void {
  for (const duck of scene.ducks) {
    const frame = SPRITE_FRAMES[SPECIES[duck.species].shadow];
    addShadow(batch, frame, poseDuck(scene, duck), SHADOW_STYLES.bed);
  }
  for (const pose of poseDucklings(scene)) {
    addShadow(batch, SPRITE_FRAMES.ducklingShadow, pose, SHADOW_STYLES.stems);
  }
}

export function addDucks(batch: SpriteBatch, scene: PondScene): void {
  for (const pose of poseDucklings(scene)) addSprite(batch, SPRITE_FRAMES.duckling, pose);
  for (const duck of scene.ducks) {
    const pose = poseDuck(scene, duck);
    const neckOffset = NECK_OFFSET + getPaddleStroke(scene, duck) * WADDLE.headBob;
    const neck = offsetPoint(pose, pose.rotation, neckOffset * pose.scale);
    const headPose = { ...pose, ...neck, rotation: duck.heading + duck.headAngle };
    addSprite(batch, SPRITE_FRAMES[duck.species], pose);
    addSprite(batch, SPRITE_FRAMES[SPECIES[duck.species].head], headPose);
  }
}

/** Lays the mesh along one arm of the V. `side` is -1 or 1. */
function drawWakeArm(
  canvas: SkCanvas,
  renderer: PondRenderer,
  duck: Duck,
  side: number,
  opacity: number,
): void {
  const mesh = getSpriteMesh(renderer, 'glow', WAKE_GRID);
  let { x, y } = offsetPoint(duck, duck.heading, WAKE.start);
  for (let column = 0; column <= WAKE_SEGMENT_COUNT; column++) {
    const angle = duck.wakeAngles[Math.min(column, WAKE_SEGMENT_COUNT - 1)];
    const forwardX = Math.cos(angle);
    const forwardY = Math.sin(angle);
    const fraction = column / WAKE_SEGMENT_COUNT;
    const spread = lerp(WAKE.startSpread, WAKE.endSpread, fraction ** WAKE_SPREAD_EXPONENT);
    const width = lerp(WAKE.startWidth, WAKE.endWidth, fraction);
    for (let row = 0; row < 2; row++) {
      const across = side * (spread + row * width);
      const position = mesh.positions[2 * column + row];
      position.x = x - forwardY * across;
      position.y = y + forwardX * across;
    }
    x -= forwardX * WAKE_SEGMENT_LENGTH;
    y -= forwardY * WAKE_SEGMENT_LENGTH;
  }
  drawSpriteMesh(canvas, renderer, mesh, renderer.paints.plainMesh, opacity);
}

export function drawWakes(canvas: SkCanvas, scene: PondScene, renderer: PondRenderer): void {
  // The red weight of the creatures' light approximates its brightness.
  const brightness = Math.min(scene.lighting.koiMatrix[0], 1) ** 2;
  for (const duck of scene.ducks) {
    const strength =
      smoothstep(WAKE_MIN_SPEED, DUCK_SPEED, duck.speed) * getDuckPresence(scene, duck);
    if (strength === 0) continue;
    const opacity = strength * brightness * SPECIES[duck.species].wakeOpacity;
    drawWakeArm(canvas, renderer, duck, -1, opacity);
    drawWakeArm(canvas, renderer, duck, 1, opacity);
  }
}
