import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Session } from '@/features/session';
import { EdgeScrim } from '@/shared/components/EdgeScrim';
import { TitleBar } from '@/shared/components/TitleBar';
import type { SessionKind } from '@/shared/constants/sessionKinds';
import { MAX_WIDTH, SPACING } from '@/shared/constants/tokens';
import { useDoubleTapGuard } from '@/shared/hooks/useDoubleTapGuard';
import { PaletteContext } from '@/shared/hooks/usePalette';
import { useScreenLayout } from '@/shared/hooks/useScreenLayout';
import { sharedStrings } from '@/shared/strings';

import { ControlsOpacityContext, useAutoHideControls } from '../hooks/useAutoHideControls';
import { sessionScreenStrings } from '../strings';
import { HeroArea, type Hero } from './HeroArea';
import { LocalScrim } from './LocalScrim';

const LEAVE_BUTTON = { icon: ChevronDown, label: sessionScreenStrings.showPond };

interface SessionScreenFrameProps {
  kind: SessionKind;
  /** Given on a running screen, omitted on a setup screen. */
  session?: Session;
  /** Replaces the kind's name in the title bar. */
  title?: ReactNode;
  hero: Hero;
  /** Pickers on opaque surfaces. They scroll when they do not fit. */
  options?: ReactNode;
  /** The main actions, always in view. */
  footer: ReactNode;
  /** The screen's open dialogs and sheets, which take its palette. */
  children?: ReactNode;
}

/** Arranges a setup or running screen over the pond, for every layout mode. */
export function SessionScreenFrame(props: SessionScreenFrameProps): ReactElement {
  const { kind, session, title = sharedStrings.sessionKinds[kind], hero, options, footer } = props;
  const { top, padding, gardenHeight, isSideBySide, isCompact } = useScreenLayout();
  const { opacity, restartIdleTimer } = useAutoHideControls(
    session?.state === 'running' && !session.isSoundPaused,
  );
  const isRepeatedTap = useDoubleTapGuard();
  const isHeroOverGarden = session !== undefined && gardenHeight > 0;
  // A running screen keeps its ring centered wherever the height allows.
  const isRow = isSideBySide && (!session || (isCompact && !isHeroOverGarden));
  const heroArea = <HeroArea hero={hero} parts={isHeroOverGarden ? 'region' : 'both'} />;
  const sidePadding = { paddingLeft: padding.left, paddingRight: padding.right };
  const bottomPadding = padding.bottom + (isCompact ? 0 : SPACING.sm);
  const titleBar = (
    <View style={[sidePadding, { paddingTop: padding.top }]}>
      <EdgeScrim edge="top" isCompact={isCompact} />
      <TitleBar title={title} backButton={session && LEAVE_BUTTON} />
    </View>
  );

  return (
    <PaletteContext value={kind}>
      <ControlsOpacityContext value={opacity}>
        <View
          style={styles.fill}
          onStartShouldSetResponderCapture={() => {
            restartIdleTimer();
            // Pause appears where Start was, so the frame takes the second tap of a double tap.
            return session !== undefined && isRepeatedTap();
          }}
        >
          {isHeroOverGarden && (
            <HeroArea
              hero={hero}
              parts="content"
              style={[styles.garden, { height: gardenHeight }]}
            />
          )}
          <View style={[styles.area, { marginTop: top }]}>
            {isRow ? (
              <>
                {titleBar}
                <View style={[styles.row, sidePadding]}>
                  {heroArea}
                  <View style={[styles.sideColumn, { paddingBottom: bottomPadding }]}>
                    <ScrollView
                      alwaysBounceVertical={false}
                      style={[styles.column, styles.sideOptions]}
                    >
                      {options}
                    </ScrollView>
                    <View style={styles.column}>
                      <LocalScrim />
                      {footer}
                    </View>
                  </View>
                </View>
              </>
            ) : (
              <>
                {titleBar}
                <ScrollView
                  alwaysBounceVertical={false}
                  style={styles.body}
                  contentContainerStyle={[styles.bodyContent, sidePadding]}
                >
                  {heroArea}
                  <View style={styles.column}>{options}</View>
                </ScrollView>
                <View style={[styles.footer, sidePadding, { paddingBottom: bottomPadding }]}>
                  <EdgeScrim edge="bottom" isCompact={isCompact} />
                  <View style={styles.column}>{footer}</View>
                </View>
              </>
            )}
          </View>
        </View>
        {props.children}
      </ControlsOpacityContext>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  area: { flex: 1, overflow: 'hidden' },
  garden: { left: 0, pointerEvents: 'none', position: 'absolute', right: 0 },
  column: { alignSelf: 'center', maxWidth: MAX_WIDTH.sheet, width: '100%' },
  // Above the scrims, which fade out over it.
  body: { zIndex: 1 },
  bodyContent: { flexGrow: 1 },
  footer: { paddingTop: SPACING.lg },
  row: { flex: 1, flexDirection: 'row', gap: SPACING.lg },
  sideColumn: { flex: 1, gap: SPACING.lg, justifyContent: 'center', paddingTop: SPACING.sm },
  sideOptions: { flexGrow: 0, zIndex: 1 },
});
