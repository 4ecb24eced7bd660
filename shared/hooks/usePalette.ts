import { createContext, use } from 'react';

import { PALETTES, type Palette, type PaletteName } from '@/shared/constants/palettes';

/** The root provides the appearance. A session screen provides its own palette over it. */
export const PaletteContext = createContext<PaletteName>('light');

export function usePalette(): Palette {
  return PALETTES[use(PaletteContext)];
}
