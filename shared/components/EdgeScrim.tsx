import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/shared/hooks/usePalette';
import { useScrimOpacity } from '@/shared/hooks/useScrimOpacity';

const FADE_LENGTH = 110;

/** Hexadecimal alpha values along a smoothstep curve. A linear fade shows a band at each end. */
const FADE_ALPHAS = ['FF', 'F2', 'D7', 'B0', '80', '4F', '28', '0D', '00'];

const GRADIENT_VECTORS = {
  top: { start: { x: 0, y: 0 }, end: { x: 0, y: 1 } },
  bottom: { start: { x: 0, y: 1 }, end: { x: 0, y: 0 } },
  right: { start: { x: 1, y: 0 }, end: { x: 0, y: 0 } },
};

interface EdgeScrimProps {
  /** The screen edge that the parent touches. The scrim fades out past the opposite side. */
  edge: keyof typeof GRADIENT_VECTORS;
}

/** Darkens the pond behind its parent view, for the text in it. */
export function EdgeScrim({ edge }: EdgeScrimProps): ReactElement {
  const { scrim } = usePalette();
  const [first, second, ...rest] = FADE_ALPHAS.map((alpha) => scrim + alpha);
  return (
    <View style={[styles.scrim, { backgroundColor: scrim, opacity: useScrimOpacity() }]}>
      <LinearGradient
        {...GRADIENT_VECTORS[edge]}
        colors={[first, second, ...rest]}
        style={styles[edge]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  top: { height: FADE_LENGTH, left: 0, position: 'absolute', right: 0, top: '100%' },
  bottom: { bottom: '100%', height: FADE_LENGTH, left: 0, position: 'absolute', right: 0 },
  right: { bottom: 0, position: 'absolute', right: '100%', top: 0, width: FADE_LENGTH },
});
