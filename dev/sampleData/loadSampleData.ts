import { sumFoodAwarded } from '@/features/backup/findInconsistency';
import { replaceUserData } from '@/features/backup/replaceUserData';
import { listUnlockedCollectibles, type CollectibleId } from '@/features/pond';
import { readPreferences } from '@/features/preferences';
import type { Clock } from '@/shared/services/Clock';
import type { Database } from '@/shared/services/Database';

import { generateSessions } from './generateSessions';

const DEFAULT_SEED = 7;
const DEFAULT_SESSIONS_PER_DAY = 4;

/** The history always earns exactly `food + totalFed`, so give `totalFed` or `sessionCount`. */
export type SampleData = ({ totalFed: number } | { sessionCount: number }) & {
  food?: number;
  /** Defaults to every unlocked item. Locked items are ignored. */
  placedItemIds?: CollectibleId[];
  sessionsPerDay?: number;
  seed?: number;
};

/** Replaces the sessions, pond and unlocks, and keeps the preferences. Reload the stores after it. */
export function loadSampleData(database: Database, options: SampleData & { clock: Clock }): void {
  const { clock, food = 0, placedItemIds } = options;
  const nowMs = clock.getTimeMs();
  const sessions = generateSessions({
    nowMs,
    locale: clock.getLocaleSettings(),
    seed: options.seed ?? DEFAULT_SEED,
    sessionsPerDay: options.sessionsPerDay ?? DEFAULT_SESSIONS_PER_DAY,
    maxSessionCount: 'sessionCount' in options ? options.sessionCount : Infinity,
    maxFoodEarned: 'totalFed' in options ? options.totalFed + food : Infinity,
  });
  const foodEarned = sumFoodAwarded(sessions);
  const totalFed = Math.max(0, foodEarned - food);
  const unlockedIds = listUnlockedCollectibles(totalFed).map(({ id }) => id);
  const unlockedAt = new Date(nowMs).toISOString();

  replaceUserData(database, {
    preferences: { ...readPreferences(database), lastSoundId: null },
    pond: {
      food: foodEarned - totalFed,
      totalFed,
      placedItemIds: unlockedIds.filter((id) => placedItemIds?.includes(id) ?? true),
    },
    unlocks: unlockedIds.map((collectibleId) => ({ collectibleId, unlockedAt })),
    sessions,
  });
}
