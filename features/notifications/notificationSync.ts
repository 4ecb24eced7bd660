import { shallow } from 'zustand/shallow';

import type { PreferencesStore } from '@/features/preferences';
import {
  calculateFoodAward,
  getEndTimeMs,
  type Session,
  type SessionStore,
} from '@/features/session';
import type { SessionNotification } from '@/shared/services/Notifier';
import type { Services } from '@/shared/services/Services';

import type { PermissionStore } from './permissionStore';
import { notificationStrings } from './strings';

interface NotificationStores {
  sessionStore: SessionStore;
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
    body: notificationStrings.body(calculateFoodAward(session.plannedSeconds)),
  };
}

/** Keeps at most one notification pending: the one for the running session's end time. */
export function startNotificationSync(
  { appState, notifier, logError }: Services,
  { sessionStore, preferencesStore, permissionStore }: NotificationStores,
): () => void {
  const initialState = sessionStore.getState();
  // An earlier process can have scheduled a notification for the stored session.
  let scheduled: { sessionId: string } | null = null;
  const storedSession = initialState.activeSession ?? initialState.pendingResult;
  if (storedSession) scheduled = { sessionId: storedSession.id };

  async function syncNotification(): Promise<void> {
    const { activeSession, pendingResult } = sessionStore.getState();
    const isEnabled =
      preferencesStore.getState().preferences.notifyOnEnd &&
      permissionStore.getState().permission === 'granted';
    const expected = isEnabled ? buildNotification(activeSession) : null;
    if (shallow(expected, scheduled)) return;

    const hasCompleted = !activeSession && pendingResult?.id === scheduled?.sessionId;
    if (hasCompleted && appState.getState() === 'background') return;

    if (scheduled) await notifier.cancelNotification(scheduled.sessionId);
    scheduled = null;
    if (!expected) return;
    await notifier.scheduleNotification(expected);
    scheduled = expected;
    permissionStore.setState({ hasSchedulingFailed: false });
  }

  // Notifier calls are asynchronous. The chain runs them in order, after the permission is known.
  let chain = permissionStore.getState().refreshPermission();
  function enqueueSync(): void {
    chain = chain.then(syncNotification).catch((error: unknown) => {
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
      if (status === 'active') void permissionStore.getState().refreshPermission();
    }),
  ];
  enqueueSync();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
