import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useSession } from '@/features/session';

import type { Sound } from '../catalogue';
import { useSoundController } from '../soundController';

export interface SoundPreview {
  previewSound: Sound | null;
  /** Previews `sound`, or stops when it is null or already playing. Ignored during a session. */
  togglePreview: (sound: Sound | null) => void;
}

/** The preview stops when the caller unmounts or its screen loses focus. */
export function useSoundPreview(): SoundPreview {
  const { playbackStore, setPreviewSound } = useSoundController();
  const previewSound = useStore(playbackStore, (state) => state.previewSound);
  const hasActiveSession = useSession((state) => state.activeSession !== null);
  useFocusEffect(useCallback(() => () => setPreviewSound(null), [setPreviewSound]));

  return {
    previewSound,
    togglePreview: (sound) => {
      if (!hasActiveSession) setPreviewSound(sound === previewSound ? null : sound);
    },
  };
}
