import { act, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { advanceTime, pressControl, renderApp, runInBackground } from '@/test/renderApp';
import { advanceSeconds, startBreatheFromPond } from '@/test/sessionActions';

const RELAX_CYCLE_SECONDS = 19;

async function renderRunningRelax() {
  const app = await renderApp();
  await startBreatheFromPond({ pattern: 'Relax 4-7-8' });
  app.services.haptics.playHaptic.mockClear();
  return app;
}

describe('setup', () => {
  test('the preview runs the chosen pattern', async () => {
    await renderApp();
    await pressControl(/^Breathe, /);
    await pressControl('Relax 4-7-8', 'radio');
    await advanceSeconds(5);
    expect(screen.getByText('Hold')).toBeOnTheScreen();
  });

  test('the last length is remembered', async () => {
    await renderApp();
    await startBreatheFromPond({ length: '10 minutes' });
    await pressControl('End');
    await pressControl('End session');
    expect(screen.getByRole('button', { name: 'Breathe, 10 minutes' })).toBeOnTheScreen();
  });
});

describe('cues', () => {
  test('a screen reader hears the lead-in and each cue', async () => {
    const { services } = await renderRunningRelax();
    await advanceSeconds(RELAX_CYCLE_SECONDS);
    expect(services.accessibility.announceMessage.mock.calls.flat()).toEqual([
      'Settle in',
      'In',
      'Hold',
      'Out',
    ]);
  });

  test('In, Hold, Out and the end each have their own haptic', async () => {
    const { services } = await renderRunningRelax();
    await advanceSeconds(60);
    const cycle = ['breatheIn', 'breatheHold', 'breatheOut'];
    expect(services.haptics.playHaptic.mock.calls.flat()).toEqual([
      ...cycle,
      ...cycle,
      ...cycle,
      'success',
    ]);
  });

  test('the chime is off by default', async () => {
    const { services } = await renderRunningRelax();
    await advanceSeconds(60);
    expect(services.audioOutput.players).toEqual([]);
  });

  test('with the chime on, each cue plays its own sound', async () => {
    const { services } = await renderRunningRelax();
    await pressControl('Chime', 'switch');
    await advanceSeconds(RELAX_CYCLE_SECONDS);
    const cueNames = services.audioOutput.players.map((player) => player.source.id);
    expect(cueNames).toEqual(['breatheIn', 'breatheHold', 'breatheOut']);
  });

  test('Reduce Motion keeps the cue text', async () => {
    const { services } = await renderRunningRelax();
    await act(async () => services.accessibility.settings.setState({ isMotionReduced: true }));
    await advanceSeconds(3);
    expect(screen.getByText('In')).toBeOnTheScreen();
  });
});

describe('pausing', () => {
  test('Resume goes on to complete the session and award food', async () => {
    const { services } = await renderRunningRelax();
    await advanceTime(20_000);
    await runInBackground(services, 600_000);
    await pressControl('Resume');
    await advanceTime(40_000);
    expect(screen.getByText('+1 food')).toBeOnTheScreen();
  });

  test('End in the overlay returns to the Pond with no food', async () => {
    await renderRunningRelax();
    await pressControl('Pause');
    await pressControl('End');
    expect(screen.getByLabelText('0 food')).toBeOnTheScreen();
  });

  test('Back in the overlay shows the Pond and keeps the session', async () => {
    const { services } = await renderRunningRelax();
    await pressControl('Pause');
    await act(async () => services.systemUi.pressBackButton());
    await advanceTime(0);
    expect(screen.getByText('Breathe · 1:00 · Paused')).toBeOnTheScreen();
  });

  test('leaving the screen pauses', async () => {
    await renderRunningRelax();
    await advanceTime(10_000);
    await pressControl('Show the pond');
    await advanceTime(120_000);
    expect(screen.getByText('Breathe · 0:50 · Paused')).toBeOnTheScreen();
  });

  test('rotating does not pause', async () => {
    const { sessionStore } = await renderRunningRelax();
    await act(async () =>
      Dimensions.set({ window: { width: 844, height: 390, scale: 3, fontScale: 1 } }),
    );
    expect(sessionStore.getState().activeSession?.state).toBe('running');
  });
});
