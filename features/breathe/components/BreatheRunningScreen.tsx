import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useState, type ReactElement } from 'react';

import { usePreferences } from '@/features/preferences';
import type { Session } from '@/features/session';
import {
  ControlButton,
  EndSessionDialog,
  SessionScreenFrame,
  TimerControls,
} from '@/features/sessionScreens';
import { CONTROL_SIZE, SPACING } from '@/shared/constants/tokens';

import { breatheStrings } from '../strings';
import { BreatheTitle } from './BreatheTitle';
import { BreathingGuide } from './BreathingGuide';
import { BREATHING_HERO_SIZING } from './BreathingRing';
import { CountdownProvider } from './CountdownProvider';
import { PausedDialog } from './PausedDialog';

/** The setup screen's two rows of chips. */
const SETUP_OPTIONS_HEIGHT = 2 * CONTROL_SIZE.minimum + SPACING.sm;

export function BreatheRunningScreen({ session }: { session: Session }): ReactElement {
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const breatheChime = usePreferences((state) => state.preferences.breatheChime);
  const updatePreferences = usePreferences((state) => state.updatePreferences);
  const isPaused = session.state === 'paused';
  if (isPaused && isConfirmingEnd) setIsConfirmingEnd(false);

  return (
    <CountdownProvider session={session}>
      <SessionScreenFrame
        kind="breathe"
        session={session}
        title={<BreatheTitle session={session} />}
        hero={{
          ...BREATHING_HERO_SIZING,
          render: (size) => <BreathingGuide session={session} size={size} />,
        }}
        heroMarginBottom={SETUP_OPTIONS_HEIGHT}
        footer={
          <TimerControls
            session={session}
            onEnd={() => setIsConfirmingEnd(true)}
            soundButton={
              <ControlButton
                role="switch"
                aria-checked={breatheChime}
                icon={breatheChime ? Volume2 : VolumeOff}
                label={breatheStrings.chime}
                onPress={() => updatePreferences({ breatheChime: !breatheChime })}
              />
            }
          />
        }
      >
        {isPaused && <PausedDialog session={session} />}
        {isConfirmingEnd && (
          <EndSessionDialog kind="breathe" onCancel={() => setIsConfirmingEnd(false)} />
        )}
      </SessionScreenFrame>
    </CountdownProvider>
  );
}
