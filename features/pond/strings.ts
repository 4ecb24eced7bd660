import { COLLECTIBLES } from './catalogue';

export const pondStrings = {
  foundCount: (count: number): string => `${count} of ${COLLECTIBLES.length} found`,
  unlocked: (name: string): string => `${name} unlocked`,
  place: 'Place',
} as const;
