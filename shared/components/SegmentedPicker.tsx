import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_SIZE, RADIUS, SPACING } from '@/shared/constants/tokens';
import { useAccessibilitySettings } from '@/shared/hooks/useAccessibilitySettings';
import { useHaptic } from '@/shared/hooks/useHaptic';
import { usePalette } from '@/shared/hooks/usePalette';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface SegmentedPickerProps<Value> {
  label: string;
  /** `label` is the accessible name, when it differs from the visible `text`. */
  options: readonly { value: Value; text: string; label?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `track` is one joined control. `chips` are separate pills, for use over the pond. */
  variant?: 'track' | 'chips';
}

const VARIANT_COLORS = {
  track: {
    fill: 'track',
    selectedFill: 'selectedSegment',
    selectedText: 'text',
    text: 'secondaryText',
  },
  chips: { fill: 'surface', selectedFill: 'accent', selectedText: 'onAccent', text: 'text' },
} as const;

export function SegmentedPicker<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  variant = 'track',
}: SegmentedPickerProps<Value>): ReactElement {
  const palette = usePalette();
  const playHaptic = useHaptic();
  const colors = VARIANT_COLORS[variant];
  const isTrack = variant === 'track';
  // With large text, chips take their text's width and wrap onto more rows.
  const hasEqualWidths = !useAccessibilitySettings().hasLargeText || isTrack;
  return (
    <View
      role="radiogroup"
      collapsable={false}
      aria-label={label}
      style={isTrack ? [styles.track, { backgroundColor: palette.track }] : styles.chips}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            label={option.label ?? option.text}
            aria-checked={isSelected}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            style={[
              styles.option,
              isTrack ? styles.segment : styles.chip,
              hasEqualWidths && styles.equalWidth,
              { backgroundColor: palette[isSelected ? colors.selectedFill : colors.fill] },
            ]}
          >
            <AppText
              variant="label"
              color={isSelected ? colors.selectedText : colors.text}
              isCentered
            >
              {option.text}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.control + SPACING.xxs, flexDirection: 'row', padding: SPACING.xxs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: CONTROL_SIZE.minimum,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  equalWidth: { flexBasis: 0 },
  segment: { borderRadius: RADIUS.control },
  chip: { borderRadius: RADIUS.pill },
});
