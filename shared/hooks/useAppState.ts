import { useStore } from 'zustand';

import type { AppStatus } from '@/shared/services/AppStatus';
import { useServices } from '@/shared/services/ServicesContext';

export function useAppState(): AppStatus {
  return useStore(useServices().appState);
}
