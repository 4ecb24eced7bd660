import {
  easeGardenLighting,
  type GardenLighting,
  selectGardenLighting,
} from '@/features/scene/worklets/garden/gardenLighting';
import { selectLighting } from '@/features/scene/worklets/light';

const DAY = selectGardenLighting({ mode: 'pond', light: 'day' });
const SLEEP = selectGardenLighting({ mode: 'sleep', light: 'day' });

function easeIntoSleep(seconds: number, framesPerSecond: number): GardenLighting {
  let lighting = DAY;
  for (let frame = 0; frame < seconds * framesPerSecond; frame++) {
    lighting = easeGardenLighting(lighting, SLEEP, 1 / framesPerSecond);
  }
  return lighting;
}

it('ignores the hour during a session', () => {
  expect(selectGardenLighting({ mode: 'focus', light: 'morning' })).toEqual(
    selectGardenLighting({ mode: 'focus', light: 'night' }),
  );
});

it("grades the land like the pond's banks", () => {
  const settings = { mode: 'pond', light: 'dusk' } as const;

  expect(selectGardenLighting(settings).landMatrix).toEqual(selectLighting(settings).landMatrix);
});

it('covers only a small part of a transition in one frame', () => {
  const { moonOpacity } = easeGardenLighting(DAY, SLEEP, 1 / 30);

  expect(moonOpacity).toBeGreaterThan(0);
  expect(moonOpacity).toBeLessThan(0.2);
});

it('brings every value to its target within two seconds', () => {
  const expectedValues = Object.entries(SLEEP).map(([key, value]) => [
    key,
    [value].flat().map((component) => expect.closeTo(component, 2)),
  ]);
  const values = Object.entries(easeIntoSleep(2, 30)).map(([key, value]) => [key, [value].flat()]);

  expect(Object.fromEntries(values)).toEqual(Object.fromEntries(expectedValues));
});

it('takes the same time at every frame rate', () => {
  expect(easeIntoSleep(0.4, 15).moonOpacity).toBeCloseTo(easeIntoSleep(0.4, 30).moonOpacity);
});
