import type { WriteGuard } from '@/shared/database/createWriteGuard';
import type { Database } from '@/shared/services/Database';
import type { Services } from '@/shared/services/Services';

import type { ToastStore } from './toastStore';

/** What every database-backed store is created from. */
export interface StoreDependencies {
  services: Services;
  database: Database;
  toastStore: ToastStore;
  tryWrite: WriteGuard;
}
