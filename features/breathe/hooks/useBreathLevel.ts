import { useEffect, useEffectEvent } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { usePondScene } from '@/features/scene';
import { SECOND_MS } from '@/shared/constants/time';

import type { BreathingCue, BreathingPhase } from '../breathingPatterns';

const TARGET_LEVELS: Record<BreathingCue, number> = { settle: 0, in: 1, hold: 1, out: 0 };

/** Animates the one value, from 0 (out) to 1 (in), that moves both the ring and the koi. */
export function useBreathLevel(phase: BreathingPhase, isPaused: boolean): SharedValue<number> {
  const { breathLevel } = usePondScene();

  const animateLevel = useEffectEvent(() =>
    breathLevel.set(
      withTiming(TARGET_LEVELS[phase.cue], {
        duration: phase.seconds * SECOND_MS,
        easing: Easing.inOut(Easing.sin),
        // Under Reduce Motion the value drives only opacity.
        reduceMotion: ReduceMotion.Never,
      }),
    ),
  );

  useEffect(() => {
    if (isPaused) cancelAnimation(breathLevel);
    else animateLevel();
  }, [breathLevel, isPaused, phase.cue]);

  return breathLevel;
}
