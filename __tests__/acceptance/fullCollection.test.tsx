import { screen } from 'expo-router/testing-library';

import { COLLECTIBLE_IDS } from '@/features/pond';
import { pressControl, renderApp, runInBackground } from '@/test/renderApp';

const SESSION_COUNT = 13;
const FOOD_PER_SESSION = 12;
const SESSION_DURATION_MS = 3_600_000;

test('13 hours of Focus lead from a first launch to all twelve items in the pond', async () => {
  const { services, pondStore } = await renderApp();

  for (let sessionIndex = 0; sessionIndex < SESSION_COUNT; sessionIndex++) {
    await pressControl(/^Focus, /);
    await pressControl('60 minutes', 'radio');
    await pressControl('Start');
    await runInBackground(services, SESSION_DURATION_MS);
    await pressControl('Back to the pond');
    for (let feedIndex = 0; feedIndex < FOOD_PER_SESSION; feedIndex++) {
      await pressControl('Feed');
      if (screen.queryByText(/ unlocked$/)) await pressControl('Place');
    }
  }

  expect(pondStore.getState().placedItemIds).toEqual(COLLECTIBLE_IDS);
});
