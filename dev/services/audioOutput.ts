import type { AudioOutput } from '@/shared/services/AudioOutput';
import { deviceAudioOutput } from '@/shared/services/device/audioOutput';

/**
 * A browser refuses to play before the first click, and expo-audio reports that as a load error.
 * The preview drops it, so that the app sees what a phone shows when audio focus is refused.
 */
export const previewAudioOutput: AudioOutput = {
  ...deviceAudioOutput,
  createPlayer: (source, onStatus) =>
    deviceAudioOutput.createPlayer(source, (status) =>
      onStatus(navigator.userActivation.hasBeenActive ? status : { ...status, error: null }),
    ),
};
