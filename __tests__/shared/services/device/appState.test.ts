import { AppState } from 'react-native';

import { createDeviceAppState } from '@/shared/services/device/appState';
import { callLastListener } from '@/test/callLastListener';

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('the native state %s reads as %s', (nativeState, expected) => {
  const appState = createDeviceAppState();
  callLastListener(AppState.addEventListener, nativeState);
  expect(appState.getState()).toBe(expected);
});
