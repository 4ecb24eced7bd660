import { MINUTE_SECONDS } from '@/shared/constants/time';
import type { Database } from '@/shared/services/Database';
import { addCalendarDays, type LocalDate } from '@/shared/utils/localTime';

import { hasCompletedFocusSession, readDailyFocusTotals } from './statsRepository';

/** After travel westward, a saved date can be up to this many days after today. */
const MAX_FUTURE_DAY_COUNT = 2;

export interface FocusDayTotal {
  localDate: LocalDate;
  minutes: number;
}

export interface FocusStats {
  /** One entry per calendar day. The last is today. */
  days: FocusDayTotal[];
  totalMinutes: number;
  averageMinutes: number;
  sessionCount: number;
  /** Whether any Focus session was ever completed, in this range or not. */
  hasHistory: boolean;
}

function sumNumbers(numbers: number[]): number {
  return numbers.reduce((total, value) => total + value, 0);
}

export function loadFocusStats(database: Database, today: LocalDate, dayCount: number): FocusStats {
  const dates = Array.from({ length: dayCount }, (_, index) =>
    addCalendarDays(today, index + 1 - dayCount),
  );
  const totals = readDailyFocusTotals(
    database,
    dates[0],
    addCalendarDays(today, MAX_FUTURE_DAY_COUNT),
  );

  const days = dates.map((localDate) => {
    const dayTotals = totals.filter((total) =>
      localDate === today ? total.localDate >= today : total.localDate === localDate,
    );
    const seconds = sumNumbers(dayTotals.map((total) => total.seconds));
    return { localDate, minutes: Math.round(seconds / MINUTE_SECONDS) };
  });
  const totalMinutes = sumNumbers(days.map((day) => day.minutes));
  return {
    days,
    totalMinutes,
    averageMinutes: totalMinutes / dayCount,
    sessionCount: sumNumbers(totals.map((total) => total.sessionCount)),
    hasHistory: hasCompletedFocusSession(database),
  };
}
