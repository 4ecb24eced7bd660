import { createStore, type StoreApi } from 'zustand';

import type { PondStore } from '@/features/pond';
import type { PreferencesStore } from '@/features/preferences';
import type { ActiveSessionStore } from '@/features/session';
import { createStoreContext } from '@/shared/store/createStoreContext';
import type { StoreDependencies } from '@/shared/store/StoreDependencies';
import { getLocalDate } from '@/shared/utils/localTime';

import type { UserData } from './backupSchema';
import { createBackup } from './createBackup';
import type { ParseResult } from './parseBackupText';
import { pickBackup } from './pickBackup';
import { EMPTY_USER_DATA, replaceUserData } from './replaceUserData';
import { backupStrings } from './strings';

/** Database calls block the JavaScript thread. This delay lets the busy indicator appear first. */
const BUSY_RENDER_DELAY_MS = 50;

type Operation = 'export' | 'select' | 'restore' | 'erase';

interface BackupDependencies extends StoreDependencies {
  preferencesStore: PreferencesStore;
  pondStore: PondStore;
  sessionStore: ActiveSessionStore;
}

/** One operation runs at a time. A call made while another is in progress does nothing. */
interface BackupState {
  activeOperation: Operation | null;
  /** A validated backup that awaits confirmation, or the reason that a restore was refused. */
  selection: ParseResult | null;
  exportBackup: () => Promise<void>;
  selectBackup: () => Promise<void>;
  restoreSelectedBackup: () => Promise<void>;
  clearSelection: () => void;
  eraseAllData: () => Promise<void>;
}

export type BackupStore = StoreApi<BackupState>;

const SESSION_REFUSAL: ParseResult = { refusal: { cause: 'sessionActive' } };

function waitForBusyRender(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, BUSY_RENDER_DELAY_MS));
}

export function createBackupStore(dependencies: BackupDependencies): BackupStore {
  const { services, database, tryWrite, toastStore } = dependencies;
  const { preferencesStore, pondStore, sessionStore } = dependencies;

  function showToast(text: string): void {
    toastStore.getState().enqueueToast({ text });
  }

  /** Reconciles first, so that an expired session does not count. */
  function hasActiveSession(): boolean {
    sessionStore.getState().refreshSession();
    return sessionStore.getState().activeSession !== null;
  }

  async function shareBackup(): Promise<void> {
    await waitForBusyRender();
    const nowMs = services.clock.getTimeMs();
    const fileName = `stillpond-${getLocalDate(nowMs, services.clock.getLocaleSettings())}.json`;
    const { lastSoundId } = preferencesStore.getState();
    const { backup, omittedSessionCount } = createBackup(database, lastSoundId, nowMs);
    await services.backupFiles.shareFile(fileName, JSON.stringify(backup));
    if (omittedSessionCount > 0)
      showToast(backupStrings.formatSessionsOmitted(omittedSessionCount));
  }

  /** Returns false, with nothing changed, when the transaction failed. */
  async function applyUserData(data: UserData, successText: string): Promise<boolean> {
    if (!tryWrite(() => replaceUserData(database, data))) return false;
    // A queued unlock toast would offer to place an item of the replaced pond.
    toastStore.setState({ queue: [] });
    sessionStore.getState().refreshSession();
    pondStore.getState().reloadPond();
    preferencesStore.getState().reloadPreferences();
    showToast(successText);
    await preferencesStore.getState().saveLastSoundId(data.preferences.lastSoundId);
    return true;
  }

  return createStore<BackupState>((set, get) => {
    async function runOperation(operation: Operation, run: () => Promise<void>): Promise<void> {
      if (get().activeOperation) return;
      set({ activeOperation: operation, selection: null });
      try {
        await run();
      } catch (error) {
        services.logError(error);
        showToast(backupStrings.failures[operation]);
      } finally {
        set({ activeOperation: null });
      }
    }

    return {
      activeOperation: null,
      selection: null,
      clearSelection: () => set({ selection: null }),

      exportBackup: () => runOperation('export', shareBackup),

      selectBackup: () =>
        runOperation('select', async () => {
          set({ selection: hasActiveSession() ? SESSION_REFUSAL : await pickBackup(services) });
        }),

      restoreSelectedBackup: async () => {
        const { selection } = get();
        if (!selection || !('backup' in selection)) return;
        await runOperation('restore', async () => {
          await waitForBusyRender();
          // A link can start a session while the confirmation is open.
          if (hasActiveSession()) set({ selection: SESSION_REFUSAL });
          else await applyUserData(selection.backup, backupStrings.restored);
        });
      },

      eraseAllData: () =>
        runOperation('erase', async () => {
          if (!(await applyUserData(EMPTY_USER_DATA, backupStrings.erased))) return;
          services.backupFiles.deleteSharedFile();
          await services.databaseFile.deleteArchives();
        }),
    };
  });
}

export const [BackupContext, useBackup] = createStoreContext<BackupState>('BackupContext');
