import { createFakeServices } from '@/test/createFakeServices';
import { launchRuntime, type TestRuntime } from '@/test/launchRuntime';
import { SETTLE_MS } from '@/test/soundSession';
import { listToastTexts } from '@/test/userData';

const CONFLICT_MESSAGE = 'Finish or end the current session first.';

function getSession({ sessionStore }: TestRuntime) {
  return sessionStore.getState().activeSession;
}

async function launchWithLink(url: string) {
  const services = await createFakeServices();
  services.linkSource.openLink(url);
  return launchRuntime(services);
}

async function launchThenOpenLink(url: string) {
  const runtime = await launchRuntime();
  runtime.services.linkSource.openLink(url);
  return runtime;
}

describe.each([
  ['cold', launchWithLink],
  ['warm', launchThenOpenLink],
])('on a %s start', (_, openApp) => {
  test.each([
    ['app://session/focus', 'focus', 25],
    ['app://session/breathe', 'breathe', 1],
    ['app://session/sleep', 'sleep', 30],
    ['stillpond://session/focus', 'focus', 25],
    ['stillpond:///session/focus/', 'focus', 25],
    ['app://session/breathe?min=3', 'breathe', 3],
    ['app://session/focus?min=2.5', 'focus', 3],
    ['app://session/focus?min=0', 'focus', 1],
    ['app://session/focus?min=-5', 'focus', 1],
    ['app://session/focus?min=1e999', 'focus', 60],
    ['app://session/breathe?min=11', 'breathe', 10],
    ['app://session/sleep?min=1', 'sleep', 15],
    ['app://session/sleep?min=61', 'sleep', 60],
    ['app://session/focus?min=ten', 'focus', 25],
    ['app://session/focus?min=', 'focus', 25],
    ['app://session/focus?min=%', 'focus', 25],
    ['app://session/focus?min=5&min=50', 'focus', 5],
  ])('%s starts %s for %d min', async (url, kind, minutes) => {
    expect(getSession(await openApp(url))).toMatchObject({
      kind,
      plannedSeconds: minutes * 60,
      state: 'running',
      source: 'widget',
    });
  });

  test.each([
    'app://session/nap',
    'app://session',
    'app://session/focus/extra',
    'app://stats',
    'not a url',
    'stillpond://session/current',
    'stillpond://session/toggle-sound',
    'stillpond://session/next-sound',
  ])('%s opens the Pond and starts nothing', async (url) => {
    const runtime = await openApp(url);
    expect(runtime.linkDestinationStore.getState()).toBe('pond');
    expect(getSession(runtime)).toBeNull();
  });
});

test('a Focus link uses the default length and the Focus sound', async () => {
  const runtime = await launchRuntime();
  const { updatePreferences } = runtime.preferencesStore.getState();
  updatePreferences({ defaultFocusMin: 40, focusSoundId: 'slow-waves' });
  runtime.services.linkSource.openLink('app://session/focus');
  expect(getSession(runtime)).toMatchObject({ plannedSeconds: 2400, soundId: 'slow-waves' });
});

test('a Sleep link uses the last length and sound', async () => {
  const runtime = await launchRuntime();
  runtime.preferencesStore.getState().updatePreferences({ lastSleepMin: 45 });
  await runtime.preferencesStore.getState().saveLastSoundId('koto-garden');
  runtime.services.linkSource.openLink('app://session/sleep');
  expect(getSession(runtime)).toMatchObject({ plannedSeconds: 2700, soundId: 'koto-garden' });
});

test('a Breathe link uses the preferred pattern but not the last length', async () => {
  const runtime = await launchRuntime();
  const { updatePreferences } = runtime.preferencesStore.getState();
  updatePreferences({ breathPattern: '478', lastBreatheMin: 10 });
  runtime.services.linkSource.openLink('app://session/breathe');
  expect(getSession(runtime)).toMatchObject({ plannedSeconds: 60, breathPattern: '478' });
});

