import { createContext, type Context } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { useRequiredContext } from '@/shared/hooks/useRequiredContext';

type UseSelector<State> = <Selected>(selector: (state: State) => Selected) => Selected;

/** Creates the context that provides one store instance, and the hook that selects from it. */
export function createStoreContext<State>(
  displayName: string,
): [Context<StoreApi<State> | null>, UseSelector<State>] {
  const StoreContext = createContext<StoreApi<State> | null>(null);
  StoreContext.displayName = displayName;
  const useSelector: UseSelector<State> = (selector) =>
    useStore(useRequiredContext(StoreContext), selector);
  return [StoreContext, useSelector];
}
