import type { ReactElement } from 'react';
import Svg, { G, Rect, Text } from 'react-native-svg';

import { RADIUS, SPACING } from '@/shared/constants/tokens';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/shared/constants/typography';
import { usePalette } from '@/shared/hooks/usePalette';

import type { FocusDayTotal } from '../loadFocusStats';

const BAR_WIDTH_RATIO = 0.74;
const MIN_BAR_HEIGHT = 4;
const VALUE_AREA_HEIGHT = 24;
const MARKER_SIZE = 4;
const MARKER_AREA_HEIGHT = 10;

/** The tallest bar stands for at least this long, so that one short session is a short bar. */
const MIN_SCALE_MINUTES = 15;

interface ChartBarsProps {
  days: FocusDayTotal[];
  selectedIndex: number;
  width: number;
  height: number;
  hasValueLabels: boolean;
}

export function ChartBars({
  days,
  selectedIndex,
  width,
  height,
  hasValueLabels,
}: ChartBarsProps): ReactElement {
  const palette = usePalette();
  const slotWidth = width / days.length;
  const barWidth = slotWidth * BAR_WIDTH_RATIO;
  const baseline = height - MARKER_AREA_HEIGHT;
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...days.map((day) => day.minutes));

  return (
    <Svg width={width} height={height}>
      {days.map(({ localDate, minutes }, index) => {
        const center = (index + 0.5) * slotWidth;
        const barHeight = Math.max(
          MIN_BAR_HEIGHT,
          (minutes / scaleMinutes) * (baseline - VALUE_AREA_HEIGHT),
        );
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
            {hasValueLabels && minutes > 0 && (
              <Text
                x={center}
                y={baseline - barHeight - SPACING.sm}
                fill={palette.secondaryText}
                fontFamily={FONT_FAMILIES.medium}
                fontSize={TEXT_VARIANTS.caption.fontSize}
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
