import { Skia } from '@shopify/react-native-skia';
import { act, render, screen } from '@testing-library/react-native';
import { Profiler, use, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { PondCanvas, PondSceneProvider, PondTouchArea, type SceneSettings } from '@/features/scene';
import { PondSceneContext, type PondSceneContextValue } from '@/features/scene/hooks/usePondScene';
import { ServicesContext } from '@/shared/services/ServicesContext';
import { createFakeServices, type FakeServices } from '@/test/createFakeServices';
import { advanceFrameLoop, countFrames, stopFrameLoop } from '@/test/scene/frameLoop';
import { createSettings } from '@/test/scene/pondFixtures';

interface PondOptions extends Partial<SceneSettings> {
  isVisible?: boolean;
  isMounted?: boolean;
}

let services: FakeServices;
let context: PondSceneContextValue;
const handleCommit = jest.fn();
const handleReady = jest.fn();

function ContextProbe() {
  const value = use(PondSceneContext)!;
  useEffect(() => {
    context = value;
  });
  return null;
}

function createPondTree({ isVisible = true, isMounted = true, ...settings }: PondOptions = {}) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <Profiler id="pond" onRender={handleCommit}>
          <PondSceneProvider>
            <ContextProbe />
            {isMounted && (
              <PondCanvas
                settings={createSettings(settings)}
                isVisible={isVisible}
                onReady={handleReady}
              />
            )}
            <PondTouchArea accessibilityLabel="Koi pond" />
          </PondSceneProvider>
        </Profiler>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

async function renderPond(options?: PondOptions): Promise<void> {
  await render(createPondTree(options));
  await advanceFrameLoop(100);
}

beforeEach(async () => {
  jest.clearAllMocks();
  services = await createFakeServices();
});

afterEach(stopFrameLoop);

it.each([
  ['pond', 60],
  ['breathe', 60],
  ['focus', 30],
  ['sleep', 15],
] as const)('draws %s at up to %i frames a second', async (mode, maxFrameCount) => {
  await renderPond({ mode });

  const frameCount = await countFrames(1000);

  expect(frameCount).toBeGreaterThan(0.75 * maxFrameCount);
  // A second may have a frame at each of its two ends.
  expect(frameCount).toBeLessThanOrEqual(maxFrameCount + 1);
});

it('animates without React commits', async () => {
  await renderPond();
  handleCommit.mockClear();

  expect(await countFrames(1000)).toBeGreaterThan(0);
  expect(handleCommit).not.toHaveBeenCalled();
});

it.each([
  ['when covered', () => screen.rerender(createPondTree({ isVisible: false }))],
  ['under Reduce Motion', () => screen.rerender(createPondTree({ isMotionReduced: true }))],
  ['in the background', () => act(() => services.appState.setState('background', true))],
])('stops drawing %s', async (_condition, applyCondition) => {
  await renderPond();
  expect(await countFrames(1000)).toBeGreaterThan(0);

  await applyCondition();
  await advanceFrameLoop(100);

  expect(await countFrames(1000)).toBe(0);
});

it('resumes drawing in the foreground', async () => {
  await renderPond();
  await act(() => services.appState.setState('background', true));
  await advanceFrameLoop(100);

  await act(() => services.appState.setState('active', true));

  expect(await countFrames(1000)).toBeGreaterThan(45);
});

it('reports ready once, even while covered', async () => {
  await renderPond({ isVisible: false });

  await screen.rerender(createPondTree({ light: 'night' }));
  await advanceFrameLoop(100);

  expect(handleReady).toHaveBeenCalledTimes(1);
});

it('keeps the same koi when the canvas is mounted again', async () => {
  await renderPond();
  const expectedKoi = context.scene.get()!.koi[0];

  await screen.rerender(createPondTree({ isMounted: false }));
  await screen.rerender(createPondTree());
  await advanceFrameLoop(100);

  expect(context.scene.get()!.koi[0]).toBe(expectedKoi);
});

it('drops a pellet into the live pond', async () => {
  await renderPond();

  context.dropPellet();
  await advanceFrameLoop(100);

  expect(context.scene.get()!.pellets).toHaveLength(1);
});

it('ripples the live pond where it is touched', async () => {
  await renderPond();

  await act(() => fireGestureHandler(getByGestureTestId('pond-touch'), [{ x: 200, y: 380 }]));

  expect(context.scene.get()!.ripples).toContainEqual(expect.objectContaining({ x: 200, y: 380 }));
});

describe.each([
  [
    'the art fails to load',
    () =>
      jest.spyOn(services.imageLoader, 'loadImage').mockRejectedValue(new Error('Cannot decode.')),
  ],
  [
    'the shader fails to compile',
    () => jest.spyOn(Skia.RuntimeEffect, 'Make').mockReturnValue(null),
  ],
])('when %s', (_failure, causeFailure) => {
  let spy: jest.SpyInstance;

  beforeEach(async () => {
    services.imageLoader = { ...services.imageLoader };
    spy = causeFailure();
    await renderPond();
  });

  afterEach(() => spy.mockRestore());

  it('shows a plain backdrop', () => {
    expect(screen.getByTestId('pond-backdrop')).toHaveStyle({
      backgroundColor: 'rgb(43, 133, 130)',
    });
  });

  it('still reports ready', () => {
    expect(handleReady).toHaveBeenCalledTimes(1);
  });

  it('logs the error', () => {
    expect(services.logError).toHaveBeenCalledWith(expect.any(Error));
  });
});
