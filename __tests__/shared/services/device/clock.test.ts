import { getCalendars } from 'expo-localization';

import { deviceClock } from '@/shared/services/device/clock';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: () => [{ languageTag: 'de-DE' }],
}));

function readLocaleSettings(calendar: object) {
  (getCalendars as jest.Mock).mockReturnValue([calendar]);
  return deviceClock.getLocaleSettings();
}

test.each([
  [true, 'h23'],
  [false, 'h12'],
  [null, undefined],
])('uses24hourClock %s selects the hour cycle %s', (uses24hourClock, expected) => {
  expect(readLocaleSettings({ uses24hourClock }).hourCycle).toBe(expected);
});

test('each call reads the current time zone', () => {
  readLocaleSettings({ timeZone: 'Europe/Berlin' });
  expect(readLocaleSettings({ timeZone: 'Asia/Tokyo' }).timeZone).toBe('Asia/Tokyo');
});

test.each([null, 'GMT+08:00'])(
  'the time zone %p, which Intl rejects, becomes undefined',
  (timeZone) => {
    expect(readLocaleSettings({ timeZone }).timeZone).toBeUndefined();
  },
);
