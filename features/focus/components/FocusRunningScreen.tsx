import Music from 'lucide-react-native/icons/music';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useState, type ReactElement } from 'react';

import type { Session } from '@/features/session';
import {
  ControlButton,
  EndSessionDialog,
  SessionScreenFrame,
  TimerControls,
} from '@/features/sessionScreens';
import { getSound, usePlaybackStatus } from '@/features/sound';
import { CONTROL_SIZE } from '@/shared/constants/tokens';

import { focusStrings } from '../strings';
import { FocusCountdown } from './FocusCountdown';
import { FocusSoundSheet } from './FocusSoundSheet';

/** The setup screen's row of presets. */
const SETUP_OPTIONS_HEIGHT = CONTROL_SIZE.minimum;

function describeSound(soundId: string | null, isPlaying: boolean): string {
  if (soundId === null) return focusStrings.noSound;
  const { title } = getSound(soundId);
  return isPlaying ? title : focusStrings.formatSoundPaused(title);
}

export function FocusRunningScreen({ session }: { session: Session }): ReactElement {
  const [overlay, setOverlay] = useState<'sound' | 'end' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const isPlaying = usePlaybackStatus() === 'playing';
  return (
    <SessionScreenFrame
      kind="focus"
      session={session}
      hero={{ render: (size) => <FocusCountdown session={session} size={size} /> }}
      heroMarginBottom={SETUP_OPTIONS_HEIGHT}
      footer={
        <TimerControls
          session={session}
          onEnd={() => setOverlay('end')}
          soundButton={
            <ControlButton
              icon={isPlaying ? Music : VolumeOff}
              caption={focusStrings.sound}
              label={focusStrings.formatSoundLabel(describeSound(session.soundId, isPlaying))}
              onPress={() => setOverlay('sound')}
            />
          }
        />
      }
    >
      {overlay === 'sound' && <FocusSoundSheet soundId={session.soundId} onClose={closeOverlay} />}
      {overlay === 'end' && <EndSessionDialog kind="focus" onCancel={closeOverlay} />}
    </SessionScreenFrame>
  );
}
