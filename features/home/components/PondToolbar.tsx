import { useRouter } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Flower from 'lucide-react-native/icons/flower-2';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/shared/components/RoundButton';
import { FLOATING_SHADOW, SPACING } from '@/shared/constants/tokens';

import { homeStrings } from '../strings';
import { FoodCounter } from './FoodCounter';

const LINKS = [
  { href: '/stats', icon: ChartColumn, label: homeStrings.stats },
  { href: '/collection', icon: Flower, label: homeStrings.collection },
  { href: '/settings', icon: Settings, label: homeStrings.settings },
];

export function PondToolbar(): ReactElement {
  const router = useRouter();
  return (
    <View style={styles.toolbar}>
      <FoodCounter />
      <View style={styles.links}>
        {LINKS.map(({ href, icon, label }) => (
          <RoundButton
            key={href}
            icon={icon}
            label={label}
            onPress={() => router.navigate(href)}
            style={styles.link}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  links: { flexDirection: 'row', gap: SPACING.sm },
  link: { boxShadow: FLOATING_SHADOW },
});
