'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { flushSprites } from '../drawing/spriteBatch';
import type { SpriteBatch } from '../drawing/types';
import { lerp } from '../math';
import {
  LANDSCAPE_HEIGHT,
  LANTERN_FLAME_Y,
  LANTERN_WATERLINE_Y,
  LANTERN_X,
  locateSun,
  OPEN_WATER_Y,
} from './gardenLayout';
import {
  addSizedSprite,
  GARDEN_FRAMES,
  type GardenFrame,
  type GardenRenderer,
} from './gardenRenderer';

/** The broken column that a light casts on the water. `x` is in points, the rest in units. */
interface GlitterPath {
  x: number;
  topY: number;
  width: number;
  opacity: number;
  tint: number[];
}

const FLAME_COLOR = [1, 0.66, 0.26];
/** Widths are in landscape units. */
const LANTERN_GLOWS = [
  { width: 170, opacity: 0.3, tint: FLAME_COLOR },
  { width: 62, opacity: 0.6, tint: FLAME_COLOR },
  { width: 24, opacity: 1, tint: [1, 0.88, 0.55] },
];
const FLICKER = { depth: 0.06, slowRate: 1.3, fastRate: 3.1 };
const GLITTER = { rowCount: 13, topY: 244, swellRate: 0.9, phasePerRow: 2.4, drift: 0.22 };
/** How a row's width and opacity vary along its path and with the swell. */
const GLITTER_ROW = {
  topWidth: 0.6,
  bottomWidth: 1.2,
  topFadeProgress: 0.15,
  troughWidth: 0.5,
  troughOpacity: 0.4,
  swellRateFactor: 0.7,
};
const SKY_GLITTER = { width: 46, opacity: 0.6 };
/** The broad reflection of a low sun. */
const SHEEN = { width: 520, flattening: 0.17, opacity: 0.45 };
const LANTERN_GLITTER = { width: 26, opacity: 0.8, gap: 12 };

function addGlitterPath(
  batch: SpriteBatch,
  { layout, timeSeconds }: GardenFrame,
  path: GlitterPath,
): void {
  for (let row = 0; row < GLITTER.rowCount; row++) {
    const nearness = row / GLITTER.rowCount;
    const phase = timeSeconds * GLITTER.swellRate + row * GLITTER.phasePerRow;
    const swell = (Math.sin(phase * GLITTER_ROW.swellRateFactor + row * row) + 1) / 2;
    const width =
      path.width * layout.scale * lerp(GLITTER_ROW.topWidth, GLITTER_ROW.bottomWidth, nearness);
    addSizedSprite(batch, GARDEN_FRAMES.glint, {
      x: path.x + Math.sin(phase) * GLITTER.drift * width,
      y: layout.top + lerp(path.topY, LANDSCAPE_HEIGHT, nearness) * layout.scale,
      width: width * lerp(GLITTER_ROW.troughWidth, 1, swell),
      opacity:
        path.opacity *
        lerp(GLITTER_ROW.troughOpacity, 1, swell) *
        Math.sin(Math.PI * lerp(GLITTER_ROW.topFadeProgress, 1, nearness)),
      tint: path.tint,
    });
  }
}

function addLantern(batch: SpriteBatch, frame: GardenFrame): void {
  const { layout, lighting, timeSeconds } = frame;
  const flicker =
    Math.sin(timeSeconds * FLICKER.slowRate) * Math.sin(timeSeconds * FLICKER.fastRate);
  const brightness = lighting.lanternOpacity * (1 + FLICKER.depth * flicker);
  const x = layout.left + LANTERN_X * layout.scale;
  const y = layout.top + LANTERN_FLAME_Y * layout.scale;
  for (const { width, opacity, tint } of LANTERN_GLOWS) {
    addSizedSprite(batch, GARDEN_FRAMES.glow, {
      x,
      y,
      width: width * layout.scale,
      opacity: opacity * brightness,
      tint,
    });
  }
  addGlitterPath(batch, frame, {
    x,
    topY: LANTERN_WATERLINE_Y + LANTERN_GLITTER.gap,
    width: LANTERN_GLITTER.width,
    opacity: LANTERN_GLITTER.opacity * brightness,
    tint: FLAME_COLOR,
  });
}

function drawSheen(
  canvas: SkCanvas,
  { layout, lighting }: GardenFrame,
  renderer: GardenRenderer,
): void {
  addSizedSprite(renderer.batch, GARDEN_FRAMES.glow, {
    x: locateSun(layout, lighting.sunElevation).x,
    y: 0,
    width: SHEEN.width * layout.scale,
    opacity: SHEEN.opacity * lighting.sunOpacity * Math.min(1, 1 - lighting.sunElevation),
    tint: lighting.sunColor,
  });
  canvas.save();
  canvas.translate(0, layout.top + OPEN_WATER_Y * layout.scale);
  canvas.scale(1, SHEEN.flattening);
  flushSprites(canvas, renderer.batch, renderer.paints.glow);
  canvas.restore();
}

/** The lantern's flame, and the reflections of the lantern, the sun and the moon. */
export function drawGlows(canvas: SkCanvas, frame: GardenFrame, renderer: GardenRenderer): void {
  const { layout, lighting } = frame;
  const { batch, paints } = renderer;
  drawSheen(canvas, frame, renderer);
  const skyLights = [
    {
      x: locateSun(layout, lighting.sunElevation).x,
      opacity: lighting.sunOpacity,
      tint: lighting.sunColor,
    },
    { x: layout.moon.x, opacity: lighting.moonOpacity, tint: lighting.moonColor },
  ];
  for (const { x, opacity, tint } of skyLights) {
    addGlitterPath(batch, frame, {
      x,
      topY: GLITTER.topY,
      width: SKY_GLITTER.width,
      opacity: SKY_GLITTER.opacity * opacity,
      tint,
    });
  }
  addLantern(batch, frame);
  flushSprites(canvas, batch, paints.glow);
}
