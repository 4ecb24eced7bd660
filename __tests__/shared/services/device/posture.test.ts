import { addHingeListener, getHinge, type HingeStatus } from 'expo-hinge';

import { createDevicePosture } from '@/shared/services/device/posture';
import { FLAT_POSTURE } from '@/shared/services/Posture';
import { callLastListener } from '@/test/callLastListener';

jest.mock('expo-hinge', () => ({ addHingeListener: jest.fn(), getHinge: jest.fn() }));
jest.mock('expo-screen-orientation', () => ({ addOrientationChangeListener: jest.fn() }));

function moveHinge(status: HingeStatus, angle: number) {
  jest.mocked(getHinge).mockReturnValue({ status, angle });
  callLastListener(addHingeListener, { hinge: { status, angle } });
}

beforeEach(() => jest.mocked(getHinge).mockReturnValue(null));

test('a phone without a hinge is flat', () => {
  expect(createDevicePosture().getState()).toEqual(FLAT_POSTURE);
});

test.each([
  ['partiallyOpen', true],
  ['fullyOpen', false],
  ['closed', false],
  ['unknown', false],
] as const)('the hinge status %s sets isHalfOpened to %s', (status, isHalfOpened) => {
  const posture = createDevicePosture();
  moveHinge(status, 100);
  expect(posture.getState()).toEqual({ isHalfOpened, fold: null });
});

test('a change of angle alone notifies no subscriber', () => {
  const listener = jest.fn();
  createDevicePosture().subscribe(listener);
  moveHinge('partiallyOpen', 100);
  moveHinge('partiallyOpen', 110);
  expect(listener).toHaveBeenCalledTimes(1);
});
