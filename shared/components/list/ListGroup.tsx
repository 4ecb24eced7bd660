import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type Role } from 'react-native';

import { RADIUS, SPACING } from '@/shared/constants/tokens';
import { usePalette } from '@/shared/hooks/usePalette';

import { AppText } from '../AppText';

interface ListGroupProps {
  title?: string;
  footer?: string;
  role?: Role;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function ListGroup({ title, footer, role, children }: ListGroupProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.group}>
      {title && (
        <AppText
          role="heading"
          variant="caption"
          color="secondaryText"
          style={[styles.note, styles.title]}
        >
          {title}
        </AppText>
      )}
      <View role={role} style={[styles.card, { backgroundColor: palette.surface }]}>
        {Children.toArray(children).map((row, index) => (
          <View key={index} style={index > 0 && [styles.divider, { borderColor: palette.track }]}>
            {row}
          </View>
        ))}
      </View>
      {footer && (
        <AppText variant="footnote" color="secondaryText" style={styles.note}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  divider: { borderTopWidth: 1 },
  note: { marginHorizontal: SPACING.lg },
  title: { letterSpacing: 0.8, marginTop: SPACING.xs, textTransform: 'uppercase' },
});
