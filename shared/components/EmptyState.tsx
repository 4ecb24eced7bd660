import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_WIDTH, SPACING } from '@/shared/constants/tokens';

import { AppText } from './AppText';

const ART_WIDTH = 192;
const ART_HEIGHT = 128;

interface EmptyStateProps {
  title: string;
  message?: string;
  /** The action buttons. */
  children: ReactNode;
}

export function EmptyState({ title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Image
        source={require('@/assets/art/resting-frog.webp')}
        contentFit="contain"
        style={styles.art}
      />
      <AppText role="heading" variant={message ? 'heading' : 'title'} isCentered>
        {title}
      </AppText>
      {message && (
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', gap: SPACING.sm, maxWidth: MAX_WIDTH.dialog, width: '100%' },
  art: { alignSelf: 'center', height: ART_HEIGHT, width: ART_WIDTH },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
});
