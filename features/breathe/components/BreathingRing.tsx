import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/shared/components/AppText';
import { LargeNumeral } from '@/shared/components/LargeNumeral';
import { useAccessibilitySettings } from '@/shared/hooks/useAccessibilitySettings';
import { usePalette } from '@/shared/hooks/usePalette';

import type { BreathingPhase } from '../breathingPatterns';
import { useBreathLevel } from '../hooks/useBreathLevel';
import { breatheStrings } from '../strings';

/** Leaves room for the koi that circle outside the ring. */
export const BREATHING_HERO_SIZING = { scale: 0.84, minSize: 144 };

const CONTRACTED_SCALE = 0.6;
const CONTRACTED_OPACITY = 0.3;
const HALO_WIDTH = 12;
const RING_WIDTH = 2.5;
const CUE_SIZE_RATIO = { settle: 0.12, breath: 0.18 };

interface BreathingRingProps {
  size: number;
  phase: BreathingPhase;
  label: string;
  isPaused?: boolean;
}

/** Expands on In and contracts on Out. Under Reduce Motion it brightens and dims instead. */
export function BreathingRing({
  size,
  phase,
  label,
  isPaused = false,
}: BreathingRingProps): ReactElement {
  const palette = usePalette();
  const { isMotionReduced } = useAccessibilitySettings();
  const breathLevel = useBreathLevel(phase, isPaused);
  const ringStyle = useAnimatedStyle(() => {
    const level = breathLevel.get();
    return {
      opacity: isMotionReduced ? CONTRACTED_OPACITY + (1 - CONTRACTED_OPACITY) * level : 1,
      transform: [
        { scale: isMotionReduced ? 1 : CONTRACTED_SCALE + (1 - CONTRACTED_SCALE) * level },
      ],
    };
  });
  const circle = { cx: size / 2, cy: size / 2, fill: 'none', stroke: palette.accent };

  return (
    <View accessible role="img" aria-label={label} style={styles.container}>
      <Animated.View style={ringStyle}>
        <Svg width={size} height={size}>
          <Circle {...circle} r={(size - HALO_WIDTH) / 2} strokeWidth={HALO_WIDTH} opacity={0.16} />
          <Circle {...circle} r={size / 2 - HALO_WIDTH} strokeWidth={RING_WIDTH} />
        </Svg>
      </Animated.View>
      <View style={styles.cue}>
        <LargeNumeral size={size * CUE_SIZE_RATIO[phase.cue === 'settle' ? 'settle' : 'breath']}>
          {breatheStrings.cues[phase.cue]}
        </LargeNumeral>
        <AppText color="secondaryText" isCentered>
          {phase.seconds}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  cue: { position: 'absolute' },
});
