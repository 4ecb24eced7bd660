'worklet';

import { clamp, lerp, smoothstep, type Point } from '../math';
import { getFallenLeafPresence, LEAF_FALL_SECONDS } from '../simulation/fallenLeaves';
import { PELLET_FALL_SECONDS, STILL_PELLET_SECONDS } from '../simulation/pellets';
import type { FallenLeaf, Pellet, PondScene } from '../simulation/types';
import { SPRITE_FRAMES } from '../sprites';
import { addSprite } from './spriteBatch';
import type { SpriteBatch } from './types';

/** The radius of the line in the ring sprite. */
const RING_SPRITE_RADIUS = 60;
/** The radius and opacity of each ring of a ripple, relative to its front. */
const RINGS = [
  { radius: 1, opacity: 0.7 },
  { radius: 0.66, opacity: 0.5 },
];
const RING_FADE_IN_SECONDS = 0.12;
/** Beyond this radius the scaled sprite would blur, and the shader's highlight takes over. */
const RING_FADE_OUT_RADIUS = { start: 60, end: 110 };
const PELLET = { scale: 1.15, fallScale: 2.6, fallHeight: 36, bobRate: 5, bobScale: 0.06 };
/** A falling pellet is opaque below this fraction of its height. */
const PELLET_OPAQUE_HEIGHT = 0.8;
const STILL_PELLET = { fadeSeconds: 0.7, ringRadii: [13, 24], ringOpacity: 0.7 };
const FALLEN_LEAF = { fadeSeconds: 4, fallScale: 1.35, flutterRate: 3.4, flutterDistance: 9 };
const FALLEN_LEAF_SPRITES = { maple: 'mapleLeaf', cherryBlossom: 'cherryPetal' } as const;

function addRing(batch: SpriteBatch, center: Point, radius: number, opacity: number): void {
  const scale = radius / RING_SPRITE_RADIUS;
  const { x, y } = center;
  addSprite(batch, SPRITE_FRAMES.rippleRing, { x, y, rotation: 0, scale, opacity });
}

export function addRippleRings(batch: SpriteBatch, scene: PondScene): void {
  for (const ripple of scene.ripples) {
    const frontRadius = ripple.radius;
    const fadeIn = Math.min(ripple.ageSeconds / RING_FADE_IN_SECONDS, 1);
    const opacity = ripple.fade * fadeIn * Math.sqrt(ripple.strength);
    for (const ring of RINGS) {
      const radius = frontRadius * ring.radius;
      const fadeOut = smoothstep(RING_FADE_OUT_RADIUS.end, RING_FADE_OUT_RADIUS.start, radius);
      addRing(batch, ripple, radius, opacity * ring.opacity * fadeOut);
    }
  }
}

function addStillPellet(batch: SpriteBatch, pellet: Pellet): void {
  const edgeSeconds = Math.min(pellet.ageSeconds, STILL_PELLET_SECONDS - pellet.ageSeconds);
  const opacity = clamp(edgeSeconds / STILL_PELLET.fadeSeconds, 0, 1);
  for (const radius of STILL_PELLET.ringRadii) {
    addRing(batch, pellet, radius, opacity * STILL_PELLET.ringOpacity);
  }
  const { x, y } = pellet;
  addSprite(batch, SPRITE_FRAMES.pellet, { x, y, rotation: 0, scale: PELLET.scale, opacity });
}

function addFloatingPellet(batch: SpriteBatch, pellet: Pellet): void {
  const height = 1 - Math.min(pellet.ageSeconds / PELLET_FALL_SECONDS, 1) ** 2;
  const bob = Math.sin(pellet.ageSeconds * PELLET.bobRate) * PELLET.bobScale;
  addSprite(batch, SPRITE_FRAMES.pellet, {
    x: pellet.x,
    y: pellet.y + height * PELLET.fallHeight,
    rotation: 0,
    scale: lerp(PELLET.scale + bob, PELLET.fallScale, height),
    opacity: smoothstep(1, PELLET_OPAQUE_HEIGHT, height),
  });
}

export function addPellets(batch: SpriteBatch, scene: PondScene): void {
  const addPelletSprites = scene.settings.isMotionReduced ? addStillPellet : addFloatingPellet;
  for (const pellet of scene.pellets) addPelletSprites(batch, pellet);
}

function addFallenLeaf(batch: SpriteBatch, scene: PondScene, leaf: FallenLeaf): void {
  const frame = SPRITE_FRAMES[FALLEN_LEAF_SPRITES[leaf.source]];
  const height = smoothstep(LEAF_FALL_SECONDS, 0, leaf.ageSeconds);
  const fadeOut = (leaf.lifetimeSeconds - leaf.ageSeconds) / FALLEN_LEAF.fadeSeconds;
  const flutter = Math.sin(leaf.ageSeconds * FALLEN_LEAF.flutterRate) * height;
  const pose = {
    x: leaf.x + flutter * FALLEN_LEAF.flutterDistance,
    y: leaf.y,
    rotation: leaf.rotation,
    scale: lerp(1, FALLEN_LEAF.fallScale, height),
    opacity: Math.min(leaf.ageSeconds, fadeOut, 1) * getFallenLeafPresence(scene, leaf),
  };
  addSprite(batch, frame, pose);
}

/** Adds the leaves and petals that are still in the air, or those that float. */
export function addFallenLeaves(batch: SpriteBatch, scene: PondScene, isAirborne: boolean): void {
  for (const leaf of scene.fallenLeaves) {
    const isFalling = leaf.ageSeconds < LEAF_FALL_SECONDS;
    if (isFalling === isAirborne) addFallenLeaf(batch, scene, leaf);
  }
}
