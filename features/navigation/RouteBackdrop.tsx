import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';

import { PondBackdrop } from '@/features/backdrop';
import { PALETTES } from '@/shared/constants/palettes';
import { useScreenLayout } from '@/shared/hooks/useScreenLayout';
import { useServices } from '@/shared/services/ServicesContext';

import { useRouteAppearance } from './useRouteAppearance';

/** Matches the pond, the status bar and the system background to the visible route. */
export function RouteBackdrop(): ReactElement {
  const { systemUi, logError } = useServices();
  const { mode } = useScreenLayout();
  const { sceneMode, paletteName, isPage } = useRouteAppearance();
  const backgroundColor = PALETTES[paletteName][isPage ? 'background' : 'water'];
  const isStatusBarOnLightPage = isPage && paletteName === 'light' && mode !== 'laptop';

  useEffect(() => {
    systemUi.setBackgroundColor(backgroundColor).catch(logError);
  }, [backgroundColor, logError, systemUi]);

  return (
    <>
      <StatusBar animated style={isStatusBarOnLightPage ? 'dark' : 'light'} />
      <PondBackdrop mode={sceneMode} isCovered={isPage} />
    </>
  );
}
