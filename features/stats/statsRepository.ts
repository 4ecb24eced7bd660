import type { Database } from '@/shared/services/Database';
import type { LocalDate } from '@/shared/utils/localTime';

interface DailyFocusTotal {
  localDate: LocalDate;
  seconds: number;
  sessionCount: number;
}

// Must match the WHERE clause of the partial index completedFocusByDate.
const COMPLETED_FOCUS = "kind = 'focus' AND state = 'completed'";

export function readDailyFocusTotals(
  database: Database,
  firstDate: LocalDate,
  lastDate: LocalDate,
): DailyFocusTotal[] {
  return database.selectRows<DailyFocusTotal>(
    `SELECT endedLocalDate AS localDate, total(max(plannedSeconds, 0)) AS seconds, count(*) AS sessionCount
     FROM sessions WHERE ${COMPLETED_FOCUS} AND endedLocalDate BETWEEN ? AND ?
     GROUP BY endedLocalDate`,
    [firstDate, lastDate],
  );
}

export function hasCompletedFocusSession(database: Database): boolean {
  return database.selectRows(`SELECT 1 FROM sessions WHERE ${COMPLETED_FOCUS} LIMIT 1`).length > 0;
}
