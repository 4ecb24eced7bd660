import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CONTROL_SIZE, ICON_SIZE, RADIUS } from '@/shared/constants/tokens';
import { usePalette } from '@/shared/hooks/usePalette';

import { PressableScale, type PressableScaleProps } from './PressableScale';

interface RoundButtonProps extends Omit<PressableScaleProps, 'children'> {
  icon: LucideIcon;
}

const DISABLED_ICON_OPACITY = 0.35;

export function RoundButton({
  icon: Icon,
  style,
  ...pressableProps
}: RoundButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <PressableScale
      {...pressableProps}
      style={[styles.button, { backgroundColor: palette.surface }, style]}
    >
      <Icon
        color={palette.text}
        size={ICON_SIZE.medium}
        opacity={pressableProps.disabled ? DISABLED_ICON_OPACITY : 1}
      />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    height: CONTROL_SIZE.minimum,
    justifyContent: 'center',
    width: CONTROL_SIZE.minimum,
  },
});
