import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import {
  computeYearSummary,
  getCalendarYear,
  listWatchedYears,
} from '../../domain/year/yearSummary';
import { useLibrary } from '../../hooks/useLibrary';
import { useListTitles } from '../../hooks/useListTitles';
import { usePushScreen } from '../../hooks/usePushScreen';
import { useToday } from '../../store/session/useToday';
import type { Title } from '../../types/catalogue';
import { joinMeta } from '../../utils/formatTitle';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Bars } from './Bars';

/** With larger text the totals need the whole width. */
const MAX_FONT_SCALE_WITH_BARS = 1.3;

/** Sums up the latest year with a dated viewing, or else all time. `findTitle` covers the journal. */
export function YearSummaryCard({
  findTitle,
}: {
  findTitle: (titleId: string) => Title | undefined;
}) {
  const pushScreen = usePushScreen();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  // Deferred, so that the totals never delay a save.
  const library = useDeferredValue(useLibrary(current => current));
  useListTitles(library.progress);
  const { year, titles, hourCount, monthCounts } = useMemo(
    () =>
      computeYearSummary(
        library,
        findTitle,
        listWatchedYears(library, today)[0] ?? null,
      ),
    [library, findTitle, today],
  );
  const pastHeading = year === null ? 'Your viewing' : `Your ${year}`;
  const heading = year === getCalendarYear(today) ? 'Your year' : pastHeading;
  const totals = joinMeta([
    formatCount(titles.length, 'title'),
    hourCount > 0 ? formatCount(hourCount, 'hour') : null,
  ]);

  return (
    <Card
      tone="accent"
      testID="year-summary"
      accessibilityLabel={`${heading}, ${totals}`}
      onPress={() => pushScreen('Year', { year })}
      style={styles.card}
    >
      <View style={styles.text}>
        <AppText variant="heading">{heading}</AppText>
        <AppText variant="caption" color="textBody">
          {totals}
        </AppText>
      </View>
      {year !== null && fontScale <= MAX_FONT_SCALE_WITH_BARS && (
        <Bars counts={monthCounts} height={40} style={styles.bars} />
      )}
      <Icon icon={ChevronRight} size={sizes.iconSmall} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 72,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
    paddingLeft: spacing.lg,
  },
  text: { flex: 1, gap: 2 },
  bars: { width: '36%', maxWidth: 128 },
});
