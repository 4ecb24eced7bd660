import type { ReactNode, RefObject } from 'react';
import type { HostInstance } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { createStoreContext } from '@/shared/store/createStoreContext';

type ElementRef = RefObject<HostInstance | null>;

interface OverlayState {
  /** The open overlays by id, in stacking order. */
  overlays: Record<string, ReactNode>;
  setOverlay: (id: string, content: ReactNode) => void;
  removeOverlay: (id: string) => void;
  /** Remembers the last control pressed outside an overlay. Focus returns to it afterwards. */
  recordTrigger: (elementRef: ElementRef) => void;
  getTrigger: () => HostInstance | null;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  let triggerRef: ElementRef = { current: null };
  return createStore<OverlayState>((set, get) => ({
    overlays: {},
    setOverlay: (id, content) => set({ overlays: { ...get().overlays, [id]: content } }),
    removeOverlay: (id) => {
      const { [id]: _removedOverlay, ...overlays } = get().overlays;
      set({ overlays });
    },
    recordTrigger: (elementRef) => {
      if (Object.keys(get().overlays).length === 0) triggerRef = elementRef;
    },
    getTrigger: () => triggerRef.current,
  }));
}

export const [OverlayContext, useOverlays] = createStoreContext<OverlayState>('OverlayContext');
