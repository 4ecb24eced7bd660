import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow, type ListRowProps } from '@/shared/components/list/ListRow';
import { NavigationRow } from '@/shared/components/list/NavigationRow';
import { usePalette } from '@/shared/hooks/usePalette';

interface OperationRowProps extends Pick<ListRowProps, 'icon' | 'label' | 'disabled' | 'onPress'> {
  /** Shown beside a spinner while the row's operation runs. */
  progressText: string | null;
}

export function OperationRow({ progressText, ...rowProps }: OperationRowProps): ReactElement {
  const palette = usePalette();
  if (progressText === null) return <NavigationRow {...rowProps} />;
  return (
    <ListRow
      {...rowProps}
      aria-busy
      value={progressText}
      accessory={<ActivityIndicator aria-hidden color={palette.accent} />}
    />
  );
}
