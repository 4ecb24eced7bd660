import { calculateScaleMinutes, listGridMinutes } from '@/features/stats/chartScale';

test('a chart with one short session is still 30 minutes tall', () => {
  expect(calculateScaleMinutes([{ localDate: '2027-01-13', minutes: 1 }])).toBe(30);
});

test.each([
  [30, [15, 30]],
  [59, [15, 30, 45]],
  [60, [30, 60]],
  [150, [60, 120]],
  [1440, [480, 960, 1440]],
])('a scale of %i minutes has grid lines at %j', (scaleMinutes, expectedMinutes) => {
  expect(listGridMinutes(scaleMinutes)).toEqual(expectedMinutes);
});
