import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';

import { DURATION_MS } from '@/shared/constants/tokens';
import { useAccessibilitySettings } from '@/shared/hooks/useAccessibilitySettings';

import { PAGE_ROUTE_NAMES } from './useRouteAppearance';

const TRANSPARENT_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: 'transparent' },
};

/** Transparent, so that one pond stays behind every screen. Pages slide over it; the rest fade. */
export function RouteStack(): ReactElement {
  const { isMotionReduced } = useAccessibilitySettings();
  return (
    <ThemeProvider value={TRANSPARENT_THEME}>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: PAGE_ROUTE_NAMES.includes(route.name) && !isMotionReduced ? 'default' : 'fade',
          animationMatchesGesture: true,
          animationTypeForReplace: 'pop',
          animationDuration: DURATION_MS.normal,
          // From iOS 26 a swipe anywhere goes back, which would take drags from the dial and chart.
          fullScreenGestureEnabled: false,
        })}
      />
    </ThemeProvider>
  );
}
