import type { AudioOutputMode } from '@/shared/services/AudioOutput';
import type { Services } from '@/shared/services/Services';

/** Also resolves after a failure, because a sound in the wrong mode is better than none. */
export type AudioModeSetter = (mode: AudioOutputMode) => Promise<void>;

/** Sets the process-wide audio mode only when it changes, or when the last attempt failed. */
export function createAudioModeSetter({ audioOutput, logError }: Services): AudioModeSetter {
  let lastChange: { mode: AudioOutputMode; promise: Promise<void> } | null = null;

  function handleFailure(error: unknown): void {
    lastChange = null;
    logError(error);
  }

  return (mode) => {
    if (lastChange?.mode !== mode) {
      lastChange = { mode, promise: audioOutput.setAudioMode(mode).catch(handleFailure) };
    }
    return lastChange.promise;
  };
}