test.each(['focus', 'breathe', 'sleep'])('a %s link changes no preference', async (kind) => {
  const { services, preferencesStore } = await launchRuntime();
  const initialState = preferencesStore.getState();
  services.linkSource.openLink(`app://session/${kind}?min=20`);
  await jest.advanceTimersByTimeAsync(0);
  expect(preferencesStore.getState()).toBe(initialState);
});

test('a link during a paused session leaves it paused and shows the conflict message', async () => {
  const runtime = await launchThenOpenLink('app://session/focus');
  runtime.sessionStore.getState().pauseSession();
  runtime.services.linkSource.openLink('app://session/sleep');
  expect(getSession(runtime)).toMatchObject({ kind: 'focus', state: 'paused' });
  expect(listToastTexts(runtime)).toEqual([CONFLICT_MESSAGE]);
});

test('a session that expired while the app was closed does not block a launch link', async () => {
  const { services } = await launchThenOpenLink('app://session/focus?min=5');
  services.linkSource.setLaunchLink('app://session/breathe');
  jest.setSystemTime(Date.now() + 301_000);
  const runtime = await launchRuntime(services);
  expect(getSession(runtime)?.kind).toBe('breathe');
  expect(runtime.pondStore.getState().food).toBe(1);
});

test('a link that is delivered twice shows no conflict message', async () => {
  const runtime = await launchThenOpenLink('app://session/focus');
  runtime.services.linkSource.openLink('app://session/focus');
  expect(runtime.database.selectRows('SELECT id FROM sessions')).toHaveLength(1);
  expect(listToastTexts(runtime)).toEqual([]);
});

test('the same link a second later is a new tap', async () => {
  const runtime = await launchThenOpenLink('app://session/focus');
  await jest.advanceTimersByTimeAsync(1000);
  runtime.services.linkSource.openLink('app://session/focus');
  expect(listToastTexts(runtime)).toEqual([CONFLICT_MESSAGE]);
});

test('a link that arrives in the background waits until the app is visible', async () => {
  const runtime = await launchRuntime();
  runtime.services.appState.setState('background');
  runtime.services.linkSource.openLink('app://session/breathe');
  expect(getSession(runtime)).toBeNull();
  runtime.services.appState.setState('active');
  expect(getSession(runtime)).toMatchObject({ kind: 'breathe', state: 'running' });
});

test('a link whose session cannot be saved opens the Pond with the error message', async () => {
  const runtime = await launchRuntime();
  runtime.services.databaseFile.failWritesAfter(0);
  runtime.services.linkSource.openLink('app://session/focus');
  expect(runtime.linkDestinationStore.getState()).toBe('pond');
  expect(listToastTexts(runtime)).toEqual([expect.stringContaining('couldn’t be saved')]);
});

test.each(['current', 'toggle-sound', 'next-sound'])(
  'session/%s opens a Focus session without changing it or showing a message',
  async (path) => {
    const runtime = await launchRuntime();
    const request = { kind: 'focus', minutes: 5, source: 'app', soundId: 'slow-waves' } as const;
    runtime.sessionStore.getState().startSession(request);
    const session = getSession(runtime);
    runtime.services.linkSource.openLink(`stillpond://session/${path}`);
    expect(runtime.linkDestinationStore.getState()).toBe('running');
    expect(getSession(runtime)).toBe(session);
    expect(listToastTexts(runtime)).toEqual([]);
  },
);

test('a control link after the end time completes Sleep and opens the Pond', async () => {
  const runtime = await launchThenOpenLink('app://session/sleep?min=15');
  jest.setSystemTime(Date.now() + 901_000);
  runtime.services.linkSource.openLink('stillpond://session/toggle-sound');
  expect(runtime.linkDestinationStore.getState()).toBe('pond');
  expect(runtime.sessionStore.getState().pendingResult?.state).toBe('completed');
});

test('a play/pause link that relaunches a killed app plays the Sleep sound', async () => {
  const { services } = await launchThenOpenLink('app://session/sleep');
  services.linkSource.setLaunchLink('stillpond://session/toggle-sound');
  await launchRuntime(services);
  await jest.advanceTimersByTimeAsync(SETTLE_MS);
  expect(services.audioOutput.getAudibleVolumes()).toEqual({ 'rain-on-leaves': 1 });
});
