import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/shared/constants/palettes';
import { CONTROL_SIZE, ICON_SIZE, RADIUS, SPACING } from '@/shared/constants/tokens';
import { usePalette } from '@/shared/hooks/usePalette';

import { AppText } from './AppText';
import { PressableScale, type PressableScaleProps } from './PressableScale';

const VARIANT_COLORS = {
  primary: { fill: 'button', content: 'onButton' },
  tonal: { fill: 'accentSurface', content: 'accent' },
  neutral: { fill: 'track', content: 'text' },
  destructive: { fill: 'error', content: 'onError' },
  disabled: { fill: 'track', content: 'secondaryText' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

interface PillButtonProps extends Omit<PressableScaleProps, 'children'> {
  /** The visible text, when it is shorter than the accessible `label`. */
  text?: string;
  icon?: LucideIcon;
  variant?: Exclude<keyof typeof VARIANT_COLORS, 'disabled'>;
  size?: 'large' | 'small';
}

export function PillButton({
  text,
  icon: Icon,
  variant = 'primary',
  size = 'large',
  style,
  ...pressableProps
}: PillButtonProps): ReactElement {
  const palette = usePalette();
  const { fill, content } = VARIANT_COLORS[pressableProps.disabled ? 'disabled' : variant];
  const isLarge = size === 'large';
  return (
    <PressableScale
      {...pressableProps}
      style={[styles.button, styles[size], { backgroundColor: palette[fill] }, style]}
    >
      {Icon && (
        <Icon color={palette[content]} size={isLarge ? ICON_SIZE.medium : ICON_SIZE.small} />
      )}
      <AppText variant={isLarge ? 'title' : 'label'} color={content} isCentered>
        {text ?? pressableProps.label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.sheet,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
  },
  large: { minHeight: CONTROL_SIZE.primary, paddingHorizontal: SPACING.xl },
  small: { minHeight: CONTROL_SIZE.minimum, paddingHorizontal: SPACING.xs },
});
