import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSession } from '@/features/session';
import { AppText } from '@/shared/components/AppText';
import { ListGroup } from '@/shared/components/list/ListGroup';
import { ConfirmationDialog } from '@/shared/components/overlay/ConfirmationDialog';
import { PressableScale } from '@/shared/components/PressableScale';
import { CONTROL_SIZE, SPACING } from '@/shared/constants/tokens';
import { sharedStrings } from '@/shared/strings';

import { useBackup } from '../backupStore';
import { backupStrings } from '../strings';

export function EraseDataRow(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const isBusy = useBackup((state) => state.activeOperation !== null);
  const eraseAllData = useBackup((state) => state.eraseAllData);
  const hasActiveSession = useSession((state) => state.activeSession !== null);

  function confirmErase(): void {
    setIsConfirming(false);
    void eraseAllData();
  }

  return (
    <>
      <ListGroup>
        <PressableScale
          label={backupStrings.eraseRow}
          disabled={isBusy}
          onPress={() => setIsConfirming(true)}
          pressedScale={1}
          style={styles.row}
        >
          <AppText variant="strong" color="error" isCentered>
            {backupStrings.eraseRow}
          </AppText>
        </PressableScale>
      </ListGroup>
      {isConfirming && (
        <ConfirmationDialog
          title={backupStrings.eraseTitle}
          message={backupStrings.formatEraseMessage(hasActiveSession)}
          confirmAction={{
            label: backupStrings.eraseAction,
            onPress: confirmErase,
            isDestructive: true,
          }}
          cancelAction={{ label: sharedStrings.cancel, onPress: () => setIsConfirming(false) }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', minHeight: CONTROL_SIZE.primary, padding: SPACING.sm },
});
