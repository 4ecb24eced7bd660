import { use, useEffect, type ComponentProps, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PaletteContext, usePalette } from '@/shared/hooks/usePalette';
import { useScreenLayout } from '@/shared/hooks/useScreenLayout';
import { useServices } from '@/shared/services/ServicesContext';

import { EmptyState } from './EmptyState';
import { SystemBars } from './SystemBars';

/** Replaces the whole app. It can be the first screen, so it also hides the splash screen. */
export function ErrorScreen(props: ComponentProps<typeof EmptyState>): ReactElement {
  const palette = usePalette();
  const { systemUi } = useServices();
  const { top, padding } = useScreenLayout();
  const isLight = use(PaletteContext) === 'light';
  useEffect(() => systemUi.hideSplashScreen(), [systemUi]);

  return (
    <ScrollView
      style={{ backgroundColor: palette.background }}
      contentContainerStyle={[
        styles.content,
        {
          paddingTop: top + padding.top,
          paddingBottom: padding.bottom,
          paddingLeft: padding.left,
          paddingRight: padding.right,
        },
      ]}
    >
      <SystemBars isTopLight={isLight} isBottomLight={isLight} />
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
