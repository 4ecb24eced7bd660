import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { PondSceneContext } from '../hooks/usePondScene';
import { addPellet } from '../worklets/simulation/pellets';
import type { PondScene } from '../worklets/simulation/types';

/** Holds the simulation above the screens, so that the same koi outlive every canvas. */
export function PondSceneProvider({ children }: PropsWithChildren): ReactElement {
  const scene = useSharedValue<PondScene | null>(null);
  const breathLevel = useSharedValue(0);

  const contextValue = useMemo(() => {
    const dropPellet = (): void =>
      scheduleOnUI(() => {
        const currentScene = scene.get();
        if (currentScene) addPellet(currentScene);
      });
    return { scene, breathLevel, dropPellet };
  }, [breathLevel, scene]);

  return <PondSceneContext value={contextValue}>{children}</PondSceneContext>;
}
