import { AccessibilityInfo, Dimensions, type HostInstance } from 'react-native';

import { createDeviceAccessibility } from '@/shared/services/device/accessibility';

const SETTINGS = [
  ['isMotionReduced', 'isReduceMotionEnabled', 'reduceMotionChanged'],
  ['isScreenReaderEnabled', 'isScreenReaderEnabled', 'screenReaderChanged'],
  ['isTransparencyReduced', 'isReduceTransparencyEnabled', 'reduceTransparencyChanged'],
] as const;

beforeEach(() => jest.clearAllMocks());

describe.each(SETTINGS)('%s', (settingName, queryName, eventName) => {
  test('is read at launch', async () => {
    jest.mocked(AccessibilityInfo[queryName]).mockResolvedValueOnce(true);
    const { settings } = createDeviceAccessibility();
    await Promise.resolve();
    expect(settings.getState()[settingName]).toBe(true);
  });

  test(`follows ${eventName}`, () => {
    const { settings } = createDeviceAccessibility();
    const { calls } = (AccessibilityInfo.addEventListener as jest.Mock).mock;
    const [, listener] = calls.find(([name]) => name === eventName);
    listener(true);
    expect(settings.getState()[settingName]).toBe(true);
  });
});

test('fontScale follows the system text size', () => {
  const { settings } = createDeviceAccessibility();
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.35 } });
  expect(settings.getState().fontScale).toBe(1.35);
});

test('moving focus sends a focus event to the element', () => {
  const element = {} as HostInstance;
  createDeviceAccessibility().moveFocus(element);
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(element, 'focus');
});
