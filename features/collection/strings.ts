export const collectionStrings = {
  title: 'Collection',
  summary: (foundText: string, totalFed: number): string =>
    `${foundText} · fed ${totalFed} ${totalFed === 1 ? 'time' : 'times'}`,
  unlockedAt: (unlockFed: number): string => `Unlocked at ${unlockFed} feeds`,
  unlockCondition: (unlockFed: number): string => `Feed ${unlockFed} times`,
  progress: (totalFed: number, unlockFed: number): string => `${totalFed}/${unlockFed}`,
  lockedLabel: (totalFed: number, unlockFed: number): string =>
    `Locked, ${totalFed} of ${unlockFed} feeds`,
  place: 'Place',
  placed: 'In the pond',
  toggleLabel: (name: string): string => `${name} in the pond`,
} as const;
