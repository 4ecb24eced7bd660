import type { PreferencesStore } from '@/features/preferences';
import type { SessionRequest, ActiveSessionStore } from '@/features/session';
import { sessionScreenStrings } from '@/features/sessionScreens';
import { getSound, type SoundController } from '@/features/sound';
import type { SessionKind } from '@/shared/constants/sessionKinds';
import type { ToastStore } from '@/shared/store/toastStore';

import { parseSessionLink } from './parseSessionLink';

export type LinkDestination = 'pond' | 'running';

export interface LinkDependencies {
  preferencesStore: PreferencesStore;
  sessionStore: ActiveSessionStore;
  soundController: SoundController;
  toastStore: ToastStore;
}

const DEFAULT_BREATHE_MINUTES = 1;

function buildDefaultRequest(
  kind: SessionKind,
  preferencesStore: PreferencesStore,
): SessionRequest {
  const { preferences, lastSoundId } = preferencesStore.getState();
  const defaults = {
    focus: { minutes: preferences.defaultFocusMin, soundId: preferences.focusSoundId },
    breathe: { minutes: DEFAULT_BREATHE_MINUTES, breathPattern: preferences.breathPattern },
    sleep: { minutes: preferences.lastSleepMin, soundId: getSound(lastSoundId).id },
  };
  return { kind, source: 'widget', ...defaults[kind] };
}

function startLinkedSession(
  kind: SessionKind,
  minutes: number | null,
  { preferencesStore, sessionStore, toastStore }: LinkDependencies,
): void {
  const request = buildDefaultRequest(kind, preferencesStore);
  const result = sessionStore
    .getState()
    .startSession({ ...request, minutes: minutes ?? request.minutes });
  if (result === 'conflict') {
    toastStore.getState().enqueueToast({ text: sessionScreenStrings.conflict });
  }
}

/** Runs the action of `url`, and returns the screen to open. */
export function handleSessionLink(url: string, dependencies: LinkDependencies): LinkDestination {
  const { sessionStore, soundController } = dependencies;
  const link = parseSessionLink(url);
  if (!link) return 'pond';

  sessionStore.getState().refreshSession();
  const isSleeping = sessionStore.getState().activeSession?.kind === 'sleep';
  switch (link.name) {
    case 'current':
      break;
    case 'toggleSound':
      if (isSleeping) soundController.toggleSoundPause();
      break;
    case 'nextSound':
      soundController.selectNextSleepSound();
      break;
    default:
      startLinkedSession(link.name, link.minutes, dependencies);
  }
  return sessionStore.getState().activeSession ? 'running' : 'pond';
}
