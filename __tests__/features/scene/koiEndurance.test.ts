import { getPanelDistance, getShoreDistance } from '@/features/scene/worklets/layout/shoreline';
import { createPond, simulateScene, WINDOW_SHAPE_CASES } from '@/test/scene/pondFixtures';

const HOUR_SECONDS = 3600;
const FRAMES_PER_SECOND = 10;

describe.each(WINDOW_SHAPE_CASES)('during an hour in a %s window', (_name, shape) => {
  let minShoreDistance = Infinity;
  let maxHiddenSeconds = 0;

  beforeAll(() => {
    const scene = createPond(shape);
    const { shoreline, panel } = scene.layout;
    const hiddenSeconds = scene.koi.map(() => 0);
    const recordFrame = () =>
      scene.koi.forEach((koi, index) => {
        for (const point of [koi, koi.center]) {
          minShoreDistance = Math.min(minShoreDistance, getShoreDistance(shoreline, point));
        }
        const isHidden = getPanelDistance(panel!, koi.center) < 0;
        hiddenSeconds[index] = isHidden ? hiddenSeconds[index] + 1 / FRAMES_PER_SECOND : 0;
        maxHiddenSeconds = Math.max(maxHiddenSeconds, hiddenSeconds[index]);
      });
    simulateScene(scene, HOUR_SECONDS, recordFrame, FRAMES_PER_SECOND);
  });

  it('keeps every koi in the water', () => {
    expect(minShoreDistance).toBeGreaterThan(0);
  });

  it('never leaves a koi under the controls for 15 s', () => {
    expect(maxHiddenSeconds).toBeLessThan(15);
  });
});
