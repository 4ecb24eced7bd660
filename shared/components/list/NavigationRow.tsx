import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { ICON_SIZE } from '@/shared/constants/tokens';
import { usePalette } from '@/shared/hooks/usePalette';

import { ListRow, type ListRowProps } from './ListRow';

/** A row that opens a screen or a sheet. */
export function NavigationRow(props: Omit<ListRowProps, 'accessory'>): ReactElement {
  const palette = usePalette();
  return (
    <ListRow
      {...props}
      accessory={<ChevronRight color={palette.secondaryText} size={ICON_SIZE.small} />}
    />
  );
}
