import { useState, type ReactElement, type ReactNode } from 'react';

import { PondSceneProvider } from '@/features/scene';

import { createRegionStore, RegionContext } from './regionStore';

export function BackdropProvider({ children }: { children: ReactNode }): ReactElement {
  const [regionStore] = useState(createRegionStore);
  return (
    <PondSceneProvider>
      <RegionContext value={regionStore}>{children}</RegionContext>
    </PondSceneProvider>
  );
}
