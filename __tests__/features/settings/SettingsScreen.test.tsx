import { screen } from 'expo-router/testing-library';

import { version } from '@/package.json';
import { PALETTES } from '@/shared/constants/palettes';
import { createFakeServices } from '@/test/createFakeServices';
import { pressControl, renderApp, runInBackground } from '@/test/renderApp';
import { adjustControl, startStoredSession } from '@/test/sessionActions';

const BLOCKED_MESSAGE = 'Notifications are off in system settings.';

async function openSettings(notifierState = {}) {
  const services = await createFakeServices();
  Object.assign(services.notifier, notifierState);
  const app = await renderApp(services);
  await pressControl('Settings');
  return app;
}

test.each([
  ['Haptics', true],
  ['Notify when a timer ends', true],
  ['Keep screen on during Focus', false],
])('"%s" defaults to %s and keeps a change after a relaunch', async (name, isOnByDefault) => {
  const { services } = await openSettings();
  expect(screen.getByRole('switch', { name, checked: isOnByDefault })).toBeOnTheScreen();

  await pressControl(name, 'switch');
  await renderApp(services);
  await pressControl('Settings');
  expect(screen.getByRole('switch', { name, checked: !isOnByDefault })).toBeOnTheScreen();
});

test("the default focus length prefills the Pond's button", async () => {
  await openSettings();
  await pressControl(/^Default focus/);
  await adjustControl('Focus length', 5);
  await pressControl('Close');
  await pressControl('Back');
  expect(screen.getByRole('button', { name: 'Focus, 30 minutes' })).toBeOnTheScreen();
});

test('the breathing pattern prefills Breathe setup', async () => {
  await openSettings();
  await pressControl(/^Breathing pattern/);
  await pressControl(/^Relax 4-7-8/, 'radio');
  await pressControl('Back');
  await pressControl(/^Breathe, /);
  expect(screen.getByRole('radio', { name: 'Relax 4-7-8' })).toBeChecked();
});

test('with haptics off, no haptic plays', async () => {
  const { services } = await openSettings();
  await pressControl('Haptics', 'switch');
  await pressControl(/^Default focus/);
  await adjustControl('Focus length', 1);
  expect(services.haptics.playHaptic).not.toHaveBeenCalled();
});

test('the Dark appearance recolors the app and the native controls', async () => {
  const { services } = await openSettings();
  await pressControl(/^Appearance/);
  await pressControl('Dark', 'radio');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: PALETTES.dark.text,
  });
  expect(services.systemUi.setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('a denied permission shows the message, which opens system settings', async () => {
  const { services } = await openSettings({ permission: 'denied' });
  await pressControl(new RegExp(BLOCKED_MESSAGE), 'link');
  expect(services.systemUi.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('a scheduling failure shows the same message', async () => {
  const app = await openSettings({ permission: 'granted', shouldFailScheduling: true });
  expect(screen.queryByText(BLOCKED_MESSAGE)).toBeNull();
  await startStoredSession(app, { kind: 'focus', minutes: 5 });
  expect(screen.getByText(BLOCKED_MESSAGE)).toBeOnTheScreen();
});

test("a scheduling failure's message clears at the foreground after its session", async () => {
  const app = await openSettings({ permission: 'granted', shouldFailScheduling: true });
  await startStoredSession(app, { kind: 'focus', minutes: 5 });
  await runInBackground(app.services, 300_000);
  expect(screen.queryByText(BLOCKED_MESSAGE, { includeHiddenElements: true })).toBeNull();
});

test('turning notifications on asks for the permission', async () => {
  const { services } = await openSettings();
  await pressControl('Notify when a timer ends', 'switch');
  await pressControl('Notify when a timer ends', 'switch');
  expect(services.notifier.promptCount).toBe(1);
});

test('a note says that Sleep is not medical and does not track sleep', async () => {
  await openSettings();
  expect(
    screen.getByText(/not a medical treatment and does not track your sleep/),
  ).toBeOnTheScreen();
});

test('About shows the version, the privacy text and the licenses', async () => {
  await openSettings();
  await pressControl('About');
  for (const text of [`Version ${version}`, /never uses the network/, /SIL Open Font License/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
