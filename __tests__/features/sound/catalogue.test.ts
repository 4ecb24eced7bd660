import { getSound, listFollowingSounds, SOUND_CATALOGUE } from '@/features/sound/catalogue';

test('the catalogue has five nature loops and three music loops', () => {
  const categories = SOUND_CATALOGUE.filter(({ loop }) => loop).map(({ category }) => category);
  expect(categories).toEqual([...Array(5).fill('nature'), ...Array(3).fill('music')]);
});

test.each([null, 'removed-sound'])('sound id %p selects the first sound', (soundId) => {
  expect(getSound(soundId).title).toBe('Rain on leaves');
});

test('the first sound follows the last one', () => {
  expect(listFollowingSounds('koto-garden')[0].id).toBe('rain-on-leaves');
});
