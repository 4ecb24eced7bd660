import { useCallback, useSyncExternalStore } from 'react';

import { MINUTE_MS } from '@/shared/constants/time';
import type { Clock } from '@/shared/services/Clock';
import { useServices } from '@/shared/services/ServicesContext';
import { subscribeToTicks } from '@/shared/utils/subscribeToTicks';

/**
 * Derives a value from the clock on each tick (by default each minute) and on foreground.
 * The component renders only when the value changes.
 */
export function useClockValue<Value extends string | number | boolean>(
  selectValue: (clock: Clock) => Value,
  { intervalMs = MINUTE_MS, originMs = 0 } = {},
): Value {
  const services = useServices();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToTicks(services, { intervalMs, originMs }, listener),
    [services, intervalMs, originMs],
  );
  return useSyncExternalStore(subscribe, () => selectValue(services.clock));
}
