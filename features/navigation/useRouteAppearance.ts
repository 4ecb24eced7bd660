import { useSegments } from 'expo-router';
import { use } from 'react';

import type { SceneMode } from '@/features/scene';
import { useSession } from '@/features/session';
import type { PaletteName } from '@/shared/constants/palettes';
import { SESSION_KINDS } from '@/shared/constants/sessionKinds';
import { PaletteContext } from '@/shared/hooks/usePalette';

/** The routes that cover the pond. The pond shows through every other route. */
export const PAGE_ROUTE_NAMES = ['stats', 'collection', 'settings', 'about'];

interface RouteAppearance {
  sceneMode: SceneMode;
  paletteName: PaletteName;
  isPage: boolean;
}

export function useRouteAppearance(): RouteAppearance {
  const [routeName] = useSegments() as string[];
  const appearance = use(PaletteContext);
  const sessionKind = useSession((state) => (state.activeSession ?? state.pendingResult)?.kind);
  const hasSleepResult = useSession((state) => !state.activeSession && sessionKind === 'sleep');

  const setupKind = SESSION_KINDS.find((kind) => kind === routeName);
  const kind = routeName === 'running' || hasSleepResult ? sessionKind : setupKind;
  return {
    sceneMode: kind ?? 'pond',
    paletteName: kind ?? appearance,
    isPage: PAGE_ROUTE_NAMES.includes(routeName),
  };
}
