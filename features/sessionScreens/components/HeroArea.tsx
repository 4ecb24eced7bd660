import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SceneRegion } from '@/features/backdrop';
import { SPACING } from '@/shared/constants/tokens';
import { useAccessibilitySettings } from '@/shared/hooks/useAccessibilitySettings';
import { usePalette } from '@/shared/hooks/usePalette';
import { useScreenLayout } from '@/shared/hooks/useScreenLayout';
import { useScrimOpacity } from '@/shared/hooks/useScrimOpacity';
import { clampNumber } from '@/shared/utils/clampNumber';
import { formatFadeStops } from '@/shared/utils/formatFadeStops';

const DEFAULT_MIN_SIZE = 168;
const LARGE_TEXT_SIZE_FACTOR = 1.4;
const MAX_SIZE = 280;
const WIDE_MAX_SIZE = 400;

/** The scrim's diameter as a multiple of the hero's. */
const SCRIM_SCALE = 1.5;

/** The solid share of the scrim's radius, which reaches past the text in the hero. */
const SCRIM_SOLID_PERCENT = 48;

export interface Hero {
  render: (size: number) => ReactNode;
  /** Below 1, leaves water around the hero for the koi. */
  scale?: number;
  /** Below this size, the screen scrolls instead of shrinking the hero. */
  minSize?: number;
}

interface HeroAreaProps {
  hero: Hero;
  /** `region` only tells the pond where the ring is. `content` only draws the hero. */
  parts?: 'both' | 'region' | 'content';
  style?: StyleProp<ViewStyle>;
}

/** Centers the largest square that fits, for a session screen's dial, ring or countdown. */
export function HeroArea({ hero, parts = 'both', style }: HeroAreaProps): ReactElement {
  const { mode } = useScreenLayout();
  const { hasLargeText } = useAccessibilitySettings();
  const minSize = (hero.minSize ?? DEFAULT_MIN_SIZE) * (hasLargeText ? LARGE_TEXT_SIZE_FACTOR : 1);
  const [availableSize, setAvailableSize] = useState(MAX_SIZE);
  const maxSize = mode === 'wide' ? WIDE_MAX_SIZE : MAX_SIZE;
  const size = Math.round(
    clampNumber(Math.min(availableSize, maxSize) * (hero.scale ?? 1), minSize, maxSize),
  );
  const square = { width: size, height: size };

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setAvailableSize(Math.min(layout.width, layout.height) - SPACING.xxl)
      }
      style={[styles.area, { minHeight: minSize + SPACING.xxl }, style]}
    >
      {parts !== 'content' && <SceneRegion name="ring" style={[styles.layer, square]} />}
      {parts !== 'region' && (
        <>
          <HeroScrim size={size * SCRIM_SCALE} />
          <View style={[styles.layer, square]}>{hero.render(size)}</View>
        </>
      )}
    </View>
  );
}

function HeroScrim({ size }: { size: number }): ReactElement {
  const stops = formatFadeStops(usePalette().scrim, 100, SCRIM_SOLID_PERCENT, '%');
  const backgroundImage = `radial-gradient(circle closest-side, ${stops})`;
  const opacity = useScrimOpacity();
  return (
    <View
      style={[styles.layer, styles.scrim, { width: size, height: size, backgroundImage, opacity }]}
    />
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', flex: 1, justifyContent: 'center' },
  layer: { alignItems: 'center', justifyContent: 'center', position: 'absolute' },
  scrim: { pointerEvents: 'none' },
});
