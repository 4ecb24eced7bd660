import { use } from 'react';

import type { PaletteName } from '@/shared/constants/palettes';

import { useAccessibilitySettings } from './useAccessibilitySettings';
import { PaletteContext } from './usePalette';

/**
 * A session's value gives its text 4.5:1 contrast over the brightest pixel of its pond. Under the
 * two appearances, only the status bar sits on a scrim.
 */
export const SCRIM_OPACITIES: Record<PaletteName, number> = {
  light: 0.45,
  dark: 0.45,
  focus: 0.56,
  breathe: 0.6,
  sleep: 0.45,
};

/** Returns 1 under Reduce Transparency. */
export function useScrimOpacity(): number {
  const paletteName = use(PaletteContext);
  return useAccessibilitySettings().isTransparencyReduced ? 1 : SCRIM_OPACITIES[paletteName];
}
