import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePreferences } from '@/features/preferences';
import { SessionScreenFrame, StartButton, useStartSession } from '@/features/sessionScreens';
import { getSound, SoundList, useSoundController, useSoundPreview } from '@/features/sound';
import { PALETTES } from '@/shared/constants/palettes';
import { RADIUS, SPACING } from '@/shared/constants/tokens';

import { sleepStrings } from '../strings';
import { SleepLengthStepper } from './SleepLengthStepper';

/** Keeps the scrim close around the stepper, whose size is fixed. */
const HERO_SIZING = { scale: 0.6, minSize: 100 };

export function SleepSetupScreen(): ReactElement {
  const lastSleepMin = usePreferences((state) => state.preferences.lastSleepMin);
  const lastSoundId = usePreferences((state) => state.lastSoundId);
  const updatePreferences = usePreferences((state) => state.updatePreferences);
  const { selectSleepSound } = useSoundController();
  const preview = useSoundPreview();
  const startSession = useStartSession();
  const [minutes, setMinutes] = useState(lastSleepMin);
  const [soundId, setSoundId] = useState<string>(getSound(lastSoundId).id);

  function selectSound(selectedSoundId: string): void {
    setSoundId(selectedSoundId);
    selectSleepSound(selectedSoundId);
  }

  function startSleep(): void {
    if (startSession({ kind: 'sleep', minutes, soundId })) {
      updatePreferences({ lastSleepMin: minutes });
    }
  }

  return (
    <SessionScreenFrame
      kind="sleep"
      hero={{
        ...HERO_SIZING,
        render: () => <SleepLengthStepper minutes={minutes} onChange={setMinutes} />,
      }}
      options={
        <View style={styles.card}>
          <SoundList selectedSoundId={soundId} onSelect={selectSound} preview={preview} />
        </View>
      }
      footer={
        <StartButton
          minutes={minutes}
          formatEndText={sleepStrings.formatFadeOutTime}
          onPress={startSleep}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: PALETTES.sleep.surface,
    borderColor: PALETTES.sleep.track,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    paddingVertical: SPACING.sm,
  },
});
