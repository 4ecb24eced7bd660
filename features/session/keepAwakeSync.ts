import type { PreferencesStore } from '@/features/preferences';
import type { Services } from '@/shared/services/Services';

import type { ActiveSessionStore } from './sessionStore';

/** Keeps the screen on while Breathe runs, and while Focus runs if the setting asks for it. */
export function startKeepAwakeSync(
  { appState, systemUi, logError }: Services,
  sessionStore: ActiveSessionStore,
  preferencesStore: PreferencesStore,
): () => void {
  let isKeptAwake = false;

  function syncKeepAwake(): void {
    const { activeSession } = sessionStore.getState();
    const runningKind = activeSession?.state === 'running' ? activeSession.kind : null;
    const needsScreen =
      runningKind === 'breathe' ||
      (runningKind === 'focus' && preferencesStore.getState().preferences.keepAwakeDuringFocus);
    // On Android this sets a flag on the activity's window, which can be destroyed in the background.
    const shouldKeepAwake = needsScreen && appState.getState() !== 'background';
    if (shouldKeepAwake === isKeptAwake) return;
    isKeptAwake = shouldKeepAwake;
    systemUi.setKeepAwake(shouldKeepAwake).catch(logError);
  }

  const unsubscribers = [
    appState.subscribe(syncKeepAwake),
    sessionStore.subscribe(syncKeepAwake),
    preferencesStore.subscribe(syncKeepAwake),
  ];
  syncKeepAwake();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
