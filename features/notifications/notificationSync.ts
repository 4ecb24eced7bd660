import { shallow } from 'zustand/shallow';

import type { PreferencesStore } from '@/features/preferences';
import {
  calculateFoodAward,
  getEndTimeMs,
  type Session,
  type ActiveSessionStore,
} from '@/features/session';
import type { SessionNotification } from '@/shared/services/Notifier';
import type { Services } from '@/shared/services/Services';

import type { PermissionStore } from './permissionStore';
import { notificationStrings } from './strings';

interface NotificationStores {
  sessionStore: ActiveSessionStore;
  preferencesStore: PreferencesStore;
  permissionStore: PermissionStore;
}

function buildNotification(session: Session | null): SessionNotification | null {
  const endAtMs = session && getEndTimeMs(session);
  if (!session || session.kind === 'breathe' || endAtMs === null) return null;
  return {
    sessionId: session.id,
    kind: session.kind,
    endAtMs,
    title: notificationStrings.titles[session.kind],
    body: notificationStrings.formatBody(calculateFoodAward(session.plannedSeconds)),
  };
}

/** Keeps at most one notification pending: the one for the running session's end time. */
export function startNotificationSync(
  { appState, notifier, logError }: Services,
  { sessionStore, preferencesStore, permissionStore }: NotificationStores,
): () => void {
  const initialState = sessionStore.getState();
  // An earlier process can have scheduled a notification for the stored session.
  let scheduledNotification: { sessionId: string } | null = null;
  const storedSession = initialState.activeSession ?? initialState.pendingResult;
  if (storedSession) scheduledNotification = { sessionId: storedSession.id };

  async function syncNotification(): Promise<void> {
    const { activeSession, pendingResult } = sessionStore.getState();
    const isEnabled =
      preferencesStore.getState().preferences.notifyOnEnd &&
      permissionStore.getState().permission === 'granted';
    const expectedNotification = isEnabled ? buildNotification(activeSession) : null;
    if (shallow(expectedNotification, scheduledNotification)) return;

    const hasCompleted = !activeSession && pendingResult?.id === scheduledNotification?.sessionId;
    if (hasCompleted && appState.getState() === 'background') return;

    if (scheduledNotification) await notifier.cancelNotification(scheduledNotification.sessionId);
    scheduledNotification = null;
    if (!expectedNotification) return;
    await notifier.scheduleNotification(expectedNotification);
    scheduledNotification = expectedNotification;
    permissionStore.setState({ hasSchedulingFailed: false });
  }

  // Notifier calls are asynchronous. The queue runs them in order, after the permission is known.
  let syncQueue = permissionStore.getState().refreshPermission();
  function enqueueSync(): void {
    syncQueue = syncQueue.then(syncNotification).catch((error: unknown) => {
      logError(error);
      permissionStore.setState({ hasSchedulingFailed: true });
    });
  }

  const unsubscribers = [
    sessionStore.subscribe(enqueueSync),
    preferencesStore.subscribe(enqueueSync),
    permissionStore.subscribe(({ permission }, previousState) => {
      if (permission !== previousState.permission) enqueueSync();
    }),
    appState.subscribe((status) => {
      if (status !== 'active') return;
      if (!sessionStore.getState().activeSession)
        permissionStore.setState({ hasSchedulingFailed: false });
      void permissionStore.getState().refreshPermission();
    }),
  ];
  enqueueSync();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
