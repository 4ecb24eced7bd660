import { createStore, type StoreApi } from 'zustand';

import type { Services } from '@/shared/services/Services';

import { createRuntime, type Runtime } from './createRuntime';

interface LaunchState {
  runtime: Runtime | null;
  /** Why the last launch failed. */
  error: unknown;
  isLaunching: boolean;
  /** Does nothing once a runtime exists: Android can mount the app again in a running process. */
  launchApp: () => Promise<void>;
}

export type LaunchStore = StoreApi<LaunchState>;

export function createLaunchStore(services: Services): LaunchStore {
  return createStore<LaunchState>((set, get) => ({
    runtime: null,
    error: null,
    isLaunching: false,
    launchApp: async () => {
      if (get().runtime || get().isLaunching) return;
      set({ isLaunching: true });
      try {
        set({ runtime: await createRuntime(services), error: null, isLaunching: false });
      } catch (error) {
        services.logError(error);
        set({ error, isLaunching: false });
      }
    },
  }));
}
