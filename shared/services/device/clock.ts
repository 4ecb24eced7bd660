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
      timeZone: timeZone ?? undefined,
      hourCycle: uses24hourClock === null ? undefined : hourCycle,
    };
  },
};
