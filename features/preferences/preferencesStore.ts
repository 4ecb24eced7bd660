import { createStore, type StoreApi } from 'zustand';

import { createStoreContext } from '@/shared/store/createStoreContext';
import type { StoreDependencies } from '@/shared/store/StoreDependencies';
import { sharedStrings } from '@/shared/strings';

import { readPreferences, writeLastSoundId, writePreferences } from './preferencesRepository';
import type { Preferences } from './preferencesSchema';

interface PreferencesState {
  preferences: Preferences;
  lastSoundId: string | null;
  /** Returns false when the write failed. */
  updatePreferences: (changes: Partial<Preferences>) => boolean;
  saveLastSoundId: (soundId: string | null) => Promise<void>;
  reloadPreferences: () => void;
}

export type PreferencesStore = StoreApi<PreferencesState>;

export function createPreferencesStore(
  { services, database, toastStore, tryWrite }: StoreDependencies,
  initialSoundId: string | null,
): PreferencesStore {
  return createStore<PreferencesState>((set, get) => ({
    preferences: readPreferences(database),
    lastSoundId: initialSoundId,
    updatePreferences: (changes) =>
      tryWrite(() => {
        const preferences = { ...get().preferences, ...changes };
        writePreferences(database, preferences);
        set({ preferences });
      }),
    saveLastSoundId: async (lastSoundId) => {
      try {
        await writeLastSoundId(services.keyValueStore, lastSoundId);
        set({ lastSoundId });
      } catch (error) {
        services.logError(error);
        toastStore.getState().enqueueToast({ text: sharedStrings.writeFailed });
      }
    },
    reloadPreferences: () => set({ preferences: readPreferences(database) }),
  }));
}

export const [PreferencesContext, usePreferences] =
  createStoreContext<PreferencesState>('PreferencesContext');
