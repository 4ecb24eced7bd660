import { loadSampleData } from '@/dev/sampleData/loadSampleData';
import { countFinishedSessions } from '@/features/session';
import { MINUTE_MS } from '@/shared/constants/time';
import { launchRuntime } from '@/test/launchRuntime';
import {
  createServicesWithHistory,
  exportBackupText,
  finishOperation,
  listToastTexts,
  readAllTables,
  readFixture,
  readVisibleState,
  restoreBackupText,
} from '@/test/userData';

const BACKUP_TEXT = readFixture('version1.json').toString();
const FOCUS_REQUEST = { kind: 'focus', minutes: 25, source: 'app' } as const;

async function launchWithHistory() {
  return launchRuntime(await createServicesWithHistory());
}

describe('export', () => {
  test('export, erase and restore give identical data', async () => {
    const app = await launchWithHistory();
    app.preferencesStore.getState().updatePreferences({ appearance: 'dark', haptics: false });
    await app.preferencesStore.getState().saveLastSoundId('slow-waves');
    const expected = [readAllTables(app.database), readVisibleState(app)];

    const text = await exportBackupText(app);
    await app.backupStore.getState().eraseAllData();
    await restoreBackupText(app, text);

    expect([readAllTables(app.database), readVisibleState(app)]).toEqual(expected);
  });

  test('a history of several insert batches is restored whole', async () => {
    const app = await launchRuntime();
    loadSampleData(app.database, { clock: app.services.clock, sessionCount: 2001 });
    const text = await exportBackupText(app);
    const newApp = await launchRuntime();
    await restoreBackupText(newApp, text);
    expect(countFinishedSessions(newApp.database)).toBe(2001);
  });

  test('the file is named after the local date', async () => {
    const app = await launchRuntime();
    app.services.clock.localeSettings.timeZone = 'Pacific/Kiritimati';
    await exportBackupText(app);
    expect(app.services.backupFiles.sharedFile?.fileName).toBe('stillpond-2027-01-14.json');
  });

  test('the active session is left out', async () => {
    const app = await launchRuntime();
    app.sessionStore.getState().startSession(FOCUS_REQUEST);
    expect(JSON.parse(await exportBackupText(app)).sessions).toEqual([]);
  });

  test('a double tap opens one share sheet', async () => {
    const { backupStore, services } = await launchRuntime();
    void backupStore.getState().exportBackup();
    await finishOperation(backupStore.getState().exportBackup());
    expect(services.backupFiles.shareFile).toHaveBeenCalledTimes(1);
  });

  test('a file that cannot be written shows a toast', async () => {
    const app = await launchRuntime();
    app.services.backupFiles.shareFile.mockRejectedValue(new Error('ENOSPC'));
    await finishOperation(app.backupStore.getState().exportBackup());
    expect(listToastTexts(app)).toEqual([expect.stringContaining('The backup couldn’t be made')]);
  });
});

