import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { usePond } from '@/features/pond';
import { AppText } from '@/shared/components/AppText';
import {
  CONTROL_SIZE,
  FLOATING_SHADOW,
  ICON_SIZE,
  RADIUS,
  SPACING,
} from '@/shared/constants/tokens';
import { usePalette } from '@/shared/hooks/usePalette';

import { homeStrings } from '../strings';

const PELLETS = [
  { cx: 10.5, cy: 5, r: 4, opacity: 0.7 },
  { cx: 5, cy: 13.5, r: 4.5, opacity: 1 },
  { cx: 15, cy: 14, r: 4, opacity: 0.85 },
];

export function FoodCounter(): ReactElement {
  const palette = usePalette();
  const food = usePond((state) => state.food);
  return (
    <View
      accessible
      role="img"
      aria-label={homeStrings.formatFoodCount(food)}
      style={[styles.counter, { backgroundColor: palette.surface }]}
    >
      <Svg width={ICON_SIZE.medium} height={ICON_SIZE.medium}>
        {PELLETS.map((pellet) => (
          <Circle key={pellet.cx} {...pellet} fill={palette.food} />
        ))}
      </Svg>
      <AppText variant="title">{food}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    boxShadow: FLOATING_SHADOW,
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: CONTROL_SIZE.minimum,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
  },
});
