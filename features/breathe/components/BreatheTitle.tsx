import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Session } from '@/features/session';
import { formatCountdown, roundUpToMinutes, sessionScreenStrings } from '@/features/sessionScreens';
import { AppText } from '@/shared/components/AppText';

import { breatheStrings } from '../strings';
import { RemainingSecondsContext } from './CountdownProvider';

/** The time left and the pattern's name, in the title bar. */
export function BreatheTitle({ session }: { session: Session }): ReactElement {
  const remainingSeconds = use(RemainingSecondsContext);
  const patternName = breatheStrings.patterns[session.breathPattern ?? 'even'];
  const timeLeft = sessionScreenStrings.formatMinutesLeft(roundUpToMinutes(remainingSeconds));
  return (
    <View accessible role="timer" aria-label={`${patternName}, ${timeLeft}`}>
      <AppText variant="title" isCentered style={styles.countdown}>
        {formatCountdown(remainingSeconds)}
      </AppText>
      <AppText variant="footnote" color="secondaryText" isCentered>
        {patternName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ countdown: { fontVariant: ['tabular-nums'] } });
