import type { Refusal } from './parseBackupText';
import { MAX_BACKUP_MEGABYTES } from './pickBackup';

const NO_CHANGE_NOTE = 'Nothing on this device has changed.';

const REFUSAL_MESSAGES: Record<Exclude<Refusal['cause'], 'invalidField'>, string> = {
  sessionActive: 'Finish or end the current session first.',
  tooLarge: `This file is over ${MAX_BACKUP_MEGABYTES} MB, which is too large to be a Stillpond backup.`,
  unreadable: 'This file couldn’t be opened. Save a copy to this device, then choose the copy.',
  invalidJson:
    'This file is cut off, or an edit has broken it. Use the original, or export a new backup.',
  foreign: 'This file isn’t a Stillpond backup, or it wasn’t saved as plain UTF-8 text.',
  newerVersion:
    'This backup comes from a newer version of Stillpond. Update the app, then try again.',
  duplicateSession: 'This backup is damaged: it lists the same session twice.',
  foodMismatch: 'This backup is damaged: its food doesn’t add up to what its sessions earned.',
  unlockMismatch:
    'This backup is damaged: its collection doesn’t match how often the koi were fed.',
};

export const backupStrings = {
  sectionTitle: 'Your data',
  sectionFooter: 'Everything stays on this device. A backup is a file that you keep.',
  exportRow: 'Export a backup',
  restoreRow: 'Restore a backup',
  eraseRow: 'Erase all data',
  progress: { export: 'Preparing…', select: 'Opening…', restore: 'Restoring…' },
  failures: {
    export: 'The backup couldn’t be made. Check that your device has free space, then try again.',
    select: 'The backup couldn’t be opened. Try again.',
    restore: 'The restore didn’t finish. Try again.',
    erase: 'Some data couldn’t be erased. Try again.',
  },
  formatSessionsOmitted: (count: number): string =>
    `${count} damaged ${count === 1 ? 'session was' : 'sessions were'} left out of the backup.`,

  restoreTitle: 'Restore this backup?',
  formatRestoreMessage: (date: string): string =>
    `The backup from ${date} will replace the history, pond and settings on this device. This can’t be undone.`,
  restoreAction: 'Replace and restore',
  restored: 'Backup restored',
  comparison: {
    current: 'Now',
    backup: 'Backup',
    sessionCount: 'Sessions',
    food: 'Food',
    unlockCount: 'Collected',
    describeRow: (label: string, current: string, backup: string): string =>
      `${label}: ${current} now, ${backup} in the backup`,
  },

  refusalTitle: 'Can’t restore',
  formatRefusalMessage: (refusal: Refusal): string => {
    const message =
      refusal.cause === 'invalidField'
        ? `This backup is damaged: “${refusal.fieldPath}” is missing or isn’t valid.`
        : REFUSAL_MESSAGES[refusal.cause];
    return refusal.cause === 'sessionActive' ? message : `${message} ${NO_CHANGE_NOTE}`;
  },
  acknowledge: 'OK',

  eraseTitle: 'Erase all data?',
  formatEraseMessage: (hasActiveSession: boolean): string =>
    `${hasActiveSession ? 'Your current session will end. ' : ''}Your history, food, collection and settings will be deleted from this device. This can’t be undone.`,
  eraseAction: 'Erase everything',
  erased: 'All data erased',
} as const;
