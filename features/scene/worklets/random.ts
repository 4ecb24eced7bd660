'worklet';

/** A plain object, so that a generator can live inside the state on the UI thread. */
export interface RandomState {
  seed: number;
}

interface NumberRange {
  min: number;
  max: number;
}

// The linear congruential generator of Numerical Recipes.
const MULTIPLIER = 1664525;
const INCREMENT = 1013904223;
const MODULUS = 2 ** 32;

export function getRandomBetween(random: RandomState, min: number, max: number): number {
  random.seed = (Math.imul(random.seed, MULTIPLIER) + INCREMENT) >>> 0;
  return min + (max - min) * (random.seed / MODULUS);
}

export function getRandomInRange(random: RandomState, range: NumberRange): number {
  return getRandomBetween(random, range.min, range.max);
}

export function pickRandomItem<Item>(random: RandomState, items: readonly Item[]): Item {
  return items[Math.floor(getRandomBetween(random, 0, items.length))];
}
