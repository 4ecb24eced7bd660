import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/shared/constants/tokens';
import { usePalette } from '@/shared/hooks/usePalette';
import { useScrimOpacity } from '@/shared/hooks/useScrimOpacity';

/** The spread exceeds half the blur, so the shadow is solid where it meets the view. */
const SHADOW_GEOMETRY = '0 0 48px 44px';

/** Darkens the pond behind a parent view that touches no screen edge. */
export function LocalScrim(): ReactElement {
  const { scrim } = usePalette();
  const opacity = useScrimOpacity();
  return (
    <View
      style={[
        styles.scrim,
        { backgroundColor: scrim, boxShadow: `${SHADOW_GEOMETRY} ${scrim}`, opacity },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.sheet, pointerEvents: 'none' },
});
