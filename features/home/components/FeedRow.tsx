import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  findNextCollectible,
  listUnlockedCollectibles,
  pondStrings,
  usePond,
} from '@/features/pond';
import { usePondScene } from '@/features/scene';
import { AppText } from '@/shared/components/AppText';
import { PillButton } from '@/shared/components/PillButton';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { SPACING } from '@/shared/constants/tokens';
import { useAccessibilitySettings } from '@/shared/hooks/useAccessibilitySettings';
import { useHaptic } from '@/shared/hooks/useHaptic';
import { useServices } from '@/shared/services/ServicesContext';

import { homeStrings } from '../strings';

/** The progress to the next unlock, and Feed. */
export function FeedRow(): ReactElement {
  const { accessibility } = useServices();
  const { hasLargeText } = useAccessibilitySettings();
  const { dropPellet } = usePondScene();
  const playHaptic = useHaptic();
  const food = usePond((state) => state.food);
  const totalFed = usePond((state) => state.totalFed);
  const feedKoi = usePond((state) => state.feedKoi);

  const unlocked = listUnlockedCollectibles(totalFed);
  const next = findNextCollectible(totalFed);
  const previousUnlockFed = unlocked.at(-1)?.unlockFed ?? 0;
  const fraction = next ? (totalFed - previousUnlockFed) / (next.unlockFed - previousUnlockFed) : 1;
  const hasFood = food > 0;
  // With large text, the count of found items is left out so that more of the pond shows.
  const hasCaption = !hasFood || !hasLargeText;

  function handleFeed(): void {
    if (!feedKoi()) return;
    dropPellet();
    playHaptic(next?.unlockFed === totalFed + 1 ? 'success' : 'press');
    accessibility.announceMessage(homeStrings.formatFedAnnouncement(food - 1));
  }

  return (
    <View style={[styles.container, !hasLargeText && styles.row]}>
      <View style={[styles.progress, !hasLargeText && styles.rowProgress]}>
        <AppText variant="label">
          {next
            ? homeStrings.formatNextUnlock(next.name, next.unlockFed - totalFed)
            : homeStrings.allUnlocked}
        </AppText>
        <ProgressBar fraction={fraction} />
        {hasCaption && (
          <AppText variant="caption" color="secondaryText">
            {hasFood ? pondStrings.formatFoundCount(unlocked.length) : homeStrings.noFoodHint}
          </AppText>
        )}
      </View>
      <PillButton
        size="small"
        label={homeStrings.feed}
        accessibilityHint={hasFood ? undefined : homeStrings.noFoodHint}
        disabled={!hasFood}
        onPress={handleFeed}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, padding: SPACING.xs },
  row: { alignItems: 'center', flexDirection: 'row', paddingLeft: SPACING.md },
  progress: { gap: SPACING.xs + SPACING.xxs },
  rowProgress: { flex: 1 },
  button: { paddingHorizontal: SPACING.xxl },
});
