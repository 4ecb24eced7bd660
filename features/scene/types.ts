import type { CollectibleId } from '@/features/pond';

// Worklet files may import only this file from outside their directory.
export type { CollectibleId };

export type SceneMode = 'pond' | 'focus' | 'breathe' | 'sleep';

export type SceneLight = 'morning' | 'day' | 'dusk' | 'night';

/** In points, relative to the canvas. */
export interface SceneRect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** In points, relative to the canvas. */
export interface SceneCircle {
  x: number;
  y: number;
  radius: number;
}

/** Everything outside the simulation that decides what the pond shows. */
export interface SceneSettings {
  width: number;
  height: number;
  mode: SceneMode;
  /** The light of the local hour. A session mode overrides it with its own light. */
  light: SceneLight;
  placedItemIds: readonly CollectibleId[];
  /** The Pond screen's opaque control panel. Plants, pellets and resting koi stay clear of it. */
  panelRect: SceneRect | null;
  /** The Focus dial or Sleep countdown that koi avoid, or the fully expanded Breathe ring. */
  ring: SceneCircle | null;
  isMotionReduced: boolean;
}
