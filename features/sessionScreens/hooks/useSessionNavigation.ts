import { useNavigationContainerRef, useRouter } from 'expo-router';
import { useMemo } from 'react';

interface SessionNavigation {
  openPond: () => void;
  /** Leaves only the Pond beneath the running screen, so that Back shows the Pond. */
  openRunningScreen: () => void;
}

export function useSessionNavigation(): SessionNavigation {
  const router = useRouter();
  const navigationRef = useNavigationContainerRef();
  return useMemo(() => {
    // At launch the navigator is not ready yet, and it starts on the Pond.
    const getRouteName = (): string =>
      navigationRef.isReady()
        ? (navigationRef.getCurrentRoute() as unknown as { name: string }).name
        : 'index';
    const openPond = (): void => {
      if (getRouteName() !== 'index') router.dismissTo('/');
    };
    const openRunningScreen = (): void => {
      if (getRouteName() === 'running') return;
      openPond();
      router.navigate('/running');
    };
    return { openPond, openRunningScreen };
  }, [navigationRef, router]);
}
