import { act, screen } from 'expo-router/testing-library';
import { StatusBar } from 'react-native';

import { PALETTES } from '@/shared/constants/palettes';
import { advanceTime, pressControl, renderApp, runInBackground } from '@/test/renderApp';

const SLEEP_DURATION_MS = 1_800_000;

async function renderRunningSleep() {
  const app = await renderApp();
  await pressControl(/^Sleep, /);
  await pressControl('Start');
  return app;
}

test.each([
  ['Stats', 'dark-content'],
  [/^Focus, /, 'light-content'],
])('after pressing %s the status bar has %s', async (name, expectedStyle) => {
  await renderApp();
  const replaceStackEntry = jest.spyOn(StatusBar, 'replaceStackEntry');
  await pressControl(name);
  expect(replaceStackEntry.mock.lastCall?.[1].barStyle).toBe(expectedStyle);
});

test('Sleep darkens the system background', async () => {
  const { services } = await renderRunningSleep();
  expect(services.systemUi.backgroundColor).toBe(PALETTES.sleep.water);
});

test("Sleep's result shows at the next foreground in night colors", async () => {
  const { services } = await renderRunningSleep();
  await runInBackground(services, 2 * SLEEP_DURATION_MS);
  expect(screen.getByText('+6 food')).toHaveStyle({ color: PALETTES.sleep.text });
});

test('a result that a link preempts shows once, as a toast', async () => {
  const { services, sessionStore } = await renderRunningSleep();
  await runInBackground(services, 2 * SLEEP_DURATION_MS);

  await act(async () => services.linkSource.openLink('app://session/focus'));
  await advanceTime(0);

  expect(screen.getByText('Your last session earned 6 food.')).toBeOnTheScreen();
  expect(sessionStore.getState().pendingResult).toBeNull();
});
