import { act, render, screen } from '@testing-library/react-native';
import { Profiler, type ComponentProps } from 'react';

import { GardenCanvas } from '@/features/scene/components/GardenCanvas';
import { ServicesContext } from '@/shared/services/ServicesContext';
import { createFakeServices, type FakeServices } from '@/test/createFakeServices';
import { advanceFrameLoop, countFrames, stopFrameLoop } from '@/test/scene/frameLoop';

type GardenProps = Partial<ComponentProps<typeof GardenCanvas>>;

let services: FakeServices;
const handleCommit = jest.fn();

function createGarden(props: GardenProps) {
  return (
    <ServicesContext value={services}>
      <Profiler id="garden" onRender={handleCommit}>
        <GardenCanvas
          width={412}
          height={450}
          mode="pond"
          light="day"
          isMotionReduced={false}
          isVisible
          {...props}
        />
      </Profiler>
    </ServicesContext>
  );
}

async function renderGarden(props: GardenProps = {}): Promise<void> {
  await render(createGarden(props));
  await advanceFrameLoop(100);
}

beforeEach(async () => {
  services = await createFakeServices();
});

afterEach(stopFrameLoop);

it.each([
  ['pond', 30],
  ['breathe', 30],
  ['focus', 30],
  ['sleep', 15],
] as const)('draws %s at up to %i frames a second', async (mode, maxFrameCount) => {
  await renderGarden({ mode });

  const frameCount = await countFrames(1000);

  expect(frameCount).toBeGreaterThan(maxFrameCount / 2);
  expect(frameCount).toBeLessThanOrEqual(maxFrameCount + 2);
});

it('animates without React commits', async () => {
  await renderGarden();
  handleCommit.mockClear();

  expect(await countFrames(1000)).toBeGreaterThan(0);
  expect(handleCommit).not.toHaveBeenCalled();
});

it.each([
  ['when hidden', () => screen.rerender(createGarden({ isVisible: false }))],
  ['under Reduce Motion', () => screen.rerender(createGarden({ isMotionReduced: true }))],
  ['in the background', () => act(() => services.appState.setState('background', true))],
])('stops drawing %s', async (_condition, applyCondition) => {
  await renderGarden();
  expect(await countFrames(100)).toBeGreaterThan(0);

  await applyCondition();
  await advanceFrameLoop(100);

  expect(await countFrames(1000)).toBe(0);
});

it('resumes drawing when shown again', async () => {
  await renderGarden({ isVisible: false });

  await screen.rerender(createGarden({ isVisible: true }));

  expect(await countFrames(1000)).toBeGreaterThan(15);
});

it('draws one frame when the light changes under Reduce Motion', async () => {
  await renderGarden({ isMotionReduced: true });

  const changeLight = () =>
    screen.rerender(createGarden({ isMotionReduced: true, light: 'night' }));

  expect(await countFrames(1000, changeLight)).toBe(1);
});

it('shows a plain sky in the current light when the texture fails to load', async () => {
  services.imageLoader = { loadImage: () => Promise.reject(new Error('Cannot decode.')) };

  await renderGarden({ light: 'night' });

  expect(screen.getByTestId('garden-sky')).toBeEmptyElement();
  expect(screen.getByTestId('garden-sky')).toHaveStyle({ backgroundColor: 'rgb(26, 44, 88)' });
});
