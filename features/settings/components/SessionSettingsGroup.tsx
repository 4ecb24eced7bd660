import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Sun from 'lucide-react-native/icons/sun';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';

import { breatheStrings } from '@/features/breathe';
import { useNotificationPermission } from '@/features/notifications';
import { BREATHING_PATTERN_IDS, usePreferences } from '@/features/preferences';
import { ListGroup } from '@/shared/components/list/ListGroup';
import { NavigationRow } from '@/shared/components/list/NavigationRow';
import { SwitchRow } from '@/shared/components/list/SwitchRow';
import { useServices } from '@/shared/services/ServicesContext';

import { settingsStrings } from '../strings';
import { ChoiceSettingRow } from './ChoiceSettingRow';
import { DefaultFocusRow } from './DefaultFocusRow';

export function SessionSettingsGroup(): ReactElement {
  const { systemUi, logError } = useServices();
  const preferences = usePreferences((state) => state.preferences);
  const updatePreferences = usePreferences((state) => state.updatePreferences);
  const requestPermission = useNotificationPermission((state) => state.requestPermission);
  const areNotificationsBlocked = useNotificationPermission(
    (state) => state.permission === 'denied' || state.hasSchedulingFailed,
  );

  return (
    <ListGroup title={settingsStrings.sessions} footer={settingsStrings.sleepNote}>
      <DefaultFocusRow />
      <ChoiceSettingRow
        icon={Wind}
        label={breatheStrings.pattern}
        values={BREATHING_PATTERN_IDS}
        names={breatheStrings.patterns}
        descriptions={breatheStrings.patternDescriptions}
        selectedValue={preferences.breathPattern}
        onChange={(breathPattern) => updatePreferences({ breathPattern })}
      />
      <SwitchRow
        icon={Sun}
        label={settingsStrings.keepAwake}
        isOn={preferences.keepAwakeDuringFocus}
        onToggle={(keepAwakeDuringFocus) => updatePreferences({ keepAwakeDuringFocus })}
      />
      <SwitchRow
        icon={Vibrate}
        label={settingsStrings.haptics}
        isOn={preferences.haptics}
        onToggle={(haptics) => updatePreferences({ haptics })}
      />
      <SwitchRow
        icon={Bell}
        label={settingsStrings.notifyOnEnd}
        isOn={preferences.notifyOnEnd}
        onToggle={(notifyOnEnd) => {
          if (updatePreferences({ notifyOnEnd }) && notifyOnEnd) void requestPermission();
        }}
      />
      {areNotificationsBlocked && (
        <NavigationRow
          role="link"
          icon={BellOff}
          label={settingsStrings.notificationsOff}
          description={settingsStrings.openSystemSettings}
          onPress={() => void systemUi.openSystemSettings().catch(logError)}
        />
      )}
    </ListGroup>
  );
}
