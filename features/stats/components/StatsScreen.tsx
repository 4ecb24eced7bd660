import { Image } from 'expo-image';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSession } from '@/features/session';
import { EmptyState } from '@/shared/components/EmptyState';
import { PillButton } from '@/shared/components/PillButton';
import { ScrollingPage } from '@/shared/components/ScrollingPage';
import { SegmentedPicker } from '@/shared/components/SegmentedPicker';
import { DURATION_MS, RADIUS } from '@/shared/constants/tokens';
import { useDatabase } from '@/shared/database/DatabaseContext';
import { useClockValue } from '@/shared/hooks/useClockValue';
import { useScreenLayout } from '@/shared/hooks/useScreenLayout';
import { getLocalDate } from '@/shared/utils/localTime';

import { loadFocusStats } from '../loadFocusStats';
import { statsStrings } from '../strings';
import { FocusChart } from './FocusChart';
import { StatsSummary } from './StatsSummary';

const RANGE_OPTIONS = [7, 30].map((dayCount) => ({
  value: dayCount,
  text: statsStrings.formatDayCount(dayCount),
}));
const MIN_BANNER_HEIGHTS = { regular: 140, wide: 420 };

export function StatsScreen(): ReactElement {
  const router = useRouter();
  const minBannerHeight =
    MIN_BANNER_HEIGHTS[useScreenLayout().mode === 'wide' ? 'wide' : 'regular'];
  const database = useDatabase();
  const [dayCount, setDayCount] = useState(RANGE_OPTIONS[0].value);
  const today = useClockValue((clock) =>
    getLocalDate(clock.getTimeMs(), clock.getLocaleSettings()),
  );
  // Subscribing also reloads the stats when a session ends.
  const hasActiveSession = useSession((state) => state.activeSession !== null);
  const stats = loadFocusStats(database, today, dayCount);

  const summary =
    stats.sessionCount > 0 ? (
      <>
        <StatsSummary stats={stats} />
        <Image
          source={require('@/assets/art/garden-banner.webp')}
          contentPosition="bottom"
          transition={DURATION_MS.fast}
          style={[styles.banner, { minHeight: minBannerHeight }]}
        />
      </>
    ) : (
      <EmptyState
        title={
          stats.hasHistory
            ? statsStrings.formatNoSessionsInRange(dayCount)
            : statsStrings.noSessions
        }
      >
        {!hasActiveSession && (
          <PillButton label={statsStrings.startFocus} onPress={() => router.replace('/focus')} />
        )}
      </EmptyState>
    );

  return (
    <ScrollingPage title={statsStrings.title} secondColumn={summary}>
      <SegmentedPicker
        label={statsStrings.range}
        options={RANGE_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      <FocusChart days={stats.days} />
    </ScrollingPage>
  );
}

const styles = StyleSheet.create({ banner: { borderRadius: RADIUS.panel, flexGrow: 1 } });
