import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

import { BreatheRunningScreen } from '@/features/breathe';
import { FocusRunningScreen } from '@/features/focus';
import { useSession } from '@/features/session';
import { useSessionNavigation } from '@/features/sessionScreens';
import { SleepRunningScreen } from '@/features/sleep';
import { DURATION_MS } from '@/shared/constants/tokens';

const RUNNING_SCREENS = {
  focus: FocusRunningScreen,
  breathe: BreatheRunningScreen,
  sleep: SleepRunningScreen,
};

/** Shows the active session. After a completion it stays, empty, beneath the result. */
export function RunningScreen(): ReactElement | null {
  const session = useSession((state) => state.activeSession);
  const hasResult = useSession((state) => state.pendingResult !== null);
  const pauseBreathing = useSession((state) => state.pauseBreathing);
  const { openPond } = useSessionNavigation();
  const shouldLeave = useIsFocused() && !session && !hasResult;

  useFocusEffect(useCallback(() => pauseBreathing, [pauseBreathing]));
  useEffect(() => {
    if (shouldLeave) openPond();
  }, [openPond, shouldLeave]);

  if (!session) return null;
  const SessionScreen = RUNNING_SCREENS[session.kind];
  // Without the fade, the pond would brighten between the screen's scrims and the result's backdrop.
  return (
    <Animated.View
      key={session.id}
      exiting={FadeOut.duration(DURATION_MS.slow)}
      style={styles.screen}
    >
      <SessionScreen session={session} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
