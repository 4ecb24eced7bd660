import { poseSpine } from '@/features/scene/worklets/drawing/koiSpine';
import { getDistance } from '@/features/scene/worklets/math';
import { listPresentKoi } from '@/features/scene/worklets/simulation/koi';
import type { PondScene } from '@/features/scene/worklets/simulation/types';
import {
  changeSettings,
  createPond,
  getAverage,
  PHONE_RING,
  simulateScene,
} from '@/test/scene/pondFixtures';

function getAverageSpeed(scene: PondScene): number {
  return getAverage(simulateScene(scene, 60, () => scene.koi.map((koi) => koi.speed)).flat());
}

function listRingDistances(scene: PondScene): number[] {
  return scene.koi.map((koi) => getDistance(koi.center, PHONE_RING));
}

it('starts a new pond with four koi', () => {
  expect(listPresentKoi(createPond({ placedItemIds: [] }))).toHaveLength(4);
});

it('gives the same pond for the same seed', () => {
  expect(createPond({}, 7)).toEqual(createPond({}, 7));
});

it('keeps the turn radius of every koi above 30 units', () => {
  const scene = createPond();

  const turnRadii = simulateScene(scene, 120, () =>
    Math.min(...scene.koi.map((koi) => koi.speed / Math.abs(koi.turnRate))),
  );

  expect(Math.min(...turnRadii)).toBeGreaterThan(30);
});

it('reverses the turn of a koi less than once a second', () => {
  const scene = createPond();

  const signs = simulateScene(scene, 120, () => Math.sign(scene.koi[0].turnRate));

  expect(signs.slice(1).filter((sign, index) => sign !== signs[index]).length).toBeLessThan(120);
});

it('bends a koi both ways at once most of the time', () => {
  const scene = createPond();
  const hasSCurve = () => {
    const joints = poseSpine(scene.koi[0], []);
    const bends = joints
      .slice(1)
      .map(
        (joint, index) =>
          joint.forwardX * joints[index].forwardY - joint.forwardY * joints[index].forwardX,
      );
    return Math.max(...bends) > 0.04 && Math.min(...bends) < -0.04;
  };

  expect(getAverage(simulateScene(scene, 60, hasSCurve))).toBeGreaterThan(0.6);
});

it('alternates between pushing and gliding', () => {
  const scene = createPond();

  const efforts = simulateScene(scene, 12, () => scene.koi[0].effort);

  expect(Math.max(...efforts) - Math.min(...efforts)).toBeGreaterThan(0.8);
});

it('keeps koi apart nearly all the time', () => {
  const scene = createPond({ placedItemIds: [] });
  const [first, second] = scene.koi;

  const overlaps = simulateScene(scene, 300, () => getDistance(first.center, second.center) < 25);

  expect(getAverage(overlaps)).toBeLessThan(0.03);
});

describe('in Focus', () => {
  it('slows the koi down', () => {
    const focusSpeed = getAverageSpeed(createPond({ mode: 'focus' }));

    expect(focusSpeed).toBeLessThan(0.7 * getAverageSpeed(createPond()));
  });

  it('keeps the koi off the digits', () => {
    const scene = createPond();
    changeSettings(scene, { mode: 'focus', ring: PHONE_RING });
    simulateScene(scene, 20);

    const distances = simulateScene(scene, 300, () => Math.min(...listRingDistances(scene)));

    expect(Math.min(...distances)).toBeGreaterThan(0.6 * PHONE_RING.radius);
  });
});

describe('in Breathe', () => {
  function measureOrbitRadii(breathLevel: number): number[] {
    const scene = createPond({ mode: 'breathe', ring: PHONE_RING });
    scene.breathLevel = breathLevel;
    simulateScene(scene, 20);
    return listRingDistances(scene);
  }

  it('circles the koi outside the full ring', () => {
    expect(Math.min(...measureOrbitRadii(1))).toBeGreaterThan(PHONE_RING.radius);
  });

  it('turns a koi that opposes the circle away from the cue', () => {
    const scene = createPond({ mode: 'breathe', ring: PHONE_RING });
    const [koi] = scene.koi;
    const startDistance = 110;
    // Above the ring, heading counterclockwise and a little inward.
    Object.assign(koi, {
      x: PHONE_RING.x,
      y: PHONE_RING.y - startDistance,
      heading: 0.97 * Math.PI,
    });

    const distances = simulateScene(scene, 4, () => getDistance(koi, PHONE_RING));

    expect(Math.min(...distances)).toBeGreaterThan(0.85 * startDistance);
  });

  it('draws the koi inward when the breath is out', () => {
    expect(getAverage(measureOrbitRadii(0))).toBeLessThan(getAverage(measureOrbitRadii(1)) - 25);
  });
});
