import { useEffect, useRef, type ReactElement } from 'react';
import { View, type HostInstance } from 'react-native';

import { DURATION_MS } from '@/shared/constants/tokens';
import type { TextVariant } from '@/shared/constants/typography';
import { useServices } from '@/shared/services/ServicesContext';

import { AppText } from '../AppText';

interface ModalTitleProps {
  children: string;
  variant?: TextVariant;
}

/** Takes the screen reader's focus when its dialog or sheet opens. */
export function ModalTitle({ children, variant = 'heading' }: ModalTitleProps): ReactElement {
  const { accessibility } = useServices();
  const elementRef = useRef<HostInstance>(null);

  // VoiceOver ignores an element until it has faded in.
  useEffect(() => {
    const timeoutId = setTimeout(
      () => elementRef.current && accessibility.moveFocus(elementRef.current),
      DURATION_MS.normal,
    );
    return () => clearTimeout(timeoutId);
  }, [accessibility]);

  return (
    <View ref={elementRef} accessible role="heading">
      <AppText variant={variant} isCentered>
        {children}
      </AppText>
    </View>
  );
}
