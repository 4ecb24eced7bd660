import { createContext } from 'react';

import type { PreferencesStore } from '@/features/preferences';
import type { ActiveSessionStore } from '@/features/session';
import { useRequiredContext } from '@/shared/hooks/useRequiredContext';
import type { ReadonlyStore } from '@/shared/store/ReadonlyStore';
import type { StoreDependencies } from '@/shared/store/StoreDependencies';

import { listFollowingSounds, type Sound } from './catalogue';
import { createAudioModeSetter } from './playback/createAudioModeSetter';
import { CuePlayer, type SoundCueName } from './playback/CuePlayer';
import { startLoopPlayback, type LoopPlaybackState } from './playback/loopPlayback';

interface SoundDependencies extends StoreDependencies {
  sessionStore: ActiveSessionStore;
  preferencesStore: PreferencesStore;
}

/** All audio. It follows the session store outside React, so it works with the phone locked. */
export interface SoundController {
  playbackStore: ReadonlyStore<LoopPlaybackState>;
  playCue: (name: SoundCueName) => void;
  /** Null stops the preview. So do a session start and the background. */
  setPreviewSound: (sound: Sound | null) => void;
  /** Saves the preferred Sleep sound, and crossfades to it in a running Sleep session. */
  selectSleepSound: (soundId: string) => void;
  /** Does nothing unless a Sleep session is running. */
  selectNextSleepSound: () => void;
  /** Pauses or resumes the active session's sound. Its timer keeps running. */
  toggleSoundPause: () => void;
  /** Restarts a sound that the system paused. Does nothing after the user's own Pause. */
  resumeInterruptedSound: () => void;
  /** Unsubscribes and releases every player. */
  stopController: () => void;
}

export function createSoundController(dependencies: SoundDependencies): SoundController {
  const { services, sessionStore, preferencesStore } = dependencies;
  const setAudioMode = createAudioModeSetter(services);
  const cuePlayer = new CuePlayer(services);
  const loopPlayback = startLoopPlayback(dependencies, setAudioMode);

  async function playCue(name: SoundCueName): Promise<void> {
    // Changing the mode would disturb a loop, so the cue then plays in the loop's mode.
    if (!loopPlayback.hasTracks()) await setAudioMode('mixed');
    cuePlayer.playCue(name);
  }

  function selectSleepSound(soundId: string): void {
    const { activeSession, updateSessionSound } = sessionStore.getState();
    if (activeSession?.kind === 'sleep' && !updateSessionSound({ soundId })) return;
    void preferencesStore.getState().saveLastSoundId(soundId);
  }

  return {
    playbackStore: loopPlayback.playbackStore,
    playCue: (name) => void playCue(name).catch(services.logError),
    setPreviewSound: loopPlayback.setPreviewSound,
    selectSleepSound,
    selectNextSleepSound: () => {
      const { activeSession } = sessionStore.getState();
      if (activeSession?.kind !== 'sleep') return;
      const [nextSound] = listFollowingSounds(activeSession.soundId);
      selectSleepSound(nextSound.id);
    },
    toggleSoundPause: loopPlayback.toggleSoundPause,
    resumeInterruptedSound: loopPlayback.resumeInterruptedSound,
    stopController: () => {
      loopPlayback.stopPlayback();
      cuePlayer.stopCue();
    },
  };
}

export const SoundControllerContext = createContext<SoundController | null>(null);
SoundControllerContext.displayName = 'SoundControllerContext';

export function useSoundController(): SoundController {
  return useRequiredContext(SoundControllerContext);
}
