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

/** How late a frame may be and keep the schedule. It absorbs the jitter of display timestamps. */
const SCHEDULE_SLACK_MS = 4;

/** When the next frame is due, after the one that was due at `dueMs` is drawn at `timestampMs`. */
export function getNextFrameDueMs(
  dueMs: number,
  timestampMs: number,
  maxFramesPerSecond: number,
): number {
  return Math.max(dueMs, timestampMs - SCHEDULE_SLACK_MS) + 1000 / maxFramesPerSecond;
}
