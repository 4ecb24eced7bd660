import type { SkCanvas } from '@shopify/react-native-skia';
import { useCallback, useLayoutEffect, useState, type ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { useRequiredContext } from '@/shared/hooks/useRequiredContext';

import { PondSceneContext } from '../hooks/usePondScene';
import type { SceneSettings } from '../types';
import { FrameLoopCanvas } from './FrameLoopCanvas';
import { getWaterBackdropColor } from '../utils/getWaterBackdropColor';
import { SKIA_BINDINGS } from '../utils/skiaBindings';
import { drawPond } from '../worklets/drawing/drawPond';
import { createPondRenderer } from '../worklets/drawing/renderer';
import type { PondImages, PondRenderer, WaterEffects } from '../worklets/drawing/types';
import { MAX_FRAMES_PER_SECOND } from '../worklets/frameRate';
import { applySettings } from '../worklets/simulation/applySettings';
import { createScene } from '../worklets/simulation/createScene';
import { stepScene } from '../worklets/simulation/stepScene';

export interface PondArt {
  images: PondImages;
  waterEffects: WaterEffects;
}

interface LivePondProps {
  art: PondArt;
  settings: SceneSettings;
  isVisible: boolean;
  onFirstFrame: () => void;
}

function createRandomSeed(): number {
  return Math.floor(Math.random() * 2 ** 32);
}

export function LivePond({ art, settings, isVisible, onFirstFrame }: LivePondProps): ReactElement {
  const { scene, breathLevel } = useRequiredContext(PondSceneContext);
  const renderer = useSharedValue<PondRenderer | null>(null);
  const [seed] = useState(createRandomSeed);

  // Layout effects, so that the UI thread has both before the canvas asks for its first frame.
  useLayoutEffect(() => {
    scheduleOnUI(() => {
      renderer.set(createPondRenderer(SKIA_BINDINGS, art.images, art.waterEffects));
    });
  }, [art, renderer]);
  useLayoutEffect(() => {
    scheduleOnUI(() => {
      const currentScene = scene.get();
      if (currentScene) applySettings(currentScene, settings);
      else scene.set(createScene(settings, seed));
    });
  }, [scene, seed, settings]);

  const advanceFrame = useCallback(
    (stepSeconds: number) => {
      'worklet';
      const currentScene = scene.get();
      if (!currentScene) return false;
      currentScene.breathLevel = breathLevel.get();
      return stepScene(currentScene, stepSeconds);
    },
    [breathLevel, scene],
  );
  const drawFrame = useCallback(
    (canvas: SkCanvas) => {
      'worklet';
      const currentScene = scene.get();
      const currentRenderer = renderer.get();
      if (currentScene && currentRenderer) drawPond(canvas, currentScene, currentRenderer);
    },
    [renderer, scene],
  );

  return (
    <FrameLoopCanvas
      width={settings.width}
      height={settings.height}
      isVisible={isVisible}
      maxFramesPerSecond={MAX_FRAMES_PER_SECOND[settings.mode]}
      backdropColor={getWaterBackdropColor(settings)}
      advanceFrame={advanceFrame}
      drawFrame={drawFrame}
      onFirstFrame={onFirstFrame}
    />
  );
}
