import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupFiles } from '../BackupFiles';

const EXPORT_DIRECTORY_NAME = 'export';

function deleteSharedFile(): void {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

export const deviceBackupFiles: BackupFiles = {
  deleteSharedFile,

  // On Android the receiving app can read the file after the sheet closes, so it stays until the
  // next call.
  shareFile: async (fileName, text) => {
    deleteSharedFile();
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true });
    await file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  // Mail apps and renaming change a file's MIME type, so the picker accepts every type.
  pickFile: async () => {
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets) return null;
    const file = new File(assets[0].uri);
    return { byteCount: file.size, readText: () => file.text(), deleteCopy: () => file.delete() };
  },
};
