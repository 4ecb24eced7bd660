import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import type { Session } from '@/features/session';
import { AppText } from '@/shared/components/AppText';
import { ModalTitle } from '@/shared/components/overlay/ModalTitle';
import { PillButton } from '@/shared/components/PillButton';
import { DURATION_MS, MAX_WIDTH, RADIUS, SPACING } from '@/shared/constants/tokens';
import { useAccessibilitySettings } from '@/shared/hooks/useAccessibilitySettings';
import { usePalette } from '@/shared/hooks/usePalette';
import { useScreenLayout } from '@/shared/hooks/useScreenLayout';

import { roundUpToMinutes } from '../formatCountdown';
import { sessionScreenStrings } from '../strings';

const DAY_ART = require('@/assets/art/result-day.webp');
const NIGHT_ART = require('@/assets/art/result-night.webp');
const ART_ASPECT_RATIO = 1.8;

export function ResultCard({
  result,
  onClose,
}: {
  result: Session;
  onClose: () => void;
}): ReactElement {
  const palette = usePalette();
  const { isSideBySide, isCompact } = useScreenLayout();
  // Large text on a short screen needs the art's space to keep the button in view.
  const hasArt = !(useAccessibilitySettings().hasLargeText && isCompact);
  const isRow = hasArt && isSideBySide && isCompact;
  return (
    <Animated.View
      entering={FadeInDown.duration(DURATION_MS.slow)}
      style={[styles.card, isRow && styles.rowCard, { backgroundColor: palette.surface }]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={isRow && styles.row}>
        {hasArt && (
          <Image
            source={result.kind === 'sleep' ? NIGHT_ART : DAY_ART}
            style={isRow ? styles.rowPart : styles.art}
          />
        )}
        <View style={[styles.content, isRow && styles.rowPart]}>
          <ModalTitle variant="display">
            {sessionScreenStrings.formatResultTitle(result.foodAwarded)}
          </ModalTitle>
          <AppText color="secondaryText" isCentered>
            {sessionScreenStrings.resultMessages[result.kind](
              roundUpToMinutes(result.plannedSeconds),
            )}
          </AppText>
          <PillButton
            label={sessionScreenStrings.backToPond}
            onPress={onClose}
            style={styles.button}
          />
        </View>
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.sheet,
    flexShrink: 1,
    maxWidth: MAX_WIDTH.sheet,
    overflow: 'hidden',
    width: '100%',
  },
  rowCard: { maxWidth: MAX_WIDTH.content },
  row: { flexDirection: 'row' },
  rowPart: { width: '50%' },
  art: { aspectRatio: ART_ASPECT_RATIO, width: '100%' },
  content: { gap: SPACING.xs, padding: SPACING.xxl },
  button: { marginTop: SPACING.xl },
});
