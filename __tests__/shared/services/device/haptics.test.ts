import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';

import { deviceHaptics } from '@/shared/services/device/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

test.each([
  ['selection', selectionAsync, []],
  ['press', impactAsync, ['light']],
  ['success', notificationAsync, ['success']],
  ['breatheIn', impactAsync, ['heavy']],
  ['breatheHold', notificationAsync, ['warning']],
  ['breatheOut', impactAsync, ['soft']],
] as const)('%s plays its own effect', async (kind, playEffect, expectedArguments) => {
  await deviceHaptics.playHaptic(kind);
  expect(playEffect).toHaveBeenLastCalledWith(...expectedArguments);
});
