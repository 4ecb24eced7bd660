import type { Services } from '@/shared/services/Services';
import type { ToastStore } from '@/shared/store/toastStore';
import { sharedStrings } from '@/shared/strings';

/** Runs an atomic write. If it throws, shows the error toast and returns false. */
export type WriteGuard = (write: () => void) => boolean;

export function createWriteGuard(
  toastStore: ToastStore,
  logError: Services['logError'],
): WriteGuard {
  return (write) => {
    try {
      write();
      return true;
    } catch (error) {
      logError(error);
      toastStore.getState().enqueueToast({ text: sharedStrings.writeFailed });
      return false;
    }
  };
}
