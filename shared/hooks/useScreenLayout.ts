import { createContext } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

import type { LayoutMode } from '@/shared/utils/selectLayoutMode';

import { useRequiredContext } from './useRequiredContext';

/** Describes the area that holds the controls: the window, or its resting half in laptop pose. */
export interface ScreenLayout {
  mode: LayoutMode;
  /** The area's distance from the top of the window. */
  top: number;
  width: number;
  height: number;
  /** 0 outside laptop pose. */
  gardenHeight: number;
  statusBarHeight: number;
  /** The safe area plus the screen margin. */
  padding: EdgeInsets;
  isSideBySide: boolean;
  isCompact: boolean;
}

export const ScreenLayoutContext = createContext<ScreenLayout | null>(null);
ScreenLayoutContext.displayName = 'ScreenLayoutContext';

export function useScreenLayout(): ScreenLayout {
  return useRequiredContext(ScreenLayoutContext);
}
