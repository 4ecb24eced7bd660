import { screen } from 'expo-router/testing-library';

import { createServicesWithPond } from '@/test/createServicesWithPond';
import { pressControl, renderApp } from '@/test/renderApp';

async function openCollection() {
  const app = await renderApp(
    await createServicesWithPond({ food: 0, totalFed: 7, placedItemIds: ['pinkLotus'] }),
  );
  await pressControl('Collection');
  return app;
}

test('the summary counts the unlocks and the feedings', async () => {
  await openCollection();
  expect(screen.getByText('2 of 12 found · fed 7 times')).toBeOnTheScreen();
});

test('a locked item shows its condition and progress instead of a toggle', async () => {
  await openCollection();
  expect(screen.getByText('Feed 10 times')).toBeOnTheScreen();
  expect(screen.getByLabelText('Locked, 7 of 10 feeds')).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Water iris in the pond' })).toBeNull();
});

test('a placed item is still placed after a relaunch', async () => {
  const { services } = await openCollection();
  await pressControl('Golden koi in the pond', 'switch');
  const { pondStore } = await renderApp(services);
  expect(pondStore.getState().placedItemIds).toEqual(['pinkLotus', 'goldenKoi']);
});

test('the toggle removes a placed item', async () => {
  await openCollection();
  await pressControl('Pink lotus in the pond', 'switch');
  expect(screen.getByRole('switch', { name: 'Pink lotus in the pond' })).not.toBeChecked();
});
