import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Appearance, BackHandler } from 'react-native';

import { createDeviceSystemUi } from '@/shared/services/device/systemUi';
import { callLastListener } from '@/test/callLastListener';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-splash-screen', () => ({
  hide: jest.fn(),
  preventAutoHideAsync: jest.fn(),
  setOptions: jest.fn(),
}));

test('the splash screen stays until the app hides it', () => {
  const systemUi = createDeviceSystemUi();
  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hide).not.toHaveBeenCalled();
  systemUi.hideSplashScreen();
  expect(hide).toHaveBeenCalled();
});

test('an intercepted Back press reaches the listener and not the navigator', () => {
  jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  createDeviceSystemUi().interceptBackButton(listener);
  expect(callLastListener(BackHandler.addEventListener)).toBe(true);
  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['system', 'auto'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)('the appearance %s sets the color scheme %s', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  createDeviceSystemUi().setColorScheme(appearance);
  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

test('keep-awake is released with the tag that acquired it', async () => {
  const systemUi = createDeviceSystemUi();
  await systemUi.setKeepAwake(true);
  await systemUi.setKeepAwake(false);
  const [tag] = jest.mocked(activateKeepAwakeAsync).mock.lastCall!;
  expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
});
