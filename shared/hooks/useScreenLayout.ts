import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SPACING } from '@/shared/constants/tokens';
import { useServices } from '@/shared/services/ServicesContext';
import { locateHinge, selectLayoutMode, type LayoutMode } from '@/shared/utils/selectLayoutMode';

/** From this width-to-height ratio, a screen's two parts sit side by side. */
const SIDE_BY_SIDE_ASPECT_RATIO = 1.25;

/** Below this height, a screen tightens its controls. */
const COMPACT_HEIGHT = 600;

/** Describes the area that holds the controls: the window, or its resting half in laptop pose. */
export interface ScreenLayout {
  mode: LayoutMode;
  /** The area's distance from the top of the window. */
  top: number;
  width: number;
  height: number;
  /** 0 outside laptop pose. */
  gardenHeight: number;
  /** The safe area plus the screen margin. */
  padding: EdgeInsets;
  isSideBySide: boolean;
  isCompact: boolean;
}

export function useScreenLayout(): ScreenLayout {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const posture = useStore(useServices().posture);

  const mode = selectLayoutMode(window, posture);
  const hinge = mode === 'laptop' ? locateHinge(window, posture) : { top: 0, bottom: 0 };
  const height = window.height - hinge.bottom;
  const margin = mode === 'wide' ? SPACING.xxl : SPACING.lg;
  return {
    mode,
    top: hinge.bottom,
    width: window.width,
    height,
    gardenHeight: hinge.top,
    padding: {
      top: mode === 'laptop' ? SPACING.md : Math.max(insets.top + SPACING.sm, margin),
      bottom: Math.max(insets.bottom, margin),
      left: Math.max(insets.left, margin),
      right: Math.max(insets.right, margin),
    },
    isSideBySide: window.width / height >= SIDE_BY_SIDE_ASPECT_RATIO,
    isCompact: height < COMPACT_HEIGHT,
  };
}
