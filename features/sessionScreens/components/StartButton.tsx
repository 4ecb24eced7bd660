import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateFoodAward } from '@/features/session';
import { AppText } from '@/shared/components/AppText';
import { PillButton } from '@/shared/components/PillButton';
import { MINUTE_MS, MINUTE_SECONDS } from '@/shared/constants/time';
import { SPACING } from '@/shared/constants/tokens';
import { useClockValue } from '@/shared/hooks/useClockValue';
import { formatClockTime } from '@/shared/utils/localTime';

import { sessionScreenStrings } from '../strings';

interface StartButtonProps {
  minutes: number;
  onPress: () => void;
  formatEndText?: (time: string) => string;
}

/** Start, with the end time and the food that a session of `minutes` earns. */
export function StartButton({
  minutes,
  onPress,
  formatEndText = sessionScreenStrings.formatEndTime,
}: StartButtonProps): ReactElement {
  const endTime = useClockValue((clock) =>
    formatClockTime(clock.getTimeMs() + minutes * MINUTE_MS, clock.getLocaleSettings()),
  );
  const food = calculateFoodAward(minutes * MINUTE_SECONDS);
  return (
    <View style={styles.container}>
      <PillButton icon={Play} label={sessionScreenStrings.start} onPress={onPress} />
      <AppText variant="footnote" color="secondaryText" isCentered>
        {sessionScreenStrings.formatStartSummary(formatEndText(endTime), food)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.md } });
