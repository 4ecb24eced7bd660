import { Skia } from '@shopify/react-native-skia';

import { COLLECTIBLE_IDS } from '@/features/pond';
import { loadPondImages, renderPondSnapshot, type SceneSettings } from '@/features/scene';
import { createWidgetScene } from '@/features/scene/utils/widgetScene';
import { drawPond } from '@/features/scene/worklets/drawing/drawPond';
import { addPellet } from '@/features/scene/worklets/simulation/pellets';
import { beginTouch } from '@/features/scene/worklets/simulation/touch';
import { fileImageLoader } from '@/test/fileImageLoader';
import { createTestRenderer, renderSceneFrame, type PondFrame } from '@/test/renderPondFrame';
import { createPond, getAverage, simulateScene } from '@/test/scene/pondFixtures';

const PIXELS_PER_POINT = 0.25;

function countChangedPixels(first: PondFrame, second: PondFrame, heightFraction = 1): number {
  let changedCount = 0;
  for (let index = 0; index < first.pixels.length * heightFraction; index += 4) {
    const isChanged = [0, 1, 2].some(
      (channel) => Math.abs(first.pixels[index + channel] - second.pixels[index + channel]) > 20,
    );
    if (isChanged) changedCount++;
  }
  return changedCount;
}

async function measureBrightness(settings: Partial<SceneSettings>): Promise<number> {
  const { pixels } = await renderSceneFrame(createPond(settings), PIXELS_PER_POINT);
  return getAverage(Array.from(pixels).filter((_, index) => index % 4 !== 3));
}

it('covers the whole window', async () => {
  const { pixels } = await renderSceneFrame(createPond({ width: 400 }), PIXELS_PER_POINT);

  expect(new Set(pixels.filter((_, index) => index % 4 === 3))).toEqual(new Set([255]));
});

it('darkens from day through dusk and night to Sleep', async () => {
  const brightnesses = [
    await measureBrightness({ light: 'day' }),
    await measureBrightness({ light: 'dusk' }),
    await measureBrightness({ light: 'night' }),
    await measureBrightness({ mode: 'sleep' }),
  ];

  expect(brightnesses).toEqual([...new Set(brightnesses)].sort((first, second) => second - first));
});

it('shows a ripple after a touch', async () => {
  const scene = createPond();
  beginTouch(scene, { x: 195, y: 380 });
  simulateScene(scene, 0.6);

  const rippledFrame = await renderSceneFrame(scene, 0.5);
  const calmFrame = await renderSceneFrame({ ...scene, ripples: [] }, 0.5);

  expect(countChangedPixels(rippledFrame, calmFrame)).toBeGreaterThan(200);
});

it('shows a pellet under Reduce Motion', async () => {
  const scene = createPond({ isMotionReduced: true });
  const frameBefore = await renderSceneFrame(scene, 0.5);

  addPellet(scene);
  simulateScene(scene, 1);

  expect(countChangedPixels(frameBefore, await renderSceneFrame(scene, 0.5))).toBeGreaterThan(20);
});

describe('a busy frame', () => {
  async function prepareBusyFrame() {
    const renderer = await createTestRenderer();
    const scene = createPond({ light: 'night' });
    const canvas = Skia.PictureRecorder().beginRecording();
    drawPond(canvas, scene, renderer);
    addPellet(scene);
    beginTouch(scene, { x: 195, y: 380 });
    simulateScene(scene, 0.5);
    return { canvas, drawFrame: () => drawPond(canvas, scene, renderer) };
  }

  afterEach(() => jest.restoreAllMocks());

  it('takes at most 40 draw calls', async () => {
    const { canvas, drawFrame } = await prepareBusyFrame();
    const spies = Object.getOwnPropertyNames(Object.getPrototypeOf(canvas))
      .filter((name) => name.startsWith('draw'))
      .map((name) => jest.spyOn(canvas, name as 'drawRect'));

    drawFrame();

    const callCount = spies.flatMap((spy) => spy.mock.calls).length;
    expect(callCount).toBeGreaterThan(0);
    expect(callCount).toBeLessThanOrEqual(40);
  });

  it('creates no surface, image, path or compiled shader', async () => {
    const { drawFrame } = await prepareBusyFrame();
    const spies = [
      jest.spyOn(Skia.Surface, 'Make'),
      jest.spyOn(Skia.Image, 'MakeImage'),
      jest.spyOn(Skia.Path, 'Make'),
      jest.spyOn(Skia.RuntimeEffect, 'Make'),
    ];

    drawFrame();

    for (const spy of spies) expect(spy).not.toHaveBeenCalled();
  });
});

describe('the widget snapshot', () => {
  it('is an image of 720 x 340 pixels', async () => {
    const bytes = renderPondSnapshot(await loadPondImages(fileImageLoader), []);

    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes))!;
    expect([image.width(), image.height()]).toEqual([720, 340]);
  });

  it.each(COLLECTIBLE_IDS)('shows %s above the buttons among all the others', async (id) => {
    const scene = createWidgetScene(COLLECTIBLE_IDS);

    const fullFrame = await renderSceneFrame(scene, 0.5);
    scene.presence[id] = 0;
    const frameWithoutItem = await renderSceneFrame(scene, 0.5);

    expect(countChangedPixels(fullFrame, frameWithoutItem, 0.64)).toBeGreaterThan(30);
  });
});
