import { addOrientationChangeListener } from 'expo-screen-orientation';

import { foldingFeatureModule } from '@/modules/folding-feature';
import { createDevicePosture } from '@/shared/services/device/posture';
import { FLAT_POSTURE } from '@/shared/services/Posture';
import { callLastListener } from '@/test/callLastListener';

jest.mock('expo', () => ({
  requireOptionalNativeModule: () => ({ addListener: jest.fn(), getFoldingFeature: jest.fn() }),
}));
jest.mock('expo-screen-orientation', () => ({ addOrientationChangeListener: jest.fn() }));

const { addListener, getFoldingFeature } = jest.mocked(foldingFeatureModule!);
const LAPTOP_FOLD = { isHalfOpened: true, isHorizontal: true, top: 420, bottom: 428 };

test("a launch in laptop pose reports the fold's direction and bounds", () => {
  getFoldingFeature.mockReturnValue(LAPTOP_FOLD);
  expect(createDevicePosture().getState()).toEqual({
    isHalfOpened: true,
    fold: { orientation: 'horizontal', top: 420, bottom: 428 },
  });
});

test('a window that no longer spans the fold is flat', () => {
  getFoldingFeature.mockReturnValue(LAPTOP_FOLD);
  const posture = createDevicePosture();
  getFoldingFeature.mockReturnValue(null);
  callLastListener(addListener);
  expect(posture.getState()).toEqual(FLAT_POSTURE);
});

test('a rotation reads the fold again', () => {
  getFoldingFeature.mockReturnValue(LAPTOP_FOLD);
  const posture = createDevicePosture();
  getFoldingFeature.mockReturnValue({ ...LAPTOP_FOLD, isHorizontal: false, top: 0, bottom: 700 });
  callLastListener(addOrientationChangeListener);
  expect(posture.getState().fold?.orientation).toBe('vertical');
});
