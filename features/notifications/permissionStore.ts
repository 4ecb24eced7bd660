import { createStore, type StoreApi } from 'zustand';

import type { NotificationPermission } from '@/shared/services/Notifier';
import type { Services } from '@/shared/services/Services';
import { createStoreContext } from '@/shared/store/createStoreContext';

interface PermissionState {
  permission: NotificationPermission;
  hasSchedulingFailed: boolean;
  refreshPermission: () => Promise<void>;
  /** Shows the system prompt, unless the user has already answered it. */
  requestPermission: () => Promise<void>;
}

export type PermissionStore = StoreApi<PermissionState>;

export function createPermissionStore({ notifier, logError }: Services): PermissionStore {
  return createStore<PermissionState>((set, get) => {
    async function storePermission(result: Promise<NotificationPermission>): Promise<void> {
      try {
        set({ permission: await result });
      } catch (error) {
        logError(error);
        set({ hasSchedulingFailed: true });
      }
    }

    return {
      permission: 'undetermined',
      hasSchedulingFailed: false,
      refreshPermission: () => storePermission(notifier.getPermissionStatus()),
      requestPermission: async () => {
        await get().refreshPermission();
        if (get().permission === 'undetermined')
          await storePermission(notifier.requestPermission());
      },
    };
  });
}

export const [PermissionContext, useNotificationPermission] =
  createStoreContext<PermissionState>('PermissionContext');
