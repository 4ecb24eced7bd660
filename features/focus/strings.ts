export const focusStrings = {
  length: 'Focus length',
  presets: 'Common lengths',
  until: (time: string): string => `until ${time}`,
  showMinutesHint: 'Shows whole minutes',
  showSecondsHint: 'Shows minutes and seconds',
  sound: 'Sound',
  noSound: 'No sound',
  soundLabel: (title: string): string => `Sound, ${title}`,
  soundPaused: (title: string): string => `${title} (paused)`,
} as const;
