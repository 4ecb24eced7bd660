'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { getDistance, lerp, smoothstep, type Point } from '../math';
import { getRandomInRange } from '../random';
import { getPresence } from '../simulation/presence';
import { getRippleSlope, listRefractingRipples } from '../simulation/ripples';
import type { PondScene } from '../simulation/types';
import { SPRITE_FRAMES } from '../sprites';
import { addSprite } from './spriteBatch';
import { divideEvenly, drawSpriteMesh, getSpriteMesh } from './spriteMesh';
import type { PondRenderer, SpriteBatch } from './types';

/** A firefly or a glint. Its position is a fraction of the window, and its motion a function of time. */
interface LightPoint extends Point {
  phase: number;
  rate: number;
}

interface GlowStyle {
  scale: number;
  opacity: number;
  tint: number[];
}

/** Positions are fractions of the window. */
const LIGHT_POINT_RANGES = {
  x: { min: 0.06, max: 0.94 },
  y: { min: 0.1, max: 0.85 },
  phase: { min: 0, max: 100 },
  rate: { min: 0.7, max: 1.3 },
};
/** Not a simple ratio, so that a path does not visibly repeat. */
const VERTICAL_WANDER_FACTOR = 1.37;

function createLightPoints(count: number, seed: number): LightPoint[] {
  const random = { seed };
  return Array.from({ length: count }, (_, index) => ({
    x: getRandomInRange(random, LIGHT_POINT_RANGES.x),
    y: lerp(LIGHT_POINT_RANGES.y.min, LIGHT_POINT_RANGES.y.max, (index + 0.5) / count),
    phase: getRandomInRange(random, LIGHT_POINT_RANGES.phase),
    rate: getRandomInRange(random, LIGHT_POINT_RANGES.rate),
  }));
}

const FIREFLIES = createLightPoints(11, 20_240);
const FIREFLY = { wanderRate: 0.17, wanderDistance: 46, blinkRate: 0.9 };
/** The values of the blink's sine between which a firefly brightens. */
const BLINK_FADE = { start: -0.6, end: 0.7 };
/** The distances from the ring's center, in radii, between which a firefly becomes visible. */
const RING_FADE = { start: 0.8, end: 1.1 };
const GLINTS = createLightPoints(9, 7_351);
const GLINT = { twinkleRate: 0.8, threshold: 0.82, wanderRate: 0.05, wanderDistance: 60 };
const GLOW_STYLES = {
  fireflyHalo: { scale: 0.62, opacity: 0.55, tint: [0.8, 0.95, 0.3] },
  fireflyCore: { scale: 0.13, opacity: 1, tint: [1, 1, 0.75] },
  glint: { scale: 0.15, opacity: 0.9, tint: [1, 1, 0.92] },
  moonHalo: { scale: 4, opacity: 0.3, tint: [0.55, 0.68, 1] },
  lily: { scale: 1.7, opacity: 0.5, tint: [1, 1, 0.92] },
};
/** Its position is a fraction of the window. */
const SUN = { x: 0.5, y: 0.17, scale: 7.2, opacity: 0.7 };
const MOON_GRID = { columns: [0, 1], rows: divideEvenly(0, 1, 12) };
const MOON = { opacity: 0.76, swellRate: 1.1, swellPerRow: 0.7, swell: 1.4, rippleShift: 12 };

function addGlow(batch: SpriteBatch, center: Point, style: GlowStyle, brightness: number): void {
  const { scale, tint } = style;
  const opacity = style.opacity * brightness;
  addSprite(batch, SPRITE_FRAMES.glow, {
    x: center.x,
    y: center.y,
    rotation: 0,
    scale,
    opacity,
    tint,
  });
}

function dimGlow({ scale, opacity, tint }: GlowStyle, brightness: number): GlowStyle {
  return { scale, opacity, tint: tint.map((channel) => channel * brightness) };
}

