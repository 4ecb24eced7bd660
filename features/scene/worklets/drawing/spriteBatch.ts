'worklet';

import type { SkCanvas, SkImage, SkPaint } from '@shopify/react-native-skia';

import type { Point } from '../math';
import type { SpriteFrame } from '../sprites';
import type { SkiaBindings, SpriteBatch } from './types';

/** Where a sprite's anchor goes, and how the sprite looks there. */
export interface SpritePose extends Point {
  rotation: number;
  scale: number;
  opacity: number;
  /** RGB factors from 0 to 1. */
  tint?: number[];
}

const MIN_VISIBLE_OPACITY = 0.004;
const NO_TINT = [1, 1, 1];

export function createSpriteBatch(skia: SkiaBindings, image: SkImage): SpriteBatch {
  return { skia, image, frames: [], transformPool: [], colorPool: [] };
}

export function addSprite(batch: SpriteBatch, frame: SpriteFrame, pose: SpritePose): void {
  if (pose.opacity < MIN_VISIBLE_OPACITY) return;
  const index = batch.frames.push(frame) - 1;
  if (index === batch.transformPool.length) {
    batch.transformPool.push(batch.skia.Skia.RSXform(1, 0, 0, 0));
    batch.colorPool.push(new Float32Array(4));
  }
  const scale = pose.scale / frame.pixelsPerPoint;
  const cosine = Math.cos(pose.rotation) * scale;
  const sine = Math.sin(pose.rotation) * scale;
  batch.transformPool[index].set(
    cosine,
    sine,
    pose.x - cosine * frame.anchorX + sine * frame.anchorY,
    pose.y - sine * frame.anchorX - cosine * frame.anchorY,
  );
  const tint = pose.tint ?? NO_TINT;
  const color = batch.colorPool[index];
  color[0] = tint[0];
  color[1] = tint[1];
  color[2] = tint[2];
  color[3] = pose.opacity < 1 ? pose.opacity : 1;
}

/** Draws the queued sprites in one call and empties the batch. */
export function flushSprites(canvas: SkCanvas, batch: SpriteBatch, paint: SkPaint): void {
  const { frames, skia } = batch;
  if (frames.length === 0) return;
  canvas.drawAtlas(
    batch.image,
    frames,
    batch.transformPool.slice(0, frames.length),
    paint,
    skia.BlendMode.Modulate,
    batch.colorPool.slice(0, frames.length),
    { filter: skia.FilterMode.Linear, mipmap: skia.MipmapMode.Nearest },
  );
  batch.frames = [];
}
