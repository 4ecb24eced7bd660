/** The Home Screen widgets and the directory that they read. Every method throws on failure. */
export interface WidgetHost {
  /** Null shows the bundled default pond. */
  showSnapshot(fileName: string | null): void;
  listSnapshots(): string[];
  writeSnapshot(fileName: string, bytes: Uint8Array): void;
  deleteSnapshot(fileName: string): void;
}
