import type { ReactElement } from 'react';

import { useSession } from '@/features/session';
import { ConfirmationDialog } from '@/shared/components/overlay/ConfirmationDialog';
import type { SessionKind } from '@/shared/constants/sessionKinds';

import { sessionScreenStrings } from '../strings';

interface EndSessionDialogProps {
  kind: SessionKind;
  onCancel: () => void;
}

/** It closes with its running screen, whether the session is abandoned or completes behind it. */
export function EndSessionDialog({ kind, onCancel }: EndSessionDialogProps): ReactElement {
  const abandonSession = useSession((state) => state.abandonSession);
  return (
    <ConfirmationDialog
      title={sessionScreenStrings.endTitle}
      message={sessionScreenStrings.endMessages[kind]}
      confirmAction={{
        label: sessionScreenStrings.endConfirm,
        onPress: abandonSession,
        isDestructive: true,
      }}
      cancelAction={{ label: sessionScreenStrings.endCancel, onPress: onCancel }}
    />
  );
}
