import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { SPACING } from '@/shared/constants/tokens';
import { useServices } from '@/shared/services/ServicesContext';
import { formatLocalDate } from '@/shared/utils/localTime';

import type { FocusDayTotal } from '../loadFocusStats';
import { statsStrings } from '../strings';

/** A weekday under each bar of a week. A longer range names only its two ends. */
export function ChartAxis({
  days,
  isWeek,
  width,
}: {
  days: FocusDayTotal[];
  isWeek: boolean;
  width: number;
}): ReactElement {
  const locale = useServices().clock.getLocaleSettings();
  const labels = isWeek
    ? days.map(({ localDate }) => formatLocalDate(localDate, locale, { weekday: 'narrow' }))
    : [
        formatLocalDate(days[0].localDate, locale, { month: 'short', day: 'numeric' }),
        statsStrings.today,
      ];
  return (
    <View style={[styles.axis, { width }]}>
      {labels.map((label, index) => (
        <AppText
          key={index}
          variant="caption"
          color="secondaryText"
          isCentered
          style={isWeek && styles.weekday}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: SPACING.xs },
  weekday: { flex: 1 },
});
