export const sleepStrings = {
  length: 'Sleep timer length',
  shorten: (minutes: number): string => `${minutes} minutes shorter`,
  lengthen: (minutes: number): string => `${minutes} minutes longer`,
  fadesOutAt: (time: string): string => `Fades out at ${time}`,
  fadingOut: 'Fading out',
  soundPaused: 'Sound paused.\nThe timer keeps running.',
  soundFailed: 'No sound could be played.\nThe timer keeps running.',
  changeSound: 'Change sound',
  changeSoundLabel: (title: string): string => `${title}, change sound`,
  pauseSound: 'Pause sound',
  playSound: 'Play sound',
} as const;
