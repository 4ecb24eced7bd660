import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MAX_WIDTH, RADIUS, SPACING } from '@/shared/constants/tokens';
import { usePalette } from '@/shared/hooks/usePalette';

import { AppText } from '../AppText';
import { PillButton } from '../PillButton';
import { ModalFrame } from './ModalFrame';
import { ModalTitle } from './ModalTitle';

interface DialogAction {
  label: string;
  onPress: () => void;
}

interface ConfirmationDialogProps {
  title: string;
  message: string;
  /** Omit it for a notice that has only the cancel action. */
  confirmAction?: DialogAction & { isDestructive?: boolean };
  /** Also called for Back and for a tap on the backdrop, unless `onClose` is given. */
  cancelAction: DialogAction;
  onClose?: () => void;
  /** Shown between the message and the actions. */
  children?: ReactNode;
}

/** Open while it is mounted. */
export function ConfirmationDialog({
  title,
  message,
  confirmAction,
  cancelAction,
  onClose = cancelAction.onPress,
  children,
}: ConfirmationDialogProps): ReactElement {
  const palette = usePalette();
  return (
    <ModalFrame label={title} onClose={onClose}>
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.card, { backgroundColor: palette.surface }]}
        contentContainerStyle={styles.content}
      >
        <ModalTitle>{title}</ModalTitle>
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
        {children}
        <View style={styles.actions}>
          {confirmAction && (
            <PillButton
              label={confirmAction.label}
              onPress={confirmAction.onPress}
              variant={confirmAction.isDestructive ? 'destructive' : 'primary'}
            />
          )}
          <PillButton {...cancelAction} variant={confirmAction ? 'neutral' : 'primary'} />
        </View>
      </ScrollView>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.sheet, flexGrow: 0, maxWidth: MAX_WIDTH.dialog, width: '100%' },
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingTop: SPACING.xxl },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
});
