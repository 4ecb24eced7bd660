import type { PlayHaptic } from '@/shared/hooks/useHaptic';
import type { Services } from '@/shared/services/Services';

import type { PreferencesStore } from './preferencesStore';

/** The only caller of the haptics service, so that every haptic obeys the setting. */
export function createHapticPlayer(
  { haptics, logError }: Services,
  preferencesStore: PreferencesStore,
): PlayHaptic {
  return (kind) => {
    if (preferencesStore.getState().preferences.haptics) haptics.playHaptic(kind).catch(logError);
  };
}
