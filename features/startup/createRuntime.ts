import { createBackupStore, type BackupStore } from '@/features/backup';
import {
  createLinkDestinationStore,
  startLinkHandling,
  type LinkDestinationStore,
} from '@/features/links';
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
import {
  createSessionStore,
  startKeepAwakeSync,
  startSessionLifecycle,
  subscribeToLiveCompletions,
  type ActiveSessionStore,
} from '@/features/session';
import { createSoundController, type SoundController } from '@/features/sound';
import { startActivitySync, startSnapshotSync } from '@/features/widgets';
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
  sessionStore: ActiveSessionStore;
  permissionStore: PermissionStore;
  backupStore: BackupStore;
  linkDestinationStore: LinkDestinationStore;
  soundController: SoundController;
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
    linkDestinationStore: createLinkDestinationStore(),
    playHaptic,
  };

  sessionStore.getState().refreshSession();

  const unsubscribers = [
    startSessionLifecycle(services, sessionStore),
    startNotificationSync(services, context),
    startPermissionPrompts(sessionStore, preferencesStore, permissionStore),
    startKeepAwakeSync(services, sessionStore, preferencesStore),
    startActivitySync(services, context),
    startSnapshotSync(dependencies, pondStore),
  ];
  // Audio subscribes after the others: iOS can suspend the app as soon as playback stops.
  const soundController = createSoundController(context);
  unsubscribers.push(
    soundController.stopController,
    subscribeToLiveCompletions(services, sessionStore, ({ kind }) => {
      if (kind === 'sleep') return;
      playHaptic('success');
      if (kind === 'focus' || preferencesStore.getState().preferences.breatheChime) {
        soundController.playCue('sessionComplete');
      }
    }),
    startLinkHandling(services, { ...context, soundController }),
  );

  return {
    ...context,
    backupStore: createBackupStore(context),
    soundController,
    stopSubscriptions: () => unsubscribers.forEach((unsubscribe) => unsubscribe()),
  };
}
