import { COLLECTIBLES } from './catalogue';

export const pondStrings = {
  formatFoundCount: (count: number): string => `${count} of ${COLLECTIBLES.length} found`,
  formatUnlockMessage: (name: string): string => `${name} unlocked`,
  place: 'Place',
} as const;
