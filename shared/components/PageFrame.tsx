import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/shared/constants/tokens';
import { usePalette } from '@/shared/hooks/usePalette';
import { useScreenLayout } from '@/shared/hooks/useScreenLayout';

import { TitleBar } from './TitleBar';

/** An opaque screen with a title bar. In laptop pose it covers only the resting half. */
export function PageFrame({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const palette = usePalette();
  const { top, padding } = useScreenLayout();
  return (
    <View style={[styles.page, { backgroundColor: palette.background, marginTop: top }]}>
      <View
        style={[
          styles.titleBar,
          { paddingTop: padding.top, paddingLeft: padding.left, paddingRight: padding.right },
        ]}
      >
        <TitleBar title={title} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  titleBar: { paddingBottom: SPACING.sm },
});
