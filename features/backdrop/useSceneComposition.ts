import { useEffect, useState } from 'react';

import type { SceneMode } from '@/features/scene';

import { useSceneRegions, type SceneRegions } from './regionStore';

const DEBOUNCE_MS = 120;

/**
 * A new screen changes the mode, then reports its ring, then corrects the ring's size. The debounce
 * hands the pond the three as one change, after the screen's first render.
 */
export function useSceneComposition(mode: SceneMode): SceneRegions & { mode: SceneMode } {
  const panel = useSceneRegions((state) => state.panel);
  const ring = useSceneRegions((state) => (mode === 'pond' ? null : state.ring));
  const [composition, setComposition] = useState({ mode, panel, ring });

  useEffect(() => {
    const timeoutId = setTimeout(() => setComposition({ mode, panel, ring }), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [mode, panel, ring]);

  return composition;
}
