import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

import { useShareSheet } from '../api/sharing';
import { AppText } from '../components/common/AppText';
import { OfflineBanner } from '../components/common/OfflineBanner';
import { OverlayHeader } from '../components/common/OverlayHeader';
import { PinnedFooter } from '../components/common/PinnedFooter';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { StateView } from '../components/common/StateView';
import { YearPicker } from '../components/year/YearPicker';
import { YEAR_COLLAGE_HEIGHT, YearReport } from '../components/year/YearReport';
import { spacing } from '../constants/theme';
import {
  computeYearSummary,
  listWatchedYears,
} from '../domain/year/yearSummary';
import { useLibrary } from '../hooks/useLibrary';
import { useListTitles } from '../hooks/useListTitles';
import type { RootScreenProps } from '../routes/types';
import { useToday } from '../store/session/useToday';
import { blockRepeatPress } from '../utils/repeatPress';

export function YearScreen({ route, navigation }: RootScreenProps<'Year'>) {
  const { year } = route.params;
  const today = useToday();
  const library = useLibrary(current => current);
  const { findTitle, absence, refetch } = useListTitles(
    useMemo(
      () => new Set([...library.watched.keys(), ...library.progress.keys()]),
      [library],
    ),
  );
  const summary = useMemo(
    () => computeYearSummary(library, findTitle, year),
    [library, findTitle, year],
  );
  const years = useMemo(
    () => [...listWatchedYears(library, today), null],
    [library, today],
  );
  const shareSheet = useShareSheet();
  const reportRef = useRef<View>(null);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event =>
    scrollOffset.set(event.contentOffset.y),
  );
  const header = (
    <ScreenHeader
      onBack={navigation.goBack}
      action={
        years.length > 1 && (
          <YearPicker
            years={years}
            year={year}
            onChange={nextYear => navigation.setParams({ year: nextYear })}
          />
        )
      }
    />
  );

  function shareImage() {
    blockRepeatPress();
    shareSheet.mutate(documents =>
      documents.shareViewImage(
        reportRef.current!,
        `nightreel-${year ?? 'all-time'}.png`,
      ),
    );
  }

  if (summary.titles.length === 0) {
    return (
      <Screen hasHeaderGradient>
        {header}
        <StateView
          illustration={CalendarHeart}
          title="Nothing to add up yet"
          message="Mark what you watch, and your year takes shape here."
          action={{
            label: 'Browse titles',
            onPress: () => navigation.popTo('Tabs', { screen: 'Browse' }),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen testID="year-screen" edges={['bottom']}>
      <OverlayHeader
        scrollOffset={scrollOffset}
        opaqueOffset={YEAR_COLLAGE_HEIGHT / 3}
      >
        {header}
      </OverlayHeader>
      <Animated.ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        tabIndex={0}
      >
        <YearReport
          ref={reportRef}
          summary={summary}
          isLoading={absence === 'loading'}
        />
        <AppText
          variant="caption"
          color="textTertiary"
          align="center"
          style={styles.footnote}
        >
          Platforms count only the viewings where you chose one. Hours leave out
          unknown lengths.
        </AppText>
      </Animated.ScrollView>
      {absence === 'offline' && (
        <OfflineBanner
          message="Totals may be low"
          onRetry={refetch}
          style={styles.banner}
        />
      )}
      <PinnedFooter
        action={{
          label: year === null ? 'Share your viewing' : 'Share your year',
          icon: Share,
          disabled: absence === 'loading',
          isLoading: shareSheet.isPending,
          onPress: shareImage,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxl },
  banner: {
    zIndex: 1,
    marginTop: spacing.sm,
    marginHorizontal: spacing.gutter,
  },
});
