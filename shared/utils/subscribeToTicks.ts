import type { Services } from '@/shared/services/Services';

interface TickSchedule {
  intervalMs: number;
  /** Ticks fall on this epoch time plus or minus whole intervals. */
  originMs: number;
}

/** Calls `listener` on each tick outside the background, and at once on leaving the background. */
export function subscribeToTicks(
  { appState, clock }: Pick<Services, 'appState' | 'clock'>,
  { intervalMs, originMs }: TickSchedule,
  listener: () => void,
): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick(): void {
    clearTimeout(timeoutId);
    if (appState.getState() === 'background') return;
    const offsetMs = (originMs - clock.getTimeMs()) % intervalMs;
    timeoutId = setTimeout(handleTick, offsetMs > 0 ? offsetMs : offsetMs + intervalMs);
  }

  function handleTick(): void {
    // Scheduled first, so that a listener that unsubscribes also clears the next timeout.
    scheduleTick();
    if (appState.getState() !== 'background') listener();
  }

  const unsubscribeFromAppState = appState.subscribe(handleTick);
  scheduleTick();
  return () => {
    clearTimeout(timeoutId);
    unsubscribeFromAppState();
  };
}
