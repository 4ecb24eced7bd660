import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SPACING } from '@/shared/constants/tokens';
import { ScreenLayoutContext, type ScreenLayout } from '@/shared/hooks/useScreenLayout';
import { useServices } from '@/shared/services/ServicesContext';
import { locateHinge, selectLayoutMode } from '@/shared/utils/selectLayoutMode';

/** From this width-to-height ratio, a compact screen's two parts sit side by side. */
const SIDE_BY_SIDE_ASPECT_RATIO = 1.25;

/** Below this height, a screen tightens its controls. */
const COMPACT_HEIGHT = 600;

/** Derives the layout once, from the live window, its safe area and the posture. */
export function ScreenLayoutProvider({ children }: { children: ReactNode }): ReactElement {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const posture = useStore(useServices().posture);

  const mode = selectLayoutMode(window, posture);
  const hinge = mode === 'laptop' ? locateHinge(window, posture) : { top: 0, bottom: 0 };
  const height = window.height - hinge.bottom;
  const isCompact = height < COMPACT_HEIGHT;
  const margin = mode === 'wide' ? SPACING.xxl : SPACING.lg;
  const layout: ScreenLayout = {
    mode,
    top: hinge.bottom,
    width: window.width,
    height,
    gardenHeight: hinge.top,
    statusBarHeight: insets.top,
    padding: {
      top: mode === 'laptop' ? SPACING.md : Math.max(insets.top + SPACING.sm, margin),
      bottom: Math.max(insets.bottom, margin),
      left: Math.max(insets.left, margin),
      right: Math.max(insets.right, margin),
    },
    isSideBySide: isCompact && window.width / height >= SIDE_BY_SIDE_ASPECT_RATIO,
    isCompact,
  };
  return <ScreenLayoutContext value={layout}>{children}</ScreenLayoutContext>;
}
