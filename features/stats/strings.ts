import { HOUR_MINUTES } from '@/shared/constants/time';
import { sharedStrings } from '@/shared/strings';

export const statsStrings = {
  title: 'Stats',
  range: 'Range',
  days: (dayCount: number): string => `${dayCount} days`,
  today: 'Today',
  chart: 'Focus time by day',
  dayValue: (day: string, minutes: number): string => `${day}, ${sharedStrings.minutes(minutes)}`,
  total: 'Total',
  dailyAverage: 'Daily average',
  sessions: 'Sessions',
  noSessions: 'No focus sessions yet.',
  noSessionsInRange: (dayCount: number): string =>
    `No focus sessions in the last ${dayCount} days.`,
  startFocus: 'Start focusing',
  duration: (minutes: number): string => {
    if (minutes < HOUR_MINUTES) return sharedStrings.shortMinutes(minutes);
    const hours = `${Math.floor(minutes / HOUR_MINUTES)} h`;
    const extraMinutes = minutes % HOUR_MINUTES;
    return extraMinutes === 0 ? hours : `${hours} ${sharedStrings.shortMinutes(extraMinutes)}`;
  },
} as const;
