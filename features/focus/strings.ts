export const focusStrings = {
  length: 'Focus length',
  presets: 'Common lengths',
  formatUntilLabel: (time: string): string => `until ${time}`,
  showMinutesHint: 'Shows whole minutes',
  showSecondsHint: 'Shows minutes and seconds',
  sound: 'Sound',
  noSound: 'No sound',
  formatSoundLabel: (title: string): string => `Sound, ${title}`,
  formatSoundPaused: (title: string): string => `${title} (paused)`,
} as const;
