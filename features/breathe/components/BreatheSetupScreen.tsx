import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  BREATHE_MINUTE_OPTIONS,
  BREATHING_PATTERN_IDS,
  usePreferences,
} from '@/features/preferences';
import { SessionScreenFrame, StartButton, useStartSession } from '@/features/sessionScreens';
import { SegmentedPicker } from '@/shared/components/SegmentedPicker';
import { SPACING } from '@/shared/constants/tokens';
import { sharedStrings } from '@/shared/strings';

import { breatheStrings } from '../strings';
import { BreathingPreview } from './BreathingPreview';
import { BREATHING_HERO_SIZING } from './BreathingRing';

const LENGTH_OPTIONS = BREATHE_MINUTE_OPTIONS.map((minutes) => ({
  value: minutes,
  text: sharedStrings.formatShortMinutes(minutes),
  label: sharedStrings.formatMinutes(minutes),
}));

const PATTERN_OPTIONS = BREATHING_PATTERN_IDS.map((id) => ({
  value: id,
  text: breatheStrings.patterns[id],
}));

export function BreatheSetupScreen(): ReactElement {
  const preferences = usePreferences((state) => state.preferences);
  const updatePreferences = usePreferences((state) => state.updatePreferences);
  const [minutes, setMinutes] = useState(preferences.lastBreatheMin);
  const [breathPattern, setBreathPattern] = useState(preferences.breathPattern);
  const startSession = useStartSession();

  function startBreathing(): void {
    if (startSession({ kind: 'breathe', minutes, breathPattern })) {
      updatePreferences({ lastBreatheMin: minutes, breathPattern });
    }
  }

  return (
    <SessionScreenFrame
      kind="breathe"
      hero={{
        ...BREATHING_HERO_SIZING,
        render: (size) => (
          <BreathingPreview key={breathPattern} patternId={breathPattern} size={size} />
        ),
      }}
      options={
        <View style={styles.options}>
          <SegmentedPicker
            variant="chips"
            label={breatheStrings.pattern}
            options={PATTERN_OPTIONS}
            value={breathPattern}
            onChange={setBreathPattern}
          />
          <SegmentedPicker
            variant="chips"
            label={breatheStrings.length}
            options={LENGTH_OPTIONS}
            value={minutes}
            onChange={setMinutes}
          />
        </View>
      }
      footer={<StartButton minutes={minutes} onPress={startBreathing} />}
    />
  );
}

const styles = StyleSheet.create({ options: { gap: SPACING.sm } });
