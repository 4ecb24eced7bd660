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

function describeDuration(minutes: number): { text: string; spokenText: string } {
  return {
    text: statsStrings.formatShortDuration(minutes),
    spokenText: statsStrings.formatDuration(minutes),
  };
}

export function StatsSummary({ stats }: { stats: FocusStats }): ReactElement {
  const palette = usePalette();
  const { hasLargeText } = useAccessibilitySettings();
  const sessionCountText = String(stats.sessionCount);
  const metrics = [
    { label: statsStrings.total, ...describeDuration(stats.totalMinutes) },
    { label: statsStrings.dailyAverage, ...describeDuration(roundAverage(stats.averageMinutes)) },
    { label: statsStrings.sessions, text: sessionCountText, spokenText: sessionCountText },
  ];
  return (
    <View style={[styles.metrics, !hasLargeText && styles.row]}>
      {metrics.map(({ label, text, spokenText }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${spokenText}`}
          style={[
            styles.metric,
            !hasLargeText && styles.rowMetric,
            { backgroundColor: palette.surface },
          ]}
        >
          <AppText variant="title" isCentered>
            {text}
          </AppText>
          <AppText variant="caption" color="secondaryText" isCentered>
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
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.lg,
  },
  rowMetric: { flex: 1 },
});
