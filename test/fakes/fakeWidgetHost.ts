export function createFakeWidgetHost() {
  const files = new Map<string, Uint8Array>();
  let shownFileName: string | null = null;
  return {
    files,
    /** Null for the default pond. Throws when the shown file is missing, as Android does. */
    getShownImage() {
      if (shownFileName === null) return null;
      const bytes = files.get(shownFileName);
      if (!bytes) throw new Error(`The shown image ${shownFileName} does not exist.`);
      return bytes;
    },
    showSnapshot: jest.fn((fileName: string | null) => {
      shownFileName = fileName;
    }),
    listSnapshots: jest.fn(() => [...files.keys()]),
    writeSnapshot: jest.fn((fileName: string, bytes: Uint8Array) => {
      files.set(fileName, bytes);
    }),
    deleteSnapshot: jest.fn((fileName: string) => {
      files.delete(fileName);
    }),
  };
}
