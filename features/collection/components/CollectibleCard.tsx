import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePond, type Collectible } from '@/features/pond';
import { AppText } from '@/shared/components/AppText';
import { PillButton } from '@/shared/components/PillButton';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { CONTROL_SIZE, ICON_SIZE, RADIUS, SPACING } from '@/shared/constants/tokens';
import { useHaptic } from '@/shared/hooks/useHaptic';
import { usePalette } from '@/shared/hooks/usePalette';

import { collectionStrings } from '../strings';
import { CollectibleImage } from './CollectibleImage';

export function CollectibleCard({ collectible }: { collectible: Collectible }): ReactElement {
  const { id, name, unlockFed } = collectible;
  const palette = usePalette();
  const playHaptic = useHaptic();
  const totalFed = usePond((state) => state.totalFed);
  const isPlaced = usePond((state) => state.placedItemIds.includes(id));
  const setItemPlaced = usePond((state) => state.setItemPlaced);
  const isUnlocked = totalFed >= unlockFed;

  return (
    <View style={[styles.card, { backgroundColor: palette.surface }]}>
      <CollectibleImage id={id} isUnlocked={isUnlocked} />
      <View accessible style={styles.labels}>
        <AppText variant="strong">{name}</AppText>
        <AppText variant="caption" color="secondaryText">
          {isUnlocked
            ? collectionStrings.formatUnlockedLabel(unlockFed)
            : collectionStrings.formatUnlockCondition(unlockFed)}
        </AppText>
      </View>
      {isUnlocked ? (
        <PillButton
          role="switch"
          aria-checked={isPlaced}
          label={collectionStrings.formatToggleLabel(name)}
          text={isPlaced ? collectionStrings.placed : collectionStrings.place}
          icon={isPlaced ? Check : Plus}
          variant={isPlaced ? 'tonal' : 'primary'}
          size="small"
          onPress={() => {
            playHaptic('press');
            setItemPlaced(id, !isPlaced);
          }}
        />
      ) : (
        <View
          accessible
          role="img"
          aria-label={collectionStrings.formatLockedLabel(totalFed, unlockFed)}
          style={styles.lock}
        >
          <Lock color={palette.secondaryText} size={ICON_SIZE.small} />
          <View style={styles.progress}>
            <ProgressBar fraction={totalFed / unlockFed} />
          </View>
          <AppText variant="caption" color="secondaryText">
            {collectionStrings.formatProgress(totalFed, unlockFed)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.panel,
    flex: 1,
    gap: SPACING.sm,
    margin: SPACING.md / 2,
    padding: SPACING.sm,
  },
  labels: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  lock: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: CONTROL_SIZE.minimum,
    paddingHorizontal: SPACING.xs,
  },
  progress: { flex: 1 },
});
