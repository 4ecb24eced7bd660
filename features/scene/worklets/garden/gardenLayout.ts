'worklet';

import type { SceneCircle } from '../../types';
import { lerp } from '../math';

/** The painting's own coordinate system. The art scripts paint in it and the canvas scales it. */
export const LANDSCAPE_WIDTH = 900;
export const LANDSCAPE_HEIGHT = 300;
export const HORIZON_Y = 196;
/** Below this line the middle of the painting is all water. */
export const OPEN_WATER_Y = 266;
export const LANTERN_X = 296;
export const LANTERN_FLAME_Y = 197;
export const LANTERN_WATERLINE_Y = 236;

/** The central span that holds the lantern, the bridge and the pine. */
const MIN_VISIBLE_WIDTH = 500;
/** The landscape and the sky above it, where the window is wide enough to show both. */
const PREFERRED_VISIBLE_HEIGHT = 440;
/** The width at which both boughs fit at full size with open sky between them. */
const FULL_CANOPY_WIDTH = 680;
/** The painting overhangs the window by this much, because filtering softens its outer pixels. */
const BLEED = 2;
/** The lowest point of the skyline, where the sun rises and sets. */
const VALLEY = { x: 492, y: 92 };
/** The position is a fraction of the sky, and the radius is in landscape units. */
const MOON = { x: 0.6, y: 0.3, radius: 24 };

export interface GardenLayout {
  width: number;
  height: number;
  /** Points per landscape unit, the same on both axes. */
  scale: number;
  /** The canvas position of the landscape's origin. */
  left: number;
  top: number;
  /** From the top of the window to the valley. */
  skyHeight: number;
  /** The scale of the plants in the corners, which shrink in a narrow window. */
  canopyScale: number;
  moon: SceneCircle;
}

/** Centers the landscape on the bottom edge. The sides are cropped and the sky fills the rest. */
export function computeGardenLayout(width: number, height: number): GardenLayout {
  const scale = Math.max(
    width / (LANDSCAPE_WIDTH - 2 * BLEED),
    Math.min(width / MIN_VISIBLE_WIDTH, height / PREFERRED_VISIBLE_HEIGHT),
  );
  const top = height - (LANDSCAPE_HEIGHT - BLEED) * scale;
  const skyHeight = top + VALLEY.y * scale;
  return {
    width,
    height,
    scale,
    left: (width - LANDSCAPE_WIDTH * scale) / 2,
    top,
    skyHeight,
    canopyScale: Math.min(scale, width / FULL_CANOPY_WIDTH, height / PREFERRED_VISIBLE_HEIGHT),
    moon: { x: width * MOON.x, y: skyHeight * MOON.y, radius: MOON.radius * scale },
  };
}

/** At `elevation` 0 the sun is sinking into the valley, and at 1 it stands where the moon does. */
export function locateSun(layout: GardenLayout, elevation: number): SceneCircle {
  const { left, scale, skyHeight, moon } = layout;
  return {
    x: lerp(left + VALLEY.x * scale, moon.x, elevation),
    y: lerp(skyHeight - moon.radius / 2, moon.y, elevation),
    radius: moon.radius,
  };
}
