import type { ReactElement } from 'react';

import { BottomSheet } from '@/shared/components/overlay/BottomSheet';

import { useSoundPreview } from '../hooks/useSoundPreview';
import { soundStrings } from '../strings';
import { SoundList, type SoundChoiceProps } from './SoundList';

/** Stays open after a selection, so that sounds can be compared. */
export function SoundSheet({
  onClose,
  ...choiceProps
}: SoundChoiceProps & { onClose: () => void }): ReactElement {
  // The sheet's content renders in the overlay host, outside this screen's navigation context.
  const preview = useSoundPreview();
  return (
    <BottomSheet title={soundStrings.sound} onClose={onClose}>
      <SoundList {...choiceProps} preview={preview} />
    </BottomSheet>
  );
}
