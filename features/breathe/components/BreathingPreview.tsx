import { useState, type ReactElement } from 'react';

import type { BreathingPatternId } from '@/features/preferences';
import { SECOND_MS } from '@/shared/constants/time';
import { useClockValue } from '@/shared/hooks/useClockValue';
import { useServices } from '@/shared/services/ServicesContext';

import { getBreathingPhase } from '../breathingPatterns';
import { breatheStrings } from '../strings';
import { BreathingRing } from './BreathingRing';

interface BreathingPreviewProps {
  patternId: BreathingPatternId;
  size: number;
}

/** Loops a pattern silently, from the time it mounts. */
export function BreathingPreview({ patternId, size }: BreathingPreviewProps): ReactElement {
  const [originMs] = useState(useServices().clock.getTimeMs);
  const elapsedSeconds = useClockValue(
    (clock) => Math.max(0, Math.floor((clock.getTimeMs() - originMs) / SECOND_MS)),
    { intervalMs: SECOND_MS, originMs },
  );
  return (
    <BreathingRing
      size={size}
      phase={getBreathingPhase(patternId, elapsedSeconds)}
      label={breatheStrings.formatPreviewLabel(breatheStrings.patternDescriptions[patternId])}
    />
  );
}
