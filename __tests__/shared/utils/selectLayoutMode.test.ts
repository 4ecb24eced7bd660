import { FLAT_POSTURE } from '@/shared/services/Posture';
import { selectLayoutMode } from '@/shared/utils/selectLayoutMode';

test.each([
  [320, 568, 'portrait'],
  [844, 390, 'landscape'],
  [820, 1180, 'wide'],
  [1280, 800, 'wide'],
])('a flat %i x %i window is %s', (width, height, expectedMode) => {
  expect(selectLayoutMode({ width, height }, FLAT_POSTURE)).toBe(expectedMode);
});

test.each([
  ['horizontal', 'laptop'],
  ['vertical', 'wide'],
] as const)('a half-opened %s fold is %s', (orientation, expectedMode) => {
  const posture = { isHalfOpened: true, fold: { orientation, top: 375, bottom: 375 } };
  expect(selectLayoutMode({ width: 840, height: 750 }, posture)).toBe(expectedMode);
});

test.each([
  [630, 890, 'laptop'],
  [890, 630, 'wide'],
])('without fold geometry, a half-opened %i x %i window is %s', (width, height, expectedMode) => {
  expect(selectLayoutMode({ width, height }, { isHalfOpened: true, fold: null })).toBe(
    expectedMode,
  );
});

test('a window that ends just below the hinge is not laptop pose', () => {
  const posture = {
    isHalfOpened: true,
    fold: { orientation: 'horizontal' as const, top: 450, bottom: 450 },
  };
  expect(selectLayoutMode({ width: 412, height: 520 }, posture)).toBe('portrait');
});
