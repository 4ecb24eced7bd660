import type { BreathingPatternId } from '@/features/preferences';
import { SESSION_MINUTE_LIMITS, type SessionKind } from '@/shared/constants/sessionKinds';
import { MINUTE_SECONDS, SECOND_MS } from '@/shared/constants/time';
import type { LocaleSettings } from '@/shared/services/Clock';
import { clampNumber } from '@/shared/utils/clampNumber';
import { getLocalDate, type LocalDate } from '@/shared/utils/localTime';

const SECONDS_PER_FOOD = 300;

/** Times are ISO 8601 in UTC. */
export interface Session {
  id: string;
  kind: SessionKind;
  state: 'running' | 'paused' | 'completed' | 'abandoned';
  source: 'app' | 'widget' | 'liveActivity';
  plannedSeconds: number;
  /** Has millisecond precision. While running, it holds the value at the last resume. */
  elapsedSeconds: number;
  startedAt: string;
  /** Null while paused and after abandonment. */
  endsAt: string | null;
  endedAt: string | null;
  endedLocalDate: LocalDate | null;
  foodAwarded: number;
  soundId: string | null;
  breathPattern: BreathingPatternId | null;
  isSoundPaused: boolean;
}

export interface SessionRequest {
  kind: SessionKind;
  /** Rounded, then clamped to the kind's limits. */
  minutes: number;
  source: Session['source'];
  soundId?: string | null;
  breathPattern?: BreathingPatternId;
}

function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function calculateFoodAward(plannedSeconds: number): number {
  return Math.max(1, Math.floor(plannedSeconds / SECONDS_PER_FOOD));
}

export function createSession(id: string, request: SessionRequest, nowMs: number): Session {
  const { min, max } = SESSION_MINUTE_LIMITS[request.kind];
  const plannedSeconds = clampNumber(Math.round(request.minutes), min, max) * MINUTE_SECONDS;
  return {
    id,
    kind: request.kind,
    state: 'running',
    source: request.source,
    plannedSeconds,
    elapsedSeconds: 0,
    startedAt: formatTimestamp(nowMs),
    endsAt: formatTimestamp(nowMs + plannedSeconds * SECOND_MS),
    endedAt: null,
    endedLocalDate: null,
    foodAwarded: 0,
    soundId: request.soundId ?? null,
    breathPattern: request.breathPattern ?? null,
    isSoundPaused: false,
  };
}

/** Null when the session has no end time, or the stored one does not parse. */
export function getEndTimeMs({ endsAt }: Session): number | null {
  const endTimeMs = Date.parse(endsAt ?? '');
  return Number.isNaN(endTimeMs) ? null : endTimeMs;
}

/** Always between 0 and the planned length. */
export function calculateRemainingMs(session: Session, nowMs: number): number {
  const plannedMs = session.plannedSeconds * SECOND_MS;
  const remainingMs =
    session.state === 'running'
      ? (getEndTimeMs(session) ?? Infinity) - nowMs
      : plannedMs - Math.round(session.elapsedSeconds * SECOND_MS);
  return clampNumber(remainingMs, 0, plannedMs);
}

function calculateElapsedMs(session: Session, nowMs: number): number {
  return session.plannedSeconds * SECOND_MS - calculateRemainingMs(session, nowMs);
}

export function hasSessionExpired(session: Session, nowMs: number): boolean {
  return session.state === 'running' && calculateRemainingMs(session, nowMs) === 0;
}

/** True when more than the planned length remains, as after the clock was set back. */
export function hasInvalidEndTime(session: Session, nowMs: number): boolean {
  const latestEndTimeMs = nowMs + session.plannedSeconds * SECOND_MS;
  return session.state === 'running' && (getEndTimeMs(session) ?? Infinity) > latestEndTimeMs;
}

export function markSessionPaused(session: Session, nowMs: number): Session {
  const elapsedSeconds = calculateElapsedMs(session, nowMs) / SECOND_MS;
  return { ...session, state: 'paused', elapsedSeconds, endsAt: null };
}

/** Sets the end time from the remaining time, which also repairs an invalid end time. */
export function markSessionRunning(session: Session, nowMs: number): Session {
  const endsAt = formatTimestamp(nowMs + calculateRemainingMs(session, nowMs));
  return { ...session, state: 'running', endsAt };
}

export function markSessionAbandoned(session: Session, nowMs: number): Session {
  return {
    ...markSessionPaused(session, nowMs),
    state: 'abandoned',
    endedAt: formatTimestamp(nowMs),
  };
}

/** The session ends at its stored end time, however late that is discovered. */
export function markSessionCompleted(
  session: Session,
  nowMs: number,
  locale: LocaleSettings,
): Session {
  const endTimeMs = getEndTimeMs(session) ?? nowMs;
  return {
    ...session,
    state: 'completed',
    elapsedSeconds: session.plannedSeconds,
    endedAt: formatTimestamp(endTimeMs),
    endedLocalDate: getLocalDate(endTimeMs, locale),
    foodAwarded: calculateFoodAward(session.plannedSeconds),
  };
}
