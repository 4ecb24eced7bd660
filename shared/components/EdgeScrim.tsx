import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/shared/hooks/usePalette';
import { useScrimOpacity } from '@/shared/hooks/useScrimOpacity';

const FADE_HEIGHTS = { compact: 56, regular: 104 };

/** Hexadecimal alpha values along a smoothstep curve. A linear fade shows a band at each end. */
const FADE_ALPHAS = ['FF', 'F2', 'D7', 'B0', '80', '4F', '28', '0D', '00'];

interface EdgeScrimProps {
  edge: 'top' | 'bottom';
  /** Shortens the fade, for a low screen or a thin bar. */
  isCompact: boolean;
}

/** Darkens the pond behind a parent view that touches `edge`, and fades out past its other side. */
export function EdgeScrim({ edge, isCompact }: EdgeScrimProps): ReactElement {
  const { scrim } = usePalette();
  const opacity = useScrimOpacity();
  const height = FADE_HEIGHTS[isCompact ? 'compact' : 'regular'];
  const colors = FADE_ALPHAS.map((alpha) => scrim + alpha);
  const [first, second, ...rest] = edge === 'top' ? colors : colors.reverse();
  return (
    <View style={[styles.scrim, { backgroundColor: scrim, opacity }]}>
      <LinearGradient
        colors={[first, second, ...rest]}
        style={[styles.fade, { height, [edge]: '100%' }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  fade: { left: 0, position: 'absolute', right: 0 },
});
