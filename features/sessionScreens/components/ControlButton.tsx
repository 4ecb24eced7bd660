import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '@/shared/components/AppText';
import { PressableScale, type PressableScaleProps } from '@/shared/components/PressableScale';
import { CONTROL_SIZE, ICON_SIZE, RADIUS, SPACING } from '@/shared/constants/tokens';
import { usePalette } from '@/shared/hooks/usePalette';

import { useAutoHideStyle } from '../hooks/useAutoHideControls';

interface ControlButtonProps extends Omit<PressableScaleProps, 'children' | 'style'> {
  icon: LucideIcon;
  /** The visible caption, when it is shorter than the accessible `label`. */
  caption?: string;
  isPrimary?: boolean;
}

/** A round session control. Its fill and caption fade, and the bare icon beneath stays. */
export function ControlButton({
  icon: Icon,
  caption,
  isPrimary = false,
  ...pressableProps
}: ControlButtonProps): ReactElement {
  const palette = usePalette();
  const autoHideStyle = useAutoHideStyle();
  const size = isPrimary ? CONTROL_SIZE.hero : CONTROL_SIZE.primary;
  const iconSize = isPrimary ? ICON_SIZE.hero : ICON_SIZE.large;
  const fill = {
    width: size,
    height: size,
    backgroundColor: isPrimary ? palette.button : palette.surface,
  };
  return (
    <PressableScale {...pressableProps} style={styles.button}>
      <View style={styles.iconArea}>
        <Icon color={palette.secondaryText} size={iconSize} strokeWidth={1.75} />
        <Animated.View style={[styles.fill, fill, autoHideStyle]}>
          <Icon
            color={isPrimary ? palette.onButton : palette.text}
            size={iconSize}
            strokeWidth={1.75}
          />
        </Animated.View>
      </View>
      <Animated.View style={autoHideStyle}>
        <AppText variant="caption" color="secondaryText" isCentered>
          {caption ?? pressableProps.label}
        </AppText>
      </Animated.View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: SPACING.sm, minWidth: CONTROL_SIZE.hero },
  iconArea: { alignItems: 'center', height: CONTROL_SIZE.hero, justifyContent: 'center' },
  fill: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    justifyContent: 'center',
    position: 'absolute',
  },
});
