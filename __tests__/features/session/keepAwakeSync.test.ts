import { launchRuntime } from '@/test/launchRuntime';

test.each([
  ['breathe', false, true],
  ['focus', false, false],
  ['focus', true, true],
  ['sleep', true, false],
] as const)(
  '%s with the Focus setting %s keeps the screen on: %s',
  async (kind, keepAwakeDuringFocus, expected) => {
    const { services, sessionStore, preferencesStore } = await launchRuntime();
    preferencesStore.getState().updatePreferences({ keepAwakeDuringFocus });
    sessionStore.getState().startSession({ kind, minutes: 15, source: 'app' });
    expect(services.systemUi.isKeptAwake).toBe(expected);
  },
);

test('pausing lets the screen lock again', async () => {
  const { services, sessionStore } = await launchRuntime();
  sessionStore.getState().startSession({ kind: 'breathe', minutes: 1, source: 'app' });
  sessionStore.getState().pauseSession();
  expect(services.systemUi.isKeptAwake).toBe(false);
});

test('Focus holds the keep-awake request only while the app is visible', async () => {
  const { services, sessionStore, preferencesStore } = await launchRuntime();
  preferencesStore.getState().updatePreferences({ keepAwakeDuringFocus: true });
  sessionStore.getState().startSession({ kind: 'focus', minutes: 25, source: 'app' });
  services.appState.setState('background');
  expect(services.systemUi.isKeptAwake).toBe(false);
  services.appState.setState('active');
  expect(services.systemUi.isKeptAwake).toBe(true);
});
