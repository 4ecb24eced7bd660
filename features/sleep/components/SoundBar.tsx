import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useAutoHideStyle } from '@/features/sessionScreens';
import { SOUND_ICONS, usePlaybackStatus, useSoundController, type Sound } from '@/features/sound';
import { AppText } from '@/shared/components/AppText';
import { PressableScale } from '@/shared/components/PressableScale';
import { CONTROL_SIZE, ICON_SIZE, RADIUS, SPACING } from '@/shared/constants/tokens';
import { useAccessibilitySettings } from '@/shared/hooks/useAccessibilitySettings';
import { useHaptic } from '@/shared/hooks/useHaptic';
import { usePalette } from '@/shared/hooks/usePalette';

import { sleepStrings } from '../strings';

interface SoundBarProps {
  sound: Sound;
  onChangeSound: () => void;
}

/** The current sound and play/pause. The fills fade, and the title and icons stay. */
export function SoundBar({ sound, onChangeSound }: SoundBarProps): ReactElement {
  const palette = usePalette();
  const autoHideStyle = useAutoHideStyle();
  const { hasLargeText } = useAccessibilitySettings();
  const SoundIcon = SOUND_ICONS[sound.id];
  return (
    <View style={styles.bar}>
      <Animated.View
        style={[styles.barFill, { backgroundColor: palette.surface }, autoHideStyle]}
      />
      <PressableScale
        label={sleepStrings.formatChangeSoundLabel(sound.title)}
        pressedScale={1}
        onPress={onChangeSound}
        style={styles.soundButton}
      >
        {!hasLargeText && <SoundIcon color={palette.secondaryText} size={ICON_SIZE.large} />}
        <View style={styles.labels}>
          <AppText variant={hasLargeText ? 'label' : 'strong'}>{sound.title}</AppText>
          {!hasLargeText && (
            <AppText variant="footnote" color="secondaryText">
              {sleepStrings.changeSound}
            </AppText>
          )}
        </View>
        <ChevronUp color={palette.secondaryText} size={ICON_SIZE.medium} />
      </PressableScale>
      <PlayPauseButton />
    </View>
  );
}

function PlayPauseButton(): ReactElement {
  const palette = usePalette();
  const playHaptic = useHaptic();
  const autoHideStyle = useAutoHideStyle();
  const { toggleSoundPause } = useSoundController();
  const isPlaying = usePlaybackStatus() === 'playing';
  const Icon = isPlaying ? Pause : Play;
  return (
    <PressableScale
      label={isPlaying ? sleepStrings.pauseSound : sleepStrings.playSound}
      onPress={() => {
        playHaptic('press');
        toggleSoundPause();
      }}
      style={styles.playButton}
    >
      <Icon color={palette.secondaryText} size={ICON_SIZE.large} />
      <Animated.View
        style={[
          styles.playButton,
          styles.playFill,
          { backgroundColor: palette.button },
          autoHideStyle,
        ]}
      >
        <Icon color={palette.onButton} size={ICON_SIZE.large} />
      </Animated.View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', flexDirection: 'row', padding: SPACING.sm },
  barFill: { ...StyleSheet.absoluteFill, borderRadius: CONTROL_SIZE.hero / 2 },
  soundButton: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: CONTROL_SIZE.primary,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  labels: { flex: 1 },
  playButton: {
    alignItems: 'center',
    height: CONTROL_SIZE.primary,
    justifyContent: 'center',
    width: CONTROL_SIZE.primary,
  },
  playFill: { borderRadius: RADIUS.pill, position: 'absolute' },
});
