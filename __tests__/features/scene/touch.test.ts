import { findNearest, getDistance, offsetPoint } from '@/features/scene/worklets/math';
import { beginTouch, endTouch, moveTouch } from '@/features/scene/worklets/simulation/touch';
import type { FloatingPlant, PondScene } from '@/features/scene/worklets/simulation/types';
import { createPond, simulateScene, WINDOW_SHAPES } from '@/test/scene/pondFixtures';

const OPEN_WATER = { x: 195, y: 380 };

function measurePeakTwist(scene: PondScene, plant: FloatingPlant, durationSeconds = 0.3): number {
  return Math.max(...simulateScene(scene, durationSeconds, () => Math.abs(plant.twist.value)));
}

it('makes a ripple under the finger in a scaled window', () => {
  const scene = createPond(WINDOW_SHAPES['wide tablet']);

  beginTouch(scene, { x: 640, y: 300 });

  expect(scene.ripples[0].x * scene.layout.pointsPerUnit).toBeCloseTo(640);
});

it('makes no ripple on a bank', () => {
  const scene = createPond();

  beginTouch(scene, { x: 20, y: 20 });

  expect(scene.ripples).toEqual([]);
});

it('wobbles the nearest leaf at once when the water is touched', () => {
  const scene = createPond();

  beginTouch(scene, OPEN_WATER);

  expect(measurePeakTwist(scene, findNearest(scene.leaves, OPEN_WATER)!)).toBeGreaterThan(0.03);
});

it('wobbles a touched leaf', () => {
  const scene = createPond();

  beginTouch(scene, scene.leaves[0]);

  expect(measurePeakTwist(scene, scene.leaves[0])).toBeGreaterThan(0.08);
});

it('sways the pink lotus when it is touched', () => {
  const scene = createPond();
  const lotus = scene.flowers.find((flower) => flower.collectibleId === 'pinkLotus')!;

  beginTouch(scene, lotus);

  expect(measurePeakTwist(scene, lotus)).toBeGreaterThan(0.08);
});

it('treats the position of a flower that is not placed as open water', () => {
  const scene = createPond({ placedItemIds: [] });
  const lily = scene.flowers.find((flower) => flower.collectibleId === 'whiteWaterLily')!;
  const touchPoint = { x: lily.x - 10, y: lily.y };

  beginTouch(scene, touchPoint);

  expect(scene.ripples).toMatchObject([touchPoint]);
});

it('rocks a farther leaf when the ripple reaches it', () => {
  const scene = createPond();

  beginTouch(scene, { x: 150, y: 520 });

  expect(measurePeakTwist(scene, scene.leaves[0], 0.2)).toBe(0);
  expect(measurePeakTwist(scene, scene.leaves[0], 2)).toBeGreaterThan(0.005);
});

it('makes the frog jump when its leaf is touched', () => {
  const scene = createPond();
  const { leafIndex } = scene.frog;

  beginTouch(scene, scene.leaves[leafIndex]);
  simulateScene(scene, 2);

  expect(scene.frog.leafIndex).not.toBe(leafIndex);
});

it('makes a koi dart from a splash', () => {
  const scene = createPond();
  const koi = findNearest(scene.koi, OPEN_WATER)!;
  const splash = offsetPoint(koi, koi.heading, -10);

  beginTouch(scene, splash);
  endTouch(scene);
  simulateScene(scene, 1);

  expect(getDistance(koi, splash)).toBeGreaterThan(80);
});

it('brings the koi to a resting finger', () => {
  const scene = createPond({ placedItemIds: [] });
  const getFarthestDistance = () =>
    Math.max(...scene.koi.slice(0, 4).map((koi) => getDistance(koi, OPEN_WATER)));

  beginTouch(scene, OPEN_WATER);
  simulateScene(scene, 12);

  expect(getFarthestDistance()).toBeLessThan(110);
});

it('leaves a trail of ripples behind a dragged finger', () => {
  const scene = createPond();

  beginTouch(scene, OPEN_WATER);
  for (let offset = 1; offset <= 100; offset++) moveTouch(scene, { x: 195, y: 380 - offset });

  expect(scene.ripples).toHaveLength(3);
});
