'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { drawGlows } from './drawGlows';
import { drawSky } from './drawSky';
import { computeFallingLeaves } from './fallingLeaves';
import { LANDSCAPE_HEIGHT } from './gardenLayout';
import {
  addSizedSprite,
  GARDEN_FRAMES,
  type GardenFrame,
  type GardenRenderer,
} from './gardenRenderer';
import { setColorMatrix } from '../drawing/renderer';
import { addSprite, flushSprites } from '../drawing/spriteBatch';
import type { SpriteBatch } from '../drawing/types';

/** A slow gust with a faster tremor on top of it. Rates are radians a second. */
const WIND = { gustRate: 0.55, tremorRate: 1.37, tremorShare: 0.3 };
/**
 * Plants that pivot about a corner of the window. `x` and `y` are fractions of the window, the
 * offsets are landscape units, and `sway` is the largest rotation in radians.
 */
const CORNER_PLANTS = [
  { name: 'cattails', x: 0, y: 1, offsetX: 14, offsetY: 16, scale: 0.8, sway: 0.03, phase: 0.6 },
  { name: 'waterIris', x: 0, y: 1, offsetX: 52, offsetY: 14, scale: 0.6, sway: 0.025, phase: 1.4 },
  {
    name: 'waterIris',
    x: 1,
    y: 1,
    offsetX: -30,
    offsetY: 12,
    scale: 0.76,
    sway: 0.025,
    phase: 2.6,
  },
  { name: 'leftBough', x: 0, y: 0, offsetX: 0, offsetY: 0, scale: 1, sway: 0.02, phase: 0 },
  { name: 'rightBough', x: 1, y: 0, offsetX: 0, offsetY: 0, scale: 1, sway: 0.026, phase: 2.2 },
] as const;
const LANDING_RING = { maxWidth: 64, opacity: 0.7 };

function drawLandscape(canvas: SkCanvas, { layout }: GardenFrame, renderer: GardenRenderer): void {
  const { batch, paints } = renderer;
  const { width, top, scale } = layout;
  const pose = { x: width / 2, y: top + LANDSCAPE_HEIGHT * scale, rotation: 0, scale, opacity: 1 };
  addSprite(batch, GARDEN_FRAMES.mountains, pose);
  flushSprites(canvas, batch, paints.distance);
  addSprite(batch, GARDEN_FRAMES.landscape, pose);
  flushSprites(canvas, batch, paints.land);
}

function drawFallingLeaves(canvas: SkCanvas, frame: GardenFrame, renderer: GardenRenderer): void {
  const { batch, paints } = renderer;
  const { scale } = frame.layout;
  for (const leaf of computeFallingLeaves(frame.layout, frame.timeSeconds)) {
    const { rotation, opacity, floatProgress } = leaf;
    if (floatProgress > 0) {
      addSizedSprite(batch, GARDEN_FRAMES.rippleRing, {
        x: 0,
        y: 0,
        width: LANDING_RING.maxWidth * scale * Math.sqrt(floatProgress),
        opacity: LANDING_RING.opacity * (1 - floatProgress) ** 2,
      });
    }
    const leafFrame = leaf.isRed ? GARDEN_FRAMES.redLeaf : GARDEN_FRAMES.orangeLeaf;
    addSprite(batch, leafFrame, { x: 0, y: 0, rotation, scale, opacity });
    // A sprite's transform cannot scale one axis, so the canvas applies the tilt.
    canvas.save();
    canvas.translate(leaf.x, leaf.y);
    canvas.scale(1, leaf.tilt);
    flushSprites(canvas, batch, paints.land);
    canvas.restore();
  }
}

function addCornerPlants(batch: SpriteBatch, { layout, timeSeconds }: GardenFrame): void {
  for (const plant of CORNER_PLANTS) {
    const gust = Math.sin(timeSeconds * WIND.gustRate - plant.phase);
    const tremor = Math.sin(timeSeconds * WIND.tremorRate + plant.phase);
    addSprite(batch, GARDEN_FRAMES[plant.name], {
      x: plant.x * layout.width + plant.offsetX * layout.canopyScale,
      y: plant.y * layout.height + plant.offsetY * layout.canopyScale,
      rotation: plant.sway * (gust + (tremor - gust) * WIND.tremorShare),
      scale: plant.scale * layout.canopyScale,
      opacity: 1,
    });
  }
}

/** Draws one frame in points. The live garden, the Stats banner and the tests all use it. */
export function drawGarden(canvas: SkCanvas, frame: GardenFrame, renderer: GardenRenderer): void {
  const { skia, batch, paints } = renderer;
  setColorMatrix(skia, paints.distance, frame.lighting.distanceMatrix);
  setColorMatrix(skia, paints.land, frame.lighting.landMatrix);
  drawSky(canvas, frame, renderer);
  drawLandscape(canvas, frame, renderer);
  drawGlows(canvas, frame, renderer);
  drawFallingLeaves(canvas, frame, renderer);
  addCornerPlants(batch, frame);
  flushSprites(canvas, batch, paints.land);
}
