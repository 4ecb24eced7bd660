import { getEndTimeMs, hasSessionExpired, type Session } from '@/features/session';
import { MINUTE_MS } from '@/shared/constants/time';

import { getSound, type Sound } from '../catalogue';
import type { EndFade } from './gain';

export const SLEEP_FADE_MS = MINUTE_MS;

/** Only long enough that the sound does not cut off. */
const FOCUS_FADE_MS = 2000;

/** What should be playing now. */
export interface PlaybackRequest {
  sound: Sound;
  fade: EndFade | null;
  isPaused: boolean;
  hasLockScreenControls: boolean;
}

export function createPreviewRequest(sound: Sound): PlaybackRequest {
  return { sound, fade: null, isPaused: false, hasLockScreenControls: false };
}

/** Null when `session` has no sound, or its end time has passed. */
export function createSessionRequest(session: Session, nowMs: number): PlaybackRequest | null {
  const isSleep = session.kind === 'sleep';
  const hasSound = isSleep || (session.kind === 'focus' && session.soundId !== null);
  if (!hasSound || hasSessionExpired(session, nowMs)) return null;

  const endTimeMs = getEndTimeMs(session);
  const durationMs = isSleep ? SLEEP_FADE_MS : FOCUS_FADE_MS;
  return {
    sound: getSound(session.soundId),
    fade: endTimeMs === null ? null : { endTimeMs, durationMs },
    isPaused: session.isSoundPaused || session.state === 'paused',
    hasLockScreenControls: true,
  };
}
