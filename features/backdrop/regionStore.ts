import { createStore, type StoreApi } from 'zustand';

import type { SceneRect } from '@/features/scene';
import { createStoreContext } from '@/shared/store/createStoreContext';

/** Where the screens' controls are, in window points, so that the pond can compose around them. */
export interface SceneRegions {
  panel: SceneRect | null;
  ring: SceneRect | null;
}

export function createRegionStore(): StoreApi<SceneRegions> {
  return createStore<SceneRegions>(() => ({ panel: null, ring: null }));
}

export const [RegionContext, useSceneRegions] = createStoreContext<SceneRegions>('RegionContext');
