import { screen } from 'expo-router/testing-library';

import { createServicesWithPond } from '@/test/createServicesWithPond';
import { advanceTime, pressControl, renderApp } from '@/test/renderApp';
import { startFocusFromPond } from '@/test/sessionActions';

async function finishOneMinuteOfFocus() {
  await startFocusFromPond(1);
  await advanceTime(60_000);
  await pressControl('Back to the pond');
}

test('check 1: a fresh install shows the empty chart and its message', async () => {
  await renderApp();
  await pressControl('Stats');

  expect(screen.getByLabelText('Focus time by day')).toHaveAccessibilityValue({
    text: 'Today, 0 minutes',
  });
  expect(screen.getByText('No focus sessions yet.')).toBeOnTheScreen();
});

test('check 2: a finished 1-minute Focus session gives 1 food and 1 minute today', async () => {
  await renderApp();
  await finishOneMinuteOfFocus();
  expect(screen.getByLabelText('1 food')).toBeOnTheScreen();

  await pressControl('Stats');
  expect(screen.getByLabelText('Focus time by day')).toHaveAccessibilityValue({
    text: 'Today, 1 minute',
  });
});

test('check 3: ending Focus at 30 s changes neither food nor stats', async () => {
  await renderApp();
  await startFocusFromPond(1);
  await advanceTime(30_000);
  await pressControl('End');
  await pressControl('End session');
  await advanceTime(60_000);
  expect(screen.getByLabelText('0 food')).toBeOnTheScreen();

  await pressControl('Stats');
  expect(screen.getByText('No focus sessions yet.')).toBeOnTheScreen();
});

test('check 8: the third feeding unlocks the Pink lotus and a toast names it', async () => {
  const { database, pondStore } = await renderApp(
    await createServicesWithPond({ food: 1, totalFed: 2 }),
  );
  await pressControl('Feed');

  expect(pondStore.getState()).toMatchObject({ food: 0, totalFed: 3 });
  expect(database.selectRows('SELECT collectibleId FROM unlocks')).toEqual([
    { collectibleId: 'pinkLotus' },
  ]);
  expect(screen.getByText('Pink lotus unlocked')).toBeOnTheScreen();
});

test('check 9: with no food, Feed is disabled and shows the hint', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Feed' })).toBeDisabled();
  expect(screen.getByText('Finish a timer to earn food.')).toBeOnTheScreen();
});

test('food and stats survive a relaunch', async () => {
  const { services } = await renderApp();
  await finishOneMinuteOfFocus();

  await renderApp(services);
  expect(screen.getByLabelText('1 food')).toBeOnTheScreen();
  await pressControl('Stats');
  expect(screen.getByLabelText('Total, 1 min')).toBeOnTheScreen();
});
