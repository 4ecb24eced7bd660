import {
  calculateFoodAward,
  calculateRemainingMs,
  createSession,
  hasSessionExpired,
  markSessionCompleted,
  markSessionPaused,
  markSessionRunning,
} from '@/features/session';

const START_MS = Date.parse('2027-01-13T10:00:00Z');

function createFocusSession(minutes: number, startMs = START_MS) {
  return createSession('id', { kind: 'focus', minutes, source: 'app' }, startMs);
}

test.each([
  [60, 1],
  [540, 1],
  [599, 1],
  [600, 2],
  [1500, 5],
  [3600, 12],
])('%i planned seconds earn %i food', (plannedSeconds, expectedFood) => {
  expect(calculateFoodAward(plannedSeconds)).toBe(expectedFood);
});

test.each([
  ['focus', 0, 1],
  ['focus', 61, 60],
  ['focus', 2.5, 3],
  ['breathe', 11, 10],
  ['sleep', 14, 15],
] as const)('a %s request for %d minutes lasts %i', (kind, minutes, expectedMinutes) => {
  const session = createSession('id', { kind, minutes, source: 'app' }, START_MS);
  expect(session.plannedSeconds).toBe(expectedMinutes * 60);
});

test('a session expires at its end time and not 1 ms earlier', () => {
  const session = createFocusSession(1);
  expect(hasSessionExpired(session, START_MS + 59_999)).toBe(false);
  expect(hasSessionExpired(session, START_MS + 60_000)).toBe(true);
});

test('the remaining time never goes below 0', () => {
  expect(calculateRemainingMs(createFocusSession(1), START_MS + 90_000)).toBe(0);
});

test('a paused session never expires', () => {
  const session = markSessionPaused(createFocusSession(1), START_MS + 1000);
  expect(hasSessionExpired(session, START_MS + 86_400_000)).toBe(false);
});

test('100 pauses cause no drift', () => {
  let session = createFocusSession(25);
  let nowMs = START_MS;
  for (let pauseIndex = 0; pauseIndex < 100; pauseIndex++) {
    session = markSessionPaused(session, (nowMs += 1337));
    session = markSessionRunning(session, (nowMs += 777));
  }
  expect(calculateRemainingMs(session, nowMs)).toBe(1_500_000 - 133_700);
});

test('60 minutes across a daylight saving change last 3,600 s', () => {
  const session = createFocusSession(60, Date.parse('2027-03-14T01:30:00-05:00'));
  expect(Date.parse(session.endsAt!)).toBe(Date.parse('2027-03-14T03:30:00-04:00'));
});

test('a late completion records the stored end time and its local date', () => {
  const session = createFocusSession(25, Date.parse('2027-01-13T23:50:00+09:00'));
  const locale = { languageTag: 'ja-JP', timeZone: 'Asia/Tokyo', hourCycle: undefined };

  expect(markSessionCompleted(session, Date.parse('2027-02-01T00:00:00Z'), locale)).toMatchObject({
    endedAt: '2027-01-13T15:15:00.000Z',
    endedLocalDate: '2027-01-14',
  });
});
