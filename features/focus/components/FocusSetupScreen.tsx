import { useState, type ReactElement } from 'react';

import { usePreferences } from '@/features/preferences';
import { SessionScreenFrame, StartButton, useStartSession } from '@/features/sessionScreens';
import { SegmentedPicker } from '@/shared/components/SegmentedPicker';
import { sharedStrings } from '@/shared/strings';

import { focusStrings } from '../strings';
import { MinuteDial } from './MinuteDial';

const PRESET_OPTIONS = [15, 25, 45, 60].map((minutes) => ({
  value: minutes,
  text: String(minutes),
  label: sharedStrings.formatMinutes(minutes),
}));

export function FocusSetupScreen(): ReactElement {
  const { defaultFocusMin, focusSoundId } = usePreferences((state) => state.preferences);
  const [minutes, setMinutes] = useState(defaultFocusMin);
  const startSession = useStartSession();
  return (
    <SessionScreenFrame
      kind="focus"
      hero={{
        render: (size) => <MinuteDial size={size} minutes={minutes} onChange={setMinutes} />,
      }}
      options={
        <SegmentedPicker
          variant="chips"
          label={focusStrings.presets}
          options={PRESET_OPTIONS}
          value={minutes}
          onChange={setMinutes}
        />
      }
      footer={
        <StartButton
          minutes={minutes}
          onPress={() => startSession({ kind: 'focus', minutes, soundId: focusSoundId })}
        />
      }
    />
  );
}
