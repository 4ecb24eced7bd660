import { HOUR_MINUTES } from '@/shared/constants/time';
import { sharedStrings } from '@/shared/strings';

export const statsStrings = {
  title: 'Stats',
  range: 'Range',
  formatDayCount: (dayCount: number): string => `${dayCount} days`,
  today: 'Today',
  chart: 'Focus time by day',
  formatDayValue: (day: string, minutes: number): string =>
    `${day}, ${sharedStrings.formatMinutes(minutes)}`,
  total: 'Total',
  dailyAverage: 'Daily average',
  sessions: 'Sessions',
  noSessions: 'No focus sessions yet.',
  formatNoSessionsInRange: (dayCount: number): string =>
    `No focus sessions in the last ${dayCount} days.`,
  startFocus: 'Start focusing',
  formatDuration: (minutes: number): string => {
    if (minutes < HOUR_MINUTES) return sharedStrings.formatShortMinutes(minutes);
    const hours = `${Math.floor(minutes / HOUR_MINUTES)} h`;
    const extraMinutes = minutes % HOUR_MINUTES;
    return extraMinutes === 0
      ? hours
      : `${hours} ${sharedStrings.formatShortMinutes(extraMinutes)}`;
  },
  /** For narrow spaces: "7 h 05" in place of "7 h 5 min". */
  formatShortDuration: (minutes: number): string => {
    const extraMinutes = minutes % HOUR_MINUTES;
    if (minutes < HOUR_MINUTES || extraMinutes === 0) return statsStrings.formatDuration(minutes);
    return `${Math.floor(minutes / HOUR_MINUTES)} h ${String(extraMinutes).padStart(2, '0')}`;
  },
} as const;
