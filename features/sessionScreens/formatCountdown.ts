import { MINUTE_SECONDS } from '@/shared/constants/time';

/** Formats whole seconds as `m:ss`. */
export function formatCountdown(remainingSeconds: number): string {
  const minutes = Math.floor(remainingSeconds / MINUTE_SECONDS);
  return `${minutes}:${String(remainingSeconds % MINUTE_SECONDS).padStart(2, '0')}`;
}

export function roundUpToMinutes(remainingSeconds: number): number {
  return Math.ceil(remainingSeconds / MINUTE_SECONDS);
}
