import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import type { NotificationPermission } from '@/shared/services/Notifier';

/** The state of the simulated phone. The dev panel and the browser tests change it. */
export interface PreviewSettings {
  clockOffsetMs: number;
  fontScale: number;
  isFolded: boolean;
  notificationPermission: NotificationPermission;
}

export const previewSettings = createStore<PreviewSettings>()(
  persist(
    (): PreviewSettings => ({
      clockOffsetMs: 0,
      fontScale: 1,
      isFolded: false,
      notificationPermission: 'undetermined',
    }),
    { name: 'previewSettings' },
  ),
);
