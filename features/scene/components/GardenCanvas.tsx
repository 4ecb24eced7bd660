import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { useCallback, useLayoutEffect, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { ImageLoader } from '@/shared/services/ImageLoader';

import { useLoadedArt } from '../hooks/useLoadedArt';
import type { SceneSettings } from '../types';
import { FrameLoopCanvas } from './FrameLoopCanvas';
import { formatRgbColor } from '../utils/formatRgbColor';
import { SKIA_BINDINGS } from '../utils/skiaBindings';
import { MAX_FRAMES_PER_SECOND } from '../worklets/frameRate';
import { drawGarden } from '../worklets/garden/drawGarden';
import { computeGardenLayout } from '../worklets/garden/gardenLayout';
import { easeGardenLighting, selectGardenLighting } from '../worklets/garden/gardenLighting';
import { createGardenRenderer, type GardenRenderer } from '../worklets/garden/gardenRenderer';

/** Nothing in the garden moves fast enough to need the pond's highest rate. */
const GARDEN_FRAMES_PER_SECOND = 30;

interface GardenCanvasProps extends Pick<
  SceneSettings,
  'width' | 'height' | 'mode' | 'light' | 'isMotionReduced'
> {
  /** False while an opaque screen covers the garden. */
  isVisible: boolean;
}

interface LiveGardenProps extends GardenCanvasProps {
  image: SkImage;
  skyColor: string;
}

function loadGardenImage(imageLoader: ImageLoader): Promise<SkImage> {
  return imageLoader.loadImage('garden');
}

function LiveGarden({
  image,
  skyColor,
  width,
  height,
  mode,
  light,
  isMotionReduced,
  isVisible,
}: LiveGardenProps): ReactElement {
  const layout = useMemo(() => computeGardenLayout(width, height), [width, height]);
  const targetLighting = useMemo(() => selectGardenLighting({ mode, light }), [mode, light]);
  const renderer = useSharedValue<GardenRenderer | null>(null);
  const lighting = useSharedValue(targetLighting);
  const timeSeconds = useSharedValue(0);
  const isAnimating = isVisible && !isMotionReduced;

  // A layout effect, so that the UI thread has the renderer before the first frame.
  useLayoutEffect(() => {
    scheduleOnUI(() => renderer.set(createGardenRenderer(SKIA_BINDINGS, image)));
  }, [image, renderer]);

  const advanceFrame = useCallback(
    (stepSeconds: number) => {
      'worklet';
      timeSeconds.set(timeSeconds.get() + stepSeconds);
      lighting.set(easeGardenLighting(lighting.get(), targetLighting, stepSeconds));
      return true;
    },
    [lighting, targetLighting, timeSeconds],
  );
  const drawFrame = useCallback(
    (canvas: SkCanvas) => {
      'worklet';
      const currentRenderer = renderer.get();
      if (!currentRenderer) return;
      // No frames follow to ease the light, so it changes at once.
      if (!isAnimating) lighting.set(targetLighting);
      drawGarden(
        canvas,
        { layout, lighting: lighting.get(), timeSeconds: timeSeconds.get() },
        currentRenderer,
      );
    },
    [isAnimating, layout, lighting, renderer, targetLighting, timeSeconds],
  );

  return (
    <FrameLoopCanvas
      width={width}
      height={height}
      isVisible={isAnimating}
      maxFramesPerSecond={Math.min(GARDEN_FRAMES_PER_SECOND, MAX_FRAMES_PER_SECOND[mode])}
      backdropColor={skyColor}
      advanceFrame={advanceFrame}
      drawFrame={drawFrame}
    />
  );
}

/** The side view of the garden. A plain sky shows until its texture has loaded, or if that fails. */
export function GardenCanvas(props: GardenCanvasProps): ReactElement {
  const { width, height } = props;
  const artState = useLoadedArt(loadGardenImage);
  const skyColor = formatRgbColor(selectGardenLighting(props).midSkyColor);
  return (
    <View testID="garden-sky" style={{ width, height, backgroundColor: skyColor }}>
      {artState.status === 'loaded' && (
        <LiveGarden {...props} image={artState.art} skyColor={skyColor} />
      )}
    </View>
  );
}
