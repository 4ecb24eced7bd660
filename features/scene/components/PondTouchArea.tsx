import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { useRequiredContext } from '@/shared/hooks/useRequiredContext';

import { PondSceneContext } from '../hooks/usePondScene';
import { beginTouch, endTouch, moveTouch } from '../worklets/simulation/touch';

interface PondTouchAreaProps {
  accessibilityLabel: string;
}

/** Fills its parent, which must have the same origin as the pond's canvas. */
export function PondTouchArea({ accessibilityLabel }: PondTouchAreaProps): ReactElement {
  const { scene } = useRequiredContext(PondSceneContext);
  const gesture = usePanGesture({
    testID: 'pond-touch',
    onBegin: (event) => {
      'worklet';
      const currentScene = scene.get();
      if (currentScene) beginTouch(currentScene, event);
    },
    onUpdate: (event) => {
      'worklet';
      const currentScene = scene.get();
      if (currentScene) moveTouch(currentScene, event);
    },
    onFinalize: () => {
      'worklet';
      const currentScene = scene.get();
      if (currentScene) endTouch(currentScene);
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={accessibilityLabel} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
