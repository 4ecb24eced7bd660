import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { useServices } from '@/shared/services/ServicesContext';
import { sharedStrings } from '@/shared/strings';

import { ErrorScreen } from './ErrorScreen';
import { PillButton } from './PillButton';

export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { logError } = useServices();
  useEffect(() => logError(error), [error, logError]);
  return (
    <ErrorScreen title={sharedStrings.errorTitle} message={sharedStrings.errorMessage}>
      <PillButton label={sharedStrings.retry} onPress={() => void retry()} />
    </ErrorScreen>
  );
}
