import { useState, type ReactElement } from 'react';

import { AppText } from '@/shared/components/AppText';
import { ErrorScreen } from '@/shared/components/ErrorScreen';
import { ConfirmationDialog } from '@/shared/components/overlay/ConfirmationDialog';
import { PillButton } from '@/shared/components/PillButton';
import { NewerDatabaseError } from '@/shared/database/openDatabase';
import { useServices } from '@/shared/services/ServicesContext';
import { sharedStrings } from '@/shared/strings';

import { startupStrings } from '../strings';

interface DatabaseErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function DatabaseErrorScreen({ error, onRetry }: DatabaseErrorScreenProps): ReactElement {
  const { databaseFile, createUuid, logError } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasArchiveFailed, setHasArchiveFailed] = useState(false);
  // Each failed launch throws a new error object.
  const [initialError] = useState(error);
  const retryNotice = error === initialError ? null : startupStrings.retryFailed;
  const notice = hasArchiveFailed ? startupStrings.startFreshFailed : retryNotice;

  function retryLaunch(): void {
    setHasArchiveFailed(false);
    onRetry();
  }

  function startFresh(): void {
    setIsConfirming(false);
    databaseFile.archiveFile(createUuid()).then(retryLaunch, (archiveError: unknown) => {
      logError(archiveError);
      setHasArchiveFailed(true);
    });
  }

  return (
    <ErrorScreen
      {...startupStrings[error instanceof NewerDatabaseError ? 'newerVersion' : 'unreadable']}
    >
      <PillButton label={sharedStrings.retry} onPress={retryLaunch} />
      <PillButton
        label={startupStrings.startFresh}
        variant="neutral"
        onPress={() => setIsConfirming(true)}
      />
      {notice && (
        <AppText role="alert" variant="detail" color="error" isCentered>
          {notice}
        </AppText>
      )}
      {isConfirming && (
        <ConfirmationDialog
          title={startupStrings.startFreshTitle}
          message={startupStrings.startFreshMessage}
          confirmAction={{ label: startupStrings.startFreshAction, onPress: startFresh }}
          cancelAction={{ label: sharedStrings.cancel, onPress: () => setIsConfirming(false) }}
        />
      )}
    </ErrorScreen>
  );
}
