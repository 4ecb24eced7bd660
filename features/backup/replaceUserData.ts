import { replacePond } from '@/features/pond';
import { DEFAULT_PREFERENCES, writePreferences } from '@/features/preferences';
import { replaceSessions, type Session } from '@/features/session';
import { runTransaction } from '@/shared/database/runTransaction';
import type { Database } from '@/shared/services/Database';

import type { FinishedSession, UserData } from './backupSchema';

export const EMPTY_USER_DATA: UserData = {
  preferences: { ...DEFAULT_PREFERENCES, lastSoundId: null },
  pond: { food: 0, totalFed: 0, placedItemIds: [] },
  unlocks: [],
  sessions: [],
};

function expandSession(session: FinishedSession): Session {
  const endsAt = session.state === 'completed' ? session.endedAt : null;
  return { ...session, endsAt, isSoundPaused: false };
}

/** Replaces every row in one transaction. The caller stores `lastSoundId` after the commit. */
export function replaceUserData(database: Database, data: UserData): void {
  runTransaction(database, () => {
    replaceSessions(database, data.sessions.map(expandSession));
    replacePond(database, data.pond, data.unlocks);
    writePreferences(database, data.preferences);
  });
}
