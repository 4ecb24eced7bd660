import type { HostInstance } from 'react-native';

import type { ReadonlyStore } from '@/shared/store/ReadonlyStore';

export interface AccessibilitySettings {
  fontScale: number;
  isMotionReduced: boolean;
  isScreenReaderEnabled: boolean;
  isTransparencyReduced: boolean;
}

export interface Accessibility {
  settings: ReadonlyStore<AccessibilitySettings>;
  announceMessage(message: string): void;
  moveFocus(element: HostInstance): void;
}
