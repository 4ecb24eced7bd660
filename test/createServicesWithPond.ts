import { loadSampleData } from '@/dev/sampleData/loadSampleData';
import type { CollectibleId } from '@/features/pond';
import { openDatabase } from '@/shared/database/openDatabase';

import { createFakeServices } from './createFakeServices';

/** A phone whose stored pond has the given counts, with a history that earned them. */
export async function createServicesWithPond(pond: {
  food: number;
  totalFed: number;
  placedItemIds?: CollectibleId[];
}) {
  const services = await createFakeServices();
  loadSampleData(openDatabase(services.databaseFile), {
    clock: services.clock,
    placedItemIds: [],
    ...pond,
  });
  return services;
}
