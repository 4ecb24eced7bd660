import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATION_MS, RADIUS } from '@/shared/constants/tokens';
import { usePalette } from '@/shared/hooks/usePalette';

const BAR_HEIGHT = 6;

/** Decorative: the text beside it states the same progress. `fraction` is from 0 to 1. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const palette = usePalette();
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${fraction * 100}%`, { duration: DURATION_MS.slow }),
  }));
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: palette.track }]}>
      <Animated.View style={[styles.bar, { backgroundColor: palette.food }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: RADIUS.bar, height: BAR_HEIGHT } });
