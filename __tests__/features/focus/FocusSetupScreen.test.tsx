import { act, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { calculateDialPoint } from '@/features/focus/dialGeometry';
import { createFakeServices } from '@/test/createFakeServices';
import { advanceTime, pressControl, renderApp } from '@/test/renderApp';
import { adjustControl } from '@/test/sessionActions';

const DIAL_LABEL = 'Focus length';

async function openFocusSetup(...parameters: Parameters<typeof renderApp>) {
  const app = await renderApp(...parameters);
  await pressControl(/^Focus, /);
  return app;
}

/** Touches the ring at each minute mark in turn, in one gesture. */
async function dragDial(minuteMarks: number[]) {
  const size = screen.getByLabelText(DIAL_LABEL).queryAll((node) => node.props.bbWidth)[0]
    .props.bbWidth;
  const points = minuteMarks.map((minutes) => calculateDialPoint(minutes / 60, size / 2, size));
  await act(async () =>
    fireGestureHandler(getByGestureTestId('minuteDial'), [points[0], points[0], ...points]),
  );
}

function getDialValue() {
  return screen.getByLabelText(DIAL_LABEL).props['aria-valuetext'];
}

test('setup is prefilled and shows the end time and the food', async () => {
  await openFocusSetup();
  expect(screen.getByText('Ends at 10:25 · earns 5 food')).toBeOnTheScreen();
});

test('the end time follows the 12-hour setting', async () => {
  const services = await createFakeServices();
  Object.assign(services.clock.localeSettings, {
    languageTag: 'en-US',
    hourCycle: 'h12',
    timeZone: 'Asia/Tokyo',
  });
  await openFocusSetup(services);
  expect(screen.getByText(/^Ends at 7:25\sPM/)).toBeOnTheScreen();
});

test('a preset sets the dial', async () => {
  await openFocusSetup();
  await pressControl('45 minutes', 'radio');
  expect(getDialValue()).toBe('45 minutes');
});

test('a tap on the ring picks that minute', async () => {
  await openFocusSetup();
  await dragDial([40]);
  expect(getDialValue()).toBe('40 minutes');
});

test.each([
  ['clockwise', [40, 55, 3, 10], '60 minutes'],
  ['counterclockwise', [20, 5, 57, 50], '1 minute'],
])(
  "a %s drag past 12 o'clock stops instead of wrapping",
  async (_direction, minuteMarks, expectedValue) => {
    await openFocusSetup();
    await dragDial(minuteMarks);
    expect(getDialValue()).toBe(expectedValue);
  },
);

test('each step of the dial plays a selection haptic', async () => {
  const { services } = await openFocusSetup();
  await adjustControl(DIAL_LABEL, 3);
  expect(services.haptics.playHaptic.mock.calls).toEqual([
    ['selection'],
    ['selection'],
    ['selection'],
  ]);
});

test('a double tap on Start starts one session', async () => {
  const { database, getPathname } = await openFocusSetup();
  const { onClick } = screen.getByRole('button', { name: 'Start' }).props;
  // Both taps arrive before React renders again.
  await act(async () => {
    onClick({});
    onClick({});
  });
  await advanceTime(0);
  expect([getPathname(), database.selectRows('SELECT id FROM sessions').length]).toEqual([
    '/running',
    1,
  ]);
});
