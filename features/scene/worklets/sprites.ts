'worklet';

import atlas from '@/assets/art/atlas.json';

export type SpriteName = keyof typeof atlas;

/** A rectangle of the atlas image. All lengths are pixels; the anchor is relative to it. */
export interface SpriteFrame {
  x: number;
  y: number;
  width: number;
  height: number;
  pixelsPerPoint: number;
  anchorX: number;
  anchorY: number;
}

export const SPRITE_FRAMES: Record<SpriteName, SpriteFrame> = atlas;
