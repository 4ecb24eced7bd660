import type { FocusDayTotal } from './loadFocusStats';

/** The chart's top stands for at least this long, so that one short session is a short bar. */
const MIN_SCALE_MINUTES = 30;
const MAX_GRID_LINE_COUNT = 3;
const MIN_GRID_STEP_MINUTES = 15;

export function calculateScaleMinutes(days: FocusDayTotal[]): number {
  return Math.max(MIN_SCALE_MINUTES, ...days.map((day) => day.minutes));
}

/** The multiples of a round step (15 min, 30 min, 1 h, 2 h and so on) up to `scaleMinutes`. */
export function listGridMinutes(scaleMinutes: number): number[] {
  let stepMinutes = MIN_GRID_STEP_MINUTES;
  while (Math.floor(scaleMinutes / stepMinutes) > MAX_GRID_LINE_COUNT) stepMinutes *= 2;
  const lineCount = Math.floor(scaleMinutes / stepMinutes);
  return Array.from({ length: lineCount }, (_, index) => (index + 1) * stepMinutes);
}
