import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { PondStore } from '@/features/pond';
import { createStoreContext } from '@/shared/store/createStoreContext';
import type { StoreDependencies } from '@/shared/store/StoreDependencies';

import { reconcileSession } from './reconcileSession';
import {
  insertSession,
  readActiveSession,
  readPendingResult,
  updateSession,
  writeResultPending,
} from './sessionRepository';
import {
  createSession,
  markSessionAbandoned,
  markSessionPaused,
  markSessionRunning,
  type Session,
  type SessionRequest,
} from './sessionRules';

type SoundChanges = Partial<Pick<Session, 'soundId' | 'isSoundPaused'>>;

/** Every action reconciles first, so an expired session completes instead of being changed. */
interface SessionState {
  /** Running or paused. The reference changes only when a field does. */
  activeSession: Session | null;
  pendingResult: Session | null;
  /** Runs `reconcileSession` and reloads the session and the pond. False when the write failed. */
  refreshSession: () => boolean;
  startSession: (request: SessionRequest) => 'started' | 'conflict' | 'failed';
  pauseSession: () => void;
  /** Pauses the active session only if it is a Breathe session. */
  pauseBreathing: () => void;
  resumeSession: () => void;
  abandonSession: () => void;
  /** Returns false when no session is active or the write failed. */
  updateSessionSound: (changes: SoundChanges) => boolean;
  dismissResult: () => void;
}

export type ActiveSessionStore = StoreApi<SessionState>;

function reuseEqualSession(previous: Session | null, next: Session | null): Session | null {
  return shallow(previous, next) ? previous : next;
}

export function createSessionStore(
  { services: { clock, createUuid }, database, tryWrite }: StoreDependencies,
  pondStore: PondStore,
): ActiveSessionStore {
  return createStore<SessionState>((set, get) => {
    function reloadSessions(): void {
      set({
        activeSession: reuseEqualSession(get().activeSession, readActiveSession(database)),
        pendingResult: reuseEqualSession(get().pendingResult, readPendingResult(database)),
      });
    }

    function changeSession(change: (session: Session, nowMs: number) => Session): boolean {
      if (!get().refreshSession()) return false;
      const { activeSession } = get();
      if (!activeSession) return false;
      const changedSession = change(activeSession, clock.getTimeMs());
      if (!tryWrite(() => updateSession(database, changedSession))) return false;
      reloadSessions();
      return true;
    }

    return {
      activeSession: readActiveSession(database),
      pendingResult: readPendingResult(database),

      refreshSession: () => {
        if (!tryWrite(() => reconcileSession(database, clock))) return false;
        pondStore.getState().reloadPond();
        reloadSessions();
        return true;
      },

      startSession: (request) => {
        if (!get().refreshSession()) return 'failed';
        if (get().activeSession) return 'conflict';
        const session = createSession(createUuid(), request, clock.getTimeMs());
        if (!tryWrite(() => insertSession(database, session))) return 'failed';
        reloadSessions();
        return 'started';
      },

      pauseSession: () => changeSession(markSessionPaused),
      pauseBreathing: () => {
        const { activeSession } = get();
        if (activeSession?.kind === 'breathe' && activeSession.state === 'running')
          get().pauseSession();
      },
      resumeSession: () => changeSession(markSessionRunning),
      abandonSession: () => changeSession(markSessionAbandoned),
      updateSessionSound: (changes) => changeSession((session) => ({ ...session, ...changes })),

      dismissResult: () => {
        const { pendingResult } = get();
        if (!pendingResult) return;
        // After a failed write the result still closes: it would otherwise block the whole app.
        if (tryWrite(() => writeResultPending(database, pendingResult.id, false))) reloadSessions();
        else set({ pendingResult: null });
      },
    };
  });
}

export const [SessionContext, useSession] = createStoreContext<SessionState>('SessionContext');
