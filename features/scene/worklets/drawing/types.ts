'worklet';

import type {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  VertexMode,
  SkColor,
  SkImage,
  SkPaint,
  SkRect,
  SkRSXform,
  SkRuntimeEffect,
  SkShader,
} from '@shopify/react-native-skia';

import type { Lighting } from '../light';
import type { Point } from '../math';
import type { SpriteName } from '../sprites';

/** Injected, because the app gets these from React Native Skia and scripts from its Node build. */
export interface SkiaBindings {
  Skia: typeof Skia;
  BlendMode: typeof BlendMode;
  FilterMode: typeof FilterMode;
  MipmapMode: typeof MipmapMode;
  TileMode: typeof TileMode;
  VertexMode: typeof VertexMode;
}

export interface PondImages {
  atlas: SkImage;
  bed: SkImage;
  caustics: SkImage;
}

export interface WaterEffects {
  calm: SkRuntimeEffect;
  rippled: SkRuntimeEffect;
}

/** Sprites queued for one `drawAtlas` call. Transforms and colors are reused between frames. */
export interface SpriteBatch {
  skia: SkiaBindings;
  image: SkImage;
  frames: SkRect[];
  transformPool: SkRSXform[];
  colorPool: SkColor[];
}

/** A sprite on a grid of vertices. Drawing code moves `positions`; the rest is fixed. */
export interface SpriteMesh {
  positions: Point[];
  textureCoordinates: Point[];
  indices: number[];
}

export interface PondPaints {
  water: SkPaint;
  land: SkPaint;
  creature: SkPaint;
  /** Adds light, and is not darkened at night. */
  glow: SkPaint;
  /** For shadows and night lights. It covers, so overlapping lights never exceed their own color. */
  plain: SkPaint;
  koiMesh: SkPaint;
  plainMesh: SkPaint;
}

/** The Skia objects that outlive a frame. It belongs to the thread that created it. */
export interface PondRenderer {
  skia: SkiaBindings;
  images: PondImages;
  /** Null draws the bed without refraction or caustics. */
  waterEffects: WaterEffects | null;
  /** The bed and the caustics, mapped for a window of this size. */
  waterTextures: { width: number; height: number; shaders: SkShader[] } | null;
  paints: PondPaints;
  batch: SpriteBatch;
  meshes: Partial<Record<SpriteName, SpriteMesh>>;
  /** The lighting that the color filters of `paints` were made for. */
  appliedLighting: Lighting | null;
}
