import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CollectibleId } from '@/features/pond';
import { WATER_GRADIENT } from '@/shared/constants/palettes';
import { RADIUS } from '@/shared/constants/tokens';
import { usePalette } from '@/shared/hooks/usePalette';

import { COLLECTIBLE_ART } from '../collectibleArt';

const ASPECT_RATIO = 1.25;
const LOCKED_OPACITY = 0.3;

/** The painting on water, or its silhouette while it is locked. */
export function CollectibleImage({
  id,
  isUnlocked,
}: {
  id: CollectibleId;
  isUnlocked: boolean;
}): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.frame, { backgroundColor: palette.track }]}>
      {isUnlocked && <LinearGradient colors={WATER_GRADIENT} style={StyleSheet.absoluteFill} />}
      <Image
        source={COLLECTIBLE_ART[id]}
        recyclingKey={id}
        contentFit="contain"
        tintColor={isUnlocked ? null : palette.secondaryText}
        style={[StyleSheet.absoluteFill, !isUnlocked && styles.locked]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: ASPECT_RATIO, borderRadius: RADIUS.card, overflow: 'hidden' },
  locked: { opacity: LOCKED_OPACITY },
});
