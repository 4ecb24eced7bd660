import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { Session } from '@/features/session';
import { AppText } from '@/shared/components/AppText';
import { ModalTitle } from '@/shared/components/overlay/ModalTitle';
import { PillButton } from '@/shared/components/PillButton';
import { ScrollArea } from '@/shared/components/ScrollArea';
import { DURATION_MS, MAX_WIDTH, RADIUS, SPACING } from '@/shared/constants/tokens';
import { useAccessibilitySettings } from '@/shared/hooks/useAccessibilitySettings';
import { usePalette } from '@/shared/hooks/usePalette';
import { useScreenLayout } from '@/shared/hooks/useScreenLayout';

import { roundUpToMinutes } from '../formatCountdown';
import { sessionScreenStrings } from '../strings';

const DAY_ART = require('@/assets/art/result-day.webp');
const NIGHT_ART = require('@/assets/art/result-night.webp');
const ART_HEIGHT = 200;
/** On a low screen the art gives up its height before the text starts to scroll. */
const ART_FLEX_SHRINK = 1000;

export function ResultCard({
  result,
  onClose,
}: {
  result: Session;
  onClose: () => void;
}): ReactElement {
  const palette = usePalette();
  const { isSideBySide, isCompact } = useScreenLayout();
  const { hasLargeText } = useAccessibilitySettings();
  // Large text on a short screen needs the art's space.
  const hasArt = !(hasLargeText && isCompact);

  return (
    <Animated.View
      // A deferred Sleep result appears in a frame that has already faded in.
      entering={result.kind === 'sleep' ? FadeIn.duration(DURATION_MS.slow) : undefined}
      style={[
        styles.card,
        isSideBySide && styles.wideCard,
        { backgroundColor: palette.surface, borderColor: palette.track },
      ]}
    >
      {hasArt && (
        <Image
          source={result.kind === 'sleep' ? NIGHT_ART : DAY_ART}
          transition={DURATION_MS.fast}
          style={isSideBySide ? styles.sideArt : styles.topArt}
        />
      )}
      <View style={isSideBySide ? styles.sideContent : styles.content}>
        <ScrollArea contentContainerStyle={styles.text}>
          <ModalTitle variant={hasLargeText ? 'heading' : 'display'}>
            {sessionScreenStrings.formatResultTitle(result.foodAwarded)}
          </ModalTitle>
          <AppText color="secondaryText" isCentered>
            {sessionScreenStrings.resultMessages[result.kind](
              roundUpToMinutes(result.plannedSeconds),
            )}
          </AppText>
        </ScrollArea>
        <PillButton
          label={sessionScreenStrings.backToPond}
          onPress={onClose}
          style={styles.button}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    flexShrink: 1,
    maxWidth: MAX_WIDTH.sheet,
    overflow: 'hidden',
    width: '100%',
  },
  wideCard: { flexDirection: 'row', maxWidth: MAX_WIDTH.content },
  topArt: { flexShrink: ART_FLEX_SHRINK, height: ART_HEIGHT },
  sideArt: { width: '50%' },
  content: { flexShrink: 1 },
  sideContent: { flex: 1 },
  text: { gap: SPACING.xs, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xxl },
  button: { margin: SPACING.xxl, marginTop: SPACING.xl },
});
