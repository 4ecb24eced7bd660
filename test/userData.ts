import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Runtime } from '@/features/startup';
import type { Database } from '@/shared/services/Database';

import { createServicesWithPond } from './createServicesWithPond';
import type { TestRuntime } from './launchRuntime';

/** Longer than the delay that lets the busy indicator appear. */
export const OPERATION_DURATION_MS = 100;

export function readFixture(fileName: string) {
  return readFileSync(path.join(__dirname, 'fixtures', fileName));
}

/** A phone with a short history, three unlocked items and one feeding left to the fourth. */
export function createServicesWithHistory() {
  return createServicesWithPond({ totalFed: 15, food: 4, placedItemIds: ['pinkLotus'] });
}

export function readAllTables(database: Database) {
  return {
    sessions: database.selectRows('SELECT * FROM sessions ORDER BY id'),
    unlocks: database.selectRows('SELECT * FROM unlocks ORDER BY collectibleId'),
    pond: database.selectRows('SELECT food, totalFed, placedItemIds FROM pond'),
    preferences: database.selectRows('SELECT * FROM preferences'),
  };
}

/** The store values that screens render. */
export function readVisibleState({ pondStore, preferencesStore, sessionStore }: Runtime) {
  const { food, totalFed, placedItemIds } = pondStore.getState();
  const { preferences, lastSoundId } = preferencesStore.getState();
  const { activeSession, pendingResult } = sessionStore.getState();
  return { food, totalFed, placedItemIds, preferences, lastSoundId, activeSession, pendingResult };
}

export function listToastTexts({ toastStore }: Runtime) {
  return toastStore.getState().queue.map(({ text }) => text);
}

export async function finishOperation(operation: Promise<void>) {
  await jest.advanceTimersByTimeAsync(OPERATION_DURATION_MS);
  await operation;
}

export async function exportBackupText({ backupStore, services }: TestRuntime) {
  await finishOperation(backupStore.getState().exportBackup());
  return services.backupFiles.sharedFile!.text;
}

/** Picks a file with `text` and confirms the restore, if the app offers it. */
export async function restoreBackupText({ backupStore, services }: TestRuntime, text: string) {
  services.backupFiles.setPickedFile(text);
  await backupStore.getState().selectBackup();
  await finishOperation(backupStore.getState().restoreSelectedBackup());
}
