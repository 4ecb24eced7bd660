import { createStore } from 'zustand';

import type { Accessibility, AccessibilitySettings } from '@/shared/services/Accessibility';

import { previewSettings } from '../previewSettings';

export function createPreviewAccessibility(): Accessibility {
  const motionQuery = matchMedia('(prefers-reduced-motion: reduce)');
  const transparencyQuery = matchMedia('(prefers-reduced-transparency: reduce)');
  const readSettings = (): AccessibilitySettings => ({
    fontScale: previewSettings.getState().fontScale,
    isMotionReduced: motionQuery.matches,
    isScreenReaderEnabled: false,
    isTransparencyReduced: transparencyQuery.matches,
  });
  const settings = createStore(readSettings);
  const updateSettings = (): void => settings.setState(readSettings());
  motionQuery.addEventListener('change', updateSettings);
  transparencyQuery.addEventListener('change', updateSettings);
  previewSettings.subscribe(updateSettings);

  const liveRegion = document.body.appendChild(document.createElement('div'));
  liveRegion.ariaLive = 'polite';
  liveRegion.style.cssText = 'position: fixed; top: 0; width: 0; height: 0; overflow: hidden';

  return {
    settings,
    announceMessage: (message) => {
      liveRegion.ariaLabel = message;
    },
    moveFocus: (element) => element.focus(),
  };
}
