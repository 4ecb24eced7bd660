import * as v from 'valibot';

import type { Database, SqlValue } from '@/shared/services/Database';
import type { KeyValueStore } from '@/shared/services/KeyValueStore';

import { DEFAULT_PREFERENCES, preferencesSchema, type Preferences } from './preferencesSchema';

const LAST_SOUND_ID_KEY = 'lastSoundId';

const COLUMNS = Object.keys(DEFAULT_PREFERENCES) as (keyof Preferences)[];

/** A missing or invalid column reads as its default and leaves the other columns intact. */
export function readPreferences(database: Database): Preferences {
  const [row = {}] = database.selectRows<Record<string, SqlValue>>(
    'SELECT * FROM preferences WHERE id = 1',
  );
  const entries = COLUMNS.map((column) => {
    const defaultValue = DEFAULT_PREFERENCES[column];
    const storedValue = row[column] ?? defaultValue;
    const value = typeof defaultValue === 'boolean' ? Boolean(storedValue) : storedValue;
    return [column, v.is(preferencesSchema.entries[column], value) ? value : defaultValue];
  });
  return Object.fromEntries(entries) as Preferences;
}

export function writePreferences(database: Database, preferences: Preferences): void {
  const values = COLUMNS.map((column) => preferences[column]).map((value) =>
    typeof value === 'boolean' ? Number(value) : value,
  );
  database.runStatement(
    `INSERT OR REPLACE INTO preferences (id, ${COLUMNS.join(', ')})
     VALUES (1, ${COLUMNS.map(() => '?').join(', ')})`,
    values,
  );
}

export function readLastSoundId(keyValueStore: KeyValueStore): Promise<string | null> {
  return keyValueStore.getItem(LAST_SOUND_ID_KEY);
}

export function writeLastSoundId(
  keyValueStore: KeyValueStore,
  soundId: string | null,
): Promise<void> {
  return soundId === null
    ? keyValueStore.removeItem(LAST_SOUND_ID_KEY)
    : keyValueStore.setItem(LAST_SOUND_ID_KEY, soundId);
}