describe('restore', () => {
  test('selecting a backup changes nothing before the confirmation', async () => {
    const app = await launchWithHistory();
    const expected = readAllTables(app.database);
    app.services.backupFiles.setPickedFile(BACKUP_TEXT);
    await app.backupStore.getState().selectBackup();
    expect(readAllTables(app.database)).toEqual(expected);
  });

  test('a refused file changes nothing', async () => {
    const app = await launchWithHistory();
    const expected = readAllTables(app.database);
    await restoreBackupText(app, BACKUP_TEXT.slice(0, -20));
    expect(readAllTables(app.database)).toEqual(expected);
  });

  test('cancelling the picker shows no dialog', async () => {
    const { backupStore } = await launchRuntime();
    await backupStore.getState().selectBackup();
    expect(backupStore.getState()).toMatchObject({ selection: null, activeOperation: null });
  });

  test('a file over 50 MB is refused before it is read', async () => {
    const { backupStore, services } = await launchRuntime();
    const file = services.backupFiles.setPickedFile(BACKUP_TEXT, 50_000_001);
    await backupStore.getState().selectBackup();
    expect(backupStore.getState().selection).toEqual({ refusal: { cause: 'tooLarge' } });
    expect(file.readText).not.toHaveBeenCalled();
  });

  test('a file that cannot be read is refused as unreadable', async () => {
    const { backupStore, services } = await launchRuntime();
    services.backupFiles.setPickedFile(BACKUP_TEXT).readText.mockRejectedValue(new Error('EIO'));
    await backupStore.getState().selectBackup();
    expect(backupStore.getState().selection).toEqual({ refusal: { cause: 'unreadable' } });
  });

  test("the picker's copy is deleted", async () => {
    const { backupStore, services } = await launchRuntime();
    const file = services.backupFiles.setPickedFile(BACKUP_TEXT);
    await backupStore.getState().selectBackup();
    expect(file.deleteCopy).toHaveBeenCalledTimes(1);
  });

  test('it is refused during a session, before the picker opens', async () => {
    const { backupStore, sessionStore, services } = await launchRuntime();
    sessionStore.getState().startSession(FOCUS_REQUEST);
    await backupStore.getState().selectBackup();
    expect(backupStore.getState().selection).toEqual({ refusal: { cause: 'sessionActive' } });
    expect(services.backupFiles.pickFile).not.toHaveBeenCalled();
  });

  test('it is refused when a session starts behind the confirmation', async () => {
    const { backupStore, sessionStore, services } = await launchRuntime();
    services.backupFiles.setPickedFile(BACKUP_TEXT);
    await backupStore.getState().selectBackup();
    sessionStore.getState().startSession(FOCUS_REQUEST);
    await finishOperation(backupStore.getState().restoreSelectedBackup());
    expect(backupStore.getState().selection).toEqual({ refusal: { cause: 'sessionActive' } });
  });

  test('an expired session does not block it', async () => {
    const app = await launchRuntime();
    app.sessionStore.getState().startSession(FOCUS_REQUEST);
    jest.setSystemTime(Date.now() + 30 * MINUTE_MS);
    await restoreBackupText(app, BACKUP_TEXT);
    expect(listToastTexts(app)).toEqual(['Backup restored']);
  });
});

describe('erase', () => {
  test('the app returns to the state of a fresh install', async () => {
    const expected = readVisibleState(await launchRuntime());
    const app = await launchWithHistory();
    app.preferencesStore.getState().updatePreferences({ defaultFocusMin: 50 });
    await app.preferencesStore.getState().saveLastSoundId('slow-waves');
    app.sessionStore.getState().startSession(FOCUS_REQUEST);

    await app.backupStore.getState().eraseAllData();

    expect(readVisibleState(app)).toEqual(expected);
    expect(readVisibleState(await launchRuntime(app.services))).toEqual(expected);
  });

  test('the pending notification is cancelled', async () => {
    const { backupStore, sessionStore, services } = await launchRuntime();
    sessionStore.getState().startSession(FOCUS_REQUEST);
    await jest.advanceTimersByTimeAsync(0);
    expect(services.notifier.listNotifications()).toHaveLength(1);
    await finishOperation(backupStore.getState().eraseAllData());
    expect(services.notifier.listNotifications()).toEqual([]);
  });

  test('a queued unlock toast is dropped', async () => {
    const app = await launchWithHistory();
    app.pondStore.getState().feedKoi();
    await app.backupStore.getState().eraseAllData();
    expect(listToastTexts(app)).toEqual(['All data erased']);
  });

  test('the last exported file is deleted', async () => {
    const app = await launchWithHistory();
    await exportBackupText(app);
    await app.backupStore.getState().eraseAllData();
    expect(app.services.backupFiles.sharedFile).toBeNull();
  });

  test('archived databases are deleted', async () => {
    const { backupStore, services } = await launchWithHistory();
    services.databaseFile.archives.push(new Uint8Array());
    await backupStore.getState().eraseAllData();
    expect(services.databaseFile.archives).toEqual([]);
  });

  test('no erased row remains in the free pages of the file', async () => {
    const { backupStore, services } = await launchWithHistory();
    await backupStore.getState().eraseAllData();
    expect(Buffer.from(services.databaseFile.exportBytes()).includes('2027-01')).toBe(false);
  });
});
