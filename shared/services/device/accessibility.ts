import { AccessibilityInfo, Dimensions } from 'react-native';
import { createStore } from 'zustand';

import type { Accessibility, AccessibilitySettings } from '../Accessibility';

export function createDeviceAccessibility(): Accessibility {
  const settings = createStore<AccessibilitySettings>(() => ({
    fontScale: Dimensions.get('window').fontScale,
    isMotionReduced: false,
    isScreenReaderEnabled: false,
    isTransparencyReduced: false,
  }));
  const setMotion = (isMotionReduced: boolean): void => settings.setState({ isMotionReduced });
  const setScreenReader = (isScreenReaderEnabled: boolean): void =>
    settings.setState({ isScreenReaderEnabled });
  const setTransparency = (isTransparencyReduced: boolean): void =>
    settings.setState({ isTransparencyReduced });

  Dimensions.addEventListener('change', () =>
    settings.setState({ fontScale: Dimensions.get('window').fontScale }),
  );
  AccessibilityInfo.addEventListener('reduceMotionChanged', setMotion);
  AccessibilityInfo.addEventListener('screenReaderChanged', setScreenReader);
  AccessibilityInfo.addEventListener('reduceTransparencyChanged', setTransparency);
  void AccessibilityInfo.isReduceMotionEnabled().then(setMotion);
  void AccessibilityInfo.isScreenReaderEnabled().then(setScreenReader);
  void AccessibilityInfo.isReduceTransparencyEnabled().then(setTransparency);

  return {
    settings,
    announceMessage: (message) => AccessibilityInfo.announceForAccessibility(message),
    moveFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
  };
}
