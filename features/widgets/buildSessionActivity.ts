import { notificationStrings } from '@/features/notifications';
import {
  calculateFoodAward,
  calculateRemainingMs,
  getEndTimeMs,
  type Session,
} from '@/features/session';
import { formatCountdown, sessionScreenStrings } from '@/features/sessionScreens';
import { SECOND_MS } from '@/shared/constants/time';
import type { SessionActivity } from '@/shared/services/ActivityHost';
import type { Clock } from '@/shared/services/Clock';
import { sharedStrings } from '@/shared/strings';
import { formatClockTime } from '@/shared/utils/localTime';

function describeTimer(session: Session, clock: Clock): Pick<SessionActivity, 'status' | 'timer'> {
  const endTimeMs = getEndTimeMs(session);
  if (endTimeMs !== null) {
    const status = sessionScreenStrings.formatEndTime(
      formatClockTime(endTimeMs, clock.getLocaleSettings()),
    );
    return { status, timer: { isPaused: false, endTimeMs } };
  }
  const remainingMs = calculateRemainingMs(session, clock.getTimeMs());
  const remainingText = formatCountdown(Math.ceil(remainingMs / SECOND_MS));
  return {
    status: sessionScreenStrings.paused,
    timer: { isPaused: true, remainingMs, remainingText },
  };
}

/** Null without a session, and for Breathe, which pauses when the user leaves the app. */
export function buildSessionActivity(
  session: Session | null,
  clock: Clock,
): SessionActivity | null {
  if (!session || session.kind === 'breathe') return null;
  return {
    kind: session.kind,
    title: sharedStrings.sessionKinds[session.kind],
    finishedTitle: notificationStrings.titles[session.kind],
    finishedStatus: notificationStrings.formatBody(calculateFoodAward(session.plannedSeconds)),
    plannedMs: session.plannedSeconds * SECOND_MS,
    ...describeTimer(session, clock),
  };
}
