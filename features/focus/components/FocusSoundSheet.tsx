import type { ReactElement } from 'react';

import { usePreferences } from '@/features/preferences';
import { useSession } from '@/features/session';
import { SoundSheet } from '@/features/sound';

/** Changes the running Focus session's sound, and remembers it for the next one. */
export function FocusSoundSheet({
  soundId,
  onClose,
}: {
  soundId: string | null;
  onClose: () => void;
}): ReactElement {
  const updatePreferences = usePreferences((state) => state.updatePreferences);
  const updateSessionSound = useSession((state) => state.updateSessionSound);
  return (
    <SoundSheet
      allowsSilence
      selectedSoundId={soundId}
      onSelect={(focusSoundId) => {
        if (updateSessionSound({ soundId: focusSoundId, isSoundPaused: false })) {
          updatePreferences({ focusSoundId });
        }
      }}
      onClose={onClose}
    />
  );
}
