import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { deviceAudioOutput } from '@/shared/services/device/audioOutput';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

function createPlayer() {
  const calls: string[] = [];
  const recordCall = (name: string) => jest.fn(() => calls.push(name));
  const nativePlayer = {
    loop: false,
    addListener: jest.fn((_: string, __: (status: object) => void) => ({
      remove: recordCall('removeListener'),
    })),
    setActiveForLockScreen: jest.fn(),
    pause: recordCall('pause'),
    clearLockScreenControls: recordCall('clearLockScreenControls'),
    remove: recordCall('remove'),
    release: recordCall('release'),
  };
  (createAudioPlayer as jest.Mock).mockReturnValue(nativePlayer);
  const onStatus = jest.fn();
  const player = deviceAudioOutput.createPlayer({ id: 'rain', file: 7, loop: true }, onStatus);
  return { player, nativePlayer, calls, onStatus };
}

test.each([
  ['exclusive', 'doNotMixPersistent'],
  ['mixed', 'mixWithOthers'],
] as const)('the %s mode uses %s and plays in the background', async (mode, interruptionMode) => {
  await deviceAudioOutput.setAudioMode(mode);
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      interruptionMode,
      playsInSilentMode: true,
      shouldPlayInBackground: true,
    }),
  );
});

test('a loop is created with a 250 ms status interval', () => {
  const { nativePlayer } = createPlayer();
  expect(createAudioPlayer).toHaveBeenLastCalledWith(
    7,
    expect.objectContaining({ updateInterval: 250 }),
  );
  expect(nativePlayer.loop).toBe(true);
});

test('a load error reaches the status listener', () => {
  const { nativePlayer, onStatus } = createPlayer();
  const [, listener] = nativePlayer.addListener.mock.calls[0];
  listener({ didJustFinish: false, error: 'Source error' });
  expect(onStatus).toHaveBeenCalledWith({ hasFinished: false, error: 'Source error' });
});

test('the lock screen controls have no scrubber', () => {
  const { player, nativePlayer } = createPlayer();
  const metadata = { title: 'Rain on leaves', artist: 'Stillpond' };
  player.showLockScreenControls(metadata);
  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledWith(true, metadata, {
    isLiveStream: true,
  });
});

test('release stops the player and clears its controls before freeing it', () => {
  const { player, calls } = createPlayer();
  player.release();
  expect(calls).toEqual([
    'removeListener',
    'pause',
    'clearLockScreenControls',
    'remove',
    'release',
  ]);
});
