import { screen } from 'expo-router/testing-library';

import { COLLECTIBLE_ART } from '@/features/collection';
import { createServicesWithPond } from '@/test/createServicesWithPond';
import { advanceTime, pressControl, renderApp } from '@/test/renderApp';

async function pressFeedRepeatedly(feedCount: number) {
  for (let feedIndex = 0; feedIndex < feedCount; feedIndex++) await pressControl('Feed');
}

test('the session buttons show their prefilled lengths', async () => {
  await renderApp();
  for (const name of ['Focus, 25 minutes', 'Breathe, 3 minutes', 'Sleep, 30 minutes']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

test('the panel counts the feeds to the next unlock', async () => {
  await renderApp(await createServicesWithPond({ food: 1, totalFed: 21 }));
  expect(screen.getByText('Cattails in 3 feeds')).toBeOnTheScreen();
});

test('feeding never takes the food below 0', async () => {
  const { pondStore } = await renderApp(await createServicesWithPond({ food: 2, totalFed: 0 }));
  await pressFeedRepeatedly(4);
  expect(pondStore.getState()).toMatchObject({ food: 0, totalFed: 2 });
});

test('feeding goes on after the last unlock', async () => {
  const { pondStore } = await renderApp(await createServicesWithPond({ food: 1, totalFed: 150 }));
  await pressFeedRepeatedly(1);
  expect(pondStore.getState().totalFed).toBe(151);
});

test("the unlock toast's Place adds the item to the pond's description", async () => {
  await renderApp(await createServicesWithPond({ food: 1, totalFed: 2 }));
  await pressFeedRepeatedly(1);
  await pressControl('Place');
  expect(screen.getByLabelText(/^A painted pond .* pink lotus\.$/)).toBeOnTheScreen();
});

test("the unlock toast shows the item's painting", async () => {
  await renderApp(await createServicesWithPond({ food: 1, totalFed: 5 }));
  await pressFeedRepeatedly(1);
  expect(screen.getByTestId('toastImage')).toHaveProp('source', [COLLECTIBLE_ART.goldenKoi]);
});

test('two quick unlocks show their toasts in turn', async () => {
  await renderApp(await createServicesWithPond({ food: 4, totalFed: 2 }));
  await pressFeedRepeatedly(4);
  expect(screen.getByText('Pink lotus unlocked')).toBeOnTheScreen();
  await advanceTime(6000);
  expect(screen.getByText('Golden koi unlocked')).toBeOnTheScreen();
});

test('a toast is announced to screen readers', async () => {
  const { services } = await renderApp(await createServicesWithPond({ food: 1, totalFed: 2 }));
  await pressFeedRepeatedly(1);
  expect(services.accessibility.announceMessage).toHaveBeenCalledWith('Pink lotus unlocked');
});
