import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePreferences } from '@/features/preferences';
import { useSession } from '@/features/session';
import { SESSION_ICONS, sessionScreenStrings } from '@/features/sessionScreens';
import { AppText } from '@/shared/components/AppText';
import { PressableScale } from '@/shared/components/PressableScale';
import { SESSION_KINDS, type SessionKind } from '@/shared/constants/sessionKinds';
import { ICON_SIZE, RADIUS, SPACING } from '@/shared/constants/tokens';
import { useAccessibilitySettings } from '@/shared/hooks/useAccessibilitySettings';
import { usePalette } from '@/shared/hooks/usePalette';
import { useToasts } from '@/shared/store/toastStore';
import { sharedStrings } from '@/shared/strings';

const MINUTES_PREFERENCES = {
  focus: 'defaultFocusMin',
  breathe: 'lastBreatheMin',
  sleep: 'lastSleepMin',
} as const;

/** The three session buttons, each with its prefilled length. */
export function SessionTiles(): ReactElement {
  const router = useRouter();
  const palette = usePalette();
  const { hasLargeText } = useAccessibilitySettings();
  const preferences = usePreferences((state) => state.preferences);
  const hasActiveSession = useSession((state) => state.activeSession !== null);
  const enqueueToast = useToasts((state) => state.enqueueToast);

  function openSession(kind: SessionKind): void {
    if (hasActiveSession) enqueueToast({ text: sessionScreenStrings.conflict });
    router.navigate(hasActiveSession ? '/running' : `/${kind}`);
  }

  return (
    <View style={[styles.tiles, !hasLargeText && styles.row]}>
      {SESSION_KINDS.map((kind) => {
        const Icon = SESSION_ICONS[kind];
        const name = sharedStrings.sessionKinds[kind];
        const minutes = preferences[MINUTES_PREFERENCES[kind]];
        return (
          <PressableScale
            key={kind}
            label={`${name}, ${sharedStrings.formatMinutes(minutes)}`}
            onPress={() => openSession(kind)}
            style={[
              styles.tile,
              hasLargeText ? styles.wideTile : styles.narrowTile,
              { backgroundColor: palette[`${kind}Tile`] },
            ]}
          >
            <Icon
              color={palette[`${kind}Icon`]}
              size={ICON_SIZE.large}
              style={!hasLargeText && styles.icon}
            />
            <AppText variant="strong" style={hasLargeText && styles.wideName}>
              {name}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {sharedStrings.formatShortMinutes(minutes)}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  tile: { alignItems: 'center', borderRadius: RADIUS.panel },
  narrowTile: { flex: 1, paddingVertical: SPACING.md },
  wideTile: {
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  wideName: { flexGrow: 1 },
  icon: { marginBottom: SPACING.xs },
});
