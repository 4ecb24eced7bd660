import { PLAYER_STATUS_INTERVAL_MS } from '@/shared/services/AudioOutput';

/** A linear fall to silence that finishes at a session's end time. */
export interface EndFade {
  endTimeMs: number;
  durationMs: number;
}

/** One side of an equal-power crossfade. */
export interface GainRamp {
  direction: 'in' | 'out';
  /** The gain at the loud end of the ramp. */
  peakGain: number;
  startTimeMs: number;
  durationMs: number;
}

/** Reaches 0 one status interval early: the next update may come only after the end time. */
export function calculateFadeGain(fade: EndFade | null, nowMs: number): number {
  if (!fade) return 1;
  const remainingMs = fade.endTimeMs - nowMs;
  if (remainingMs <= PLAYER_STATUS_INTERVAL_MS) return 0;
  return Math.min(1, remainingMs / fade.durationMs);
}

/** A ramp that starts in the future counts as finished: the device clock was set back. */
export function isRampFinished({ startTimeMs, durationMs }: GainRamp, nowMs: number): boolean {
  return nowMs < startTimeMs || nowMs >= startTimeMs + durationMs;
}

export function calculateRampGain(ramp: GainRamp, nowMs: number): number {
  const progress = isRampFinished(ramp, nowMs) ? 1 : (nowMs - ramp.startTimeMs) / ramp.durationMs;
  const level = ramp.direction === 'in' ? progress : 1 - progress;
  return ramp.peakGain * Math.sin((level * Math.PI) / 2);
}
