import { statsStrings } from '@/features/stats/strings';

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [425, '7 h 05'],
  [1780, '29 h 40'],
])('the short form of %i minutes is "%s"', (minutes, expectedText) => {
  expect(statsStrings.formatShortDuration(minutes)).toBe(expectedText);
});