function locateLightPoint(
  scene: PondScene,
  light: LightPoint,
  motion: { wanderRate: number; wanderDistance: number },
): Point {
  const phase = scene.timeSeconds * motion.wanderRate * light.rate + light.phase;
  return {
    x: light.x * scene.layout.width + Math.sin(phase) * motion.wanderDistance,
    y:
      light.y * scene.layout.height +
      Math.sin(phase * VERTICAL_WANDER_FACTOR) * motion.wanderDistance,
  };
}

/** The low sun's glow, glints by day, and the moon's halo by night. */
export function addReflections(batch: SpriteBatch, scene: PondScene): void {
  const { glintOpacity, moonOpacity, sunColor } = scene.lighting;
  if (sunColor[0] > 0) {
    const center = { x: scene.layout.width * SUN.x, y: scene.layout.height * SUN.y };
    addGlow(batch, center, { scale: SUN.scale, opacity: 1, tint: sunColor }, SUN.opacity);
  }
  addGlow(batch, scene.anchors.moon, GLOW_STYLES.moonHalo, moonOpacity);
  if (glintOpacity === 0) return;
  for (const glint of GLINTS) {
    const twinkle = Math.sin(scene.timeSeconds * GLINT.twinkleRate * glint.rate + glint.phase);
    if (twinkle <= GLINT.threshold) continue;
    const brightness = smoothstep(GLINT.threshold, 1, twinkle) * glintOpacity;
    addGlow(batch, locateLightPoint(scene, glint, GLINT), GLOW_STYLES.glint, brightness);
  }
}

/** Each row of the reflection slides with the swell and with passing ripples. */
export function drawMoon(canvas: SkCanvas, scene: PondScene, renderer: PondRenderer): void {
  if (scene.lighting.moonOpacity === 0) return;
  const { moon } = scene.anchors;
  const { rows } = MOON_GRID;
  const size = (SPRITE_FRAMES.moon.width / SPRITE_FRAMES.moon.pixelsPerPoint) * moon.scale;
  const mesh = getSpriteMesh(renderer, 'moon', MOON_GRID);
  const ripples = listRefractingRipples(scene);
  rows.forEach((row, index) => {
    const center = { x: moon.x, y: moon.y + (row - 0.5) * size };
    let shift =
      Math.sin(scene.timeSeconds * MOON.swellRate + index * MOON.swellPerRow) * MOON.swell;
    for (const ripple of ripples) {
      shift += getRippleSlope(ripple, getDistance(ripple, center)) * MOON.rippleShift;
    }
    mesh.positions[index] = { x: center.x + shift - size / 2, y: center.y };
    mesh.positions[rows.length + index] = { x: center.x + shift + size / 2, y: center.y };
  });
  const opacity = MOON.opacity * scene.lighting.moonOpacity;
  drawSpriteMesh(canvas, renderer, mesh, renderer.paints.plainMesh, opacity);
}

/** Fireflies and the glow of the white water lily. */
export function addNightLights(batch: SpriteBatch, scene: PondScene): void {
  const { fireflyOpacity, moonOpacity, nightLightBrightness } = scene.lighting;
  if (fireflyOpacity === 0) return;
  const [lily, halo, core] = [
    GLOW_STYLES.lily,
    GLOW_STYLES.fireflyHalo,
    GLOW_STYLES.fireflyCore,
  ].map((style) => dimGlow(style, nightLightBrightness));
  for (const flower of scene.flowers) {
    if (flower.collectibleId !== 'whiteWaterLily') continue;
    addGlow(batch, flower, lily, moonOpacity * getPresence(scene, 'whiteWaterLily'));
  }
  const { ring } = scene.layout;
  for (const firefly of FIREFLIES) {
    const position = locateLightPoint(scene, firefly, FIREFLY);
    const blink = Math.sin(scene.timeSeconds * FIREFLY.blinkRate * firefly.rate + firefly.phase);
    const ringFade = ring
      ? smoothstep(RING_FADE.start, RING_FADE.end, getDistance(ring, position) / ring.radius)
      : 1;
    const brightness =
      smoothstep(BLINK_FADE.start, BLINK_FADE.end, blink) * fireflyOpacity * ringFade;
    addGlow(batch, position, halo, brightness);
    addGlow(batch, position, core, brightness);
  }
}
