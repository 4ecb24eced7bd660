import type { BreathingPatternId } from '@/features/preferences';

const MIN_LEAD_IN_SECONDS = 3;

export type BreathingCue = 'settle' | 'in' | 'hold' | 'out';

interface BreathingStep {
  cue: BreathingCue;
  seconds: number;
}

/** One cycle of each pattern. Every cycle ends on Out. */
const BREATHING_PATTERNS: Record<BreathingPatternId, readonly BreathingStep[]> = {
  even: [
    { cue: 'in', seconds: 4 },
    { cue: 'out', seconds: 4 },
  ],
  '478': [
    { cue: 'in', seconds: 4 },
    { cue: 'hold', seconds: 7 },
    { cue: 'out', seconds: 8 },
  ],
};

/** The step in progress, with its remaining seconds. */
export type BreathingPhase = BreathingStep;

function calculateCycleSeconds(patternId: BreathingPatternId): number {
  return BREATHING_PATTERNS[patternId].reduce((total, step) => total + step.seconds, 0);
}

/** The time that whole cycles leave over, so that the session ends on a complete Out. */
export function calculateLeadInSeconds(
  patternId: BreathingPatternId,
  plannedSeconds: number,
): number {
  return (
    MIN_LEAD_IN_SECONDS +
    ((plannedSeconds - MIN_LEAD_IN_SECONDS) % calculateCycleSeconds(patternId))
  );
}

/** `breathingSeconds` counts from the first In, so it is negative during the lead-in. */
export function getBreathingPhase(
  patternId: BreathingPatternId,
  breathingSeconds: number,
): BreathingPhase {
  if (breathingSeconds < 0) return { cue: 'settle', seconds: -breathingSeconds };
  const steps = BREATHING_PATTERNS[patternId];
  let stepIndex = 0;
  let stepSeconds = breathingSeconds % calculateCycleSeconds(patternId);
  while (stepSeconds >= steps[stepIndex].seconds) {
    stepSeconds -= steps[stepIndex].seconds;
    stepIndex++;
  }
  return { cue: steps[stepIndex].cue, seconds: steps[stepIndex].seconds - stepSeconds };
}
