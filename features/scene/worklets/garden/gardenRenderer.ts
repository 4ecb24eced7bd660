'worklet';

import type { SkImage, SkPaint } from '@shopify/react-native-skia';

import gardenAtlas from '@/assets/art/garden.json';

import { addSprite, createSpriteBatch } from '../drawing/spriteBatch';
import type { SkiaBindings, SpriteBatch } from '../drawing/types';
import type { Point } from '../math';
import type { SpriteFrame } from '../sprites';
import type { GardenLayout } from './gardenLayout';
import type { GardenLighting } from './gardenLighting';

/** Everything that decides one picture of the garden. */
export interface GardenFrame {
  layout: GardenLayout;
  lighting: GardenLighting;
  timeSeconds: number;
}

/** The Skia objects that outlive a frame. It belongs to the thread that created it. */
export interface GardenRenderer {
  skia: SkiaBindings;
  batch: SpriteBatch;
  paints: Record<'sky' | 'plain' | 'glow' | 'distance' | 'land', SkPaint>;
}

export const GARDEN_FRAMES: Record<keyof typeof gardenAtlas, SpriteFrame> = gardenAtlas;

export function createGardenRenderer(skia: SkiaBindings, image: SkImage): GardenRenderer {
  const { Skia, BlendMode } = skia;
  const paints = {
    sky: Skia.Paint(),
    plain: Skia.Paint(),
    glow: Skia.Paint(),
    distance: Skia.Paint(),
    land: Skia.Paint(),
  };
  paints.sky.setDither(true);
  paints.glow.setBlendMode(BlendMode.Screen);
  return { skia, batch: createSpriteBatch(skia, image), paints };
}

/** Adds an upright sprite at the scale that makes it `width` points wide. */
export function addSizedSprite(
  batch: SpriteBatch,
  frame: SpriteFrame,
  pose: Point & { width: number; opacity: number; tint?: number[] },
): void {
  const { x, y, width, opacity, tint } = pose;
  const scale = (width * frame.pixelsPerPoint) / frame.width;
  addSprite(batch, frame, { x, y, rotation: 0, scale, opacity, tint });
}
