import { reconcileSession } from '@/features/session';
import { openDatabase } from '@/shared/database/openDatabase';
import type { Services } from '@/shared/services/Services';

/** The body of the background task. It starts no store, audio or Live Activity. */
export function recoverSessionInBackground({ databaseFile, clock }: Services): void {
  reconcileSession(openDatabase(databaseFile), clock);
}
