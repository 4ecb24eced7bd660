import { Canvas, Picture, Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
  withTiming,
  type FrameInfo,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { useAppState } from '@/shared/hooks/useAppState';

import { getNextFrameDueMs, MAX_STEP_SECONDS } from '../worklets/frameRate';

const FADE_IN_DURATION_MS = 600;

/**
 * Metal keeps retrying a pending draw in the background. Android reports `background` under a
 * permission dialog, where the canvas is still visible.
 */
const UNMOUNTS_IN_BACKGROUND = Platform.OS === 'ios';

interface FrameLoopCanvasProps {
  width: number;
  height: number;
  /** While false, no frame is drawn and the last picture stays. */
  isVisible: boolean;
  maxFramesPerSecond: number;
  /** Shows while the canvas is unmounted in the background. */
  backdropColor: string;
  /** A memoized worklet. Returns false when nothing changed, which keeps the last picture. */
  advanceFrame: (stepSeconds: number) => boolean;
  /** A memoized worklet. Each new function draws once even while the loop is stopped. */
  drawFrame: (canvas: SkCanvas) => void;
  onFirstFrame?: () => void;
}

function recordPicture(draw: (canvas: SkCanvas) => void): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** A Skia canvas that the UI thread redraws at a capped rate, without React renders. */
export function FrameLoopCanvas({
  width,
  height,
  isVisible,
  maxFramesPerSecond,
  backdropColor,
  advanceFrame,
  drawFrame,
  onFirstFrame,
}: FrameLoopCanvasProps): ReactElement {
  const isInBackground = useAppState() === 'background';
  const [emptyPicture] = useState(() => recordPicture(() => undefined));
  const picture = useSharedValue(emptyPicture);
  const previousPicture = useSharedValue<SkPicture | null>(null);
  const lastFrameTimestampMs = useSharedValue(0);
  const nextFrameDueMs = useSharedValue(0);
  const hasDrawn = useSharedValue(false);
  const opacity = useSharedValue(0);

  const replacePicture = useCallback(() => {
    'worklet';
    // Disposal lags by one frame: a canvas that is mounting reads `picture` on the JavaScript thread.
    previousPicture.get()?.dispose();
    // The first picture belongs to the JavaScript thread and is never disposed of.
    if (hasDrawn.get()) previousPicture.set(picture.get());
    picture.set(recordPicture(drawFrame));
  }, [drawFrame, hasDrawn, picture, previousPicture]);

  useEffect(() => {
    scheduleOnUI(() => {
      replacePicture();
      if (hasDrawn.get()) return;
      hasDrawn.set(true);
      opacity.set(withTiming(1, { duration: FADE_IN_DURATION_MS }));
      if (onFirstFrame) scheduleOnRN(onFirstFrame);
    });
  }, [hasDrawn, onFirstFrame, opacity, replacePicture]);

  const handleDisplayFrame = useCallback(
    ({ timestamp }: FrameInfo) => {
      'worklet';
      if (timestamp < nextFrameDueMs.get()) return;
      nextFrameDueMs.set(getNextFrameDueMs(nextFrameDueMs.get(), timestamp, maxFramesPerSecond));
      const elapsedMs = timestamp - lastFrameTimestampMs.get();
      lastFrameTimestampMs.set(timestamp);
      if (advanceFrame(Math.min(elapsedMs / 1000, MAX_STEP_SECONDS))) replacePicture();
    },
    [advanceFrame, lastFrameTimestampMs, maxFramesPerSecond, nextFrameDueMs, replacePicture],
  );
  const frameLoop = useFrameCallback(handleDisplayFrame, false);
  const isRunning = isVisible && !isInBackground;
  useEffect(() => frameLoop.setActive(isRunning), [frameLoop, isRunning]);

  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  // New children make Skia read `picture` on the JavaScript thread while the loop disposes of it.
  const content = useMemo(() => <Picture picture={picture} />, [picture]);

  return (
    <Animated.View
      style={[styles.container, { width, height, backgroundColor: backdropColor }, fadeStyle]}
    >
      {!(isInBackground && UNMOUNTS_IN_BACKGROUND) && (
        <Canvas colorSpace="srgb" style={styles.canvas}>
          {content}
        </Canvas>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  canvas: { flex: 1 },
});
