import * as v from 'valibot';

import { listUnlockedCollectibles, readPond, readUnlocks } from '@/features/pond';
import { readPreferences } from '@/features/preferences';
import { readFinishedSessions } from '@/features/session';
import type { Database } from '@/shared/services/Database';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  finishedSessionSchema,
  unlockSchema,
  type Backup,
} from './backupSchema';
import { sumFoodAwarded } from './findInconsistency';

/**
 * Reads the database into a backup that `parseBackupText` always accepts. An intact database is copied
 * exactly. From a damaged one, invalid sessions are omitted and the pond is derived from the rest.
 */
export function createBackup(
  database: Database,
  lastSoundId: string | null,
  nowMs: number,
): { backup: Backup; omittedSessionCount: number } {
  const exportedAt = new Date(nowMs).toISOString();
  const storedSessions = readFinishedSessions(database);
  const sessions = storedSessions.flatMap((session) => {
    const result = v.safeParse(finishedSessionSchema, session);
    return result.success ? [result.output] : [];
  });

  const storedPond = readPond(database);
  const foodEarned = sumFoodAwarded(sessions);
  const totalFed = Math.min(storedPond.totalFed, foodEarned);
  const unlockedIds = listUnlockedCollectibles(totalFed).map(({ id }) => id);
  const storedUnlocks = readUnlocks(database).filter((unlock) => v.is(unlockSchema, unlock));

  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    preferences: { ...readPreferences(database), lastSoundId },
    pond: {
      food: foodEarned - totalFed,
      totalFed,
      placedItemIds: storedPond.placedItemIds.filter((id) => unlockedIds.includes(id)),
    },
    unlocks: unlockedIds.map(
      (id) =>
        storedUnlocks.find(({ collectibleId }) => collectibleId === id) ?? {
          collectibleId: id,
          unlockedAt: exportedAt,
        },
    ),
    sessions,
  };
  return { backup, omittedSessionCount: storedSessions.length - sessions.length };
}
