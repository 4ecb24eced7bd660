import { calculateRemainingMs, getEndTimeMs, type Session } from '@/features/session';
import { SECOND_MS } from '@/shared/constants/time';
import { useClockValue } from '@/shared/hooks/useClockValue';

/** Rounded up, so it is 0 only at the end. Call it in a leaf: it renders once a second. */
export function useRemainingSeconds(session: Session): number {
  return useClockValue(
    (clock) => Math.ceil(calculateRemainingMs(session, clock.getTimeMs()) / SECOND_MS),
    { intervalMs: SECOND_MS, originMs: getEndTimeMs(session) ?? 0 },
  );
}
