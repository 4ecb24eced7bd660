import { useId, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { SceneRegion } from '@/features/backdrop';
import { SPACING } from '@/shared/constants/tokens';
import { useAccessibilitySettings } from '@/shared/hooks/useAccessibilitySettings';
import { usePalette } from '@/shared/hooks/usePalette';
import { useScreenLayout } from '@/shared/hooks/useScreenLayout';
import { useScrimOpacity } from '@/shared/hooks/useScrimOpacity';
import { clampNumber } from '@/shared/utils/clampNumber';

const DEFAULT_MIN_SIZE = 168;
const LARGE_TEXT_SIZE_FACTOR = 1.4;
const MAX_SIZE = 280;
const WIDE_MAX_SIZE = 400;

/** The scrim's diameter as a multiple of the hero's. */
const SCRIM_SCALE = 1.5;

/** Gradient offsets and opacity factors. The solid part reaches past the text in the hero. */
const SCRIM_STOPS = [
  [0.5, 1],
  [0.62, 0.8],
  [0.75, 0.42],
  [0.88, 0.12],
  [1, 0],
];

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
  const gradientId = useId();
  const { scrim } = usePalette();
  const opacity = useScrimOpacity();
  return (
    <View style={[styles.layer, styles.scrim]}>
      <Svg width={size} height={size}>
        <Defs>
          <RadialGradient id={gradientId}>
            {SCRIM_STOPS.map(([offset, factor]) => (
              <Stop key={offset} offset={offset} stopColor={scrim} stopOpacity={opacity * factor} />
            ))}
          </RadialGradient>
        </Defs>
        <Circle cx={size / 2} cy={size / 2} r={size / 2} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', flex: 1, justifyContent: 'center' },
  layer: { alignItems: 'center', justifyContent: 'center', position: 'absolute' },
  scrim: { pointerEvents: 'none' },
});
