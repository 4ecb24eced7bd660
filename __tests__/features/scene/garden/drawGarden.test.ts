import type { SceneLight, SceneRect } from '@/features/scene';
import {
  computeGardenLayout,
  LANTERN_FLAME_Y,
  LANTERN_X,
} from '@/features/scene/worklets/garden/gardenLayout';
import { selectGardenLighting } from '@/features/scene/worklets/garden/gardenLighting';
import {
  GARDEN_SIZES,
  getMeanBrightness,
  getMeanDifference,
  renderGardenFrame,
} from '@/test/scene/renderGardenFrame';

const SMALL_SIZE = { width: 140, height: 100 };
const LAYOUT = computeGardenLayout(412, 450);

function createSquare(centerX: number, centerY: number, size: number): SceneRect {
  return {
    x: Math.round(centerX - size / 2),
    y: Math.round(centerY - size / 2),
    width: size,
    height: size,
  };
}

describe('coverage', () => {
  it.each(GARDEN_SIZES)('leaves no transparent pixel at $width x $height', (size) => {
    expect(renderGardenFrame(size).filter(([, , , alpha]) => alpha < 255)).toHaveLength(0);
  });

  it.each([...GARDEN_SIZES, { width: 1280, height: 400 }])(
    'lets no sky through along the hinge at $width x $height',
    (size) => {
      const region = { x: 0, y: size.height - 2, width: size.width, height: 2 };
      const lighting = selectGardenLighting({ mode: 'pond', light: 'day' });
      const underDaySky = renderGardenFrame({ ...size, region, lighting });
      const underBlackSky = renderGardenFrame({
        ...size,
        region,
        lighting: { ...lighting, horizonColor: [0, 0, 0] },
      });

      expect(getMeanDifference(underDaySky, underBlackSky)).toBeLessThan(0.5);
    },
  );
});

describe('motion', () => {
  it.each([
    ['left', createSquare(40, 30, 50)],
    ['right', createSquare(372, 30, 50)],
  ])('sways the %s bough', (_side, region) => {
    const [first, ...later] = [0, 2, 4, 6].map((timeSeconds) =>
      renderGardenFrame({ region, timeSeconds }),
    );

    expect(Math.max(...later.map((frame) => getMeanDifference(first, frame)))).toBeGreaterThan(5);
  });

  it('draws the same picture for the same time, whatever was drawn before', () => {
    const first = renderGardenFrame({ ...SMALL_SIZE, timeSeconds: 7 });
    renderGardenFrame({ ...SMALL_SIZE, light: 'night', timeSeconds: 40 });

    expect(getMeanDifference(first, renderGardenFrame({ ...SMALL_SIZE, timeSeconds: 7 }))).toBe(0);
  });
});

describe('light', () => {
  it.each<[SceneLight, SceneLight]>([
    ['morning', 'day'],
    ['day', 'dusk'],
    ['dusk', 'night'],
    ['night', 'morning'],
  ])('differs between %s and %s', (first, second) => {
    expect(
      getMeanDifference(
        renderGardenFrame({ ...SMALL_SIZE, light: first }),
        renderGardenFrame({ ...SMALL_SIZE, light: second }),
      ),
    ).toBeGreaterThan(8);
  });

  it('is darker in Sleep at noon than at night', () => {
    const sleepBrightness = getMeanBrightness(
      renderGardenFrame({ ...SMALL_SIZE, mode: 'sleep', light: 'day' }),
    );

    expect(sleepBrightness).toBeLessThan(
      getMeanBrightness(renderGardenFrame({ ...SMALL_SIZE, light: 'night' })),
    );
  });

  it('gives the moon a crisp edge', () => {
    const { x, y, radius } = LAYOUT.moon;
    const [inside, outside] = [-3, 3].map((offset) =>
      getMeanBrightness(
        renderGardenFrame({ light: 'night', region: createSquare(x + radius + offset, y, 2) }),
      ),
    );

    expect(inside - outside).toBeGreaterThan(100);
  });

  it.each<SceneLight>(['dusk', 'night'])('lights the lantern at %s', (light) => {
    const { left, top, scale } = LAYOUT;
    const region = createSquare(left + LANTERN_X * scale, top + LANTERN_FLAME_Y * scale, 16);
    const lighting = { ...selectGardenLighting({ mode: 'pond', light }), lanternOpacity: 0 };
    const unlitBrightness = getMeanBrightness(renderGardenFrame({ region, lighting }));

    expect(getMeanBrightness(renderGardenFrame({ region, light }))).toBeGreaterThan(
      unlitBrightness + 30,
    );
  });
});
