import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EdgeScrim } from '@/shared/components/EdgeScrim';
import { ScrollArea } from '@/shared/components/ScrollArea';
import { MAX_WIDTH, SPACING } from '@/shared/constants/tokens';
import { useScreenLayout } from '@/shared/hooks/useScreenLayout';

/** The height of the timer controls. Start takes the same, so that the ring stays in position. */
const MIN_FOOTER_HEIGHT = 96;

interface SessionLayoutProps {
  titleBar: ReactNode;
  heroArea: ReactNode;
  options: ReactNode;
  footer: ReactNode;
}

function TitleArea({ children }: { children: ReactNode }): ReactElement {
  const { padding, isCompact } = useScreenLayout();
  return (
    <View
      style={{ paddingTop: padding.top, paddingLeft: padding.left, paddingRight: padding.right }}
    >
      <EdgeScrim edge="top" fade={isCompact ? 'short' : 'regular'} />
      {children}
    </View>
  );
}

export function StackedLayout({
  titleBar,
  heroArea,
  options,
  footer,
}: SessionLayoutProps): ReactElement {
  const { padding, isCompact } = useScreenLayout();
  const sidePadding = { paddingLeft: padding.left, paddingRight: padding.right };

  return (
    <>
      <TitleArea>{titleBar}</TitleArea>
      <ScrollArea style={styles.body} contentContainerStyle={[styles.bodyContent, sidePadding]}>
        {heroArea}
        <View style={styles.column}>{options}</View>
      </ScrollArea>
      <View style={[styles.footerArea, sidePadding, { paddingBottom: padding.bottom }]}>
        <EdgeScrim edge="bottom" fade={isCompact ? 'short' : 'regular'} />
        <View style={[styles.column, styles.footer]}>{footer}</View>
      </View>
    </>
  );
}

export function SideBySideLayout({
  titleBar,
  heroArea,
  options,
  footer,
}: SessionLayoutProps): ReactElement {
  const { padding } = useScreenLayout();

  return (
    <>
      <View style={styles.sideScrim}>
        <EdgeScrim edge="right" fade="long" />
      </View>
      <TitleArea>{titleBar}</TitleArea>
      <View style={[styles.row, { paddingLeft: padding.left, paddingRight: padding.right }]}>
        {heroArea}
        <View style={[styles.sideColumn, { paddingBottom: padding.bottom }]}>
          {options && (
            <ScrollArea style={[styles.column, styles.sideOptions]}>{options}</ScrollArea>
          )}
          <View style={styles.column}>{footer}</View>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', maxWidth: MAX_WIDTH.sheet, width: '100%' },
  // Above the scrims, which fade out over it.
  body: { zIndex: 1 },
  bodyContent: { flexGrow: 1 },
  footerArea: { paddingTop: SPACING.lg },
  footer: { minHeight: MIN_FOOTER_HEIGHT },
  row: { flex: 1, flexDirection: 'row', gap: SPACING.lg },
  sideScrim: { ...StyleSheet.absoluteFill, left: '58%', pointerEvents: 'none' },
  sideColumn: { flex: 1, gap: SPACING.lg, justifyContent: 'center', paddingTop: SPACING.sm },
  sideOptions: { flexGrow: 0 },
});
