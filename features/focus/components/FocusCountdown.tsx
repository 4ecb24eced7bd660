import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { usePreferences } from '@/features/preferences';
import type { Session } from '@/features/session';
import {
  formatCountdown,
  roundUpToMinutes,
  sessionScreenStrings,
  useEndTimeText,
  useRemainingSeconds,
} from '@/features/sessionScreens';
import { AppText } from '@/shared/components/AppText';
import { LargeNumeral } from '@/shared/components/LargeNumeral';
import { PressableScale } from '@/shared/components/PressableScale';
import { useScreenLayout } from '@/shared/hooks/useScreenLayout';
import { sharedStrings } from '@/shared/strings';

import { focusStrings } from '../strings';
import { RING_INSET } from './DialFace';
import { RingArc } from './RingArc';

const ARC_WIDTH = 4;
const NUMERAL_SIZE_RATIO = { seconds: 0.245, minutes: 0.2 };

/** The only part of the running screen that renders each second. */
export function FocusCountdown({
  session,
  size,
}: {
  session: Session;
  size: number;
}): ReactElement {
  const remainingSeconds = useRemainingSeconds(session);
  const endTime = useEndTimeText(session);
  const showWholeMinutes = usePreferences((state) => state.preferences.showWholeMinutes);
  const updatePreferences = usePreferences((state) => state.updatePreferences);
  const remainingMinutes = roundUpToMinutes(remainingSeconds);
  const status = endTime ? focusStrings.formatUntilLabel(endTime) : sessionScreenStrings.paused;
  // Whole minutes, so that a screen reader does not speak each second.
  const label = `${sessionScreenStrings.formatMinutesLeft(remainingMinutes)}, ${status}`;
  // In laptop pose the countdown is above the hinge, where nothing is interactive.
  const isInteractive = useScreenLayout().mode !== 'laptop';
  const digits = (
    <>
      <LargeNumeral size={size * NUMERAL_SIZE_RATIO[showWholeMinutes ? 'minutes' : 'seconds']}>
        {showWholeMinutes
          ? sharedStrings.formatShortMinutes(remainingMinutes)
          : formatCountdown(remainingSeconds)}
      </LargeNumeral>
      <AppText variant="detail" color="secondaryText" isCentered>
        {status}
      </AppText>
    </>
  );

  return (
    <>
      <Svg width={size} height={size}>
        <RingArc
          size={size}
          radius={size / 2 - RING_INSET}
          strokeWidth={ARC_WIDTH}
          fraction={remainingSeconds / session.plannedSeconds}
        />
      </Svg>
      {isInteractive ? (
        <PressableScale
          label={label}
          accessibilityHint={
            showWholeMinutes ? focusStrings.showSecondsHint : focusStrings.showMinutesHint
          }
          onPress={() => updatePreferences({ showWholeMinutes: !showWholeMinutes })}
          style={styles.digits}
        >
          {digits}
        </PressableScale>
      ) : (
        <View accessible role="timer" aria-label={label} style={styles.digits}>
          {digits}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ digits: { position: 'absolute' } });
