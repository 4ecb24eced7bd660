import { useEffect, type ReactElement } from 'react';

import { BackdropProvider } from '@/features/backdrop';
import { COLLECTIBLE_ART } from '@/features/collection';
import { useLinkNavigation } from '@/features/links';
import { SessionContext } from '@/features/session';
import { PendingResult, useSessionNavigation } from '@/features/sessionScreens';
import { OverlayHost } from '@/shared/components/overlay/OverlayHost';
import { ToastHost } from '@/shared/components/ToastHost';
import { PaletteContext } from '@/shared/hooks/usePalette';
import { useRequiredContext } from '@/shared/hooks/useRequiredContext';

import { RouteBackdrop } from './RouteBackdrop';
import { RouteStack } from './RouteStack';
import { useRouteAppearance } from './useRouteAppearance';

/** From back to front: the pond, the screens, dialogs and sheets, toasts. */
export function AppLayout(): ReactElement {
  const sessionStore = useRequiredContext(SessionContext);
  const { openRunningScreen } = useSessionNavigation();

  // A session that outlived the previous process resumes on its running screen.
  useEffect(() => {
    if (sessionStore.getState().activeSession) openRunningScreen();
  }, [openRunningScreen, sessionStore]);
  useLinkNavigation();

  return (
    <BackdropProvider>
      <RouteBackdrop />
      <OverlayHost>
        <RouteStack />
        <PendingResult />
      </OverlayHost>
      <RouteToasts />
    </BackdropProvider>
  );
}

function RouteToasts(): ReactElement {
  return (
    <PaletteContext value={useRouteAppearance().paletteName}>
      <ToastHost images={COLLECTIBLE_ART} />
    </PaletteContext>
  );
}
