import type { ReactElement } from 'react';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';

import { RADIUS, SPACING } from '@/shared/constants/tokens';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/shared/constants/typography';
import { usePalette } from '@/shared/hooks/usePalette';

import { calculateScaleMinutes, listGridMinutes } from '../chartScale';
import type { FocusDayTotal } from '../loadFocusStats';
import { statsStrings } from '../strings';

const BAR_WIDTH_RATIO = 0.74;
const MIN_BAR_HEIGHT = 4;
const VALUE_AREA_HEIGHT = 24;
const MARKER_SIZE = 4;
const MARKER_AREA_HEIGHT = 10;

interface ChartBarsProps {
  days: FocusDayTotal[];
  selectedIndex: number;
  width: number;
  /** The part of `width` that the bars take. The grid's labels take the rest. */
  barsWidth: number;
  height: number;
  /** `values` labels each bar. `grid` draws labelled lines behind the bars. */
  labels: 'values' | 'grid' | 'none';
}

export function ChartBars({
  days,
  selectedIndex,
  width,
  barsWidth,
  height,
  labels,
}: ChartBarsProps): ReactElement {
  const palette = usePalette();
  const slotWidth = barsWidth / days.length;
  const barWidth = slotWidth * BAR_WIDTH_RATIO;
  const baseline = height - MARKER_AREA_HEIGHT;
  const scaleMinutes = calculateScaleMinutes(days);
  const pointsPerMinute = (baseline - VALUE_AREA_HEIGHT) / scaleMinutes;
  const textProps = {
    fill: palette.secondaryText,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: TEXT_VARIANTS.caption.fontSize,
  };

  return (
    <Svg width={width} height={height}>
      {labels === 'grid' &&
        listGridMinutes(scaleMinutes).map((minutes) => {
          const y = baseline - minutes * pointsPerMinute;
          return (
            <G key={minutes}>
              <Line x1={0} x2={barsWidth} y1={y} y2={y} stroke={palette.track} />
              <Text {...textProps} x={barsWidth + SPACING.sm} y={y + SPACING.xs}>
                {statsStrings.formatShortDuration(minutes)}
              </Text>
            </G>
          );
        })}
      {days.map(({ localDate, minutes }, index) => {
        const center = (index + 0.5) * slotWidth;
        const barHeight = Math.max(MIN_BAR_HEIGHT, minutes * pointsPerMinute);
        const barColor = index === selectedIndex ? palette.accent : palette.chartBar;
        return (
          <G key={localDate}>
            <Rect
              x={center - barWidth / 2}
              y={baseline - barHeight}
              width={barWidth}
              height={barHeight}
              rx={Math.min(RADIUS.chip, barWidth / 2, barHeight / 2)}
              fill={minutes > 0 ? barColor : palette.track}
            />
            {labels === 'values' && minutes > 0 && (
              <Text
                {...textProps}
                x={center}
                y={baseline - barHeight - SPACING.sm}
                textAnchor="middle"
              >
                {minutes}
              </Text>
            )}
          </G>
        );
      })}
      <Rect
        x={(selectedIndex + 0.5) * slotWidth - MARKER_SIZE / 2}
        y={height - MARKER_SIZE}
        width={MARKER_SIZE}
        height={MARKER_SIZE}
        rx={MARKER_SIZE / 2}
        fill={palette.accent}
      />
    </Svg>
  );
}
