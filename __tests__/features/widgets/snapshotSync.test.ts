import { addFood } from '@/features/pond';
import { SNAPSHOT_DEBOUNCE_MS } from '@/features/widgets';
import { TEST_START_TIME_MS } from '@/test/createFakeServices';
import { launchRuntime, type TestRuntime } from '@/test/launchRuntime';
import {
  createServicesWithHistory,
  exportBackupText,
  finishOperation,
  listToastTexts,
  restoreBackupText,
} from '@/test/userData';

function waitForSnapshot() {
  return jest.advanceTimersByTimeAsync(SNAPSHOT_DEBOUNCE_MS);
}

function throwDiskFull(): never {
  throw new Error('No space left on device');
}

function removeLotus({ pondStore }: TestRuntime) {
  pondStore.getState().setItemPlaced('pinkLotus', false);
}

async function launchWithSnapshot() {
  const runtime = await launchRuntime(await createServicesWithHistory());
  await waitForSnapshot();
  const { widgetHost } = runtime.services;
  widgetHost.writeSnapshot.mockClear();
  return { ...runtime, widgetHost, firstImage: widgetHost.getShownImage() };
}

test('a new pond shows the default image and renders nothing', async () => {
  const { widgetHost } = (await launchRuntime()).services;
  await waitForSnapshot();
  expect(widgetHost.showSnapshot.mock.calls).toEqual([[null]]);
  expect(widgetHost.files.size).toBe(0);
});

test('a feeding stores a new snapshot with its path and time', async () => {
  const { pondStore, widgetHost } = await launchWithSnapshot();
  pondStore.getState().feedKoi();
  await waitForSnapshot();
  expect(pondStore.getState()).toMatchObject({
    snapshotPath: widgetHost.writeSnapshot.mock.lastCall![0],
    snapshotAt: new Date(TEST_START_TIME_MS + 2 * SNAPSHOT_DEBOUNCE_MS).toISOString(),
  });
});

test('twelve quick feedings write once, after the last one', async () => {
  const { database, pondStore, widgetHost } = await launchWithSnapshot();
  addFood(database, 12);
  pondStore.getState().reloadPond();
  for (let feedingIndex = 0; feedingIndex < 12; feedingIndex++) {
    pondStore.getState().feedKoi();
    await jest.advanceTimersByTimeAsync(500);
  }
  expect(widgetHost.writeSnapshot).not.toHaveBeenCalled();
  await waitForSnapshot();
  expect(widgetHost.writeSnapshot).toHaveBeenCalledTimes(1);
});

test('leaving the app writes a pending snapshot at once, and only once', async () => {
  const runtime = await launchWithSnapshot();
  removeLotus(runtime);
  runtime.services.appState.setState('inactive');
  runtime.services.appState.setState('background');
  await jest.advanceTimersByTimeAsync(0);
  expect(runtime.widgetHost.writeSnapshot).toHaveBeenCalledTimes(1);
});

test('a new snapshot replaces the previous file', async () => {
  const runtime = await launchWithSnapshot();
  removeLotus(runtime);
  await waitForSnapshot();
  expect([...runtime.widgetHost.files.keys()]).toEqual([runtime.pondStore.getState().snapshotPath]);
  expect(runtime.widgetHost.getShownImage()).not.toBe(runtime.firstImage);
});

test.each<[string, (runtime: TestRuntime) => void]>([
  [
    'file write',
    ({ services }) => services.widgetHost.writeSnapshot.mockImplementation(throwDiskFull),
  ],
  ['database write', ({ services }) => services.databaseFile.failWritesAfter(0)],
  [
    'widget update',
    ({ services }) => services.widgetHost.showSnapshot.mockImplementation(throwDiskFull),
  ],
])('a failed %s keeps the previous image and shows no message', async (_, injectFailure) => {
  const runtime = await launchWithSnapshot();
  removeLotus(runtime);
  injectFailure(runtime);
  await waitForSnapshot();
  expect(runtime.services.logError).toHaveBeenCalledTimes(1);
  expect(runtime.widgetHost.getShownImage()).toBe(runtime.firstImage);
  expect(listToastTexts(runtime)).toEqual([]);
});

test('a failed write is retried when the user leaves the app', async () => {
  const runtime = await launchWithSnapshot();
  runtime.widgetHost.writeSnapshot.mockImplementationOnce(throwDiskFull);
  removeLotus(runtime);
  await waitForSnapshot();
  runtime.services.appState.setState('background');
  await jest.advanceTimersByTimeAsync(0);
  expect(runtime.widgetHost.getShownImage()).not.toBe(runtime.firstImage);
});

test('a change that was pending at a kill is rendered after the next launch', async () => {
  const runtime = await launchWithSnapshot();
  removeLotus(runtime);
  await launchRuntime(runtime.services);
  await waitForSnapshot();
  expect(runtime.widgetHost.writeSnapshot).toHaveBeenCalledTimes(1);
});

test('a launch with a current snapshot renders nothing', async () => {
  const { services, widgetHost } = await launchWithSnapshot();
  await launchRuntime(services);
  await waitForSnapshot();
  expect(widgetHost.writeSnapshot).not.toHaveBeenCalled();
});

test('a missing snapshot file shows the default image until it is rendered again', async () => {
  const { services, widgetHost, firstImage } = await launchWithSnapshot();
  widgetHost.files.clear();
  await launchRuntime(services);
  expect(widgetHost.getShownImage()).toBeNull();
  await waitForSnapshot();
  expect(widgetHost.getShownImage()).toEqual(firstImage);
});

test('erasing all data deletes the snapshot and cancels a pending one', async () => {
  const runtime = await launchWithSnapshot();
  removeLotus(runtime);
  await finishOperation(runtime.backupStore.getState().eraseAllData());
  await waitForSnapshot();
  expect(runtime.widgetHost.getShownImage()).toBeNull();
  expect(runtime.widgetHost.files.size).toBe(0);
});

test('restoring a backup renders its pond', async () => {
  const runtime = await launchWithSnapshot();
  const backupText = await exportBackupText(runtime);
  removeLotus(runtime);
  await waitForSnapshot();
  await restoreBackupText(runtime, backupText);
  await waitForSnapshot();
  expect(runtime.widgetHost.getShownImage()).toEqual(runtime.firstImage);
});
