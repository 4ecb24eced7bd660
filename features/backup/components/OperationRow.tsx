import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow, type ListRowProps } from '@/shared/components/list/ListRow';
import { ICON_SIZE } from '@/shared/constants/tokens';
import { usePalette } from '@/shared/hooks/usePalette';

interface OperationRowProps extends Pick<ListRowProps, 'icon' | 'label' | 'disabled' | 'onPress'> {
  /** Shown beside a spinner while the row's operation runs. */
  progressText?: string;
}

/** Stays one element in both states, so that it keeps the screen reader's focus. */
export function OperationRow({ progressText, ...rowProps }: OperationRowProps): ReactElement {
  const palette = usePalette();
  const isBusy = progressText !== undefined;
  const accessory = isBusy ? (
    <ActivityIndicator aria-hidden color={palette.accent} />
  ) : (
    <ChevronRight color={palette.secondaryText} size={ICON_SIZE.small} />
  );
  return <ListRow {...rowProps} aria-busy={isBusy} value={progressText} accessory={accessory} />;
}
