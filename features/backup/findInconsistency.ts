import { COLLECTIBLES } from '@/features/pond';

import type { FinishedSession, UserData } from './backupSchema';

export type Inconsistency = 'duplicateSession' | 'foodMismatch' | 'unlockMismatch';

export function sumFoodAwarded(sessions: FinishedSession[]): number {
  return sessions.reduce((sum, { foodAwarded }) => sum + foodAwarded, 0);
}

function hasUnlockMismatch({ pond, unlocks }: UserData): boolean {
  return COLLECTIBLES.some(({ id, unlockFed }) => {
    const unlockCount = unlocks.filter(({ collectibleId }) => collectibleId === id).length;
    return unlockFed <= pond.totalFed
      ? unlockCount !== 1
      : unlockCount !== 0 || pond.placedItemIds.includes(id);
  });
}

/** Checks the rules that span several records. Returns null when all of them hold. */
export function findInconsistency(data: UserData): Inconsistency | null {
  const { sessions, pond } = data;
  if (new Set(sessions.map(({ id }) => id)).size !== sessions.length) return 'duplicateSession';
  if (sumFoodAwarded(sessions) !== pond.food + pond.totalFed) return 'foodMismatch';
  return hasUnlockMismatch(data) ? 'unlockMismatch' : null;
}
