import { getCalendars, getLocales } from 'expo-localization';

import type { Clock } from '../Clock';

export const deviceClock: Clock = {
  getTimeMs: () => Date.now(),
  getLocaleSettings: () => {
    const [{ timeZone, uses24hourClock }] = getCalendars();
    const [{ languageTag }] = getLocales();
    const hourCycle = uses24hourClock ? 'h23' : 'h12';
    return {
      languageTag,
      // Android can report an offset such as GMT+08:00, which Intl rejects as a zone name.
      timeZone: timeZone === null || /^GMT[+-]/.test(timeZone) ? undefined : timeZone,
      hourCycle: uses24hourClock === null ? undefined : hourCycle,
    };
  },
};
