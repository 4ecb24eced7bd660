import { act, fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, pressControl, renderApp, runInBackground } from '@/test/renderApp';
import { startFocusFromPond } from '@/test/sessionActions';

async function renderRunningFocus(minutes?: number) {
  const app = await renderApp();
  await startFocusFromPond(minutes);
  app.services.haptics.playHaptic.mockClear();
  return app;
}

describe('countdown', () => {
  test('seconds round up', async () => {
    await renderRunningFocus();
    await advanceTime(999);
    expect(screen.getByText('25:00')).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.getByText('24:59')).toBeOnTheScreen();
  });

  test('it is correct at once after unlocking', async () => {
    const { services } = await renderRunningFocus();
    await runInBackground(services, 448_000);
    expect(screen.getByText('17:32')).toBeOnTheScreen();
  });

  test('a time zone change moves only the "until" label', async () => {
    const { services } = await renderRunningFocus();
    services.clock.localeSettings.timeZone = 'Europe/Berlin';
    await runInBackground(services, 0);
    expect(screen.getByRole('button', { name: '25 minutes left, until 11:25' })).toBeOnTheScreen();
  });

  test('a tap switches to whole minutes, rounded up, and a relaunch remembers it', async () => {
    const { services } = await renderRunningFocus();
    await advanceTime(45_000);
    await pressControl(/minutes left/);
    await renderApp(services);
    expect(screen.getByText('25 min')).toBeOnTheScreen();
  });

  test('Pause holds the time until Resume', async () => {
    await renderRunningFocus();
    await pressControl('Pause');
    await advanceTime(60_000);
    await pressControl('Resume');
    await advanceTime(5000);
    expect(screen.getByText('24:55')).toBeOnTheScreen();
  });
});

test('the Focus sound is remembered apart from the Sleep sound', async () => {
  const { preferencesStore } = await renderRunningFocus();
  await pressControl(/^Sound, /);
  await pressControl(/^Slow waves/, 'radio');
  expect(preferencesStore.getState()).toMatchObject({
    preferences: { focusSoundId: 'slow-waves' },
    lastSoundId: null,
  });
});

describe('End confirmation', () => {
  test('the second tap of a double tap on End leaves it open', async () => {
    await renderRunningFocus();
    await pressControl('End');
    await fireEvent.press(screen.getByTestId('backdrop', { includeHiddenElements: true }));
    expect(screen.getAllByText('End this session?')).toHaveLength(1);
  });

  test('it says that the session earns no food and does not count', async () => {
    await renderRunningFocus();
    await pressControl('End');
    expect(
      screen.getByText('It will earn no food and won’t count in your stats.'),
    ).toBeOnTheScreen();
  });

  test("Android's Back cancels it and keeps the session", async () => {
    const { services } = await renderRunningFocus();
    await pressControl('End');
    await act(async () => services.systemUi.pressBackButton());
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('reaching zero behind it closes it and shows the result', async () => {
    await renderRunningFocus(1);
    await pressControl('End');
    await advanceTime(60_000);
    expect(screen.queryByText('End this session?', { includeHiddenElements: true })).toBeNull();
    expect(screen.getByText('+1 food')).toBeOnTheScreen();
  });
});

describe('completion', () => {
  test('in the foreground it plays one chime and one haptic', async () => {
    const { services } = await renderRunningFocus(1);
    await advanceTime(60_000);
    expect(services.haptics.playHaptic.mock.calls).toEqual([['success']]);
    expect(services.audioOutput.players.map((player) => player.source.id)).toEqual([
      'sessionComplete',
    ]);
  });

  test('when discovered later it plays nothing', async () => {
    const { services } = await renderRunningFocus(1);
    await runInBackground(services, 120_000);
    expect(services.haptics.playHaptic).not.toHaveBeenCalled();
    expect(services.audioOutput.players).toEqual([]);
  });

  test('while the app was closed it shows the result once', async () => {
    const { services } = await renderRunningFocus();
    jest.setSystemTime(Date.now() + 3_600_000);
    await renderApp(services);
    expect(screen.getByText('+5 food')).toBeOnTheScreen();

    await pressControl('Back to the pond');
    await renderApp(services);
    expect(screen.queryByText('+5 food')).toBeNull();
  });
});

describe('leaving the screen', () => {
  test('the Pond shows a pill while the timer goes on', async () => {
    await renderRunningFocus();
    await pressControl('Show the pond');
    await advanceTime(448_000);
    expect(screen.getByText('Focus · 17:32')).toBeOnTheScreen();
  });

  test('the pill reopens the session', async () => {
    const { getPathname } = await renderRunningFocus();
    await pressControl('Show the pond');
    await pressControl(/^Return to Focus/);
    expect(getPathname()).toBe('/running');
  });

  test('a session button opens the session with the conflict message', async () => {
    const { getPathname } = await renderRunningFocus();
    await pressControl('Show the pond');
    await pressControl(/^Sleep, /);
    expect(getPathname()).toBe('/running');
    expect(screen.getByText('Finish or end the current session first.')).toBeOnTheScreen();
  });

  test('a relaunch resumes on the running screen, above the Pond', async () => {
    const { services } = await renderRunningFocus();
    const { getPathname } = await renderApp(services);
    expect(getPathname()).toBe('/running');
    await pressControl('Show the pond');
    expect(getPathname()).toBe('/');
  });
});
