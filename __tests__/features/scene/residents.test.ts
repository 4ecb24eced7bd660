import { getShoreDistance } from '@/features/scene/worklets/layout/shoreline';
import { getDistance } from '@/features/scene/worklets/math';
import { getPresence, getVisitorPresence } from '@/features/scene/worklets/simulation/presence';
import { changeSettings, createPond, simulateScene } from '@/test/scene/pondFixtures';

it('alternates the duck between swimming and resting', () => {
  const scene = createPond();

  const speeds = simulateScene(scene, 120, () => scene.ducks[0].speed);

  expect(Math.min(...speeds)).toBeLessThan(1);
  expect(Math.max(...speeds)).toBeGreaterThan(20);
});

it('keeps the ducks and the ducklings in the water', () => {
  const scene = createPond();

  const distances = simulateScene(scene, 300, () =>
    Math.min(
      ...[...scene.ducks, ...scene.ducklings].map((duck) =>
        getShoreDistance(scene.layout.shoreline, duck),
      ),
    ),
  );

  expect(Math.min(...distances)).toBeGreaterThan(0);
});

it('keeps each duckling close behind the one ahead', () => {
  const scene = createPond();
  const line = [scene.ducks[0], ...scene.ducklings];

  const gaps = simulateScene(scene, 120, () =>
    Math.max(...scene.ducklings.map((duckling, index) => getDistance(duckling, line[index]))),
  );

  expect(Math.max(...gaps)).toBeLessThan(55);
});

it('has the frog jump at varying intervals', () => {
  const scene = createPond();

  const leafIndices = simulateScene(scene, 120, () => scene.frog.leafIndex);

  const landingFrames = leafIndices.flatMap((leafIndex, frame) =>
    frame > 0 && leafIndex !== leafIndices[frame - 1] ? [frame] : [],
  );
  const intervals = landingFrames.slice(1).map((frame, index) => frame - landingFrames[index]);
  expect(new Set(intervals).size).toBeGreaterThan(2);
});

it('has the turtle leave its stone and come back', () => {
  const scene = createPond();

  const distances = simulateScene(scene, 240, () =>
    getDistance(scene.turtle, scene.anchors.baskingStone),
  );

  const departureFrame = distances.findIndex((distance) => distance > 100);
  expect(departureFrame).toBeGreaterThan(0);
  expect(Math.min(...distances.slice(departureFrame))).toBeLessThan(1);
});

it('lands a dragonfly on a leaf', () => {
  const scene = createPond();
  const [dragonfly] = scene.dragonflies;

  const isPerched = simulateScene(
    scene,
    120,
    () =>
      dragonfly.altitude < 0.05 && scene.leaves.some((leaf) => getDistance(leaf, dragonfly) < 5),
  );

  expect(isPerched).toContain(true);
});

it('keeps cherry petals falling', () => {
  const scene = createPond();
  simulateScene(scene, 60);

  const ages = simulateScene(scene, 30, () =>
    scene.fallenLeaves
      .filter((leaf) => leaf.source === 'cherryBlossom')
      .map((leaf) => leaf.ageSeconds),
  );

  expect(Math.min(...ages.flat())).toBe(0);
});

it('fades a placed item in', () => {
  const scene = createPond({ placedItemIds: [] });

  changeSettings(scene, { placedItemIds: ['wisteria'] });
  const presences = simulateScene(scene, 3, () => getPresence(scene, 'wisteria'));

  expect(presences[0]).toBeLessThan(0.05);
  expect(presences.at(-1)).toBe(1);
});

it('fades a removed item out', () => {
  const scene = createPond();

  changeSettings(scene, { placedItemIds: [] });
  const presences = simulateScene(scene, 3, () => getPresence(scene, 'wisteria'));

  expect(presences[0]).toBeGreaterThan(0.95);
  expect(presences.at(-1)).toBe(0);
});

it('hides the ducks during a session', () => {
  const scene = createPond();

  changeSettings(scene, { mode: 'focus' });
  simulateScene(scene, 1);

  expect(getVisitorPresence(scene, null)).toBe(0);
});
