import { getPanelDistance, getShoreDistance } from '@/features/scene/worklets/layout/shoreline';
import { getDistance } from '@/features/scene/worklets/math';
import { addPellet } from '@/features/scene/worklets/simulation/pellets';
import {
  changeSettings,
  createPond,
  simulateScene,
  WINDOW_SHAPE_CASES,
  WINDOW_SHAPES,
} from '@/test/scene/pondFixtures';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];

describe.each(WINDOW_SHAPE_CASES)('in a %s window', (_name, shape) => {
  it.each([1, 12])('has four koi eat %i quick pellets within 10 s', (pelletCount) => {
    const remainingCounts = SEEDS.map((seed) => {
      const scene = createPond({ ...shape, placedItemIds: [] }, seed);
      for (let tap = 0; tap < pelletCount; tap++) addPellet(scene);
      simulateScene(scene, 10);
      return scene.pellets.length;
    });

    expect(remainingCounts).toEqual(SEEDS.map(() => 0));
  });

  it('drops pellets in open water', () => {
    const scene = createPond(shape);
    const { shoreline, panel } = scene.layout;

    for (let tap = 0; tap < 100; tap++) addPellet(scene);

    const clearances = scene.pellets.flatMap((pellet) => [
      getShoreDistance(shoreline, pellet),
      getPanelDistance(panel!, pellet),
      ...scene.leaves.map((leaf) => getDistance(leaf, pellet) - leaf.radius),
    ]);
    expect(Math.min(...clearances)).toBeGreaterThan(0);
  });
});

it('drops one pellet per tap', () => {
  const scene = createPond();

  for (let tap = 0; tap < 12; tap++) addPellet(scene);

  expect(scene.pellets).toHaveLength(12);
});

it('makes a ripple where the pellet lands', () => {
  const scene = createPond();
  addPellet(scene);
  const [{ x, y }] = scene.pellets;

  simulateScene(scene, 0.5);

  expect(scene.ripples).toContainEqual(expect.objectContaining({ x, y }));
});

it('has a pellet eaten after the window rotates', () => {
  const scene = createPond();
  addPellet(scene);

  changeSettings(scene, WINDOW_SHAPES.landscape);
  simulateScene(scene, 10);

  expect(scene.pellets).toEqual([]);
});
