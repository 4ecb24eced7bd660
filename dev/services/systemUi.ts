import { setBackgroundColorAsync } from 'expo-system-ui';

import type { SystemUi } from '@/shared/services/SystemUi';

import { previewSettings } from '../previewSettings';

/** The Escape key stands in for Android's Back button. */
export const previewSystemUi: SystemUi = {
  hideSplashScreen: () => {
    performance.mark('splashScreenHidden');
    document.body.toggleAttribute('data-ready', true);
  },
  interceptBackButton: (listener) => {
    const handleKey = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape') listener();
    };
    addEventListener('keydown', handleKey);
    return () => removeEventListener('keydown', handleKey);
  },
  openSystemSettings: async () =>
    void previewSettings.setState({ notificationPermission: 'granted' }),
  setBackgroundColor: (color) => setBackgroundColorAsync(color),
  setColorScheme: (colorScheme) => {
    document.body.style.colorScheme = colorScheme === 'system' ? 'light dark' : colorScheme;
  },
  setKeepAwake: async (isEnabled) => console.info('setKeepAwake', isEnabled),
};
