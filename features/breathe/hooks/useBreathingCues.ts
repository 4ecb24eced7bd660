import { useEffect, useEffectEvent } from 'react';

import { usePreferences } from '@/features/preferences';
import { useSoundController } from '@/features/sound';
import { useHaptic } from '@/shared/hooks/useHaptic';
import { useServices } from '@/shared/services/ServicesContext';

import type { BreathingCue } from '../breathingPatterns';
import { breatheStrings } from '../strings';

/** Each is the name of both a haptic and a chime. */
const EFFECT_NAMES = { in: 'breatheIn', hold: 'breatheHold', out: 'breatheOut' } as const;

/** Gives each new cue, and the current one on resume, as speech, a haptic and the optional chime. */
export function useBreathingCues(cue: BreathingCue, isPaused: boolean): void {
  const { accessibility } = useServices();
  const playHaptic = useHaptic();
  const soundController = useSoundController();
  const isChimeEnabled = usePreferences((state) => state.preferences.breatheChime);

  const playCue = useEffectEvent(() => {
    accessibility.announceMessage(breatheStrings.cues[cue]);
    if (cue === 'settle') return;
    playHaptic(EFFECT_NAMES[cue]);
    if (isChimeEnabled) soundController.playCue(EFFECT_NAMES[cue]);
  });

  useEffect(() => {
    if (!isPaused) playCue();
  }, [cue, isPaused]);
}
