import { useEffect, type ReactElement } from 'react';

import { PondBackdrop, useSceneLight } from '@/features/backdrop';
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
  const light = useSceneLight();
  const isGardenSkyLight = sceneMode === 'pond' && light !== 'dusk' && light !== 'night';
  const isLightPage = isPage && paletteName === 'light';

  useEffect(() => {
    systemUi.setBackgroundColor(backgroundColor).catch(logError);
  }, [backgroundColor, logError, systemUi]);

  return (
    <>
      <SystemBars
        isTopLight={mode === 'laptop' ? isGardenSkyLight : isLightPage}
        isBottomLight={isLightPage}
      />
      <PondBackdrop routeMode={sceneMode} light={light} isCovered={isPage} />
    </>
  );
}
