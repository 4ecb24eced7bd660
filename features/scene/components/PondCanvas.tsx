import { useCallback, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ImageLoader } from '@/shared/services/ImageLoader';

import { useLoadedArt } from '../hooks/useLoadedArt';
import type { SceneSettings } from '../types';
import { LivePond, type PondArt } from './LivePond';
import { getWaterBackdropColor } from '../utils/getWaterBackdropColor';
import { loadPondImages } from '../utils/loadPondImages';
import { SKIA_BINDINGS } from '../utils/skiaBindings';
import { compileWaterEffects } from '../worklets/drawing/waterShader';

interface PondCanvasProps {
  settings: SceneSettings;
  /** False while an opaque screen covers the pond. */
  isVisible: boolean;
  /** Called once, after the first frame or after the art has failed to load. */
  onReady: () => void;
}

async function loadPondArt(imageLoader: ImageLoader): Promise<PondArt> {
  const images = await loadPondImages(imageLoader);
  return { images, waterEffects: compileWaterEffects(SKIA_BINDINGS) };
}

export function PondCanvas({ settings, isVisible, onReady }: PondCanvasProps): ReactElement {
  const artState = useLoadedArt(loadPondArt);
  const [hasDrawn, setHasDrawn] = useState(false);
  const handleFirstFrame = useCallback(() => setHasDrawn(true), []);

  const hasFailed = artState.status === 'failed';
  const isReady = hasDrawn || hasFailed;
  const notifyReady = useEffectEvent(onReady);
  useEffect(() => {
    if (isReady) notifyReady();
  }, [isReady]);

  if (artState.status === 'loaded') {
    return (
      <LivePond
        art={artState.art}
        settings={settings}
        isVisible={isVisible}
        onFirstFrame={handleFirstFrame}
      />
    );
  }
  const { width, height } = settings;
  const backgroundColor = hasFailed ? getWaterBackdropColor(settings) : undefined;
  return <View testID="pond-backdrop" style={{ width, height, backgroundColor }} />;
}
