import { createContext, use, useCallback, useEffect, useRef } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { DURATION_MS } from '@/shared/constants/tokens';
import { useAccessibilitySettings } from '@/shared/hooks/useAccessibilitySettings';

const IDLE_TIMEOUT_MS = 4000;

/** 1 while the session controls are fully shown, 0 once they are hidden. */
export const ControlsOpacityContext = createContext<SharedValue<number> | null>(null);

interface AutoHideControls {
  opacity: SharedValue<number>;
  restartIdleTimer: () => void;
}

/** Fades the controls after an idle timeout, except under a screen reader. */
export function useAutoHideControls(isEnabled: boolean): AutoHideControls {
  const { isScreenReaderEnabled } = useAccessibilitySettings();
  const canAutoHide = isEnabled && !isScreenReaderEnabled;
  const opacity = useSharedValue(1);
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const restartIdleTimer = useCallback(() => {
    clearTimeout(timeoutRef.current);
    opacity.set(withTiming(1, { duration: DURATION_MS.fast }));
    if (!canAutoHide) return;
    timeoutRef.current = setTimeout(
      () => opacity.set(withTiming(0, { duration: DURATION_MS.scene })),
      IDLE_TIMEOUT_MS,
    );
  }, [canAutoHide, opacity]);

  useEffect(() => {
    restartIdleTimer();
    return () => clearTimeout(timeoutRef.current);
  }, [restartIdleTimer]);

  return { opacity, restartIdleTimer };
}

/** The style for a fill or caption that fades with the session controls. */
export function useAutoHideStyle(): AnimatedStyle<{ opacity: number }> {
  const opacity = use(ControlsOpacityContext);
  return useAnimatedStyle(() => ({ opacity: opacity ? opacity.get() : 1 }));
}
