import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { ICON_SIZE, RADIUS } from '@/shared/constants/tokens';
import { useAccessibilitySettings } from '@/shared/hooks/useAccessibilitySettings';

const BAR_WIDTH = 3;
const MIN_SCALE = 0.3;

/** Unequal periods keep the bars out of step. */
const BARS = [
  { initialScale: 0.7, periodMs: 620 },
  { initialScale: 1, periodMs: 830 },
  { initialScale: 0.8, periodMs: 510 },
];

function LevelBar({
  color,
  initialScale,
  periodMs,
}: (typeof BARS)[number] & { color: string }): ReactElement {
  const { isMotionReduced } = useAccessibilitySettings();
  const scale = useSharedValue(initialScale);
  useEffect(() => {
    const animation = withRepeat(withTiming(MIN_SCALE, { duration: periodMs }), -1, true);
    scale.set(isMotionReduced ? initialScale : animation);
  }, [initialScale, isMotionReduced, periodMs, scale]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));
  return <Animated.View style={[styles.bar, { backgroundColor: color }, animatedStyle]} />;
}

/** Marks the sound that is being previewed. */
export function LevelBars({ color }: { color: string }): ReactElement {
  return (
    <View style={styles.bars}>
      {BARS.map((bar) => (
        <LevelBar key={bar.periodMs} color={color} {...bar} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', gap: BAR_WIDTH },
  bar: { borderRadius: RADIUS.pill, height: ICON_SIZE.small, width: BAR_WIDTH },
});
