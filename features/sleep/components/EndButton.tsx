import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sessionScreenStrings } from '@/features/sessionScreens';
import { AppText } from '@/shared/components/AppText';
import { PressableScale } from '@/shared/components/PressableScale';
import { CONTROL_SIZE, ICON_SIZE, SPACING } from '@/shared/constants/tokens';
import { usePalette } from '@/shared/hooks/usePalette';

/** It has no fill, which would add light to a dark room. */
export function EndButton({ onPress }: { onPress: () => void }): ReactElement {
  const palette = usePalette();
  return (
    <PressableScale label={sessionScreenStrings.end} onPress={onPress} style={styles.button}>
      <X color={palette.secondaryText} size={ICON_SIZE.small} />
      <AppText variant="label" color="secondaryText">
        {sessionScreenStrings.end}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    alignSelf: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
    minHeight: CONTROL_SIZE.minimum,
    paddingHorizontal: SPACING.section,
  },
});
