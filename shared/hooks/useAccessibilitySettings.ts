import { useStore } from 'zustand';

import { LARGE_FONT_SCALE } from '@/shared/constants/tokens';
import type { AccessibilitySettings } from '@/shared/services/Accessibility';
import { useServices } from '@/shared/services/ServicesContext';

export function useAccessibilitySettings(): AccessibilitySettings & { hasLargeText: boolean } {
  const settings = useStore(useServices().accessibility.settings);
  return { ...settings, hasLargeText: settings.fontScale >= LARGE_FONT_SCALE };
}
