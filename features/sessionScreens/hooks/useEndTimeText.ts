import { getEndTimeMs, type Session } from '@/features/session';
import { useClockValue } from '@/shared/hooks/useClockValue';
import { formatClockTime } from '@/shared/utils/localTime';

/** The session's end as a local clock time, which follows a time zone change. Null while paused. */
export function useEndTimeText(session: Session): string | null {
  const endTimeMs = getEndTimeMs(session);
  const text = useClockValue((clock) => formatClockTime(endTimeMs ?? 0, clock.getLocaleSettings()));
  return endTimeMs === null ? null : text;
}
