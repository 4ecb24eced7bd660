import { createAudioPlayer, setAudioModeAsync, type InterruptionMode } from 'expo-audio';

import { PLAYER_STATUS_INTERVAL_MS, type AudioOutput, type AudioOutputMode } from '../AudioOutput';

// With `doNotMix`, the podcast that Sleep interrupted would restart when the fade ends.
const INTERRUPTION_MODES: Record<AudioOutputMode, InterruptionMode> = {
  exclusive: 'doNotMixPersistent',
  mixed: 'mixWithOthers',
};

export const deviceAudioOutput: AudioOutput = {
  // The call replaces the whole mode, so every field is passed.
  setAudioMode: (mode) =>
    setAudioModeAsync({
      interruptionMode: INTERRUPTION_MODES[mode],
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      shouldRouteThroughEarpiece: false,
      allowsRecording: false,
      allowsBackgroundRecording: false,
    }),

  createPlayer: (source, onStatus) => {
    const player = createAudioPlayer(source.file, {
      updateInterval: PLAYER_STATUS_INTERVAL_MS,
      // Otherwise iOS deactivates the audio session 100 ms after any player pauses, which stops
      // a player that is still loading.
      keepAudioSessionActive: true,
    });
    player.loop = source.loop;
    const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) =>
      onStatus({ hasFinished: didJustFinish, error: error ?? null }),
    );

    return {
      play: () => player.play(),
      pause: () => player.pause(),
      isPlaying: () => player.playing,
      setVolume: (volume) => {
        player.volume = volume;
      },
      replaceSource: ({ file, loop }) => {
        player.replace(file);
        player.loop = loop;
      },
      // `isLiveStream` hides the scrubber, which would show the loop and not the session.
      showLockScreenControls: (metadata) =>
        player.setActiveForLockScreen(true, metadata, { isLiveStream: true }),
      updateLockScreenMetadata: (metadata) => player.updateLockScreenMetadata(metadata),
      release: () => {
        subscription.remove();
        player.pause();
        player.clearLockScreenControls();
        player.remove();
        player.release();
      },
    };
  },
};
