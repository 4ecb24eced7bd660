import { createStore } from 'zustand';

import type { WidgetHost } from '@/shared/services/WidgetHost';

const objectUrls = new Map<string, string>();

/** The URL of the image that the widgets would show. Null for the default pond. */
export const previewWidgetImage = createStore<string | null>(() => null);

/** Keeps snapshots in memory, so the app renders a new one after each reload. */
export const previewWidgetHost: WidgetHost = {
  showSnapshot: (fileName) => previewWidgetImage.setState(objectUrls.get(fileName ?? '') ?? null),
  listSnapshots: () => [...objectUrls.keys()],
  writeSnapshot: (fileName, bytes) => {
    const blob = new Blob([Uint8Array.from(bytes)], { type: 'image/jpeg' });
    objectUrls.set(fileName, URL.createObjectURL(blob));
  },
  deleteSnapshot: (fileName) => {
    URL.revokeObjectURL(objectUrls.get(fileName) ?? '');
    objectUrls.delete(fileName);
  },
};
