import { useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';

import { DataSettingsSection } from '@/features/backup';
import { APPEARANCES, usePreferences } from '@/features/preferences';
import { ListGroup } from '@/shared/components/list/ListGroup';
import { NavigationRow } from '@/shared/components/list/NavigationRow';
import { ScrollingPage } from '@/shared/components/ScrollingPage';

import { settingsStrings } from '../strings';
import { ChoiceSettingRow } from './ChoiceSettingRow';
import { SessionSettingsGroup } from './SessionSettingsGroup';

export function SettingsScreen(): ReactElement {
  const router = useRouter();
  const appearance = usePreferences((state) => state.preferences.appearance);
  const updatePreferences = usePreferences((state) => state.updatePreferences);
  return (
    <ScrollingPage
      title={settingsStrings.title}
      secondColumn={
        <>
          <ListGroup title={settingsStrings.app}>
            <ChoiceSettingRow
              icon={SunMoon}
              label={settingsStrings.appearance}
              values={APPEARANCES}
              names={settingsStrings.appearances}
              selectedValue={appearance}
              onChange={(nextAppearance) => updatePreferences({ appearance: nextAppearance })}
            />
            <NavigationRow
              icon={Info}
              label={settingsStrings.about}
              onPress={() => router.navigate('/about')}
            />
          </ListGroup>
          <DataSettingsSection />
        </>
      }
    >
      <SessionSettingsGroup />
    </ScrollingPage>
  );
}
