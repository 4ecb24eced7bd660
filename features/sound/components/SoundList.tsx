import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/shared/constants/tokens';
import { useHaptic } from '@/shared/hooks/useHaptic';

import { getSound, SOUND_CATALOGUE, type Sound } from '../catalogue';
import type { SoundPreview } from '../hooks/useSoundPreview';
import { useSoundController } from '../soundController';
import { soundStrings } from '../strings';
import { SOUND_ICONS } from './soundIcons';
import { SoundRow } from './SoundRow';

export type SoundChoiceProps = { selectedSoundId: string | null } & (
  | { allowsSilence: true; onSelect: (soundId: string | null) => void }
  | { allowsSilence?: false; onSelect: (soundId: string) => void }
);

/** With `allowsSilence`, a first row selects null. */
export function SoundList(props: SoundChoiceProps & { preview: SoundPreview }): ReactElement {
  const { selectedSoundId, allowsSilence, preview } = props;
  const playHaptic = useHaptic();
  const { resumeInterruptedSound } = useSoundController();
  const selectedSound = allowsSilence && !selectedSoundId ? null : getSound(selectedSoundId);

  function selectSound(sound: Sound | null): void {
    playHaptic('selection');
    preview.togglePreview(sound);
    if (sound) props.onSelect(sound.id);
    else if (props.allowsSilence) props.onSelect(null);
    // Focus has no other control that restarts a sound after the lock screen's Pause.
    resumeInterruptedSound();
  }

  return (
    <View role="radiogroup" collapsable={false} aria-label={soundStrings.sound} style={styles.list}>
      {allowsSilence && (
        <SoundRow
          title={soundStrings.noSound}
          icon={VolumeX}
          isSelected={!selectedSound}
          onPress={() => selectSound(null)}
        />
      )}
      {SOUND_CATALOGUE.map((sound) => (
        <SoundRow
          key={sound.id}
          title={sound.title}
          category={soundStrings.categories[sound.category]}
          icon={SOUND_ICONS[sound.id]}
          isSelected={sound === selectedSound}
          isPreviewing={sound === preview.previewSound}
          onPress={() => selectSound(sound)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.sm },
});
