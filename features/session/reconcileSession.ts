import { addFood } from '@/features/pond';
import { runTransaction } from '@/shared/database/runTransaction';
import type { Clock } from '@/shared/services/Clock';
import type { Database } from '@/shared/services/Database';

import { readActiveSession, updateSession, writeResultPending } from './sessionRepository';
import {
  hasInvalidEndTime,
  hasSessionExpired,
  markSessionCompleted,
  markSessionRunning,
} from './sessionRules';

/**
 * Brings the stored session in line with the clock: completes it and awards its food in one
 * transaction, or repairs an invalid end time. Idempotent, because it reads the database and not
 * a store. Throws when the write fails, and the session then stays recoverable.
 */
export function reconcileSession(database: Database, clock: Clock): void {
  const session = readActiveSession(database);
  if (!session) return;
  const nowMs = clock.getTimeMs();

  if (hasSessionExpired(session, nowMs)) {
    const completedSession = markSessionCompleted(session, nowMs, clock.getLocaleSettings());
    runTransaction(database, () => {
      updateSession(database, completedSession);
      writeResultPending(database, session.id, true);
      addFood(database, completedSession.foodAwarded);
    });
  } else if (hasInvalidEndTime(session, nowMs)) {
    updateSession(database, markSessionRunning(session, nowMs));
  }
}
