import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  Easing,
  FadeIn,
  FadeOut,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { DURATION_MS } from '@/shared/constants/tokens';
import { useAccessibilitySettings } from '@/shared/hooks/useAccessibilitySettings';
import { useDoubleTapGuard } from '@/shared/hooks/useDoubleTapGuard';
import { usePalette } from '@/shared/hooks/usePalette';
import { useScreenLayout } from '@/shared/hooks/useScreenLayout';

import { OverlayPortal } from './OverlayPortal';

const BACKDROP_OPACITY = 0.55;
const OPAQUE_BACKDROP_OPACITY = 0.96;
/** The content rises by this many points while the frame fades in. */
const ENTRY_OFFSET = 32;

interface ModalFrameProps {
  label: string;
  /** Called for Back, the screen reader's escape gesture and a tap on the backdrop. */
  onClose: () => void;
  /** Replaces the default dimming with a backdrop that hides the screen. */
  isBackdropOpaque?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The dimmed backdrop and the safe area that dialogs and sheets share. */
export function ModalFrame({
  label,
  onClose,
  isBackdropOpaque = false,
  style,
  children,
}: ModalFrameProps): ReactElement {
  const palette = usePalette();
  const isRepeatedTap = useDoubleTapGuard();
  const { top, padding } = useScreenLayout();
  const { isTransparencyReduced } = useAccessibilitySettings();
  const opacity =
    isBackdropOpaque || isTransparencyReduced ? OPAQUE_BACKDROP_OPACITY : BACKDROP_OPACITY;
  const offset = useSharedValue(ENTRY_OFFSET);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: DURATION_MS.normal, easing: Easing.out(Easing.cubic) }));
  }, [offset]);

  return (
    <OverlayPortal onClose={onClose}>
      <Animated.View
        entering={FadeIn.duration(DURATION_MS.fast)}
        exiting={FadeOut.duration(DURATION_MS.fast)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          aria-hidden
          focusable={false}
          testID="backdrop"
          onPress={() => {
            if (!isRepeatedTap()) onClose();
          }}
          style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim, opacity }]}
        />
        <Animated.View
          role="dialog"
          collapsable={false}
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[
            styles.area,
            {
              paddingTop: top + padding.top,
              paddingBottom: padding.bottom,
              paddingLeft: padding.left,
              paddingRight: padding.right,
            },
            style,
            entryStyle,
          ]}
        >
          {children}
        </Animated.View>
      </Animated.View>
    </OverlayPortal>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
});
