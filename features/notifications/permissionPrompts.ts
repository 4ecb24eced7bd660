import type { PreferencesStore } from '@/features/preferences';
import type { ActiveSessionStore } from '@/features/session';

import type { PermissionStore } from './permissionStore';

/** Asks for the permission once a Focus timer has begun. Breathe and Sleep never ask. */
export function startPermissionPrompts(
  sessionStore: ActiveSessionStore,
  preferencesStore: PreferencesStore,
  permissionStore: PermissionStore,
): () => void {
  return sessionStore.subscribe(({ activeSession }, previousState) => {
    const hasFocusStarted = activeSession?.kind === 'focus' && !previousState.activeSession;
    if (hasFocusStarted && preferencesStore.getState().preferences.notifyOnEnd) {
      void permissionStore.getState().requestPermission();
    }
  });
}
