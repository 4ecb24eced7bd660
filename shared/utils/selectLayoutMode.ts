import type { Posture } from '@/shared/services/Posture';

export type LayoutMode = 'portrait' | 'landscape' | 'wide' | 'laptop';

interface WindowSize {
  width: number;
  height: number;
}

/** A window whose shorter side is at least this long is a tablet or an unfolded book phone. */
const WIDE_MIN_SIDE = 600;

/** A smaller resting half, as in split screen, cannot hold the controls. */
const LAPTOP_MIN_RESTING_HEIGHT = 280;

/** The hinge's top and bottom edge. Without fold geometry it is the window's midline. */
export function locateHinge(
  { height }: WindowSize,
  { fold }: Posture,
): { top: number; bottom: number } {
  return fold ?? { top: height / 2, bottom: height / 2 };
}

export function selectLayoutMode(window: WindowSize, posture: Posture): LayoutMode {
  const { width, height } = window;
  const isFoldHorizontal = posture.fold
    ? posture.fold.orientation === 'horizontal'
    : height > width;
  const restingHeight = height - locateHinge(window, posture).bottom;
  if (posture.isHalfOpened && isFoldHorizontal && restingHeight >= LAPTOP_MIN_RESTING_HEIGHT) {
    return 'laptop';
  }
  if (Math.min(width, height) >= WIDE_MIN_SIDE) return 'wide';
  return width > height ? 'landscape' : 'portrait';
}
