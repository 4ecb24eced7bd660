import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_SIZE, ICON_SIZE, SPACING } from '@/shared/constants/tokens';
import { useAccessibilitySettings } from '@/shared/hooks/useAccessibilitySettings';
import { usePalette } from '@/shared/hooks/usePalette';

import { AppText } from '../AppText';
import { PressableScale, type PressableScaleProps } from '../PressableScale';

export interface ListRowProps extends Omit<PressableScaleProps, 'children' | 'style'> {
  icon?: LucideIcon;
  /** A second line under the label. */
  description?: string;
  /** Shown at the end of the row, or under the label with large text. */
  value?: string;
  accessory?: ReactNode;
  isDestructive?: boolean;
}

/** The whole row is the touch target. */
export function ListRow({
  label,
  icon: Icon,
  description,
  value,
  accessory,
  isDestructive = false,
  ...pressableProps
}: ListRowProps): ReactElement {
  const palette = usePalette();
  const { hasLargeText } = useAccessibilitySettings();
  const valueText = value && <AppText color="secondaryText">{value}</AppText>;
  return (
    <PressableScale
      {...pressableProps}
      label={[label, value, description].filter(Boolean).join(', ')}
      pressedScale={1}
      style={styles.row}
    >
      {Icon && !hasLargeText && (
        <Icon
          color={isDestructive ? palette.error : palette.secondaryText}
          size={ICON_SIZE.medium}
        />
      )}
      <View style={styles.labels}>
        <AppText variant="row" color={isDestructive ? 'error' : 'text'}>
          {label}
        </AppText>
        {description && (
          <AppText variant="footnote" color="secondaryText">
            {description}
          </AppText>
        )}
        {hasLargeText && valueText}
      </View>
      {!hasLargeText && valueText}
      {accessory}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: CONTROL_SIZE.primary,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  labels: { flex: 1 },
});
