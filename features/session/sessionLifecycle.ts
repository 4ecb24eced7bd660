import { SECOND_MS } from '@/shared/constants/time';
import type { Services } from '@/shared/services/Services';
import { subscribeToTicks } from '@/shared/utils/subscribeToTicks';

import { getEndTimeMs, hasInvalidEndTime, hasSessionExpired, type Session } from './sessionRules';
import type { ActiveSessionStore } from './sessionStore';

/** A completion discovered later than this happened while the user was away. */
const LIVE_COMPLETION_WINDOW_MS = 2000;

/** Calls `listener` whenever the session's whole seconds remaining change. */
function subscribeToSessionTicks(
  services: Services,
  session: Session,
  listener: () => void,
): () => void {
  const schedule = { intervalMs: SECOND_MS, originMs: getEndTimeMs(session) ?? 0 };
  return subscribeToTicks(services, schedule, listener);
}

export function isLiveCompletion(result: Session, { appState, clock }: Services): boolean {
  const latenessMs = clock.getTimeMs() - (getEndTimeMs(result) ?? 0);
  return appState.getState() !== 'background' && latenessMs < LIVE_COMPLETION_WINDOW_MS;
}

/** Calls `listener` when the active session completes while the app is visible. */
export function subscribeToLiveCompletions(
  services: Services,
  sessionStore: ActiveSessionStore,
  listener: (result: Session) => void,
): () => void {
  return sessionStore.subscribe(({ pendingResult }, { activeSession: previousSession }) => {
    if (!pendingResult || pendingResult.id !== previousSession?.id) return;
    if (isLiveCompletion(pendingResult, services)) listener(pendingResult);
  });
}

/** Reconciles at the end time and on foreground, and pauses Breathe in the background. */
export function startSessionLifecycle(
  services: Services,
  sessionStore: ActiveSessionStore,
): () => void {
  const { refreshSession, pauseBreathing } = sessionStore.getState();
  let unsubscribeFromTicks: (() => void) | undefined;

  function watchSession(session: Session | null): void {
    unsubscribeFromTicks?.();
    if (session?.state !== 'running') return;
    unsubscribeFromTicks = subscribeToSessionTicks(services, session, () => {
      const nowMs = services.clock.getTimeMs();
      if (hasSessionExpired(session, nowMs) || hasInvalidEndTime(session, nowMs)) refreshSession();
    });
  }

  const unsubscribeFromAppState = services.appState.subscribe((status) => {
    if (status === 'active') refreshSession();
    if (status === 'background') pauseBreathing();
  });
  const unsubscribeFromStore = sessionStore.subscribe(({ activeSession }, previousState) => {
    if (activeSession !== previousState.activeSession) watchSession(activeSession);
  });
  watchSession(sessionStore.getState().activeSession);

  return () => {
    unsubscribeFromAppState();
    unsubscribeFromStore();
    unsubscribeFromTicks?.();
  };
}
