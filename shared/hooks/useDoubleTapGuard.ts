import { useState } from 'react';

import { useServices } from '@/shared/services/ServicesContext';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns a function that is true while a tap can be the second of the two that mounted the caller. */
export function useDoubleTapGuard(): () => boolean {
  const { clock } = useServices();
  const [mountedAtMs] = useState(clock.getTimeMs);
  return () => Math.abs(clock.getTimeMs() - mountedAtMs) < DOUBLE_TAP_INTERVAL_MS;
}
