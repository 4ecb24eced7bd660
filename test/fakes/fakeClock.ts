import type { LocaleSettings } from '@/shared/services/Clock';

/** Reads `Date.now()`, which Jest's fake timers control. `jest.setSystemTime` runs no timers. */
export function createFakeClock() {
  const localeSettings: LocaleSettings = {
    languageTag: 'en-GB',
    timeZone: 'UTC',
    hourCycle: 'h23',
  };
  return {
    localeSettings,
    getTimeMs: () => Date.now(),
    getLocaleSettings: () => ({ ...localeSettings }),
  };
}
