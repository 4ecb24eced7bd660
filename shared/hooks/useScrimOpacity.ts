import { useAccessibilitySettings } from './useAccessibilitySettings';

/** Gives text 4.5:1 contrast over the brightest pixel of the pond in a session's light. */
export const TEXT_SCRIM_OPACITY = 0.62;

/** Returns `opacity`, or 1 under Reduce Transparency. */
export function useScrimOpacity(opacity = TEXT_SCRIM_OPACITY): number {
  return useAccessibilitySettings().isTransparencyReduced ? 1 : opacity;
}
