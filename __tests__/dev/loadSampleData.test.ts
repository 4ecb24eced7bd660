import { loadSampleData } from '@/dev/sampleData/loadSampleData';
import { readPond } from '@/features/pond';
import { countFinishedSessions } from '@/features/session';
import { openDatabase } from '@/shared/database/openDatabase';
import { createFakeServices } from '@/test/createFakeServices';
import { createServicesWithHistory, readAllTables } from '@/test/userData';

test('the same options give the same data', async () => {
  const first = await createServicesWithHistory();
  const second = await createServicesWithHistory();
  expect(readAllTables(first.databaseFile.database)).toEqual(
    readAllTables(second.databaseFile.database),
  );
});

test('the pond has the requested food, feedings and placed items', async () => {
  const { databaseFile, clock } = await createFakeServices();
  const database = openDatabase(databaseFile);
  loadSampleData(database, { clock, totalFed: 61, food: 3, placedItemIds: ['cattails'] });
  expect(readPond(database)).toMatchObject({ totalFed: 61, food: 3, placedItemIds: ['cattails'] });
});

test('the history has the requested number of sessions', async () => {
  const { databaseFile, clock } = await createFakeServices();
  const database = openDatabase(databaseFile);
  loadSampleData(database, { clock, sessionCount: 120 });
  expect(countFinishedSessions(database)).toBe(120);
});
