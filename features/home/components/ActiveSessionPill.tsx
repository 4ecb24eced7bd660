import { useRouter } from 'expo-router';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Session } from '@/features/session';
import {
  formatCountdown,
  roundUpToMinutes,
  SESSION_ICONS,
  sessionScreenStrings,
  useRemainingSeconds,
} from '@/features/sessionScreens';
import { AppText } from '@/shared/components/AppText';
import { PressableScale } from '@/shared/components/PressableScale';
import {
  CONTROL_SIZE,
  FLOATING_SHADOW,
  ICON_SIZE,
  RADIUS,
  SPACING,
} from '@/shared/constants/tokens';
import { usePalette } from '@/shared/hooks/usePalette';
import { sharedStrings } from '@/shared/strings';

import { homeStrings } from '../strings';

/** Shows the session that is going on behind the Pond, and reopens it. */
export function ActiveSessionPill({ session }: { session: Session }): ReactElement {
  const router = useRouter();
  const palette = usePalette();
  const remainingSeconds = useRemainingSeconds(session);
  const Icon = SESSION_ICONS[session.kind];
  const name = sharedStrings.sessionKinds[session.kind];
  const pausedParts = session.state === 'paused' ? [sessionScreenStrings.paused] : [];
  const timeLeft = sessionScreenStrings.formatMinutesLeft(roundUpToMinutes(remainingSeconds));

  return (
    <PressableScale
      label={homeStrings.formatSessionPillLabel(name, [timeLeft, ...pausedParts].join(', '))}
      onPress={() => router.navigate('/running')}
      style={[styles.pill, { backgroundColor: palette.toast }]}
    >
      <Icon color={palette.toastAction} size={ICON_SIZE.medium} />
      <AppText variant="label" color="onToast" style={styles.text}>
        {[name, formatCountdown(remainingSeconds), ...pausedParts].join(' · ')}
      </AppText>
      <ChevronUp color={palette.onToast} size={ICON_SIZE.small} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    alignSelf: 'center',
    borderRadius: RADIUS.panel,
    boxShadow: FLOATING_SHADOW,
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: CONTROL_SIZE.minimum,
    paddingHorizontal: SPACING.lg,
  },
  text: { fontVariant: ['tabular-nums'] },
});
