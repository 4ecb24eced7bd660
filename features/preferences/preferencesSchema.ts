import * as v from 'valibot';

import { SESSION_MINUTE_LIMITS, type SessionKind } from '@/shared/constants/sessionKinds';

export const BREATHING_PATTERN_IDS = ['even', '478'] as const;
export const BREATHE_MINUTE_OPTIONS = [1, 3, 5, 10] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const SLEEP_STEP_MINUTES = 5;

function createMinutesSchema(kind: SessionKind, step: number): v.GenericSchema<number> {
  const { min, max } = SESSION_MINUTE_LIMITS[kind];
  return v.pipe(v.number(), v.multipleOf(step), v.minValue(min), v.maxValue(max));
}

/** The preferences row. `lastSoundId` is not part of it: it lives in the key-value store. */
export const preferencesSchema = v.object({
  defaultFocusMin: createMinutesSchema('focus', 1),
  lastBreatheMin: v.picklist(BREATHE_MINUTE_OPTIONS),
  lastSleepMin: createMinutesSchema('sleep', SLEEP_STEP_MINUTES),
  breathPattern: v.picklist(BREATHING_PATTERN_IDS),
  focusSoundId: v.nullable(v.string()),
  appearance: v.picklist(APPEARANCES),
  haptics: v.boolean(),
  notifyOnEnd: v.boolean(),
  breatheChime: v.boolean(),
  keepAwakeDuringFocus: v.boolean(),
  showWholeMinutes: v.boolean(),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;

export type BreathingPatternId = Preferences['breathPattern'];

export const DEFAULT_PREFERENCES: Preferences = {
  defaultFocusMin: 25,
  lastBreatheMin: 3,
  lastSleepMin: 30,
  breathPattern: 'even',
  focusSoundId: null,
  appearance: 'system',
  haptics: true,
  notifyOnEnd: true,
  breatheChime: false,
  keepAwakeDuringFocus: false,
  showWholeMinutes: false,
};
