import { selectSceneLight } from '@/features/scene/utils/selectSceneLight';
import { MAX_STEP_SECONDS } from '@/features/scene/worklets/frameRate';
import { getPanelDistance, getShoreDistance } from '@/features/scene/worklets/layout/shoreline';
import { getWaterColor, selectLighting } from '@/features/scene/worklets/light';
import { getDistance } from '@/features/scene/worklets/math';
import { addPellet } from '@/features/scene/worklets/simulation/pellets';
import { stepScene } from '@/features/scene/worklets/simulation/stepScene';
import {
  changeSettings,
  createPond,
  PHONE_RING,
  simulateScene,
  WINDOW_SHAPE_CASES,
} from '@/test/scene/pondFixtures';

it.each([
  [4, 'night'],
  [5, 'morning'],
  [9, 'morning'],
  [10, 'day'],
  [16, 'day'],
  [17, 'dusk'],
  [19, 'dusk'],
  [20, 'night'],
])('selects the light of hour %i as %s', (localHour, expectedLight) => {
  expect(selectSceneLight(localHour)).toBe(expectedLight);
});

it('treats an hour between frames as one short step', () => {
  const [scene, expectedScene] = [createPond(), createPond()];

  stepScene(scene, 3600);
  stepScene(expectedScene, MAX_STEP_SECONDS);

  expect(scene).toEqual(expectedScene);
});

describe.each(WINDOW_SHAPE_CASES)('in a %s window', (_name, shape) => {
  it('has every swimmer in the water right after a resize', () => {
    const scene = createPond({ width: 1000, height: 1000, panelRect: null });

    changeSettings(scene, shape);

    const swimmers = [...scene.koi, ...scene.ducks, ...scene.ducklings, scene.turtle];
    const distances = swimmers.map((swimmer) => getShoreDistance(scene.layout.shoreline, swimmer));
    expect(Math.min(...distances)).toBeGreaterThan(0);
  });

  it('keeps the flowers, the frog and the turtle clear of the panel', () => {
    const scene = createPond(shape);

    const subjects = [...scene.flowers, scene.frog, scene.turtle];

    const distances = subjects.map((subject) => getPanelDistance(scene.layout.panel!, subject));
    expect(Math.min(...distances)).toBeGreaterThan(15);
  });

  it('keeps the stone and the moon out of the ring', () => {
    const ring = { x: shape.width / 2, y: shape.height * 0.45, radius: 130 };
    const { layout } = createPond({ ...shape, mode: 'sleep', ring });

    const gaps = [layout.anchors.baskingStone, layout.anchors.moon].map(
      (anchor) => getDistance(anchor, layout.ring!) - layout.ring!.radius,
    );

    expect(Math.min(...gaps)).toBeGreaterThan(40);
  });
});

it('keeps koi positions finite after a window size of 0', () => {
  const scene = createPond({ width: 0, height: 0, panelRect: null });

  changeSettings(scene, { width: 390, height: 844 });
  simulateScene(scene, 1);

  expect(scene.koi.map((koi) => Number.isFinite(koi.x + koi.y))).not.toContain(false);
});

it('leaves the koi where they are when a session starts', () => {
  const scene = createPond();
  const expectedPositions = scene.koi.map(({ x, y }) => [x, y]);

  changeSettings(scene, { mode: 'focus', ring: PHONE_RING });

  expect(scene.koi.map(({ x, y }) => [x, y])).toEqual(expectedPositions);
});

it('eases into the light of a session', () => {
  const scene = createPond();

  changeSettings(scene, { mode: 'sleep' });
  const greens = simulateScene(scene, 1, () => getWaterColor(scene.lighting)[1]);

  expect(Math.max(...greens.slice(1).map((green, index) => greens[index] - green))).toBeLessThan(
    0.03,
  );
});

it('reaches the light of a session within a second', () => {
  const scene = createPond();

  changeSettings(scene, { mode: 'sleep' });
  simulateScene(scene, 1);

  expect(scene.lighting).toBe(selectLighting(scene.settings));
});

it('moves the leaves gradually when the panel grows', () => {
  const scene = createPond();
  const startY = scene.leaves[0].y;

  changeSettings(scene, { panelRect: { x: 16, y: 590, width: 358, height: 220 } });
  const rises = simulateScene(scene, 5, () => startY - scene.leaves[0].y);

  expect(rises[0]).toBeLessThan(4);
  expect(rises.at(-1)).toBeGreaterThan(30);
});

it('spreads the plants during a session, however tall the panel was', () => {
  const panelRect = { x: 16, y: 200, width: 358, height: 620 };

  const { anchors } = createPond({ mode: 'focus', panelRect });

  expect(anchors.lotusCluster.y).toBeGreaterThan(450);
});

describe('under Reduce Motion', () => {
  it('requests no frame after the first', () => {
    const scene = createPond({ isMotionReduced: true });

    expect([stepScene(scene, 0.1), stepScene(scene, 0.1)]).toEqual([true, false]);
  });

  it('draws a feeding without moving the koi', () => {
    const scene = createPond({ isMotionReduced: true });
    stepScene(scene, 0.1);
    const expectedKoi = JSON.stringify(scene.koi);

    addPellet(scene);

    expect(stepScene(scene, 0.1)).toBe(true);
    expect(JSON.stringify(scene.koi)).toBe(expectedKoi);
  });

  it('removes a pellet within 3 s', () => {
    const scene = createPond({ isMotionReduced: true });

    addPellet(scene);
    simulateScene(scene, 3);

    expect(scene.pellets).toEqual([]);
  });

  it.each([1, 2, 3, 4, 5])('has no creature hide another with seed %i', (seed) => {
    const scene = createPond({ isMotionReduced: true }, seed);

    const centers = [...scene.koi.map((koi) => koi.center), ...scene.ducks];

    const distances = centers.flatMap((first, index) =>
      centers.slice(index + 1).map((second) => getDistance(first, second)),
    );
    expect(Math.min(...distances)).toBeGreaterThan(30);
  });

  it('arranges the koi around the Breathe ring', () => {
    const scene = createPond({ isMotionReduced: true });

    changeSettings(scene, { mode: 'breathe', ring: PHONE_RING });

    const gaps = scene.koi.map((koi) => getDistance(koi.center, PHONE_RING) - PHONE_RING.radius);
    expect(gaps.filter((gap) => gap < 20 || gap > 50)).toEqual([]);
  });

  it.each([1, 2, 3, 4, 5])('leaves no koi behind the digits with seed %i', (seed) => {
    const scene = createPond({ isMotionReduced: true }, seed);

    changeSettings(scene, { mode: 'sleep', ring: PHONE_RING });

    const distances = scene.koi.map((koi) => getDistance(koi.center, PHONE_RING));
    expect(Math.min(...distances)).toBeGreaterThan(0.6 * PHONE_RING.radius);
  });
});
