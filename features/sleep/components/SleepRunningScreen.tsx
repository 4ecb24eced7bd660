import { useState, type ReactElement } from 'react';

import type { Session } from '@/features/session';
import { EndSessionDialog, SessionScreenFrame } from '@/features/sessionScreens';
import { getSound, SoundSheet, usePlaybackStatus, useSoundController } from '@/features/sound';

import { EndButton } from './EndButton';
import { NightDimming } from './NightDimming';
import { SleepCountdown } from './SleepCountdown';
import { SoundBar } from './SoundBar';

/** The countdown has no ring, so it needs less of the pond than Focus does. */
const HERO_SCALE = 0.78;
/** Raises the countdown above the moon's reflection. */
const HERO_MARGIN_BOTTOM = 120;

export function SleepRunningScreen({ session }: { session: Session }): ReactElement {
  const [overlay, setOverlay] = useState<'sound' | 'end' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const { selectSleepSound } = useSoundController();
  // Unlike the stored field, this includes a pause by the system. It keeps the controls shown.
  const isSoundPaused = usePlaybackStatus() !== 'playing';
  const sound = getSound(session.soundId);
  return (
    <>
      <NightDimming />
      <SessionScreenFrame
        kind="sleep"
        session={{ ...session, isSoundPaused }}
        hero={{
          scale: HERO_SCALE,
          render: (size) => <SleepCountdown session={session} size={size} />,
        }}
        heroMarginBottom={HERO_MARGIN_BOTTOM}
        footer={
          <>
            <SoundBar sound={sound} onChangeSound={() => setOverlay('sound')} />
            <EndButton onPress={() => setOverlay('end')} />
          </>
        }
      >
        {overlay === 'sound' && (
          <SoundSheet
            selectedSoundId={sound.id}
            onSelect={selectSleepSound}
            onClose={closeOverlay}
          />
        )}
        {overlay === 'end' && <EndSessionDialog kind="sleep" onCancel={closeOverlay} />}
      </SessionScreenFrame>
    </>
  );
}
