import { Skia } from '@shopify/react-native-skia';

import { SKIA_BINDINGS } from '@/features/scene/utils/skiaBindings';
import { drawPond } from '@/features/scene/worklets/drawing/drawPond';
import { createPondRenderer } from '@/features/scene/worklets/drawing/renderer';
import { applySettings } from '@/features/scene/worklets/simulation/applySettings';
import { createScene } from '@/features/scene/worklets/simulation/createScene';
import { addPellet } from '@/features/scene/worklets/simulation/pellets';
import { stepScene } from '@/features/scene/worklets/simulation/stepScene';
import { beginTouch, endTouch, moveTouch } from '@/features/scene/worklets/simulation/touch';
import { createTestRenderer } from '@/test/renderPondFrame';
import { copyToUiRuntime } from '@/test/scene/copyToUiRuntime';
import { createSettings, PHONE_RING, WINDOW_SHAPES } from '@/test/scene/pondFixtures';

const WORKLETS = {
  addPellet,
  applySettings,
  beginTouch,
  createPondRenderer,
  createScene,
  drawPond,
  endTouch,
  moveTouch,
  stepScene,
};

const SETTINGS_SEQUENCE = [
  createSettings({ light: 'night' }),
  createSettings({ ...WINDOW_SHAPES.landscape, light: 'dusk', placedItemIds: [] }),
  createSettings({ mode: 'breathe', ring: PHONE_RING }),
  createSettings({ isMotionReduced: true }),
];

/** Uses every entry point that the components call, and returns the final state. */
async function runScenario(worklets: typeof WORKLETS, settingsSequence: typeof SETTINGS_SEQUENCE) {
  const { images, waterEffects } = await createTestRenderer();
  const renderer = worklets.createPondRenderer(SKIA_BINDINGS, images, waterEffects);
  const canvas = Skia.PictureRecorder().beginRecording();
  const scene = worklets.createScene(settingsSequence[0], 1);
  for (const settings of settingsSequence) {
    worklets.applySettings(scene, settings);
    worklets.addPellet(scene);
    worklets.beginTouch(scene, { x: 195, y: 250 });
    worklets.moveTouch(scene, { x: 195, y: 320 });
    for (let frame = 0; frame < 300; frame++) {
      if (frame === 30) worklets.endTouch(scene);
      worklets.stepScene(scene, 0.1);
      if (frame % 10 === 0) worklets.drawPond(canvas, scene, renderer);
    }
  }
  return JSON.stringify(scene);
}

it('behaves the same when compiled for the UI thread, with captured values as copies', async () => {
  const uiState = await runScenario(copyToUiRuntime(WORKLETS), copyToUiRuntime(SETTINGS_SEQUENCE));

  expect(uiState).toBe(await runScenario(WORKLETS, SETTINGS_SEQUENCE));
});

it('rejects a worklet that calls a function without the directive', () => {
  const plainFunction = () => 1;
  const worklet = () => {
    'worklet';
    return plainFunction();
  };

  expect(() => copyToUiRuntime(worklet)).toThrow('plainFunction is not a worklet.');
});
