import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLLECTIBLES, listUnlockedCollectibles, pondStrings, usePond } from '@/features/pond';
import { AppText } from '@/shared/components/AppText';
import { PageFrame } from '@/shared/components/PageFrame';
import { MAX_WIDTH, SPACING } from '@/shared/constants/tokens';
import { useAccessibilitySettings } from '@/shared/hooks/useAccessibilitySettings';
import { useScreenLayout } from '@/shared/hooks/useScreenLayout';

import { collectionStrings } from '../strings';
import { CollectibleCard } from './CollectibleCard';

/** What a card's text needs at the default font scale. */
const MIN_TEXT_COLUMN_WIDTH = 148;
/** Larger paintings fill a tablet's screen. */
const MIN_WIDE_COLUMN_WIDTH = 210;

/** Each divides the twelve collectibles into full rows. */
const COLUMN_COUNTS = [4, 3, 2];

/** Just past the screen's edge. The default renders most of the grid before the first frame. */
const DRAW_DISTANCE = 60;

export function CollectionScreen(): ReactElement {
  const { width, padding, mode } = useScreenLayout();
  const { fontScale } = useAccessibilitySettings();
  const totalFed = usePond((state) => state.totalFed);
  const foundText = pondStrings.formatFoundCount(listUnlockedCollectibles(totalFed).length);

  // Each card brings half of the gap between cards as its own margin.
  const screenPadding = Math.max(padding.left, padding.right) - SPACING.md / 2;
  const gridWidth = Math.min(MAX_WIDTH.grid, width - 2 * screenPadding);
  const minColumnWidth = Math.max(
    MIN_TEXT_COLUMN_WIDTH * fontScale,
    mode === 'wide' ? MIN_WIDE_COLUMN_WIDTH : 0,
  );
  const columnCount = COLUMN_COUNTS.find((count) => gridWidth / count >= minColumnWidth) ?? 1;

  return (
    <PageFrame title={collectionStrings.title}>
      <FlashList
        key={columnCount}
        data={COLLECTIBLES}
        drawDistance={DRAW_DISTANCE}
        numColumns={columnCount}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CollectibleCard key={item.id} collectible={item} />}
        contentContainerStyle={{
          paddingHorizontal: (width - gridWidth) / 2,
          paddingBottom: padding.bottom,
        }}
        ListHeaderComponent={
          <AppText variant="detail" color="secondaryText" isCentered style={styles.summary}>
            {collectionStrings.formatSummary(foundText, totalFed)}
          </AppText>
        }
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({ summary: { marginBottom: SPACING.sm } });
