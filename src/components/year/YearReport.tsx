import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatforms } from '../../api/platforms';
import { colors, gradients, radii, spacing } from '../../constants/theme';
import {
  getCalendarYear,
  type SummaryYear,
  type YearSummary,
} from '../../domain/year/yearSummary';
import { useProfile } from '../../hooks/useProfile';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import { useToday } from '../../store/session/useToday';
import { formatGenre } from '../../utils/formatTitle';
import { AppText } from '../common/AppText';
import { Gradient } from '../common/Gradient';
import { LoadingView } from '../common/LoadingView';
import { LogoMark } from '../common/LogoMark';
import { Skeleton } from '../common/Skeleton';
import { Wordmark } from '../common/Wordmark';
import { ReferencePoster } from '../library/ReferencePoster';
import { PlatformBadge } from '../title/PlatformBadge';
import { PosterCollage } from '../title/PosterCollage';
import { BarChartCard } from './BarChartCard';
import { DirectorTiles } from './DirectorTiles';
import { RankingCard } from './RankingCard';
import { YearFigures } from './YearFigures';
import {
  describePeakMonth,
  describePeakRating,
  formatRatingAt,
  getMonthNameAt,
} from './yearText';

export const YEAR_COLLAGE_HEIGHT = 250;
const RANKING_ROW_COUNT = 3;

interface YearReportProps {
  summary: YearSummary;
  /** True while titles load, whose hours, directors and genres `summary` lacks. */
  isLoading: boolean;
  ref: Ref<View>;
}

function YearHeading({ year }: { year: SummaryYear }) {
  const { firstName } = useProfile();
  const isCurrentYear = year === getCalendarYear(useToday());
  const yearOverline = isCurrentYear ? 'Your year so far' : 'Your year';

  return (
    <View style={styles.heading}>
      <View style={styles.overline}>
        <LogoMark size={16} />
        <AppText variant="overline" color="accentText">
          {year === null ? 'All time' : yearOverline}
        </AppText>
      </View>
      <AppText variant="display" role="heading">
        {firstName ? `${firstName}’s ` : 'My '}
        <AppText variant="display" color="accent">
          {year ?? 'viewing'}
        </AppText>
      </AppText>
    </View>
  );
}

/** The part of Your year that is shared as an image. */
export function YearReport({ summary, isLoading, ref }: YearReportProps) {
  const { titles, monthCounts, ratingCounts, directors, genres } = summary;
  const platforms = usePlatforms(useViewerAccess().region).data?.items;
  const platformRows = summary.platforms.flatMap(({ key, count }) => {
    const platform = platforms?.find(({ id }) => id === key);
    return platform
      ? {
          name: platform.name,
          count,
          badge: <PlatformBadge platform={platform} size={24} />,
        }
      : [];
  });

  return (
    <View ref={ref} collapsable={false} style={styles.report}>
      <PosterCollage
        minHeight={YEAR_COLLAGE_HEIGHT}
        renderPoster={(rank, width) => (
          <ReferencePoster
            title={titles[rank % titles.length]!}
            width={width}
          />
        )}
      />
      <View style={styles.content}>
        <Gradient colors={gradients.fadeToBackground} style={styles.fade} />
        <YearHeading year={summary.year} />
        <YearFigures summary={summary} />
        <View style={styles.cards}>
          {monthCounts.some(Boolean) && (
            <BarChartCard
              title="Months"
              finding={describePeakMonth(monthCounts)}
              counts={monthCounts}
              color="accent"
              getBarName={getMonthNameAt}
              axisLabels={monthCounts.map((_, index) =>
                getMonthNameAt(index).charAt(0),
              )}
            />
          )}
          {ratingCounts.some(Boolean) && (
            <BarChartCard
              title="Ratings"
              finding={describePeakRating(ratingCounts)}
              counts={ratingCounts}
              color="rating"
              getBarName={formatRatingAt}
              axisLabels={['½ ★', '5 ★']}
            />
          )}
        </View>
        {isLoading ? (
          <LoadingView label="Adding up your year" style={styles.skeleton}>
            <Skeleton height={120} radius={radii.card} />
            <Skeleton height={150} radius={radii.card} />
          </LoadingView>
        ) : (
          <>
            {directors.length > 0 && <DirectorTiles directors={directors} />}
            <View style={styles.cards}>
              {genres.length > 0 && (
                <RankingCard
                  title="Genres"
                  rows={genres
                    .slice(0, RANKING_ROW_COUNT)
                    .map(({ key, count }) => ({
                      name: formatGenre(key),
                      count,
                    }))}
                />
              )}
              {platformRows.length > 0 && (
                <RankingCard
                  title="Platforms"
                  rows={platformRows.slice(0, RANKING_ROW_COUNT)}
                />
              )}
            </View>
          </>
        )}
        <View style={styles.signature}>
          <Wordmark size={20} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  report: { backgroundColor: colors.background },
  content: {
    gap: spacing.gridGap,
    marginTop: -56,
    backgroundColor: colors.background,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xl,
  },
  fade: { position: 'absolute', top: -55, left: 0, right: 0, height: 56 },
  heading: { gap: spacing.xs },
  overline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gridGap },
  skeleton: { gap: spacing.gridGap },
  signature: { alignItems: 'center', marginTop: spacing.sm },
});
