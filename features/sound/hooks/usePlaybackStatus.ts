import { useStore } from 'zustand';

import type { LoopPlaybackState } from '../playback/loopPlayback';
import { useSoundController } from '../soundController';

/** The real state of the active session's sound, whether the user or the system changed it. */
export function usePlaybackStatus(): LoopPlaybackState['status'] {
  return useStore(useSoundController().playbackStore, (state) => state.status);
}
