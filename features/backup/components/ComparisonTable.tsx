import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { RADIUS, SPACING } from '@/shared/constants/tokens';
import { useAccessibilitySettings } from '@/shared/hooks/useAccessibilitySettings';
import { usePalette } from '@/shared/hooks/usePalette';
import { useServices } from '@/shared/services/ServicesContext';

import { backupStrings } from '../strings';

const FIELDS = ['sessionCount', 'food', 'unlockCount'] as const;

export type DataSummary = Record<(typeof FIELDS)[number], number>;

interface ComparisonTableProps {
  current: DataSummary;
  backup: DataSummary;
}

/** With large text the columns do not fit, so each row becomes a sentence. */
export function ComparisonTable({ current, backup }: ComparisonTableProps): ReactElement {
  const palette = usePalette();
  const { hasLargeText } = useAccessibilitySettings();
  const { languageTag } = useServices().clock.getLocaleSettings();
  const strings = backupStrings.comparison;

  return (
    <View style={[styles.table, { backgroundColor: palette.background }]}>
      {!hasLargeText && (
        <View aria-hidden style={styles.row}>
          <View style={styles.label} />
          {[strings.current, strings.backup].map((heading) => (
            <AppText key={heading} variant="caption" color="secondaryText" style={styles.value}>
              {heading}
            </AppText>
          ))}
        </View>
      )}
      {FIELDS.map((field) => {
        const currentText = current[field].toLocaleString(languageTag);
        const backupText = backup[field].toLocaleString(languageTag);
        const description = strings.describeRow(strings[field], currentText, backupText);
        if (hasLargeText) {
          return (
            <AppText key={field} variant="detail">
              {description}
            </AppText>
          );
        }
        return (
          <View key={field} accessible aria-label={description} style={styles.row}>
            <AppText variant="detail" style={styles.label}>
              {strings[field]}
            </AppText>
            <AppText variant="detail" color="secondaryText" style={styles.value}>
              {currentText}
            </AppText>
            <AppText variant="label" color="accent" style={styles.value}>
              {backupText}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { borderRadius: RADIUS.card, gap: SPACING.sm, marginTop: SPACING.sm, padding: SPACING.lg },
  row: { flexDirection: 'row' },
  label: { flex: 4 },
  value: { flex: 3, textAlign: 'right' },
});
