import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, BackHandler, Linking } from 'react-native';

import { DURATION_MS } from '@/shared/constants/tokens';

import type { SystemUi } from '../SystemUi';

const KEEP_AWAKE_TAG = 'session';

export function createDeviceSystemUi(): SystemUi {
  void SplashScreen.preventAutoHideAsync();
  SplashScreen.setOptions({ fade: true, duration: DURATION_MS.normal });

  return {
    hideSplashScreen: () => SplashScreen.hide(),
    interceptBackButton: (listener) => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
    openSystemSettings: () => Linking.openSettings(),
    setBackgroundColor: (color) => setBackgroundColorAsync(color),
    setColorScheme: (colorScheme) =>
      Appearance.setColorScheme(colorScheme === 'system' ? 'auto' : colorScheme),
    setKeepAwake: (isEnabled) =>
      isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  };
}
