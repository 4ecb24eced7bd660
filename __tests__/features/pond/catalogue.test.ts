import { COLLECTIBLES, findNextCollectible } from '@/features/pond';

test('the twelve collectibles unlock from 3 to 150 feedings', () => {
  expect(COLLECTIBLES.map(({ unlockFed }) => unlockFed)).toEqual([
    3, 6, 10, 16, 24, 34, 46, 60, 78, 98, 122, 150,
  ]);
});

test('reaching a threshold moves on to the next collectible', () => {
  expect(findNextCollectible(3)?.id).toBe('goldenKoi');
});
