import { use, useRef, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  type HostInstance,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATION_MS, PRESSED_SCALE } from '@/shared/constants/tokens';
import { useAccessibilitySettings } from '@/shared/hooks/useAccessibilitySettings';

import { OverlayContext } from './overlay/overlayStore';

const PRESSED_OPACITY = 0.8;
const PRESS_IN_MS = 80;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  label: string;
  onPress: () => void;
  /** Pass 1 for a full-width row, which only dims. */
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every tappable control: a role, a required label and press feedback. */
export function PressableScale({
  label,
  onPress,
  pressedScale = PRESSED_SCALE,
  role = 'button',
  style,
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const elementRef = useRef<HostInstance>(null);
  const overlayStore = use(OverlayContext);
  const { isMotionReduced } = useAccessibilitySettings();
  const pressProgress = useSharedValue(0);
  const scaleChange = isMotionReduced ? 0 : 1 - pressedScale;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * scaleChange }],
  }));

  return (
    <AnimatedPressable
      {...pressableProps}
      ref={elementRef}
      role={role}
      aria-label={label}
      onPress={() => {
        overlayStore?.getState().recordTrigger(elementRef);
        onPress();
      }}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: PRESS_IN_MS }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: DURATION_MS.fast }))}
      style={[style, animatedStyle]}
    />
  );
}
