'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { addSprite, flushSprites } from '../drawing/spriteBatch';
import type { SpriteBatch } from '../drawing/types';
import { FULL_TURN, lerp } from '../math';
import { getRandomBetween } from '../random';
import { locateSun } from './gardenLayout';
import {
  addSizedSprite,
  GARDEN_FRAMES,
  type GardenFrame,
  type GardenRenderer,
} from './gardenRenderer';

/** The position is a fraction of the sky. */
interface Star {
  x: number;
  y: number;
  brightness: number;
  phase: number;
}

function createStars(count: number, seed: number): Star[] {
  const random = { seed };
  return Array.from({ length: count }, (_, index) => ({
    x: (index + getRandomBetween(random, 0, 1)) / count,
    y: getRandomBetween(random, 0.02, 0.95),
    brightness: getRandomBetween(random, 0, 1) ** 2,
    phase: getRandomBetween(random, 0, FULL_TURN),
  }));
}

const STARS = createStars(70, 9_173);
const STAR = {
  minWidth: 3,
  maxWidth: 6.5,
  twinkleRate: 0.7,
  twinkleDepth: 0.25,
  horizonFade: 0.75,
};
/** `y` is a fraction of the sky, `offset` a fraction of the path, and `speed` in units a second. */
const CLOUDS = [
  { y: 0.46, offset: 0.36, speed: 1.6, scale: 1.15, opacity: 0.7 },
  { y: 0.7, offset: 0.68, speed: 1, scale: 0.9, opacity: 0.75 },
  { y: 0.24, offset: 0.8, speed: 2.2, scale: 0.75, opacity: 0.5 },
];
/** In landscape units. A cloud wraps around this far outside the window. */
const CLOUD_MARGIN = 180;
/** Widths are multiples of the disc's diameter. */
const SUN_HALOS = [
  { width: 8, opacity: 0.45 },
  { width: 2.6, opacity: 0.6 },
];
const MOON_HALO = { width: 5.5, opacity: 0.3, tint: [0.6, 0.72, 1] };

function drawSkyGradient(canvas: SkCanvas, frame: GardenFrame, renderer: GardenRenderer): void {
  const { layout, lighting } = frame;
  const { Skia, TileMode } = renderer.skia;
  const colors = [lighting.zenithColor, lighting.midSkyColor, lighting.horizonColor];
  const gradient = Skia.Shader.MakeLinearGradient(
    { x: 0, y: 0 },
    { x: 0, y: layout.skyHeight },
    colors.map((color) => new Float32Array([...color, 1])),
    null,
    TileMode.Clamp,
  );
  renderer.paints.sky.setShader(gradient);
  canvas.drawPaint(renderer.paints.sky);
  gradient.dispose();
}

function addStars(batch: SpriteBatch, { layout, lighting, timeSeconds }: GardenFrame): void {
  if (lighting.starOpacity === 0) return;
  for (const star of STARS) {
    const twinkle = 1 + STAR.twinkleDepth * Math.sin(timeSeconds * STAR.twinkleRate + star.phase);
    addSizedSprite(batch, GARDEN_FRAMES.glow, {
      x: star.x * layout.width,
      y: star.y * layout.skyHeight,
      width: lerp(STAR.minWidth, STAR.maxWidth, star.brightness),
      opacity: lighting.starOpacity * twinkle * (1 - STAR.horizonFade * star.y),
    });
  }
}

function addSun(batch: SpriteBatch, { layout, lighting }: GardenFrame): void {
  const { x, y, radius } = locateSun(layout, lighting.sunElevation);
  const { sunColor: tint, sunOpacity } = lighting;
  for (const halo of SUN_HALOS) {
    const width = 2 * radius * halo.width;
    addSizedSprite(batch, GARDEN_FRAMES.glow, {
      x,
      y,
      width,
      opacity: sunOpacity * halo.opacity,
      tint,
    });
  }
  addSizedSprite(batch, GARDEN_FRAMES.sun, { x, y, width: 2 * radius, opacity: sunOpacity });
}

function addMoon(batch: SpriteBatch, { layout, lighting }: GardenFrame): void {
  const { x, y, radius } = layout.moon;
  const { moonColor, moonOpacity } = lighting;
  addSizedSprite(batch, GARDEN_FRAMES.glow, {
    x,
    y,
    width: 2 * radius * MOON_HALO.width,
    opacity: moonOpacity * MOON_HALO.opacity,
    tint: MOON_HALO.tint.map((channel, index) => channel * moonColor[index]),
  });
  addSizedSprite(batch, GARDEN_FRAMES.moon, {
    x,
    y,
    width: 2 * radius,
    opacity: moonOpacity,
    tint: moonColor,
  });
}

function addClouds(batch: SpriteBatch, { layout, timeSeconds }: GardenFrame): void {
  const margin = CLOUD_MARGIN * layout.scale;
  const pathLength = layout.width + 2 * margin;
  for (const cloud of CLOUDS) {
    const distance = cloud.offset * pathLength + timeSeconds * cloud.speed * layout.scale;
    addSprite(batch, GARDEN_FRAMES.cloud, {
      x: (distance % pathLength) - margin,
      y: cloud.y * layout.skyHeight,
      rotation: 0,
      scale: cloud.scale * layout.scale,
      opacity: cloud.opacity,
    });
  }
}

export function drawSky(canvas: SkCanvas, frame: GardenFrame, renderer: GardenRenderer): void {
  const { batch, paints } = renderer;
  drawSkyGradient(canvas, frame, renderer);
  addStars(batch, frame);
  flushSprites(canvas, batch, paints.plain);
  addClouds(batch, frame);
  flushSprites(canvas, batch, paints.distance);
  addSun(batch, frame);
  addMoon(batch, frame);
  flushSprites(canvas, batch, paints.plain);
}
