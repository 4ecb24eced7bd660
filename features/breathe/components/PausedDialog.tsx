import type { ReactElement } from 'react';

import { useSession, type Session } from '@/features/session';
import {
  formatCountdown,
  sessionScreenStrings,
  useRemainingSeconds,
} from '@/features/sessionScreens';
import { ConfirmationDialog } from '@/shared/components/overlay/ConfirmationDialog';
import { useGoBack } from '@/shared/hooks/useGoBack';

import { breatheStrings } from '../strings';

/** Back shows the Pond and keeps the session paused, because only End abandons a session. */
export function PausedDialog({ session }: { session: Session }): ReactElement {
  const goBack = useGoBack();
  const resumeSession = useSession((state) => state.resumeSession);
  const abandonSession = useSession((state) => state.abandonSession);
  return (
    <ConfirmationDialog
      title={sessionScreenStrings.paused}
      message={breatheStrings.formatPausedMessage(formatCountdown(useRemainingSeconds(session)))}
      confirmAction={{ label: sessionScreenStrings.resume, onPress: resumeSession }}
      cancelAction={{ label: sessionScreenStrings.end, onPress: abandonSession }}
      onClose={goBack}
    />
  );
}
