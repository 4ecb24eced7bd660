import {
  createPermissionStore,
  startNotificationSync,
  startPermissionPrompts,
  type PermissionStore,
} from '@/features/notifications';
import { createPondStore, type PondStore } from '@/features/pond';
import {
  createHapticPlayer,
  createPreferencesStore,
  readLastSoundId,
  type PreferencesStore,
} from '@/features/preferences';
import { createSessionStore, startSessionLifecycle, type SessionStore } from '@/features/session';
import { createWriteGuard } from '@/shared/database/createWriteGuard';
import { openDatabase } from '@/shared/database/openDatabase';
import type { PlayHaptic } from '@/shared/hooks/useHaptic';
import type { Services } from '@/shared/services/Services';
import type { StoreDependencies } from '@/shared/store/StoreDependencies';
import { createToastStore } from '@/shared/store/toastStore';

/** The stores and subscriptions of one process. They live outside React and outlast screens. */
export interface Runtime extends StoreDependencies {
  preferencesStore: PreferencesStore;
  pondStore: PondStore;
  sessionStore: SessionStore;
  permissionStore: PermissionStore;
  playHaptic: PlayHaptic;
  stopSubscriptions: () => void;
}

/** Opens the database, recovers the stored session, then starts the subscriptions. */
export async function createRuntime(services: Services): Promise<Runtime> {
  const lastSoundId = await readLastSoundId(services.keyValueStore).catch((error: unknown) => {
    services.logError(error);
    return null;
  });
  const database = openDatabase(services.databaseFile);
  const toastStore = createToastStore();
  const tryWrite = createWriteGuard(toastStore, services.logError);
  const dependencies = { services, database, toastStore, tryWrite };

  const preferencesStore = createPreferencesStore(dependencies, lastSoundId);
  const pondStore = createPondStore(dependencies);
  const sessionStore = createSessionStore(dependencies, pondStore);
  const permissionStore = createPermissionStore(services);
  const playHaptic = createHapticPlayer(services, preferencesStore);
  const context = {
    ...dependencies,
    preferencesStore,
    pondStore,
    sessionStore,
    permissionStore,
    playHaptic,
  };

  sessionStore.getState().refreshSession();

  const unsubscribers = [
    startSessionLifecycle(services, sessionStore),
    startNotificationSync(services, context),
    startPermissionPrompts(sessionStore, preferencesStore, permissionStore),
  ];
  return {
    ...context,
    stopSubscriptions: () => unsubscribers.forEach((unsubscribe) => unsubscribe()),
  };
}
