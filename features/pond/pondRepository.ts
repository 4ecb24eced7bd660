import { runTransaction } from '@/shared/database/runTransaction';
import type { Database } from '@/shared/services/Database';

import { listUnlockedCollectibles, type CollectibleId } from './catalogue';

export interface PondRecord {
  food: number;
  totalFed: number;
  placedItemIds: CollectibleId[];
  snapshotPath: string | null;
  snapshotAt: string | null;
}

/** Negative counts read as 0. Unknown and locked placed ids are left out. */
export function readPond(database: Database): PondRecord {
  const [row] = database.selectRows<Omit<PondRecord, 'placedItemIds'>>(
    `SELECT max(food, 0) AS food, max(totalFed, 0) AS totalFed, snapshotPath, snapshotAt
     FROM pond WHERE id = 1`,
  );
  const storedIds = database
    .selectRows<{ value: unknown }>(
      `SELECT value FROM pond, json_each(placedItemIds)
       WHERE pond.id = 1 AND json_valid(placedItemIds)`,
    )
    .map(({ value }) => value);
  const placedItemIds = listUnlockedCollectibles(row.totalFed)
    .map(({ id }) => id)
    .filter((id) => storedIds.includes(id));
  return { ...row, placedItemIds };
}

export function addFood(database: Database, food: number): void {
  database.runStatement('UPDATE pond SET food = max(food, 0) + ? WHERE id = 1', [food]);
}

/** Moves one food to `totalFed`, which becomes `totalFed`, and records the unlocks that are due. */
export function recordFeeding(database: Database, totalFed: number, fedAt: string): void {
  runTransaction(database, () => {
    database.runStatement('UPDATE pond SET food = food - 1, totalFed = ? WHERE id = 1', [totalFed]);
    database.runStatement(
      'INSERT OR IGNORE INTO unlocks (collectibleId, unlockedAt) SELECT value, ? FROM json_each(?)',
      [fedAt, JSON.stringify(listUnlockedCollectibles(totalFed).map(({ id }) => id))],
    );
  });
}

export function writePlacedItemIds(database: Database, placedItemIds: CollectibleId[]): void {
  database.runStatement('UPDATE pond SET placedItemIds = ? WHERE id = 1', [
    JSON.stringify(placedItemIds),
  ]);
}

export function writeSnapshotPath(
  database: Database,
  snapshotPath: string,
  snapshotAt: string,
): void {
  database.runStatement('UPDATE pond SET snapshotPath = ?, snapshotAt = ? WHERE id = 1', [
    snapshotPath,
    snapshotAt,
  ]);
}
