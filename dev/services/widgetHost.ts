import type { WidgetHost } from '@/shared/services/WidgetHost';

const fileNames = new Set<string>();

/** A browser has no widgets, so this keeps only the snapshots' names and logs the one shown. */
export const previewWidgetHost: WidgetHost = {
  showSnapshot: (fileName) => console.info('showSnapshot', fileName),
  listSnapshots: () => [...fileNames],
  writeSnapshot: (fileName) => void fileNames.add(fileName),
  deleteSnapshot: (fileName) => void fileNames.delete(fileName),
};
