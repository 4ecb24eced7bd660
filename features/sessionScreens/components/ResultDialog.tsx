import { use, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isLiveCompletion, useSession, type Session } from '@/features/session';
import { ModalFrame } from '@/shared/components/overlay/ModalFrame';
import { PressableScale } from '@/shared/components/PressableScale';
import { PaletteContext } from '@/shared/hooks/usePalette';
import { useServices } from '@/shared/services/ServicesContext';

import { useSessionNavigation } from '../hooks/useSessionNavigation';
import { sessionScreenStrings } from '../strings';
import { ResultCard } from './ResultCard';

/** A Sleep session that ends on a visible screen stays dark until the next touch or foreground. */
export function ResultDialog({ result }: { result: Session }): ReactElement {
  const services = useServices();
  const appearance = use(PaletteContext);
  const { openPond } = useSessionNavigation();
  const dismissResult = useSession((state) => state.dismissResult);
  const isSleep = result.kind === 'sleep';
  const [isDeferred, setIsDeferred] = useState(() => isSleep && isLiveCompletion(result, services));
  const showResult = (): void => setIsDeferred(false);

  useEffect(
    () =>
      services.appState.subscribe((status) => {
        if (status === 'active') setIsDeferred(false);
      }),
    [services],
  );

  function closeResult(): void {
    openPond();
    dismissResult();
  }

  return (
    <PaletteContext value={isSleep ? 'sleep' : appearance}>
      <ModalFrame
        label={sessionScreenStrings.formatResultTitle(result.foodAwarded)}
        onClose={isDeferred ? showResult : closeResult}
        isBackdropOpaque={isSleep}
      >
        {isDeferred ? (
          <PressableScale
            label={sessionScreenStrings.showResult}
            onPress={showResult}
            style={styles.touchArea}
          />
        ) : (
          <ResultCard result={result} onClose={closeResult} />
        )}
      </ModalFrame>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({ touchArea: { alignSelf: 'stretch', flex: 1 } });
