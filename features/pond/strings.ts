export const pondStrings = {
  unlocked: (name: string): string => `${name} unlocked`,
  place: 'Place',
} as const;
