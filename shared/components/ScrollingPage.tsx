import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MAX_WIDTH, SPACING } from '@/shared/constants/tokens';
import { useScreenLayout } from '@/shared/hooks/useScreenLayout';

import { PageFrame } from './PageFrame';

interface ScrollingPageProps {
  title: string;
  children: ReactNode;
  /** Takes the height left after `children`, or a second column where the screen is side by side. */
  secondColumn?: ReactNode;
}

export function ScrollingPage({ title, children, secondColumn }: ScrollingPageProps): ReactElement {
  const { padding, mode, isSideBySide } = useScreenLayout();
  const hasTwoColumns = isSideBySide && secondColumn !== undefined;
  const singleColumnWidth = mode === 'wide' ? MAX_WIDTH.wideContent : MAX_WIDTH.content;
  const columnStyle = [styles.column, hasTwoColumns && styles.sideColumn];
  return (
    <PageFrame title={title}>
      <ScrollView
        contentContainerStyle={{
          flexGrow: 1,
          paddingBottom: padding.bottom + SPACING.sm,
          paddingLeft: padding.left,
          paddingRight: padding.right,
        }}
      >
        <View
          style={[styles.content, hasTwoColumns ? styles.row : { maxWidth: singleColumnWidth }]}
        >
          <View style={columnStyle}>{children}</View>
          {secondColumn && <View style={[columnStyle, styles.lastColumn]}>{secondColumn}</View>}
        </View>
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    flexGrow: 1,
    gap: SPACING.lg,
    paddingTop: SPACING.sm,
    width: '100%',
  },
  row: { flexDirection: 'row', maxWidth: MAX_WIDTH.grid },
  column: { gap: SPACING.lg },
  lastColumn: { flexGrow: 1 },
  sideColumn: { flex: 1 },
});
