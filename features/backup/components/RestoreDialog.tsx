import { useState, type ReactElement } from 'react';

import { listUnlockedCollectibles, readPond, type PondRecord } from '@/features/pond';
import { countFinishedSessions } from '@/features/session';
import { ConfirmationDialog } from '@/shared/components/overlay/ConfirmationDialog';
import { useDatabase } from '@/shared/database/DatabaseContext';
import { useServices } from '@/shared/services/ServicesContext';
import { sharedStrings } from '@/shared/strings';
import { formatLocalDate, getLocalDate } from '@/shared/utils/localTime';

import type { Backup } from '../backupSchema';
import { useBackup } from '../backupStore';
import { backupStrings } from '../strings';
import { ComparisonTable, type DataSummary } from './ComparisonTable';

function summarizeData(
  sessionCount: number,
  { food, totalFed }: Pick<PondRecord, 'food' | 'totalFed'>,
): DataSummary {
  return { sessionCount, food, unlockCount: listUnlockedCollectibles(totalFed).length };
}

export function RestoreDialog({ backup }: { backup: Backup }): ReactElement {
  const database = useDatabase();
  const locale = useServices().clock.getLocaleSettings();
  const restoreSelectedBackup = useBackup((state) => state.restoreSelectedBackup);
  const clearSelection = useBackup((state) => state.clearSelection);
  const [currentSummary] = useState(() =>
    summarizeData(countFinishedSessions(database), readPond(database)),
  );
  const exportDate = getLocalDate(Date.parse(backup.exportedAt), locale);

  return (
    <ConfirmationDialog
      title={backupStrings.restoreTitle}
      message={backupStrings.formatRestoreMessage(
        formatLocalDate(exportDate, locale, { day: 'numeric', month: 'long', year: 'numeric' }),
      )}
      confirmAction={{
        label: backupStrings.restoreAction,
        onPress: () => void restoreSelectedBackup(),
        isDestructive: true,
      }}
      cancelAction={{ label: sharedStrings.cancel, onPress: clearSelection }}
    >
      <ComparisonTable
        current={currentSummary}
        backup={summarizeData(backup.sessions.length, backup.pond)}
      />
    </ConfirmationDialog>
  );
}
