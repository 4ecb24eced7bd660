import { createContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { useRequiredContext } from '@/shared/hooks/useRequiredContext';

import type { PondScene } from '../worklets/simulation/types';

interface PondSceneControls {
  dropPellet(): void;
  /** 0 when the breath is out and 1 when it is in. The koi circle the Breathe ring to match. */
  breathLevel: SharedValue<number>;
}

export interface PondSceneContextValue extends PondSceneControls {
  /** Created and mutated on the UI thread. Reading it from JavaScript would copy all of it. */
  scene: SharedValue<PondScene | null>;
}

export const PondSceneContext = createContext<PondSceneContextValue | null>(null);
PondSceneContext.displayName = 'PondSceneContext';

export function usePondScene(): PondSceneControls {
  return useRequiredContext(PondSceneContext);
}
