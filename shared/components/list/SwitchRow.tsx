import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { usePalette } from '@/shared/hooks/usePalette';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'icon' | 'description'> {
  isOn: boolean;
  onToggle: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onToggle, ...rowProps }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onToggle(!isOn)}
      accessory={
        // The row is the control. The native switch only shows its state.
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            thumbColor={palette.switchThumb}
            trackColor={{ false: palette.switchTrack, true: palette.accent }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
