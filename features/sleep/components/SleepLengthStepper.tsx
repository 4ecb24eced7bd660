import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SLEEP_STEP_MINUTES } from '@/features/preferences';
import { AppText } from '@/shared/components/AppText';
import { LargeNumeral } from '@/shared/components/LargeNumeral';
import { RoundButton } from '@/shared/components/RoundButton';
import { PALETTES } from '@/shared/constants/palettes';
import { SESSION_MINUTE_LIMITS } from '@/shared/constants/sessionKinds';
import { useHaptic } from '@/shared/hooks/useHaptic';
import { sharedStrings } from '@/shared/strings';
import { clampNumber } from '@/shared/utils/clampNumber';
import { createAdjustableProps } from '@/shared/utils/createAdjustableProps';

import { sleepStrings } from '../strings';

const NUMERAL_SIZE = 80;

/** Fixed, so that the buttons stay under the thumb as the digits change. */
const VALUE_WIDTH = 160;

interface SleepLengthStepperProps {
  minutes: number;
  onChange: (minutes: number) => void;
}

export function SleepLengthStepper({ minutes, onChange }: SleepLengthStepperProps): ReactElement {
  const playHaptic = useHaptic();
  const { min, max } = SESSION_MINUTE_LIMITS.sleep;

  function stepMinutes(direction: 1 | -1): void {
    playHaptic('selection');
    onChange(clampNumber(minutes + direction * SLEEP_STEP_MINUTES, min, max));
  }

  return (
    <View style={styles.row}>
      <RoundButton
        icon={Minus}
        label={sleepStrings.formatShortenLabel(SLEEP_STEP_MINUTES)}
        disabled={minutes <= min}
        onPress={() => stepMinutes(-1)}
        style={styles.button}
      />
      <View
        {...createAdjustableProps(
          sleepStrings.length,
          sharedStrings.formatMinutes(minutes),
          stepMinutes,
        )}
        style={styles.value}
      >
        <LargeNumeral size={NUMERAL_SIZE}>{minutes}</LargeNumeral>
        <AppText variant="detail" color="secondaryText" isCentered>
          {sharedStrings.formatMinuteUnit(minutes)}
        </AppText>
      </View>
      <RoundButton
        icon={Plus}
        label={sleepStrings.formatLengthenLabel(SLEEP_STEP_MINUTES)}
        disabled={minutes >= max}
        onPress={() => stepMinutes(1)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  button: { backgroundColor: PALETTES.sleep.track },
  value: { width: VALUE_WIDTH },
});
