import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { COLLECTIBLES } from '@/features/pond';
import { SNAPSHOT_DEBOUNCE_MS } from '@/features/widgets';
import { createServicesWithPond } from '@/test/createServicesWithPond';
import { launchRuntime } from '@/test/launchRuntime';
import { advanceTime, pressControl, renderApp } from '@/test/renderApp';

const PLANT_NAMES = COLLECTIBLES.filter(({ type }) => type === 'plant').map(({ name }) => name);

/** The widget's buttons cover the rest of the image. */
const UNCOVERED_FRACTION = 0.64;
/** Well above JPEG noise, summed over the three channels. */
const MIN_COLOR_DISTANCE = 60;
/** About 14 x 14 points on a medium widget. */
const MIN_CHANGED_PIXEL_COUNT = 900;

function decodeUncoveredPixels(bytes: Uint8Array) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes))!;
  return image.readPixels(0, 0, {
    width: image.width(),
    height: Math.floor(image.height() * UNCOVERED_FRACTION),
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  })!;
}

function countChangedPixels(firstBytes: Uint8Array, secondBytes: Uint8Array) {
  const [first, second] = [firstBytes, secondBytes].map(decodeUncoveredPixels);
  const getDistance = (index: number) => Math.abs(first[index] - second[index]);
  let changedCount = 0;
  for (let index = 0; index < first.length; index += 4) {
    const distance = getDistance(index) + getDistance(index + 1) + getDistance(index + 2);
    if (distance >= MIN_COLOR_DISTANCE) changedCount++;
  }
  return changedCount;
}

test.each(PLANT_NAMES)('check 10: placing %s shows it above the widget buttons', async (name) => {
  const services = await createServicesWithPond({ totalFed: 150, food: 0 });
  await launchRuntime(services);
  await jest.advanceTimersByTimeAsync(SNAPSHOT_DEBOUNCE_MS);
  const imageWithoutPlant = services.widgetHost.getShownImage()!;

  await renderApp(services);
  await pressControl('Collection');
  await pressControl(`${name} in the pond`, 'switch');
  await advanceTime(SNAPSHOT_DEBOUNCE_MS);

  const imageWithPlant = services.widgetHost.getShownImage()!;
  expect(countChangedPixels(imageWithoutPlant, imageWithPlant)).toBeGreaterThan(
    MIN_CHANGED_PIXEL_COUNT,
  );
});
