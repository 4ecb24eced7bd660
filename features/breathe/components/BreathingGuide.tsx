import { use, type ReactElement } from 'react';

import type { Session } from '@/features/session';

import { calculateLeadInSeconds, getBreathingPhase } from '../breathingPatterns';
import { useBreathingCues } from '../hooks/useBreathingCues';
import { breatheStrings } from '../strings';
import { BreathingRing } from './BreathingRing';
import { RemainingSecondsContext } from './CountdownProvider';

/** The ring and the cues of a running session. */
export function BreathingGuide({
  session,
  size,
}: {
  session: Session;
  size: number;
}): ReactElement {
  const { plannedSeconds } = session;
  const patternId = session.breathPattern ?? 'even';
  const isPaused = session.state === 'paused';
  // At 0 seconds the pattern would start another In, so the last second is held.
  const elapsedSeconds = plannedSeconds - Math.max(1, use(RemainingSecondsContext));
  const phase = getBreathingPhase(
    patternId,
    elapsedSeconds - calculateLeadInSeconds(patternId, plannedSeconds),
  );
  useBreathingCues(phase.cue, isPaused);
  return (
    <BreathingRing
      size={size}
      phase={phase}
      label={breatheStrings.cues[phase.cue]}
      isPaused={isPaused}
    />
  );
}
