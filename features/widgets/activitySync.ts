import type { PermissionStore } from '@/features/notifications';
import type { ActiveSessionStore } from '@/features/session';
import type { Services } from '@/shared/services/Services';

import { buildSessionActivity } from './buildSessionActivity';

interface ActivityStores {
  sessionStore: ActiveSessionStore;
  permissionStore: PermissionStore;
}

/**
 * Derives the activity from the session, and sends it only when it changes. Must subscribe before
 * the audio does: iOS can suspend the app as soon as the sound stops.
 */
export function startActivitySync(
  { activityHost, appState, clock, logError }: Services,
  { sessionStore, permissionStore }: ActivityStores,
): () => void {
  /** The JSON of what the system shows. Undefined when that is unknown, as after a failure. */
  let sentJson: string | undefined;

  function syncActivity(): void {
    const activity = buildSessionActivity(sessionStore.getState().activeSession, clock);
    const json = JSON.stringify(activity);
    // iOS refuses to start an activity in the background, but always allows ending one.
    if (json === sentJson || (activity && appState.getState() === 'background')) return;
    sentJson = json;
    const request = activity ? activityHost.showActivity(activity) : activityHost.endActivities();
    request.catch((error: unknown) => {
      sentJson = undefined;
      logError(error);
    });
  }

  function resendActivity(): void {
    sentJson = undefined;
    syncActivity();
  }

  const unsubscribers = [
    sessionStore.subscribe(({ activeSession }, previousState) => {
      if (activeSession !== previousState.activeSession) syncActivity();
    }),
    appState.subscribe((status) => {
      if (status !== 'active') return;
      // iOS can drop an end request that was sent in the background.
      if (sessionStore.getState().activeSession) syncActivity();
      else resendActivity();
    }),
    // Android drops the countdown until notifications are allowed.
    permissionStore.subscribe(({ permission }, previousState) => {
      if (permission === 'granted' && previousState.permission !== 'granted') resendActivity();
    }),
  ];
  syncActivity();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
