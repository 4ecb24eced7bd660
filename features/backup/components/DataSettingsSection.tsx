import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { useEffect, type ReactElement } from 'react';

import { ListGroup } from '@/shared/components/list/ListGroup';
import { ConfirmationDialog } from '@/shared/components/overlay/ConfirmationDialog';

import { useBackup } from '../backupStore';
import { backupStrings } from '../strings';
import { EraseDataRow } from './EraseDataRow';
import { OperationRow } from './OperationRow';
import { RestoreDialog } from './RestoreDialog';

export function DataSettingsSection(): ReactElement {
  const { activeOperation, selection, exportBackup, selectBackup, clearSelection } = useBackup(
    (state) => state,
  );
  useEffect(() => clearSelection, [clearSelection]);
  const isRestoring = activeOperation === 'select' || activeOperation === 'restore';

  return (
    <>
      <ListGroup title={backupStrings.sectionTitle} footer={backupStrings.sectionFooter}>
        <OperationRow
          icon={Upload}
          label={backupStrings.exportRow}
          progressText={activeOperation === 'export' ? backupStrings.progress.export : undefined}
          disabled={activeOperation !== null}
          onPress={() => void exportBackup()}
        />
        <OperationRow
          icon={Download}
          label={backupStrings.restoreRow}
          progressText={isRestoring ? backupStrings.progress[activeOperation] : undefined}
          disabled={activeOperation !== null}
          onPress={() => void selectBackup()}
        />
      </ListGroup>
      <EraseDataRow />
      {selection && 'backup' in selection && <RestoreDialog backup={selection.backup} />}
      {selection && 'refusal' in selection && (
        <ConfirmationDialog
          title={backupStrings.refusalTitle}
          message={backupStrings.formatRefusalMessage(selection.refusal)}
          cancelAction={{ label: backupStrings.acknowledge, onPress: clearSelection }}
        />
      )}
    </>
  );
}
