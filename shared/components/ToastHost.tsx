import { Image } from 'expo-image';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';

import { WATER_GRADIENT } from '@/shared/constants/palettes';
import {
  CONTROL_SIZE,
  DURATION_MS,
  FLOATING_SHADOW,
  MAX_WIDTH,
  RADIUS,
  SPACING,
} from '@/shared/constants/tokens';
import { useAccessibilitySettings } from '@/shared/hooks/useAccessibilitySettings';
import { useAppState } from '@/shared/hooks/useAppState';
import { usePalette } from '@/shared/hooks/usePalette';
import { useScreenLayout } from '@/shared/hooks/useScreenLayout';
import { useServices } from '@/shared/services/ServicesContext';
import { useToasts } from '@/shared/store/toastStore';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 6000;
const SCREEN_READER_DURATION_FACTOR = 2.5;
const IMAGE_SIZE = { width: 55, height: 44 };

/** Shows and announces the queued toasts one at a time. The queue waits in the background. */
export function ToastHost({ images }: { images: Record<string, number> }): ReactElement {
  const palette = usePalette();
  const { accessibility } = useServices();
  const { top, padding } = useScreenLayout();
  const { isScreenReaderEnabled, hasLargeText } = useAccessibilitySettings();
  const isVisible = useAppState() !== 'background';
  const toast = useToasts((state) => state.queue.at(0));
  const dismissToast = useToasts((state) => state.dismissToast);

  useEffect(() => {
    if (!toast || !isVisible) return;
    accessibility.announceMessage(toast.text);
    const durationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const factor = isScreenReaderEnabled ? SCREEN_READER_DURATION_FACTOR : 1;
    const timeoutId = setTimeout(() => dismissToast(toast), durationMs * factor);
    return () => clearTimeout(timeoutId);
  }, [accessibility, dismissToast, isScreenReaderEnabled, isVisible, toast]);

  // The toast sits below the top row of buttons, so that it never covers one.
  const toastTop = top + padding.top + CONTROL_SIZE.minimum + SPACING.sm;
  return (
    <View style={[styles.host, { top: toastTop, left: padding.left, right: padding.right }]}>
      {toast && (
        <Animated.View
          key={toast.text}
          role="status"
          entering={FadeInUp.duration(DURATION_MS.normal)}
          exiting={FadeOut.duration(DURATION_MS.fast)}
          style={[styles.toast, { backgroundColor: palette.toast }]}
        >
          {toast.imageKey && !hasLargeText && (
            <View style={styles.imageFrame}>
              <Image testID="toastImage" source={images[toast.imageKey]} style={IMAGE_SIZE} />
            </View>
          )}
          <AppText variant="label" color="onToast" style={styles.text}>
            {toast.text}
          </AppText>
          {toast.action && (
            <PressableScale
              label={toast.action.label}
              onPress={() => {
                dismissToast(toast);
                toast.action?.onPress();
              }}
              style={styles.action}
            >
              <AppText variant="label" color="toastAction">
                {toast.action.label}
              </AppText>
            </PressableScale>
          )}
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { alignItems: 'center', pointerEvents: 'box-none', position: 'absolute' },
  toast: {
    alignItems: 'center',
    borderRadius: RADIUS.panel,
    boxShadow: FLOATING_SHADOW,
    flexDirection: 'row',
    maxWidth: MAX_WIDTH.sheet,
    paddingHorizontal: SPACING.xl,
  },
  imageFrame: {
    backgroundImage: WATER_GRADIENT,
    borderRadius: RADIUS.card,
    marginLeft: SPACING.sm - SPACING.xl,
    marginRight: SPACING.md,
    marginVertical: SPACING.sm,
    overflow: 'hidden',
  },
  text: { paddingVertical: SPACING.md },
  action: {
    justifyContent: 'center',
    marginRight: -SPACING.xl,
    minHeight: CONTROL_SIZE.minimum,
    paddingHorizontal: SPACING.xl,
  },
});
