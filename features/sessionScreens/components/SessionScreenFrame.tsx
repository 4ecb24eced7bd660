import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Session } from '@/features/session';
import { TitleBar } from '@/shared/components/TitleBar';
import type { SessionKind } from '@/shared/constants/sessionKinds';
import { useAccessibilitySettings } from '@/shared/hooks/useAccessibilitySettings';
import { useDoubleTapGuard } from '@/shared/hooks/useDoubleTapGuard';
import { PaletteContext } from '@/shared/hooks/usePalette';
import { useScreenLayout } from '@/shared/hooks/useScreenLayout';
import { sharedStrings } from '@/shared/strings';

import { ControlsOpacityContext, useAutoHideControls } from '../hooks/useAutoHideControls';
import { sessionScreenStrings } from '../strings';
import { HeroArea, type Hero } from './HeroArea';
import { SideBySideLayout, StackedLayout } from './sessionLayouts';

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
  /** Left empty below the hero. The height of the setup's options keeps the ring in position. */
  heroMarginBottom?: number;
  /** The main actions, always in view. */
  footer: ReactNode;
  /** The screen's open dialogs and sheets, which take its palette. */
  children?: ReactNode;
}

/** Arranges a setup or running screen over the pond, for every layout mode. */
export function SessionScreenFrame({
  kind,
  session,
  title = sharedStrings.sessionKinds[kind],
  hero,
  options,
  heroMarginBottom = 0,
  footer,
  children,
}: SessionScreenFrameProps): ReactElement {
  const { top, gardenHeight, isSideBySide } = useScreenLayout();
  const { hasLargeText } = useAccessibilitySettings();
  const { opacity, restartIdleTimer } = useAutoHideControls(
    session?.state === 'running' && !session.isSoundPaused,
  );
  const isRepeatedTap = useDoubleTapGuard();
  const isHeroOverGarden = session !== undefined && gardenHeight > 0;
  const Layout = isSideBySide && !isHeroOverGarden ? SideBySideLayout : StackedLayout;
  const marginBottom = isSideBySide || hasLargeText ? 0 : heroMarginBottom;
  // Under the garden, only Breathe's koi still need a ring, which they circle.
  const heroArea = isHeroOverGarden ? (
    kind === 'breathe' && <HeroArea hero={hero} parts="region" />
  ) : (
    <HeroArea hero={hero} style={{ marginBottom }} />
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
            <Layout
              titleBar={<TitleBar title={title} backButton={session && LEAVE_BUTTON} />}
              heroArea={heroArea}
              options={options}
              footer={footer}
            />
          </View>
        </View>
        {children}
      </ControlsOpacityContext>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  area: { flex: 1, overflow: 'hidden' },
  garden: { left: 0, pointerEvents: 'none', position: 'absolute', right: 0 },
});
