import { Skia } from '@shopify/react-native-skia';
import { act, cleanup } from '@testing-library/react-native';

export function advanceFrameLoop(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Counts the pictures, one per frame, that are recorded during `startAction` and `durationMs`. */
export async function countFrames(
  durationMs: number,
  startAction?: () => Promise<void>,
): Promise<number> {
  const createRecorder = jest.spyOn(Skia, 'PictureRecorder');
  await startAction?.();
  await advanceFrameLoop(durationMs);
  const frameCount = createRecorder.mock.calls.length;
  createRecorder.mockRestore();
  return frameCount;
}

/** Reanimated never requests another display frame if the timers are replaced while one is pending. */
export async function stopFrameLoop(): Promise<void> {
  await cleanup();
  await jest.advanceTimersByTimeAsync(1000);
}
