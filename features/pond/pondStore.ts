import { createStore, type StoreApi } from 'zustand';

import { createStoreContext } from '@/shared/store/createStoreContext';
import type { StoreDependencies } from '@/shared/store/StoreDependencies';

import { COLLECTIBLES, type CollectibleId } from './catalogue';
import { readPond, recordFeeding, writePlacedItemIds, type PondRecord } from './pondRepository';
import { pondStrings } from './strings';

interface PondState extends PondRecord {
  /** Returns false when there is no food or the write failed. */
  feedKoi: () => boolean;
  setItemPlaced: (id: CollectibleId, isPlaced: boolean) => void;
  reloadPond: () => void;
}

export type PondStore = StoreApi<PondState>;

export function createPondStore({
  services,
  database,
  toastStore,
  tryWrite,
}: StoreDependencies): PondStore {
  return createStore<PondState>((set, get) => ({
    ...readPond(database),

    feedKoi: () => {
      if (get().food < 1) return false;
      const totalFed = get().totalFed + 1;
      const fedAt = new Date(services.clock.getTimeMs()).toISOString();
      if (!tryWrite(() => recordFeeding(database, totalFed, fedAt))) return false;
      set({ food: get().food - 1, totalFed });

      const unlocked = COLLECTIBLES.find(({ unlockFed }) => unlockFed === totalFed);
      if (unlocked) {
        toastStore.getState().enqueueToast({
          text: pondStrings.formatUnlockMessage(unlocked.name),
          imageKey: unlocked.id,
          action: {
            label: pondStrings.place,
            onPress: () => get().setItemPlaced(unlocked.id, true),
          },
        });
      }
      return true;
    },

    setItemPlaced: (id, isPlaced) => {
      const otherIds = get().placedItemIds.filter((placedId) => placedId !== id);
      const placedItemIds = isPlaced ? [...otherIds, id] : otherIds;
      if (tryWrite(() => writePlacedItemIds(database, placedItemIds))) get().reloadPond();
    },

    reloadPond: () => {
      const pond = readPond(database);
      // An equal list keeps its reference, so that subscribers can compare by identity.
      const { placedItemIds } = get();
      set(pond.placedItemIds.join() === placedItemIds.join() ? { ...pond, placedItemIds } : pond);
    },
  }));
}

export const [PondContext, usePond] = createStoreContext<PondState>('PondContext');
