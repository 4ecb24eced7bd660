import { formatFadeStops } from '@/shared/utils/formatFadeStops';

test('the stops run from clear at the start to solid at the end', () => {
  expect(formatFadeStops('#112233', 0, 80, 'px')).toMatch(
    /^#11223300 0px, .* #11223380 40px, .* #112233FF 80px$/,
  );
});

test('a descending range still lists its stops in ascending order', () => {
  expect(formatFadeStops('#112233', 100, 20, '%')).toMatch(/^#112233FF 20%, .* #11223300 100%$/);
});
