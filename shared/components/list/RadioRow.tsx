import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { ICON_SIZE } from '@/shared/constants/tokens';
import { useHaptic } from '@/shared/hooks/useHaptic';
import { usePalette } from '@/shared/hooks/usePalette';

import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Omit<ListRowProps, 'accessory'> {
  isSelected: boolean;
}

export function RadioRow({ isSelected, onPress, ...rowProps }: RadioRowProps): ReactElement {
  const palette = usePalette();
  const playHaptic = useHaptic();
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      accessory={
        <Check color={palette.accent} size={ICON_SIZE.medium} opacity={isSelected ? 1 : 0} />
      }
    />
  );
}
