import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_SIZE, SPACING } from '@/shared/constants/tokens';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { sharedStrings } from '@/shared/strings';

import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

interface TitleBarProps {
  title: ReactNode;
  backButton?: { icon: LucideIcon; label: string };
}

const DEFAULT_BACK_BUTTON = { icon: ChevronLeft, label: sharedStrings.back };

export function TitleBar({ title, backButton = DEFAULT_BACK_BUTTON }: TitleBarProps): ReactElement {
  const goBack = useGoBack();
  return (
    <View style={styles.bar}>
      <RoundButton {...backButton} onPress={goBack} />
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <AppText role="heading" variant="title" isCentered>
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  title: { flex: 1, marginRight: CONTROL_SIZE.minimum + SPACING.sm },
});
