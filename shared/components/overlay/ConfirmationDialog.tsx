import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_WIDTH, RADIUS, SPACING } from '@/shared/constants/tokens';
import { useAccessibilitySettings } from '@/shared/hooks/useAccessibilitySettings';
import { usePalette } from '@/shared/hooks/usePalette';

import { AppText } from '../AppText';
import { PillButton } from '../PillButton';
import { ScrollArea } from '../ScrollArea';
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

/** Open while it is mounted. A long message scrolls, and the actions stay in view. */
export function ConfirmationDialog({
  title,
  message,
  confirmAction,
  cancelAction,
  onClose = cancelAction.onPress,
  children,
}: ConfirmationDialogProps): ReactElement {
  const palette = usePalette();
  const maxWidth = MAX_WIDTH.dialog * Math.max(useAccessibilitySettings().fontScale, 1);
  return (
    <ModalFrame label={title} onClose={onClose}>
      <View
        style={[
          styles.card,
          { backgroundColor: palette.surface, borderColor: palette.track, maxWidth },
        ]}
      >
        <ScrollArea contentContainerStyle={styles.content}>
          <ModalTitle>{title}</ModalTitle>
          <AppText color="secondaryText" isCentered>
            {message}
          </AppText>
          {children}
        </ScrollArea>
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
      </View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    flexShrink: 1,
    overflow: 'hidden',
    width: '100%',
  },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xxl },
  actions: { gap: SPACING.sm, padding: SPACING.xl },
});
