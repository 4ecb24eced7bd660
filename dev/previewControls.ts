import { keys, set } from 'idb-keyval';

import { openDatabase } from '@/shared/database/openDatabase';
import type { Services } from '@/shared/services/Services';

import { previewSettings, type PreviewSettings } from './previewSettings';
import { loadSampleData, type SampleData } from './sampleData/loadSampleData';
import { DATABASE_STORAGE_KEY } from './services/databaseFile';

/** What the dev panel and the browser tests can do to the simulated phone. */
export interface PreviewControls {
  skipTime(durationMs: number): void;
  updateSettings(changes: Partial<PreviewSettings>): void;
  /** Overwrites the stored database with bytes that SQLite cannot open. */
  corruptDatabase(): Promise<void>;
  /** Replaces the stored data. The app reads it at the next reload. */
  storeSampleData(options: SampleData): Promise<void>;
}

declare global {
  var previewControls: PreviewControls;
}

export function createPreviewControls({ databaseFile, clock }: Services): PreviewControls {
  return {
    skipTime: (durationMs) =>
      previewSettings.setState(({ clockOffsetMs }) => ({
        clockOffsetMs: clockOffsetMs + durationMs,
      })),
    updateSettings: (changes) => previewSettings.setState(changes),
    corruptDatabase: () =>
      set(DATABASE_STORAGE_KEY, new TextEncoder().encode('corrupt'.repeat(100))),
    storeSampleData: async (options) => {
      loadSampleData(openDatabase(databaseFile), { ...options, clock });
      // The save starts in a microtask, and IndexedDB runs this read after it.
      await Promise.resolve().then(() => keys());
    },
  };
}
