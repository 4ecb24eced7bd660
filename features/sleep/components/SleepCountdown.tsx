import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Session } from '@/features/session';
import {
  formatCountdown,
  roundUpToMinutes,
  sessionScreenStrings,
  useEndTimeText,
  useRemainingSeconds,
} from '@/features/sessionScreens';
import { SLEEP_FADE_MS, usePlaybackStatus } from '@/features/sound';
import { AppText } from '@/shared/components/AppText';
import { LargeNumeral } from '@/shared/components/LargeNumeral';
import { SECOND_MS } from '@/shared/constants/time';
import { TEXT_VARIANTS } from '@/shared/constants/typography';
import { useAccessibilitySettings } from '@/shared/hooks/useAccessibilitySettings';

import { sleepStrings } from '../strings';

const NUMERAL_SIZE_RATIO = 0.34;
/** Two lines, so that the digits stay in position when the sound pauses. */
const MIN_STATUS_HEIGHT = 2 * TEXT_VARIANTS.detail.lineHeight;

interface SleepCountdownProps {
  session: Session;
  size: number;
}

/** The only part of the running screen that renders each second. */
export function SleepCountdown({ session, size }: SleepCountdownProps): ReactElement {
  const remainingSeconds = useRemainingSeconds(session);
  const { fontScale } = useAccessibilitySettings();
  const endTime = useEndTimeText(session);
  const isFading = remainingSeconds * SECOND_MS <= SLEEP_FADE_MS;
  const statusText = {
    playing:
      endTime && !isFading ? sleepStrings.formatFadeOutTime(endTime) : sleepStrings.fadingOut,
    paused: sleepStrings.soundPaused,
    failed: sleepStrings.soundFailed,
  }[usePlaybackStatus()];
  // Whole minutes, so that a screen reader does not speak each second.
  const minutesLeft = sessionScreenStrings.formatMinutesLeft(roundUpToMinutes(remainingSeconds));

  return (
    <View accessible role="timer" aria-label={`${minutesLeft}, ${statusText}`}>
      <LargeNumeral size={size * NUMERAL_SIZE_RATIO}>
        {formatCountdown(remainingSeconds)}
      </LargeNumeral>
      <AppText
        variant="detail"
        color="secondaryText"
        isCentered
        style={{ minHeight: MIN_STATUS_HEIGHT * fontScale }}
      >
        {statusText}
      </AppText>
    </View>
  );
}
