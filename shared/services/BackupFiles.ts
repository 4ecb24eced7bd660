export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
  /** Deletes the picker's temporary copy. The user's own file is not touched. */
  deleteCopy(): void;
}

export interface BackupFiles {
  /** Writes a temporary file and opens the share sheet. Resolves when the sheet closes. */
  shareFile(fileName: string, text: string): Promise<void>;
  /** Deletes the temporary file that the last `shareFile` call left. */
  deleteSharedFile(): void;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
