import type { ReactElement } from 'react';

import { ErrorScreen } from '@/shared/components/ErrorScreen';
import { PillButton } from '@/shared/components/PillButton';
import { sharedStrings } from '@/shared/strings';

interface DatabaseErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function DatabaseErrorScreen({ onRetry }: DatabaseErrorScreenProps): ReactElement {
  return (
    <ErrorScreen title={sharedStrings.errorTitle} message={sharedStrings.errorMessage}>
      <PillButton label={sharedStrings.retry} onPress={onRetry} />
    </ErrorScreen>
  );
}
