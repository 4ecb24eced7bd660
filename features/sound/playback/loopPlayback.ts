import { createStore } from 'zustand';

import { hasInvalidEndTime, hasSessionExpired, type ActiveSessionStore } from '@/features/session';
import type { ReadonlyStore } from '@/shared/store/ReadonlyStore';
import type { StoreDependencies } from '@/shared/store/StoreDependencies';

import { listFollowingSounds, SOUND_CATALOGUE, type Sound } from '../catalogue';
import { soundStrings } from '../strings';
import type { AudioModeSetter } from './createAudioModeSetter';
import { LoopMixer } from './LoopMixer';
import {
  createPreviewRequest,
  createSessionRequest,
  type PlaybackRequest,
} from './playbackRequest';

export interface LoopPlaybackState {
  /** `paused` includes a pause by the system: a call, the lock screen or removed headphones. */
  status: 'playing' | 'paused' | 'failed';
  previewSound: Sound | null;
}

interface LoopPlayback {
  playbackStore: ReadonlyStore<LoopPlaybackState>;
  hasTracks: () => boolean;
  setPreviewSound: (sound: Sound | null) => void;
  toggleSoundPause: () => void;
  resumeInterruptedSound: () => void;
  stopPlayback: () => void;
}

/** Plays the active session's sound, or the preview when no session is active. */
export function startLoopPlayback(
  { services, toastStore, sessionStore }: StoreDependencies & { sessionStore: ActiveSessionStore },
  setAudioMode: AudioModeSetter,
): LoopPlayback {
  const { appState, clock } = services;
  const { refreshSession, updateSessionSound } = sessionStore.getState();
  const playbackStore = createStore<LoopPlaybackState>(() => ({
    status: 'playing',
    previewSound: null,
  }));
  const mixer = new LoopMixer(services, { onStatus: handleStatus, onLoadError: handleLoadError });
  const failedSounds = new Set<Sound>();
  let isStopped = false;

  function hasEverySoundFailed(): boolean {
    return failedSounds.size === SOUND_CATALOGUE.length;
  }

  function createRequest(): PlaybackRequest | null {
    const { activeSession } = sessionStore.getState();
    const { previewSound } = playbackStore.getState();
    if (!activeSession) return previewSound && createPreviewRequest(previewSound);
    return hasEverySoundFailed() ? null : createSessionRequest(activeSession, clock.getTimeMs());
  }

  function syncPlayback({ isAudioModeSet = false } = {}): void {
    if (isStopped) return;
    const request = createRequest();
    if (!request || mixer.hasCurrentTrack()) {
      mixer.applyRequest(request);
    } else if (!request.isPaused && appState.getState() === 'active') {
      if (isAudioModeSet) mixer.applyRequest(request);
      else startPlayback().catch(services.logError);
    }

    const playerStatus = request?.isPaused || mixer.isInterrupted() ? 'paused' : 'playing';
    playbackStore.setState({ status: hasEverySoundFailed() ? 'failed' : playerStatus });
  }

  async function startPlayback(): Promise<void> {
    await setAudioMode('exclusive');
    syncPlayback({ isAudioModeSet: true });
  }

  /** The only code that runs on a locked Android phone, so it must also end the session. */
  function handleStatus(hasResumed: boolean): void {
    const session = sessionStore.getState().activeSession;
    const nowMs = clock.getTimeMs();
    if (session && (hasSessionExpired(session, nowMs) || hasInvalidEndTime(session, nowMs))) {
      refreshSession();
    } else if (hasResumed && session?.state === 'running') {
      updateSessionSound({ isSoundPaused: false });
    }
    syncPlayback();
  }

  function handleLoadError(sound: Sound, error: string): void {
    services.logError(new Error(`Sound ${sound.id} failed to load: ${error}`));
    const { enqueueToast } = toastStore.getState();
    if (!sessionStore.getState().activeSession) {
      enqueueToast({ text: soundStrings.formatPreviewFailed(sound.title) });
      return setPreviewSound(null);
    }

    const followingSounds = listFollowingSounds(sound.id);
    const previousSound = followingSounds[followingSounds.length - 1];
    // One toast covers consecutive failures, where a toast each would show for half a minute.
    if (!failedSounds.has(previousSound)) {
      enqueueToast({ text: soundStrings.formatSoundSkipped(sound.title) });
    }
    failedSounds.add(sound);
    const nextSound = followingSounds.find((other) => !failedSounds.has(other));
    if (nextSound) updateSessionSound({ soundId: nextSound.id });
    else enqueueToast({ text: soundStrings.allSoundsFailed });
  }

  function setPreviewSound(previewSound: Sound | null): void {
    playbackStore.setState({ previewSound });
    syncPlayback();
  }

  function toggleSoundPause(): void {
    const { status } = playbackStore.getState();
    // A link that relaunches the app arrives before the track exists, while nothing is audible.
    const isPlaying = status === 'playing' && mixer.hasCurrentTrack();
    if (!updateSessionSound({ isSoundPaused: isPlaying })) return;
    if (status === 'failed') failedSounds.clear();
    resumeInterruptedSound();
  }

  function resumeInterruptedSound(): void {
    mixer.resumeInterruptedTrack();
    syncPlayback();
  }

  const unsubscribeFromSession = sessionStore.subscribe(({ activeSession }, previousState) => {
    const previousSession = previousState.activeSession;
    if (activeSession === previousSession) return;
    const isRetry = hasEverySoundFailed() && activeSession?.soundId !== previousSession?.soundId;
    if (isRetry || activeSession?.id !== previousSession?.id) failedSounds.clear();
    setPreviewSound(null);
  });
  const unsubscribeFromAppState = appState.subscribe((appStatus) => {
    if (appStatus === 'background') setPreviewSound(null);
    // iOS can suspend the app before it delivers the last status event.
    if (appStatus === 'active') mixer.readPlayerStates();
  });
  syncPlayback();

  return {
    playbackStore,
    hasTracks: () => mixer.hasTracks(),
    setPreviewSound,
    toggleSoundPause,
    resumeInterruptedSound,
    stopPlayback: () => {
      isStopped = true;
      unsubscribeFromSession();
      unsubscribeFromAppState();
      mixer.releaseTracks();
    },
  };
}
