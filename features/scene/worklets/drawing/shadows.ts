'worklet';

import type { SpriteFrame } from '../sprites';
import { addSprite, type SpritePose } from './spriteBatch';
import type { SpriteBatch } from './types';

export interface ShadowStyle {
  /** The height above what the shadow falls on. 1 is the water's surface above the bed. */
  height: number;
  opacity: number;
}

/** All shadows fall this way, per unit of height. */
export const SHADOW_OFFSET = { x: 11, y: 19 };

export const SHADOW_STYLES = {
  contact: { height: 0.16, opacity: 0.5 },
  bed: { height: 1, opacity: 0.4 },
  stems: { height: 0.6, opacity: 0.36 },
  canopy: { height: 1.9, opacity: 0.32 },
};

/** No light grades a shadow, so it has to be darker than the darkest water. */
const SHADOW_TINT = [0.6, 0.55, 0.75];

export function addShadow(
  batch: SpriteBatch,
  frame: SpriteFrame,
  pose: SpritePose,
  style: ShadowStyle,
): void {
  addSprite(batch, frame, {
    x: pose.x + SHADOW_OFFSET.x * style.height,
    y: pose.y + SHADOW_OFFSET.y * style.height,
    rotation: pose.rotation,
    scale: pose.scale,
    opacity: pose.opacity * style.opacity,
    tint: SHADOW_TINT,
  });
}
