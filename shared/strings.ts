export const sharedStrings = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  writeFailed: 'That couldn’t be saved. Check that your device has free space, then try again.',
  errorTitle: 'Something went wrong',
  errorMessage: 'Your pond, your history and any running timer are safe.',
  retry: 'Try again',
  formatMinuteUnit: (minutes: number): string => (minutes === 1 ? 'minute' : 'minutes'),
  formatMinutes: (minutes: number): string =>
    `${minutes} ${sharedStrings.formatMinuteUnit(minutes)}`,
  formatShortMinutes: (minutes: number): string => `${minutes} min`,
  sessionKinds: { focus: 'Focus', breathe: 'Breathe', sleep: 'Sleep' },
} as const;
