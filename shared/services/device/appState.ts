import { AppState } from 'react-native';
import { createStore } from 'zustand';

import type { ReadonlyStore } from '@/shared/store/ReadonlyStore';

import type { AppStatus } from '../AppStatus';

/** iOS can report `unknown` during launch, before the app is active. */
function parseAppStatus(status: string | null | undefined): AppStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createDeviceAppState(): ReadonlyStore<AppStatus> {
  const store = createStore<AppStatus>(() => parseAppStatus(AppState.currentState));
  AppState.addEventListener('change', (status) => store.setState(parseAppStatus(status)));
  return store;
}
