import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CollectibleId } from '@/features/pond';
import { WATER_GRADIENT } from '@/shared/constants/palettes';
import { DURATION_MS, RADIUS } from '@/shared/constants/tokens';
import { usePalette } from '@/shared/hooks/usePalette';

import { COLLECTIBLE_ART } from '../collectibleArt';

const ASPECT_RATIO = 1.25;

/** The painting on water, or faded and grayed while it is locked. */
export function CollectibleImage({
  id,
  isUnlocked,
}: {
  id: CollectibleId;
  isUnlocked: boolean;
}): ReactElement {
  const palette = usePalette();
  const imageProps = {
    source: COLLECTIBLE_ART[id],
    contentFit: 'contain',
    transition: DURATION_MS.fast,
  } as const;
  return (
    <View style={[styles.frame, isUnlocked ? styles.water : { backgroundColor: palette.track }]}>
      <Image {...imageProps} style={[StyleSheet.absoluteFill, !isUnlocked && styles.fadedArt]} />
      {!isUnlocked && (
        <Image {...imageProps} tintColor={palette.secondaryText} style={styles.grayWash} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: ASPECT_RATIO, borderRadius: RADIUS.card, overflow: 'hidden' },
  water: { backgroundImage: WATER_GRADIENT },
  fadedArt: { opacity: 0.42 },
  grayWash: { ...StyleSheet.absoluteFill, opacity: 0.26 },
});
