export const sleepStrings = {
  length: 'Sleep timer length',
  formatShortenLabel: (minutes: number): string => `${minutes} minutes shorter`,
  formatLengthenLabel: (minutes: number): string => `${minutes} minutes longer`,
  formatFadeOutTime: (time: string): string => `Fades out at ${time}`,
  fadingOut: 'Fading out',
  soundPaused: 'Sound paused.\nThe timer keeps running.',
  soundFailed: 'No sound could be played.\nThe timer keeps running.',
  changeSound: 'Change sound',
  formatChangeSoundLabel: (title: string): string => `${title}, change sound`,
  pauseSound: 'Pause sound',
  playSound: 'Play sound',
} as const;
