import { loadFocusStats } from '@/features/stats';
import type { SessionKind } from '@/shared/constants/sessionKinds';
import { getLocalDate } from '@/shared/utils/localTime';
import { launchRuntime } from '@/test/launchRuntime';

async function createHistory(timeZone: string) {
  const { services, sessionStore, database } = await launchRuntime();
  services.clock.localeSettings.timeZone = timeZone;
  return {
    localeSettings: services.clock.localeSettings,
    sessionStore,
    completeSession(startTime: string, minutes: number, kind: SessionKind = 'focus') {
      jest.setSystemTime(Date.parse(startTime));
      sessionStore.getState().startSession({ kind, minutes, source: 'app' });
      jest.setSystemTime(Date.now() + minutes * 60_000);
      sessionStore.getState().refreshSession();
    },
    loadStats(time: string, dayCount = 7) {
      const today = getLocalDate(Date.parse(time), services.clock.getLocaleSettings());
      return loadFocusStats(database, today, dayCount);
    },
  };
}

function listMinutes({ days }: ReturnType<typeof loadFocusStats>) {
  return days.map((day) => day.minutes);
}

test.each([
  ['Pacific/Kiritimati', '+14:00'],
  ['Asia/Kathmandu', '+05:45'],
  ['UTC', 'Z'],
  ['America/Los_Angeles', '-08:00'],
  ['Pacific/Pago_Pago', '-11:00'],
])('in %s, 23:50 to 00:15 counts on the second day', async (timeZone, offset) => {
  const history = await createHistory(timeZone);
  history.completeSession(`2027-01-12T23:30:00${offset}`, 10);
  history.completeSession(`2027-01-12T23:50:00${offset}`, 25);
  expect(listMinutes(history.loadStats(`2027-01-13T23:59:00${offset}`))).toEqual([
    0, 0, 0, 0, 0, 10, 25,
  ]);
});

test.each([
  [
    'spring in New York',
    'America/New_York',
    '2027-03-14T00:05-05:00',
    '2027-03-14T23:30-04:00',
    '2027-03-15T00:10-04:00',
  ],
  [
    'autumn in New York',
    'America/New_York',
    '2027-11-07T00:05-04:00',
    '2027-11-07T23:30-05:00',
    '2027-11-08T00:10-05:00',
  ],
  [
    'spring in Sydney',
    'Australia/Sydney',
    '2027-10-03T00:05+10:00',
    '2027-10-03T23:30+11:00',
    '2027-10-04T00:10+11:00',
  ],
  [
    'autumn in Berlin',
    'Europe/Berlin',
    '2027-10-31T00:05+02:00',
    '2027-10-31T23:30+01:00',
    '2027-11-01T00:10+01:00',
  ],
])(
  'the day of the clock change of %s is one bar',
  async (_name, timeZone, earlyTime, lateTime, nextDayTime) => {
    const history = await createHistory(timeZone);
    history.completeSession(earlyTime, 5);
    history.completeSession(lateTime, 20);
    expect(listMinutes(history.loadStats(nextDayTime))).toEqual([0, 0, 0, 0, 0, 25, 0]);
  },
);

test('travel does not move a past day', async () => {
  const history = await createHistory('Asia/Tokyo');
  history.completeSession('2027-01-10T01:00+09:00', 30);
  history.localeSettings.timeZone = 'America/Los_Angeles';
  const { days } = history.loadStats('2027-01-13T12:00-08:00');
  expect(days.find((day) => day.minutes > 0)?.localDate).toBe('2027-01-10');
});

test("a date up to 2 days ahead counts in today's bar, and a later one does not", async () => {
  const history = await createHistory('UTC');
  history.completeSession('2027-01-15T10:00Z', 20);
  history.completeSession('2027-01-16T10:00Z', 40);
  expect(listMinutes(history.loadStats('2027-01-13T10:00Z')).at(-1)).toBe(20);
});

test('only completed Focus sessions count', async () => {
  const history = await createHistory('UTC');
  history.completeSession('2027-01-13T08:00Z', 10, 'breathe');
  history.completeSession('2027-01-13T09:00Z', 30, 'sleep');
  history.sessionStore.getState().startSession({ kind: 'focus', minutes: 5, source: 'app' });
  history.sessionStore.getState().abandonSession();
  expect(history.loadStats('2027-01-13T12:00Z')).toMatchObject({
    totalMinutes: 0,
    hasHistory: false,
  });
});

test.each([
  [7, { totalMinutes: 21, averageMinutes: 3, sessionCount: 1 }],
  [30, { totalMinutes: 60, averageMinutes: 2, sessionCount: 2 }],
])('the three figures follow the %i-day range', async (dayCount, expectedFigures) => {
  const history = await createHistory('UTC');
  history.completeSession('2026-12-14T10:00Z', 50);
  history.completeSession('2026-12-15T10:00Z', 39);
  history.completeSession('2027-01-07T10:00Z', 21);
  expect(history.loadStats('2027-01-13T10:00Z', dayCount)).toMatchObject(expectedFigures);
});
