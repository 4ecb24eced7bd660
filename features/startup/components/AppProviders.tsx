import { useFonts } from 'expo-font';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { OverlayHost } from '@/shared/components/overlay/OverlayHost';
import { ScreenLayoutProvider } from '@/shared/components/ScreenLayoutProvider';
import { FONT_ASSETS } from '@/shared/constants/typography';
import { PaletteContext } from '@/shared/hooks/usePalette';
import type { Services } from '@/shared/services/Services';
import { ServicesContext } from '@/shared/services/ServicesContext';

import type { LaunchStore } from '../launchStore';
import { DatabaseErrorScreen } from './DatabaseErrorScreen';
import { RuntimeProviders } from './RuntimeProviders';

interface AppProvidersProps {
  services: Services;
  launchStore: LaunchStore;
  children: ReactNode;
}

/** Launches the app behind the splash screen, then shows `children` or the database error. */
export function AppProviders({ services, launchStore, children }: AppProvidersProps): ReactElement {
  const { runtime, error, launchApp } = useStore(launchStore);
  const isMotionReduced = useStore(
    services.accessibility.settings,
    (state) => state.isMotionReduced,
  );
  const systemPaletteName = useColorScheme() === 'dark' ? 'dark' : 'light';
  // After a font error the text falls back to the system font.
  const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS);
  const canShowText = hasLoadedFonts || fontError !== null;
  useEffect(() => void launchApp(), [launchApp]);

  return (
    <ServicesContext value={services}>
      <PaletteContext value={systemPaletteName}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ScreenLayoutProvider>
              {isMotionReduced && <ReducedMotionConfig mode={ReduceMotion.Always} />}
              {canShowText && runtime && (
                <RuntimeProviders runtime={runtime}>{children}</RuntimeProviders>
              )}
              {canShowText && error !== null && (
                <OverlayHost>
                  <DatabaseErrorScreen error={error} onRetry={() => void launchApp()} />
                </OverlayHost>
              )}
            </ScreenLayoutProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </PaletteContext>
    </ServicesContext>
  );
}
