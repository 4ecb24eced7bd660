import { getSound } from '@/features/sound';
import { flushAudioEvents } from '@/test/fakes/fakeAudioOutput';
import { launchRuntime } from '@/test/launchRuntime';
import { runAudioAction, startSoundSession } from '@/test/soundSession';

test('a change crossfades with equal power', async () => {
  const { audio, soundController } = await startSoundSession();
  soundController.selectSleepSound('slow-waves');
  await jest.advanceTimersByTimeAsync(1000);
  expect(audio.getAudibleVolumes()).toEqual({
    'rain-on-leaves': expect.closeTo(Math.SQRT1_2),
    'slow-waves': expect.closeTo(Math.SQRT1_2),
  });
});

test('a crossfade moves in steps of at most 2% while timers run', async () => {
  const { audio, soundController } = await startSoundSession();
  await runAudioAction(() => soundController.selectSleepSound('slow-waves'));
  const volumes = audio.players[1].volumeChanges.map(({ volume }) => volume);
  const steps = volumes.slice(1).map((volume, index) => volume - volumes[index]);
  expect(Math.max(...steps)).toBeLessThanOrEqual(0.02);
});

test('a crossfade finishes when the phone is locked during it', async () => {
  const { audio, soundController, lockPhone } = await startSoundSession();
  soundController.selectSleepSound('slow-waves');
  lockPhone();
  await audio.advanceWithoutTimers(2000);
  expect(audio.getLivePlayers()).toMatchObject([{ source: { id: 'slow-waves' }, volume: 1 }]);
});

test('the lock screen controls move to the new sound', async () => {
  const { audio, soundController } = await startSoundSession();
  await runAudioAction(() => soundController.selectSleepSound('slow-waves'));
  expect(audio.getLockScreenTitle()).toBe('Slow waves');
});

test('a change during the fade continues the fade on the new sound', async () => {
  const { audio, soundController, advanceToRemaining } = await startSoundSession();
  await advanceToRemaining(40_000);
  soundController.selectSleepSound('slow-waves');
  await advanceToRemaining(30_000);
  expect(audio.getAudibleVolumes()).toEqual({ 'slow-waves': 0.5 });
});

test('a change in the background keeps the player that owns the lock screen controls', async () => {
  const { audio, soundController, lockPhone } = await startSoundSession();
  lockPhone();
  soundController.selectNextSleepSound();
  await audio.advanceWithoutTimers(2000);
  expect(audio.players).toMatchObject([{ source: { id: 'slow-waves' }, volume: 1 }]);
  expect(audio.getLockScreenTitle()).toBe('Slow waves');
});

test('a change while paused stays silent until Play', async () => {
  const { audio, soundController } = await startSoundSession();
  await runAudioAction(soundController.toggleSoundPause);
  await runAudioAction(() => soundController.selectSleepSound('koto-garden'));
  expect(audio.getAudibleVolumes()).toEqual({});
  await runAudioAction(soundController.toggleSoundPause);
  expect(audio.getAudibleVolumes()).toEqual({ 'koto-garden': 1 });
});

test('the next sound is saved as the preferred one', async () => {
  const { soundController, preferencesStore } = await startSoundSession();
  await runAudioAction(soundController.selectNextSleepSound);
  expect(preferencesStore.getState().lastSoundId).toBe('slow-waves');
});

test('a change that cannot be written keeps the old sound', async () => {
  const { audio, services, soundController, preferencesStore } = await startSoundSession();
  services.databaseFile.failWritesAfter(0);
  await runAudioAction(soundController.selectNextSleepSound);
  expect(audio.getAudibleVolumes()).toEqual({ 'rain-on-leaves': 1 });
  expect(preferencesStore.getState().lastSoundId).toBeNull();
});

describe('a preview', () => {
  async function startPreview() {
    const runtime = await launchRuntime();
    const { setPreviewSound } = runtime.soundController;
    await runAudioAction(() => setPreviewSound(getSound('rain-on-leaves')));
    return runtime;
  }

  test('plays without lock screen controls', async () => {
    const { audioOutput } = (await startPreview()).services;
    expect(audioOutput.getAudibleVolumes()).toEqual({ 'rain-on-leaves': 1 });
    expect(audioOutput.getLockScreenTitle()).toBeNull();
  });

  test('stops in the background', async () => {
    const { appState, audioOutput } = (await startPreview()).services;
    appState.setState('background');
    await audioOutput.advanceWithoutTimers(1500);
    expect(audioOutput.getLivePlayers()).toEqual([]);
  });

  test('continues into a session with the same sound, on the same player', async () => {
    const { audio } = await startSoundSession({}, await startPreview());
    expect(audio.players).toMatchObject([{ isRunning: true, volume: 1 }]);
    expect(audio.getLockScreenTitle()).toBe('Rain on leaves');
  });

  test('does not return after the session', async () => {
    const { audio, sessionStore } = await startSoundSession({}, await startPreview());
    await runAudioAction(sessionStore.getState().abandonSession);
    expect(audio.getLivePlayers()).toEqual([]);
  });

  test('does not start when it is stopped while the audio mode is being set', async () => {
    const { soundController, services } = await launchRuntime();
    soundController.setPreviewSound(getSound(null));
    soundController.setPreviewSound(null);
    await flushAudioEvents();
    expect(services.audioOutput.players).toEqual([]);
  });
});
