import { getDocumentAsync } from 'expo-document-picker';

import type { BackupFiles } from '@/shared/services/BackupFiles';

/** A download stands in for the share sheet. */
export function createPreviewBackupFiles(): BackupFiles {
  const link = document.createElement('a');
  return {
    shareFile: async (fileName, text) => {
      URL.revokeObjectURL(link.href);
      link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
      link.download = fileName;
      link.click();
    },
    deleteSharedFile: () => URL.revokeObjectURL(link.href),
    pickFile: async () => {
      const { assets } = await getDocumentAsync({ base64: false });
      const [asset] = assets ?? [];
      if (!asset?.file) return null;
      const { file, uri } = asset;
      return {
        byteCount: file.size,
        readText: () => file.text(),
        deleteCopy: () => URL.revokeObjectURL(uri),
      };
    },
  };
}
