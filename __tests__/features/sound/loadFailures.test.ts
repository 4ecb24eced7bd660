import { getSound, SOUND_CATALOGUE } from '@/features/sound/catalogue';
import { launchRuntime } from '@/test/launchRuntime';
import { runAudioAction, startSoundSession } from '@/test/soundSession';
import { listToastTexts } from '@/test/userData';

const ALL_SOUND_IDS = SOUND_CATALOGUE.map(({ id }) => id);

async function launchWithFailures(soundIds: string[]) {
  const runtime = await launchRuntime();
  soundIds.forEach((soundId) => runtime.services.audioOutput.failingSoundIds.add(soundId));
  return runtime;
}

test('a sound that fails to load is skipped, with a message', async () => {
  const app = await startSoundSession({}, await launchWithFailures(['rain-on-leaves']));
  expect(app.audio.getAudibleVolumes()).toEqual({ 'slow-waves': 1 });
  expect(listToastTexts(app)).toEqual(['Rain on leaves couldn’t be played, so it was skipped.']);
});

test('consecutive failures share one message', async () => {
  const app = await startSoundSession({}, await launchWithFailures(ALL_SOUND_IDS.slice(0, 3)));
  expect(listToastTexts(app)).toEqual(['Rain on leaves couldn’t be played, so it was skipped.']);
});

test('a skip does not change the preferred sound', async () => {
  const app = await startSoundSession({}, await launchWithFailures(['slow-waves']));
  await runAudioAction(() => app.soundController.selectSleepSound('slow-waves'));
  expect(app.sessionStore.getState().activeSession?.soundId).toBe('garden-stream');
  expect(app.preferencesStore.getState().lastSoundId).toBe('slow-waves');
});

test('a failure on a locked phone skips on the same player', async () => {
  const app = await startSoundSession({}, await launchWithFailures(['slow-waves']));
  app.lockPhone();
  app.soundController.selectNextSleepSound();
  await app.audio.advanceWithoutTimers(2000);
  expect(app.audio.players).toMatchObject([{ source: { id: 'garden-stream' }, volume: 1 }]);
});

describe('when every sound fails', () => {
  const startFailingSession = async () =>
    startSoundSession({}, await launchWithFailures(ALL_SOUND_IDS));

  test('each file is tried once', async () => {
    const { audio } = await startFailingSession();
    expect(audio.players.map(({ source }) => source.id)).toEqual(ALL_SOUND_IDS);
  });

  test('the timer runs silently, with a message', async () => {
    const app = await startFailingSession();
    expect(app.sessionStore.getState().activeSession?.state).toBe('running');
    expect(app.audio.getLivePlayers()).toEqual([]);
    expect(listToastTexts(app).at(-1)).toBe('No sound could be played. The timer keeps running.');
  });

  test('Play tries again', async () => {
    const { audio, soundController, getStatus } = await startFailingSession();
    audio.failingSoundIds.clear();
    await runAudioAction(soundController.toggleSoundPause);
    expect(Object.values(audio.getAudibleVolumes())).toEqual([1]);
    expect(getStatus()).toBe('playing');
  });

  test('choosing a sound tries again', async () => {
    const { audio, soundController } = await startFailingSession();
    audio.failingSoundIds.clear();
    await runAudioAction(() => soundController.selectSleepSound('summer-night'));
    expect(audio.getAudibleVolumes()).toEqual({ 'summer-night': 1 });
  });
});

test('a preview that fails to load stops, with a message', async () => {
  const app = await launchWithFailures(['koto-garden']);
  await runAudioAction(() => app.soundController.setPreviewSound(getSound('koto-garden')));
  expect(app.services.audioOutput.getLivePlayers()).toEqual([]);
  expect(listToastTexts(app)).toEqual(['Koto garden couldn’t be played. Try another sound.']);
});

test('the sound still plays when the audio mode cannot be set', async () => {
  const runtime = await launchRuntime();
  jest.spyOn(runtime.services.audioOutput, 'setAudioMode').mockRejectedValue(new Error('busy'));
  const { audio } = await startSoundSession({}, runtime);
  expect(audio.getAudibleVolumes()).toEqual({ 'rain-on-leaves': 1 });
});
