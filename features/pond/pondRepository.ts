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

interface Unlock {
  collectibleId: string;
  unlockedAt: string;
}

const EMPTY_ROW = { food: 0, totalFed: 0, snapshotPath: null, snapshotAt: null };

/** A missing row and negative counts read as 0. Unknown and locked placed ids are left out. */
export function readPond(database: Database): PondRecord {
  const [row = EMPTY_ROW] = database.selectRows<Omit<PondRecord, 'placedItemIds'>>(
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
  database.runStatement(
    `INSERT INTO pond (id, food) VALUES (1, ?)
     ON CONFLICT DO UPDATE SET food = max(food, 0) + excluded.food`,
    [food],
  );
}

export function readUnlocks(database: Database): Unlock[] {
  return database.selectRows('SELECT collectibleId, unlockedAt FROM unlocks');
}

/** Call inside a transaction. Also clears `snapshotPath`, because that image shows the old pond. */
export function replacePond(
  database: Database,
  pond: { food: number; totalFed: number; placedItemIds: string[] },
  unlocks: Unlock[],
): void {
  database.runStatement(
    'INSERT OR REPLACE INTO pond (id, food, totalFed, placedItemIds) VALUES (1, ?, ?, ?)',
    [pond.food, pond.totalFed, JSON.stringify(pond.placedItemIds)],
  );
  database.runStatement('DELETE FROM unlocks');
  database.runStatement(
    `INSERT OR IGNORE INTO unlocks (collectibleId, unlockedAt)
     SELECT value ->> 'collectibleId', value ->> 'unlockedAt' FROM json_each(?)`,
    [JSON.stringify(unlocks)],
  );
}

/** Subtracts one food, stores the new `totalFed` and records the unlocks that are due. */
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
