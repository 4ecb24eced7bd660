import { useEffect, type ReactElement } from 'react';

import { PondBackdrop } from '@/features/backdrop';
import { SystemBars } from '@/shared/components/SystemBars';
import { PALETTES } from '@/shared/constants/palettes';
import { useScreenLayout } from '@/shared/hooks/useScreenLayout';
import { useServices } from '@/shared/services/ServicesContext';

import { useRouteAppearance } from './useRouteAppearance';

/** Matches the pond, the system bars and the system background to the visible route. */
export function RouteBackdrop(): ReactElement {
  const { systemUi, logError } = useServices();
  const { mode } = useScreenLayout();
  const { sceneMode, paletteName, isPage } = useRouteAppearance();
  const backgroundColor = PALETTES[paletteName][isPage ? 'background' : 'water'];
  const isLightPage = isPage && paletteName === 'light';

  useEffect(() => {
    systemUi.setBackgroundColor(backgroundColor).catch(logError);
  }, [backgroundColor, logError, systemUi]);

  return (
    <>
      <SystemBars isTopLight={isLightPage && mode !== 'laptop'} isBottomLight={isLightPage} />
      <PondBackdrop routeMode={sceneMode} isCovered={isPage} />
    </>
  );
}
