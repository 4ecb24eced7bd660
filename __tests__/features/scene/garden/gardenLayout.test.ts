import {
  computeGardenLayout,
  LANDSCAPE_WIDTH,
  LANTERN_X,
  locateSun,
} from '@/features/scene/worklets/garden/gardenLayout';
import { GARDEN_SIZES } from '@/test/scene/renderGardenFrame';

describe.each(GARDEN_SIZES)('at $width x $height', ({ width, height }) => {
  const layout = computeGardenLayout(width, height);

  it('extends the landscape past both sides', () => {
    expect(layout.left).toBeLessThan(0);
    expect(layout.left + LANDSCAPE_WIDTH * layout.scale).toBeGreaterThan(width);
  });

  it('keeps the lantern in view', () => {
    expect(layout.left + LANTERN_X * layout.scale).toBeGreaterThan(0.1 * width);
  });

  it('keeps the whole moon in the sky', () => {
    expect(layout.moon.y - layout.moon.radius).toBeGreaterThan(0);
    expect(layout.moon.y + layout.moon.radius).toBeLessThan(layout.skyHeight);
  });

  it('sinks the setting sun partly behind the skyline', () => {
    const sun = locateSun(layout, 0);

    expect(Math.abs(sun.y - layout.skyHeight)).toBeLessThan(sun.radius);
  });
});
