import { act, screen } from 'expo-router/testing-library';

import { advanceTime, pressControl, renderApp } from '@/test/renderApp';
import { createServicesWithHistory, readAllTables } from '@/test/userData';

async function eraseAllData() {
  await pressControl('Settings');
  await pressControl('Erase all data');
  await pressControl('Erase everything');
}

test('check 12: after Erase all data, history and unlocks are gone and food is 0', async () => {
  const { database } = await renderApp(await createServicesWithHistory());
  expect(screen.getByLabelText('4 food')).toBeOnTheScreen();

  await eraseAllData();

  expect(readAllTables(database)).toMatchObject({ sessions: [], unlocks: [] });
  await pressControl('Back');
  expect(screen.getByLabelText('0 food')).toBeOnTheScreen();
  await pressControl('Stats');
  expect(screen.getByText('No focus sessions yet.')).toBeOnTheScreen();
});

test('Erase all data stops the sound and the Live Activity of a running session', async () => {
  const { services, sessionStore } = await renderApp();
  await pressControl(/^Sleep/);
  await pressControl('Start');
  await pressControl('Show the pond');
  expect(services.audioOutput.getLivePlayers()).not.toEqual([]);
  expect(services.activityHost.activity).not.toBeNull();

  await eraseAllData();
  await advanceTime(2000);

  expect(sessionStore.getState().activeSession).toBeNull();
  expect(services.audioOutput.getLivePlayers()).toEqual([]);
  expect(services.activityHost.activity).toBeNull();
});

test('Erase all data deletes the widget image', async () => {
  const { services } = await renderApp(await createServicesWithHistory());
  await act(async () => services.appState.setState('inactive'));
  await advanceTime(0);
  expect(services.widgetHost.getShownImage()).not.toBeNull();

  await eraseAllData();

  expect(services.widgetHost.getShownImage()).toBeNull();
  expect(services.widgetHost.listSnapshots()).toEqual([]);
});
