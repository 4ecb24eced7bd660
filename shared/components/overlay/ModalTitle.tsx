import { useRef, type ReactElement } from 'react';
import { View, type HostInstance } from 'react-native';

import type { TextVariant } from '@/shared/constants/typography';
import { useServices } from '@/shared/services/ServicesContext';

import { AppText } from '../AppText';

interface ModalTitleProps {
  children: string;
  variant?: TextVariant;
}

/** Takes the screen reader's focus as soon as its dialog or sheet is laid out. */
export function ModalTitle({ children, variant = 'heading' }: ModalTitleProps): ReactElement {
  const { accessibility } = useServices();
  const elementRef = useRef<HostInstance>(null);
  return (
    <View
      ref={elementRef}
      accessible
      role="heading"
      onLayout={() => elementRef.current && accessibility.moveFocus(elementRef.current)}
    >
      <AppText variant={variant} isCentered>
        {children}
      </AppText>
    </View>
  );
}
