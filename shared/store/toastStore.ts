import { createStore, type StoreApi } from 'zustand';

import { createStoreContext } from './createStoreContext';

interface ToastMessage {
  text: string;
  /** A key of the ToastHost's `images`. */
  imageKey?: string;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  /** The first entry is the visible one. */
  queue: ToastMessage[];
  /** Ignores a toast whose text is already in the queue. */
  enqueueToast: (toast: ToastMessage) => void;
  dismissToast: (toast: ToastMessage) => void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>((set, get) => ({
    queue: [],
    enqueueToast: (toast) => {
      const { queue } = get();
      if (!queue.some(({ text }) => text === toast.text)) set({ queue: [...queue, toast] });
    },
    dismissToast: (toast) => set({ queue: get().queue.filter((queued) => queued !== toast) }),
  }));
}

export const [ToastContext, useToasts] = createStoreContext<ToastState>('ToastContext');
