'worklet';

import type { SceneMode } from '../types';

export const MAX_FRAMES_PER_SECOND: Record<SceneMode, number> = {
  pond: 60,
  breathe: 60,
  focus: 30,
  sleep: 15,
};

/** A longer gap between frames slows the animation down, so nothing jumps. */
export const MAX_STEP_SECONDS = 0.1;

/** Display timestamps jitter. Without a tolerance a 60 Hz display would drop to 30 frames. */
const TIMESTAMP_TOLERANCE_MS = 1.5;

export function isFrameDue(elapsedMs: number, maxFramesPerSecond: number): boolean {
  return elapsedMs >= 1000 / maxFramesPerSecond - TIMESTAMP_TOLERANCE_MS;
}
