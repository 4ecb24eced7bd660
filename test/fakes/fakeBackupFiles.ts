import type { PickedFile } from '@/shared/services/BackupFiles';

export function createFakeBackupFiles() {
  const backupFiles = {
    sharedFile: null as { fileName: string; text: string } | null,
    /** What the picker returns. Null is a cancelled picker. */
    pickedFile: null as PickedFile | null,
    setPickedFile(text: string, byteCount = Buffer.byteLength(text)) {
      const file = { byteCount, readText: jest.fn(async () => text), deleteCopy: jest.fn() };
      backupFiles.pickedFile = file;
      return file;
    },

    shareFile: jest.fn(async (fileName: string, text: string): Promise<void> => {
      backupFiles.sharedFile = { fileName, text };
    }),
    deleteSharedFile() {
      backupFiles.sharedFile = null;
    },
    pickFile: jest.fn(async (): Promise<PickedFile | null> => backupFiles.pickedFile),
  };
  return backupFiles;
}
