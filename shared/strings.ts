export const sharedStrings = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  writeFailed: "That couldn't be saved. Check that your phone has free space, then try again.",
  errorTitle: 'Something went wrong',
  errorMessage: 'Your pond, your history and any running timer are safe.',
  retry: 'Try again',
  minuteUnit: (minutes: number): string => (minutes === 1 ? 'minute' : 'minutes'),
  minutes: (minutes: number): string => `${minutes} ${sharedStrings.minuteUnit(minutes)}`,
  shortMinutes: (minutes: number): string => `${minutes} min`,
  sessionKinds: { focus: 'Focus', breathe: 'Breathe', sleep: 'Sleep' },
} as const;
