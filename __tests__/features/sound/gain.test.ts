import { calculateFadeGain, calculateRampGain } from '@/features/sound/playback/gain';

const FADE = { endTimeMs: 900_000, durationMs: 60_000 };
const RAMP = { peakGain: 1, startTimeMs: 10_000, durationMs: 2000 };

test.each([
  [600_000, 1],
  [60_000, 1],
  [30_000, 0.5],
  [0, 0],
  [-1000, 0],
])('the fade gain with %i ms remaining is %d', (remainingMs, expectedGain) => {
  expect(calculateFadeGain(FADE, FADE.endTimeMs - remainingMs)).toBe(expectedGain);
});

test.each([0, 300, 1000, 1999, 2000])('a crossfade has constant power at %i ms', (elapsedMs) => {
  const nowMs = RAMP.startTimeMs + elapsedMs;
  const incomingGain = calculateRampGain({ ...RAMP, direction: 'in' }, nowMs);
  const outgoingGain = calculateRampGain({ ...RAMP, direction: 'out' }, nowMs);
  expect(incomingGain ** 2 + outgoingGain ** 2).toBeCloseTo(1, 10);
});

test('a ramp is finished when the clock is set back before its start', () => {
  expect(calculateRampGain({ ...RAMP, direction: 'in' }, 0)).toBe(1);
});
