import {
  computeFallingLeaves,
  type FallingLeaf,
} from '@/features/scene/worklets/garden/fallingLeaves';
import { computeGardenLayout, OPEN_WATER_Y } from '@/features/scene/worklets/garden/gardenLayout';
import { GARDEN_SIZES } from '@/test/scene/renderGardenFrame';

const STEP_SECONDS = 0.1;
const FRAME_COUNT = 6000;

describe.each(GARDEN_SIZES)('over ten minutes at $width x $height', ({ width, height }) => {
  const layout = computeGardenLayout(width, height);
  const frames: FallingLeaf[][] = Array.from({ length: FRAME_COUNT }, (_, index) =>
    computeFallingLeaves(layout, index * STEP_SECONDS),
  );

  it('keeps every leaf inside the window', () => {
    expect(frames.flat().filter(({ x, y }) => x < 0 || x > width || y < 0 || y > height)).toEqual(
      [],
    );
  });

  it('lands leaves only on open water', () => {
    const floatingYs = frames
      .flat()
      .filter((leaf) => leaf.floatProgress > 0)
      .map((leaf) => leaf.y);

    expect(floatingYs.length).toBeGreaterThan(0);
    expect(Math.min(...floatingYs)).toBeGreaterThanOrEqual(
      layout.top + OPEN_WATER_Y * layout.scale - 0.01,
    );
  });

  it('never makes a visible leaf jump', () => {
    const jumps = frames.slice(1).flatMap((leaves, frameIndex) =>
      leaves.filter((leaf, leafIndex) => {
        const previous = frames[frameIndex][leafIndex];
        return leaf.opacity > 0.05 && Math.hypot(leaf.x - previous.x, leaf.y - previous.y) > 10;
      }),
    );

    expect(jumps).toEqual([]);
  });
});
