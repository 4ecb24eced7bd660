import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/shared/hooks/usePalette';
import { useScrimOpacity } from '@/shared/hooks/useScrimOpacity';
import { formatFadeStops } from '@/shared/utils/formatFadeStops';

const FADE_HEIGHTS = { compact: 56, regular: 104 };

interface EdgeScrimProps {
  edge: 'top' | 'bottom';
  /** Shortens the fade, for a low screen or a thin bar. */
  isCompact: boolean;
}

/** Darkens the pond behind a parent view that touches `edge`, and fades out past its other side. */
export function EdgeScrim({ edge, isCompact }: EdgeScrimProps): ReactElement {
  const { scrim } = usePalette();
  const opacity = useScrimOpacity();
  const fadeHeight = FADE_HEIGHTS[isCompact ? 'compact' : 'regular'];
  const backgroundImage = `linear-gradient(to ${edge}, ${formatFadeStops(scrim, 0, fadeHeight, 'px')})`;
  const overhang = edge === 'top' ? { bottom: -fadeHeight } : { top: -fadeHeight };
  return <View style={[styles.scrim, overhang, { backgroundImage, opacity }]} />;
}

const styles = StyleSheet.create({ scrim: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
