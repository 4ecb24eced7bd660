import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { SceneRegion } from '@/features/backdrop';
import { COLLECTIBLES, usePond } from '@/features/pond';
import { PondTouchArea } from '@/features/scene';
import { useSession } from '@/features/session';
import { ScrollArea } from '@/shared/components/ScrollArea';
import { FLOATING_SHADOW, MAX_WIDTH, RADIUS, SPACING } from '@/shared/constants/tokens';
import { usePalette } from '@/shared/hooks/usePalette';
import { useScreenLayout } from '@/shared/hooks/useScreenLayout';

import { usePondControlsFade } from '../hooks/usePondControlsFade';
import { homeStrings } from '../strings';
import { ActiveSessionPill } from './ActiveSessionPill';
import { FeedRow } from './FeedRow';
import { PondToolbar } from './PondToolbar';
import { SessionTiles } from './SessionTiles';

/** A separate component, so that a route change renders none of the controls again. */
function FadingFrame({ children }: { children: ReactNode }): ReactElement {
  const { top } = useScreenLayout();
  return (
    <Animated.View style={[styles.screen, { marginTop: top }, usePondControlsFade()]}>
      {children}
    </Animated.View>
  );
}

export function PondScreen(): ReactElement {
  const palette = usePalette();
  const { padding, isSideBySide } = useScreenLayout();
  const placedItemIds = usePond((state) => state.placedItemIds);
  const placedNames = COLLECTIBLES.filter(({ id }) => placedItemIds.includes(id)).map(({ name }) =>
    name.toLowerCase(),
  );

  return (
    <FadingFrame>
      <PondTouchArea accessibilityLabel={homeStrings.formatPondDescription(placedNames)} />
      <View
        style={[
          styles.controls,
          {
            paddingTop: padding.top,
            paddingBottom: padding.bottom,
            paddingLeft: padding.left,
            paddingRight: padding.right,
          },
        ]}
      >
        <PondToolbar />
        <View style={[styles.dock, isSideBySide && styles.sideDock]}>
          <SessionPillSlot />
          <SceneRegion name="panel" style={[styles.panel, { backgroundColor: palette.surface }]}>
            <ScrollArea contentContainerStyle={styles.panelContent}>
              <FeedRow />
              <SessionTiles />
            </ScrollArea>
          </SceneRegion>
        </View>
      </View>
    </FadingFrame>
  );
}

/** The Pond stays mounted beneath other screens, where its countdown must not render. */
function SessionPillSlot(): ReactElement | null {
  const session = useSession((state) => state.activeSession);
  return useIsFocused() && session ? <ActiveSessionPill session={session} /> : null;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: {
    flex: 1,
    gap: SPACING.md,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  dock: {
    alignSelf: 'center',
    flexShrink: 1,
    gap: SPACING.sm,
    maxWidth: MAX_WIDTH.sheet,
    pointerEvents: 'box-none',
    width: '100%',
  },
  sideDock: { alignSelf: 'flex-end', maxWidth: MAX_WIDTH.dialog },
  panel: {
    borderRadius: RADIUS.sheet,
    boxShadow: FLOATING_SHADOW,
    flexShrink: 1,
    overflow: 'hidden',
  },
  panelContent: { gap: SPACING.sm, padding: SPACING.sm, paddingTop: SPACING.md },
});
