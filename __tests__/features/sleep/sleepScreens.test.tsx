import { act, fireEvent, screen } from 'expo-router/testing-library';

import { SOUND_CATALOGUE } from '@/features/sound/catalogue';
import { MINUTE_MS } from '@/shared/constants/time';
import { createFakeServices } from '@/test/createFakeServices';
import { advanceTime, pressControl } from '@/test/renderApp';
import {
  openSleepSetup,
  pressControlRepeatedly,
  skipSleepTime,
  startShortestSleepSession,
} from '@/test/sleepScreens';
import { SETTLE_MS } from '@/test/soundSession';

const getLengthControl = () => screen.getByRole('adjustable', { name: 'Sleep timer length' });

describe('Sleep setup', () => {
  test('is prefilled with 30 minutes and the first sound', async () => {
    await openSleepSetup();
    expect(screen.getByText('Fades out at 10:30 · earns 6 food')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Rain on leaves, Nature' })).toBeChecked();
  });

  test.each([
    ['5 minutes shorter', '15 minutes'],
    ['5 minutes longer', '60 minutes'],
  ])('"%s" stops at %s', async (name, text) => {
    await openSleepSetup();
    await pressControlRepeatedly(name, 7);
    expect(getLengthControl()).toHaveAccessibilityValue({ text });
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('a screen reader adjusts the length in steps of 5', async () => {
    await openSleepSetup();
    await fireEvent(getLengthControl(), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    expect(getLengthControl()).toHaveAccessibilityValue({ text: '35 minutes' });
  });

  test('the length of a started session is remembered', async () => {
    const { preferencesStore } = await startShortestSleepSession();
    expect(preferencesStore.getState().preferences.lastSleepMin).toBe(15);
  });

  async function previewWaves() {
    const { audioOutput } = (await openSleepSetup()).services;
    await pressControl('Slow waves, Nature', 'radio');
    await advanceTime(SETTLE_MS);
    return audioOutput;
  }

  test('tapping a sound previews it', async () => {
    expect((await previewWaves()).getAudibleVolumes()).toEqual({ 'slow-waves': 1 });
  });

  test('tapping it again stops the preview', async () => {
    const audioOutput = await previewWaves();
    await pressControl('Slow waves, Nature', 'radio');
    await advanceTime(SETTLE_MS);
    expect(audioOutput.getLivePlayers()).toEqual([]);
  });

  test('leaving stops the preview', async () => {
    const audioOutput = await previewWaves();
    await pressControl('Back');
    await advanceTime(SETTLE_MS);
    expect(audioOutput.getLivePlayers()).toEqual([]);
  });

  test('Start carries the previewed sound on without a gap', async () => {
    const audioOutput = await previewWaves();
    await pressControl('Start');
    await advanceTime(SETTLE_MS);
    expect(audioOutput.players).toMatchObject([{ source: { id: 'slow-waves' }, volume: 1 }]);
  });
});

describe('Sleep running', () => {
  test('shows the time left and the end time', async () => {
    await startShortestSleepSession();
    expect(screen.getByRole('timer')).toHaveAccessibleName('15 minutes left, Fades out at 10:15');
  });

  test('says that the sound is fading in the last minute', async () => {
    await startShortestSleepSession();
    await skipSleepTime(14 * MINUTE_MS);
    expect(screen.getByText('Fading out')).toBeOnTheScreen();
  });

  test('Pause says that the timer keeps running, and it does', async () => {
    await startShortestSleepSession();
    await pressControl('Pause sound');
    await advanceTime(10_000);
    expect(screen.getByText(/Sound paused\.\s+The timer keeps running\./)).toBeOnTheScreen();
    expect(screen.getByText('14:50')).toBeOnTheScreen();
  });

  test("the lock screen's Pause turns the button into Play", async () => {
    const { audioOutput } = (await startShortestSleepSession()).services;
    await act(async () => audioOutput.pressLockScreenPause());
    expect(screen.getByRole('button', { name: 'Play sound' })).toBeOnTheScreen();
  });

  test('tapping the current sound restarts it after a pause by the system', async () => {
    const { audioOutput } = (await startShortestSleepSession()).services;
    await act(async () => audioOutput.removeHeadphones());
    await pressControl('Rain on leaves, change sound');
    await pressControl('Rain on leaves, Nature', 'radio');
    await advanceTime(SETTLE_MS);
    expect(audioOutput.getAudibleVolumes()).toEqual({ 'rain-on-leaves': 1 });
  });

  test('says so when no sound can be played', async () => {
    const services = await createFakeServices();
    SOUND_CATALOGUE.forEach(({ id }) => services.audioOutput.failingSoundIds.add(id));
    await startShortestSleepSession(services);
    expect(screen.getByRole('timer')).toHaveTextContent(/No sound could be played/);
  });

  test('the sound keeps playing on the Pond', async () => {
    const { audioOutput } = (await startShortestSleepSession()).services;
    await pressControl('Show the pond');
    await advanceTime(SETTLE_MS);
    expect(audioOutput.getAudibleVolumes()).toEqual({ 'rain-on-leaves': 1 });
  });

  test('the screen may lock', async () => {
    const { services } = await startShortestSleepSession();
    expect(services.systemUi.isKeptAwake).toBe(false);
  });

  test('End, once confirmed, abandons the session with no food', async () => {
    const { database } = await startShortestSleepSession();
    await pressControl('End');
    await pressControl('End session');
    expect(database.selectRows('SELECT state, foodAwarded FROM sessions')).toEqual([
      { state: 'abandoned', foodAwarded: 0 },
    ]);
  });

  test('the result waits for a touch', async () => {
    await startShortestSleepSession();
    await skipSleepTime(15 * MINUTE_MS);
    expect(screen.queryByText('+3 food')).not.toBeOnTheScreen();
    await pressControl('Sleep timer finished. Show the result');
    expect(screen.getByText('+3 food')).toBeOnTheScreen();
  });
});
