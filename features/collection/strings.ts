import { preventLineBreaks } from '@/shared/utils/preventLineBreaks';

export const collectionStrings = {
  title: 'Collection',
  formatSummary: (foundText: string, totalFed: number): string =>
    `${foundText} · ${preventLineBreaks(`fed ${totalFed} ${totalFed === 1 ? 'time' : 'times'}`)}`,
  formatUnlockedLabel: (unlockFed: number): string =>
    `Unlocked at ${preventLineBreaks(`${unlockFed} feeds`)}`,
  formatUnlockCondition: (unlockFed: number): string => `Feed ${unlockFed} times`,
  formatProgress: (totalFed: number, unlockFed: number): string => `${totalFed}/${unlockFed}`,
  formatLockedLabel: (totalFed: number, unlockFed: number): string =>
    `Locked, ${totalFed} of ${unlockFed} feeds`,
  place: 'Place',
  placed: 'In the pond',
  formatToggleLabel: (name: string): string => `${name} in the pond`,
} as const;
