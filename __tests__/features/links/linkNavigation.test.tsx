import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { redirectSystemPath } from '@/app/+native-intent';
import { createFakeServices } from '@/test/createFakeServices';
import { openLink } from '@/test/openLink';
import { pressControl, renderApp } from '@/test/renderApp';

test('a launch link opens one running screen above the Pond', async () => {
  const services = await createFakeServices();
  services.linkSource.openLink('app://session/focus');
  const { getPathname } = await renderApp(services);
  expect(getPathname()).toBe('/running');
  await pressControl('Show the pond');
  expect(getPathname()).toBe('/');
  expect(router.canGoBack()).toBe(false);
});

test('a link opens the running screen from any other screen', async () => {
  const { services, getPathname } = await renderApp();
  await pressControl('Settings');
  await openLink(services, 'app://session/sleep');
  expect(getPathname()).toBe('/running');
});

test('a link during a session opens that session with the conflict message', async () => {
  const { services, getPathname } = await renderApp();
  await openLink(services, 'app://session/focus');
  await pressControl('Show the pond');
  await openLink(services, 'app://session/breathe?min=1');
  expect(getPathname()).toBe('/running');
  expect(screen.getByText('Finish or end the current session first.')).toBeOnTheScreen();
});

test('an unknown link opens the Pond', async () => {
  const { services, getPathname } = await renderApp();
  await pressControl('Stats');
  await openLink(services, 'app://unknown');
  expect(getPathname()).toBe('/');
});

test('the router starts on the Pond whatever link launched the app', () => {
  expect(redirectSystemPath({ initial: true })).toBe('/');
});

test('the router ignores a link that arrives while the app runs', () => {
  expect(redirectSystemPath({ initial: false })).toBeNull();
});
