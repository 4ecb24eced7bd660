import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { RADIUS, SPACING } from '@/shared/constants/tokens';
import { useAccessibilitySettings } from '@/shared/hooks/useAccessibilitySettings';
import { usePalette } from '@/shared/hooks/usePalette';

import type { FocusStats } from '../loadFocusStats';
import { statsStrings } from '../strings';

/** A shorter average keeps one decimal, so that a first session does not read as 0. */
const WHOLE_AVERAGE_MINUTES = 10;

function roundAverage(minutes: number): number {
  return Number(minutes.toFixed(minutes < WHOLE_AVERAGE_MINUTES ? 1 : 0));
}

export function StatsSummary({ stats }: { stats: FocusStats }): ReactElement {
  const palette = usePalette();
  const { hasLargeText } = useAccessibilitySettings();
  const metrics = [
    { label: statsStrings.total, value: statsStrings.formatDuration(stats.totalMinutes) },
    {
      label: statsStrings.dailyAverage,
      value: statsStrings.formatDuration(roundAverage(stats.averageMinutes)),
    },
    { label: statsStrings.sessions, value: String(stats.sessionCount) },
  ];
  return (
    <View style={[styles.metrics, !hasLargeText && styles.row]}>
      {metrics.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${value}`}
          style={[styles.metric, { backgroundColor: palette.surface }]}
        >
          <AppText variant="title" isCentered>
            {value}
          </AppText>
          <AppText variant="footnote" color="secondaryText" isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  metrics: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  metric: {
    borderRadius: RADIUS.card,
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '30%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
});
