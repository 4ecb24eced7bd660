import { SESSION_MINUTE_LIMITS } from '@/shared/constants/sessionKinds';
import { clampNumber } from '@/shared/utils/clampNumber';

const { min: MIN_MINUTES, max: MINUTES_PER_TURN } = SESSION_MINUTE_LIMITS.focus;
const FULL_TURN_RADIANS = 2 * Math.PI;

interface DialPoint {
  x: number;
  y: number;
}

/** The point at `fraction` of a clockwise turn from 12 o'clock, in a square of side `size`. */
export function calculateDialPoint(fraction: number, radius: number, size: number): DialPoint {
  const angle = fraction * FULL_TURN_RADIANS;
  return { x: size / 2 + radius * Math.sin(angle), y: size / 2 - radius * Math.cos(angle) };
}

export function convertMinutesToFraction(minutes: number): number {
  return minutes / MINUTES_PER_TURN;
}

/** The position of a touch on the dial in unrounded minutes, above 0 and up to one turn. */
export function calculateTouchPosition({ x, y }: DialPoint, size: number): number {
  const fraction = Math.atan2(x - size / 2, size / 2 - y) / FULL_TURN_RADIANS;
  return (fraction > 0 ? fraction : fraction + 1) * MINUTES_PER_TURN;
}

/** Adds whole turns to `position` to bring it nearest `previousPosition`, so a drag never wraps. */
export function unwrapPosition(position: number, previousPosition: number): number {
  return position + Math.round((previousPosition - position) / MINUTES_PER_TURN) * MINUTES_PER_TURN;
}

export function clampDialMinutes(position: number): number {
  return clampNumber(Math.round(position), MIN_MINUTES, MINUTES_PER_TURN);
}
