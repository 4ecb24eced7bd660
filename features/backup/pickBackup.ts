import type { Services } from '@/shared/services/Services';

import { parseBackupText, type ParseResult } from './parseBackupText';

export const MAX_BACKUP_MEGABYTES = 50;
const MEGABYTE_BYTES = 1_000_000;

/** Opens the file picker, then reads and validates the file. Null when the user cancels. */
export async function pickBackup({ backupFiles, logError }: Services): Promise<ParseResult | null> {
  try {
    const file = await backupFiles.pickFile();
    if (!file) return null;
    try {
      if (file.byteCount > MAX_BACKUP_MEGABYTES * MEGABYTE_BYTES) {
        return { refusal: { cause: 'tooLarge' } };
      }
      return parseBackupText(await file.readText());
    } finally {
      file.deleteCopy();
    }
  } catch (error) {
    logError(error);
    return { refusal: { cause: 'unreadable' } };
  }
}
