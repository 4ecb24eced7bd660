import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePond } from '@/features/pond';
import {
  GardenCanvas,
  PondCanvas,
  type SceneLight,
  type SceneMode,
  type SceneSettings,
} from '@/features/scene';
import { EdgeScrim } from '@/shared/components/EdgeScrim';
import { useAccessibilitySettings } from '@/shared/hooks/useAccessibilitySettings';
import { usePalette } from '@/shared/hooks/usePalette';
import { useScreenLayout } from '@/shared/hooks/useScreenLayout';
import { useServices } from '@/shared/services/ServicesContext';

import { useSceneComposition } from './useSceneComposition';

/** The share of the top inset that reaches below the status bar's text. */
const STATUS_TEXT_HEIGHT_RATIO = 0.65;

interface PondBackdropProps {
  routeMode: SceneMode;
  light: SceneLight;
  /** True while an opaque screen hides the pond. */
  isCovered: boolean;
}

/** The pond behind every screen, with the garden above it in laptop pose. */
export function PondBackdrop({ routeMode, light, isCovered }: PondBackdropProps): ReactElement {
  const palette = usePalette();
  const { systemUi } = useServices();
  const { top, width, height, gardenHeight, statusBarHeight } = useScreenLayout();
  const { isMotionReduced } = useAccessibilitySettings();
  const placedItemIds = usePond((state) => state.placedItemIds);
  const { mode, panel, ring } = useSceneComposition(routeMode);

  const settings = useMemo<SceneSettings>(
    () => ({
      width,
      height,
      mode,
      light,
      placedItemIds,
      isMotionReduced,
      panelRect: panel && { ...panel, y: panel.y - top },
      ring: ring && {
        x: ring.x + ring.width / 2,
        y: ring.y + ring.height / 2 - top,
        radius: ring.width / 2,
      },
    }),
    [width, height, mode, light, placedItemIds, isMotionReduced, panel, ring, top],
  );

  return (
    <View style={[styles.backdrop, { backgroundColor: palette.scrim }]}>
      {gardenHeight > 0 && (
        <View testID="garden" style={{ width, height: gardenHeight }}>
          <GardenCanvas
            {...{ width, mode, light, isMotionReduced }}
            height={gardenHeight}
            isVisible
          />
        </View>
      )}
      <View style={[styles.pond, { top, height, backgroundColor: palette.water }]}>
        <PondCanvas
          settings={settings}
          isVisible={!isCovered}
          onReady={systemUi.hideSplashScreen}
        />
      </View>
      {gardenHeight === 0 && statusBarHeight > 0 && (
        <View style={[styles.statusBar, { height: statusBarHeight * STATUS_TEXT_HEIGHT_RATIO }]}>
          <EdgeScrim edge="top" fade="short" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  pond: { left: 0, position: 'absolute', right: 0 },
  statusBar: { left: 0, position: 'absolute', right: 0, top: 0 },
});
