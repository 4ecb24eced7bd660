import { createHash } from 'node:crypto';

import { randomLcg, randomNormal } from 'd3-random';

export interface Random {
  /** Uniform in [min, max). */
  between(min: number, max: number): number;
  /** Uniform in [-amount, amount). */
  jitter(amount: number): number;
  normal(mean: number, deviation: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
}

/** Creates a generator whose sequence depends only on `seed`. */
export function createRandom(seed: string): Random {
  const source = randomLcg(createHash('sha256').update(seed).digest().readUInt32BE());
  const standardNormal = randomNormal.source(source)();
  return {
    between: (min, max) => min + source() * (max - min),
    jitter: (amount) => (source() * 2 - 1) * amount,
    normal: (mean, deviation) => mean + standardNormal() * deviation,
    chance: (probability) => source() < probability,
    pick: (items) => items[Math.floor(source() * items.length)],
  };
}
