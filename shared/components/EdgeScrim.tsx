import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../hooks/usePalette';
import { useScrimOpacity } from '../hooks/useScrimOpacity';
import { formatFadeStops } from '../utils/formatFadeStops';

const FADE_LENGTHS = { short: 56, regular: 104, long: 240 };
const OPPOSITE_EDGES = { top: 'bottom', bottom: 'top', right: 'left' } as const;

interface EdgeScrimProps {
  edge: keyof typeof OPPOSITE_EDGES;
  fade: keyof typeof FADE_LENGTHS;
}

/** Darkens the pond behind a parent view that touches `edge`, and fades out past its other side. */
export function EdgeScrim({ edge, fade }: EdgeScrimProps): ReactElement {
  const { scrim } = usePalette();
  const opacity = useScrimOpacity();
  const fadeLength = FADE_LENGTHS[fade];
  const backgroundImage = `linear-gradient(to ${edge}, ${formatFadeStops(scrim, 0, fadeLength, 'px')})`;

  return (
    <View
      style={[styles.scrim, { [OPPOSITE_EDGES[edge]]: -fadeLength, backgroundImage, opacity }]}
    />
  );
}

const styles = StyleSheet.create({ scrim: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
