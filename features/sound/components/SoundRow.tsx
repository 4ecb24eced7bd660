import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { PressableScale } from '@/shared/components/PressableScale';
import { ICON_SIZE, RADIUS, SPACING } from '@/shared/constants/tokens';
import { useAccessibilitySettings } from '@/shared/hooks/useAccessibilitySettings';
import { usePalette } from '@/shared/hooks/usePalette';

import { soundStrings } from '../strings';
import { LevelBars } from './LevelBars';

const ROW_HEIGHT = 48;
const ICON_TILE_SIZE = 34;

interface SoundRowProps {
  title: string;
  category?: string;
  icon: LucideIcon;
  isSelected: boolean;
  isPreviewing?: boolean;
  onPress: () => void;
}

export function SoundRow({
  title,
  category,
  icon: Icon,
  isSelected,
  isPreviewing = false,
  onPress,
}: SoundRowProps): ReactElement {
  const palette = usePalette();
  const { hasLargeText } = useAccessibilitySettings();
  const iconColor = isSelected ? palette.onAccent : palette.secondaryText;
  return (
    <PressableScale
      role="radio"
      label={category ? `${title}, ${category}` : title}
      aria-checked={isSelected}
      accessibilityHint={isPreviewing ? soundStrings.stopPreviewHint : undefined}
      pressedScale={1}
      onPress={onPress}
      style={[styles.row, isSelected && { backgroundColor: palette.track }]}
    >
      <View style={[styles.tile, { backgroundColor: isSelected ? palette.accent : palette.track }]}>
        {isPreviewing ? (
          <LevelBars color={iconColor} />
        ) : (
          <Icon color={iconColor} size={ICON_SIZE.medium} />
        )}
      </View>
      <View style={hasLargeText ? styles.stackedLabels : styles.inlineLabels}>
        <AppText variant={isSelected ? 'strong' : 'row'}>{title}</AppText>
        {category && (
          <AppText variant="footnote" color="secondaryText" style={styles.category}>
            {category}
          </AppText>
        )}
      </View>
      <Check color={palette.accent} size={ICON_SIZE.medium} opacity={isSelected ? 1 : 0} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: ROW_HEIGHT,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  tile: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    height: ICON_TILE_SIZE,
    justifyContent: 'center',
    marginRight: SPACING.xs,
    width: ICON_TILE_SIZE,
  },
  inlineLabels: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.xs,
    justifyContent: 'space-between',
  },
  stackedLabels: { flex: 1 },
  category: { flexShrink: 0 },
});
