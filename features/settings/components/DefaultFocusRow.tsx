import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';

import { MinuteDial } from '@/features/focus';
import { usePreferences } from '@/features/preferences';
import { NavigationRow } from '@/shared/components/list/NavigationRow';
import { BottomSheet } from '@/shared/components/overlay/BottomSheet';
import { sharedStrings } from '@/shared/strings';

import { settingsStrings } from '../strings';

const DIAL_SIZE = 248;

export function DefaultFocusRow(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const minutes = usePreferences((state) => state.preferences.defaultFocusMin);
  const updatePreferences = usePreferences((state) => state.updatePreferences);
  return (
    <>
      <NavigationRow
        icon={Timer}
        label={settingsStrings.defaultFocus}
        value={sharedStrings.formatShortMinutes(minutes)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={settingsStrings.defaultFocus} onClose={() => setIsOpen(false)}>
          <MinuteDial
            size={DIAL_SIZE}
            minutes={minutes}
            onChange={(defaultFocusMin) => updatePreferences({ defaultFocusMin })}
          />
        </BottomSheet>
      )}
    </>
  );
}
