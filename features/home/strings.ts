import { preventLineBreaks } from '@/shared/utils/preventLineBreaks';

export const homeStrings = {
  formatPondDescription: (names: readonly string[]): string =>
    `A painted pond where koi swim among lotus leaves, with ${['a duck', 'a frog', ...names].join(', ')}.`,
  formatFoodCount: (food: number): string => `${food} food`,
  stats: 'Stats',
  collection: 'Collection',
  settings: 'Settings',
  feed: 'Feed',
  noFoodHint: 'Finish a timer to earn food.',
  formatFedAnnouncement: (food: number): string => `Fed the koi. ${food} food left.`,
  formatNextUnlock: (name: string, feedCount: number): string =>
    `${name} ${preventLineBreaks(`in ${feedCount} ${feedCount === 1 ? 'feed' : 'feeds'}`)}`,
  allUnlocked: 'Your pond is complete',
  formatSessionPillLabel: (kind: string, status: string): string => `Return to ${kind}, ${status}`,
} as const;
