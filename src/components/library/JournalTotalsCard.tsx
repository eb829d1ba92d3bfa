import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import type { JournalTotals } from '../../domain/library/journalTotals';
import { formatRating } from '../../utils/formatTitle';
import { formatNumber } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { MonthlyBars } from './MonthlyBars';

/** A longer value no longer fits a third of a 320-point screen in the large type. */
const MAX_LARGE_VALUE_LENGTH = 4;
/** Keeps the three figures on one row. */
const MAX_FIGURE_FONT_SCALE = 1.3;

export function JournalTotalsCard({ totals }: { totals: JournalTotals }) {
  const { titleCount, hourCount, averageStars, months } = totals;
  const figures = [
    {
      value: formatNumber(titleCount),
      unit: titleCount === 1 ? 'title' : 'titles',
    },
    {
      value: formatNumber(hourCount),
      unit: hourCount === 1 ? 'hour' : 'hours',
    },
    {
      value: averageStars === null ? '–' : formatRating(averageStars),
      unit: 'average stars',
    },
  ];
  const hasLongValue = figures.some(
    ({ value }) => value.length > MAX_LARGE_VALUE_LENGTH,
  );

  return (
    <Card tone="accent" testID="journal-totals" style={styles.card}>
      <View style={styles.figures}>
        {figures.map(({ value, unit }, index) => (
          <View
            key={index}
            accessible
            style={[styles.figure, index > 0 && styles.dividedFigure]}
          >
            <AppText
              variant={hasLongValue ? 'heading' : 'title'}
              maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {value}
            </AppText>
            <AppText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
            >
              {unit}
            </AppText>
          </View>
        ))}
      </View>
      <MonthlyBars months={months} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
    padding: spacing.lg,
  },
  figures: { flexDirection: 'row' },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '26%',
    paddingRight: spacing.xs,
  },
  dividedFigure: {
    paddingLeft: spacing.md,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
});
