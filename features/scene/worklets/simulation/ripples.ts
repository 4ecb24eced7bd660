'worklet';

import type { Point } from '../math';
import type { PondScene, Ripple } from './types';

export const RIPPLE_STRENGTHS = {
  touch: 1,
  pellet: 0.7,
  landing: 0.6,
  gulp: 0.35,
  duck: 0.28,
  leaf: 0.14,
};

/** The water shader has this many ripple uniforms. */
export const MAX_REFRACTING_RIPPLES = 4;
/** Half the width of the band of waves around a ripple's radius. */
export const RIPPLE_BAND_WIDTH = 30;
/** Radians per scene unit across the band. */
export const RIPPLE_WAVE_NUMBER = 0.3;

const MAX_RIPPLE_COUNT = 24;
const MIN_REFRACTING_STRENGTH = 0.5;
const BASE_LIFETIME_SECONDS = 1.5;
const LIFETIME_SECONDS_PER_STRENGTH = 1.5;
const RADIUS_PER_STRENGTH = 170;
/** A ripple starts this much faster than its average speed, and ends as much slower. */
const SLOWDOWN = 0.6;
const FADE_EXPONENT = 1.5;

export function addRipple(scene: PondScene, center: Point, strength: number): void {
  if (scene.ripples.length >= MAX_RIPPLE_COUNT) scene.ripples.shift();
  scene.ripples.push({ x: center.x, y: center.y, ageSeconds: 0, strength, radius: 0, fade: 1 });
}

/** The newest ripples that are strong enough to bend the image and rock the leaves. */
export function listRefractingRipples(scene: PondScene): Ripple[] {
  return scene.ripples
    .filter((ripple) => ripple.strength >= MIN_REFRACTING_STRENGTH)
    .slice(-MAX_REFRACTING_RIPPLES);
}

/** The slope of the water that `ripple` causes at `distance` from its center, from -1 to 1. */
export function getRippleSlope(ripple: Ripple, distance: number): number {
  const bandOffset = distance - ripple.radius;
  const envelope = 1 - Math.abs(bandOffset) / RIPPLE_BAND_WIDTH;
  if (envelope <= 0) return 0;
  const amplitude = ripple.strength * ripple.fade;
  return Math.sin(bandOffset * RIPPLE_WAVE_NUMBER) * envelope * amplitude;
}

export function stepRipples(scene: PondScene, stepSeconds: number): void {
  for (const ripple of scene.ripples) {
    ripple.ageSeconds += stepSeconds;
    const lifetimeSeconds = BASE_LIFETIME_SECONDS + LIFETIME_SECONDS_PER_STRENGTH * ripple.strength;
    const progress = Math.min(ripple.ageSeconds / lifetimeSeconds, 1);
    ripple.radius =
      RADIUS_PER_STRENGTH * ripple.strength * progress * (1 + SLOWDOWN * (1 - progress));
    ripple.fade = (1 - progress) ** FADE_EXPONENT;
  }
  scene.ripples = scene.ripples.filter((ripple) => ripple.fade > 0);
}
