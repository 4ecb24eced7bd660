import { COLLECTIBLE_IDS } from '@/features/pond/catalogue';
import type { SceneSettings } from '@/features/scene/types';
import { applySettings } from '@/features/scene/worklets/simulation/applySettings';
import { createScene } from '@/features/scene/worklets/simulation/createScene';
import { stepScene } from '@/features/scene/worklets/simulation/stepScene';
import type { PondScene } from '@/features/scene/worklets/simulation/types';

type WindowShape = Pick<SceneSettings, 'width' | 'height' | 'panelRect'>;

function createShape(width: number, height: number, x: number, panelWidth: number): WindowShape {
  return { width, height, panelRect: { x, y: height - 190, width: panelWidth, height: 170 } };
}

export const WINDOW_SHAPES = {
  'small phone': createShape(320, 568, 12, 296),
  phone: createShape(390, 844, 16, 358),
  landscape: createShape(844, 390, 500, 300),
  'tall tablet': createShape(820, 1180, 200, 420),
  'wide tablet': createShape(1280, 800, 430, 420),
  'square laptop pose': createShape(412, 450, 16, 380),
  'wide laptop pose': createShape(840, 370, 210, 420),
};

export const WINDOW_SHAPE_CASES = Object.entries(WINDOW_SHAPES);

export const PHONE_RING = { x: 195, y: 380, radius: 125 };

/** A phone's pond by day, with every collectible placed. */
export function createSettings(overrides: Partial<SceneSettings> = {}): SceneSettings {
  return {
    ...WINDOW_SHAPES.phone,
    mode: 'pond',
    light: 'day',
    placedItemIds: COLLECTIBLE_IDS,
    ring: null,
    isMotionReduced: false,
    ...overrides,
  };
}

export function createPond(overrides: Partial<SceneSettings> = {}, seed = 1): PondScene {
  return createScene(createSettings(overrides), seed);
}

export function changeSettings(scene: PondScene, changes: Partial<SceneSettings>): void {
  applySettings(scene, { ...scene.settings, ...changes });
}

/** Steps `scene` and returns what `sample` gave after each frame. */
export function simulateScene<Sample = void>(
  scene: PondScene,
  durationSeconds: number,
  sample?: () => Sample,
  framesPerSecond = 30,
): Sample[] {
  const samples: Sample[] = [];
  for (let frame = 0; frame < durationSeconds * framesPerSecond; frame++) {
    stepScene(scene, 1 / framesPerSecond);
    if (sample) samples.push(sample());
  }
  return samples;
}

export function getAverage(values: (number | boolean)[]): number {
  return values.reduce<number>((sum, value) => sum + Number(value), 0) / values.length;
}
