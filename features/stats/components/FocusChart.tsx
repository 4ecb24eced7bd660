import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { AppText } from '@/shared/components/AppText';
import { MAX_WIDTH, RADIUS, SPACING } from '@/shared/constants/tokens';
import { useAccessibilitySettings } from '@/shared/hooks/useAccessibilitySettings';
import { useHaptic } from '@/shared/hooks/useHaptic';
import { usePalette } from '@/shared/hooks/usePalette';
import { useScreenLayout } from '@/shared/hooks/useScreenLayout';
import { useServices } from '@/shared/services/ServicesContext';
import { clampNumber } from '@/shared/utils/clampNumber';
import { createAdjustableProps } from '@/shared/utils/createAdjustableProps';
import { formatLocalDate, type LocalDate } from '@/shared/utils/localTime';

import type { FocusDayTotal } from '../loadFocusStats';
import { statsStrings } from '../strings';
import { ChartAxis } from './ChartAxis';
import { ChartBars } from './ChartBars';

const WEEK_DAY_COUNT = 7;
const CHART_HEIGHTS = { compact: 112, regular: 200, wide: 320 };
const GRID_LABEL_WIDTH = 48;

/** The bar chart and the selected day's total. To a screen reader it is one adjustable control. */
export function FocusChart({ days }: { days: FocusDayTotal[] }): ReactElement {
  const palette = usePalette();
  const playHaptic = useHaptic();
  const { clock } = useServices();
  const { mode, isCompact } = useScreenLayout();
  const { hasLargeText } = useAccessibilitySettings();
  const todayIndex = days.length - 1;
  // Null follows today past midnight. So does a date that has left the range.
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const selectedIndex = days.findIndex(
    ({ localDate }, index) => localDate === selectedDate || index === todayIndex,
  );
  const [width, setWidth] = useState<number>(MAX_WIDTH.dialog);
  const isWeek = days.length === WEEK_DAY_COUNT;
  const regularLabels = isWeek && days.some((day) => day.minutes > 0) ? 'values' : 'grid';
  const labels = hasLargeText ? 'none' : regularLabels;
  const barsWidth = width - (labels === 'grid' ? GRID_LABEL_WIDTH : 0);

  function selectDay(index: number): void {
    const nextIndex = clampNumber(index, 0, todayIndex);
    if (nextIndex === selectedIndex) return;
    playHaptic('selection');
    setSelectedDate(nextIndex === todayIndex ? null : days[nextIndex].localDate);
  }

  const selectTouchedDay = ({ x }: { x: number }): void =>
    selectDay(Math.floor((x / barsWidth) * days.length));
  const dragGesture = usePanGesture({
    testID: 'focusChart',
    runOnJS: true,
    // A vertical drag scrolls the page.
    activeOffsetX: [-SPACING.xs, SPACING.xs],
    onBegin: selectTouchedDay,
    onUpdate: selectTouchedDay,
  });

  const { localDate, minutes } = days[selectedIndex];
  const dayName =
    selectedIndex === todayIndex
      ? statsStrings.today
      : formatLocalDate(localDate, clock.getLocaleSettings(), {
          weekday: 'long',
          month: 'long',
          day: 'numeric',
        });
  const tallHeight = mode === 'wide' ? CHART_HEIGHTS.wide : CHART_HEIGHTS.regular;
  const height = isCompact ? CHART_HEIGHTS.compact : tallHeight;

  return (
    <View
      {...createAdjustableProps(
        statsStrings.chart,
        statsStrings.formatDayValue(dayName, minutes),
        (direction) => selectDay(selectedIndex + direction),
      )}
      style={[styles.card, { backgroundColor: palette.surface }]}
    >
      <AppText variant="detail" color="secondaryText">
        {dayName}
      </AppText>
      <AppText variant={isCompact || hasLargeText ? 'heading' : 'display'}>
        {statsStrings.formatDuration(minutes)}
      </AppText>
      <GestureDetector gesture={dragGesture} touchAction="pan-y">
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.plot}
        >
          <ChartBars {...{ days, selectedIndex, width, barsWidth, height, labels }} />
          <ChartAxis days={days} isWeek={isWeek} width={barsWidth} />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.panel, flexGrow: 1, padding: SPACING.xl, paddingBottom: SPACING.lg },
  plot: { marginTop: 'auto', overflow: 'hidden' },
});
