import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession, type Session } from '@/features/session';
import { SPACING } from '@/shared/constants/tokens';
import { useHaptic } from '@/shared/hooks/useHaptic';

import { sessionScreenStrings } from '../strings';
import { ControlButton } from './ControlButton';

interface TimerControlsProps {
  session: Session;
  /** The ControlButton to the left of Pause. */
  soundButton: ReactNode;
  onEnd: () => void;
}

/** The control row of Focus and Breathe. */
export function TimerControls({ session, soundButton, onEnd }: TimerControlsProps): ReactElement {
  const playHaptic = useHaptic();
  const isPaused = session.state === 'paused';
  const togglePause = useSession((state) => (isPaused ? state.resumeSession : state.pauseSession));
  return (
    <View style={styles.row}>
      {soundButton}
      <ControlButton
        isPrimary
        icon={isPaused ? Play : Pause}
        label={isPaused ? sessionScreenStrings.resume : sessionScreenStrings.pause}
        onPress={() => {
          playHaptic('press');
          togglePause();
        }}
      />
      <ControlButton icon={X} label={sessionScreenStrings.end} onPress={onEnd} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.lg, justifyContent: 'center' },
});
