import { createContext } from 'react';

import type { HapticKind } from '@/shared/services/Haptics';

import { useRequiredContext } from './useRequiredContext';

export type PlayHaptic = (kind: HapticKind) => void;

export const HapticContext = createContext<PlayHaptic | null>(null);
HapticContext.displayName = 'HapticContext';

export function useHaptic(): PlayHaptic {
  return useRequiredContext(HapticContext);
}
