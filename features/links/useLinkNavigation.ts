import { createContext, useEffect } from 'react';
import { useStore } from 'zustand';

import { useSessionNavigation } from '@/features/sessionScreens';
import { useRequiredContext } from '@/shared/hooks/useRequiredContext';

import type { LinkDestinationStore } from './linkHandling';

export const LinkDestinationContext = createContext<LinkDestinationStore | null>(null);
LinkDestinationContext.displayName = 'LinkDestinationContext';

/** Opens the destination of a handled link. The root layout calls it. */
export function useLinkNavigation(): void {
  const destinationStore = useRequiredContext(LinkDestinationContext);
  const destination = useStore(destinationStore);
  const { openPond, openRunningScreen } = useSessionNavigation();

  useEffect(() => {
    if (destination === null) return;
    destinationStore.setState(null);
    if (destination === 'running') openRunningScreen();
    else openPond();
  }, [destination, destinationStore, openPond, openRunningScreen]);
}
