import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { LocaleSettings } from '@/shared/services/Clock';

/** A calendar date as `YYYY-MM-DD`, which sorts chronologically. */
export type LocalDate = string;

// An Intl.DateTimeFormat takes far longer to construct than to use.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function getFormatter(
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const key = JSON.stringify([languageTag, options]);
  const formatter = formatterCache.get(key) ?? new Intl.DateTimeFormat(languageTag, options);
  formatterCache.set(key, formatter);
  return formatter;
}

export function getLocalDate(timeMs: number, { timeZone }: LocaleSettings): LocalDate {
  const [month, day, year] = getFormatter('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  })
    .format(timeMs)
    .split('/');
  return `${year}-${month}-${day}`;
}

export function getLocalHour(timeMs: number, { timeZone }: LocaleSettings): number {
  const formatter = getFormatter('en-GB', { timeZone, hour: 'numeric', hourCycle: 'h23' });
  return Number.parseInt(formatter.format(timeMs), 10);
}

export function addCalendarDays(localDate: LocalDate, dayCount: number): LocalDate {
  return formatISO(addDays(parseISO(localDate), dayCount), { representation: 'date' });
}

export function formatClockTime(
  timeMs: number,
  { languageTag, timeZone, hourCycle }: LocaleSettings,
): string {
  return getFormatter(languageTag, {
    timeZone,
    hourCycle,
    hour: 'numeric',
    minute: '2-digit',
  }).format(timeMs);
}

export function formatLocalDate(
  localDate: LocalDate,
  { languageTag }: LocaleSettings,
  options: Intl.DateTimeFormatOptions,
): string {
  // A date-only string parses as midnight UTC.
  return getFormatter(languageTag, { ...options, timeZone: 'UTC' }).format(Date.parse(localDate));
}
