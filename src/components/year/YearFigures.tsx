import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import type { YearSummary } from '../../domain/year/yearSummary';
import { formatRating } from '../../utils/formatTitle';
import { formatNumber } from '../../utils/text';
import { AppText } from '../common/AppText';

/** Keeps at least two figures on a row. */
const MAX_FIGURE_FONT_SCALE = 1.3;

function buildCountFigure(count: number, singular: string, plural: string) {
  return { value: formatNumber(count), unit: count === 1 ? singular : plural };
}

export function YearFigures({ summary }: { summary: YearSummary }) {
  const { titles, hourCount, rewatchCount, averageStars } = summary;
  const figures = [
    buildCountFigure(titles.length, 'title', 'titles'),
    ...(hourCount > 0 ? [buildCountFigure(hourCount, 'hour', 'hours')] : []),
    buildCountFigure(rewatchCount, 'rewatch', 'rewatches'),
    ...(averageStars === null
      ? []
      : [{ value: formatRating(averageStars), unit: 'average' }]),
  ];
  // "12,345" in the large type leaves no room for four figures on a 320-point screen.
  const hasLongValue = figures.some(({ value }) => value.length > 3);

  return (
    <View testID="year-figures" style={styles.figures}>
      {figures.map(({ value, unit }, index) => (
        <View
          key={unit}
          accessible
          style={[styles.figure, index > 0 && styles.dividedFigure]}
        >
          <AppText
            variant={hasLongValue ? 'heading' : 'title'}
            maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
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
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginBottom: spacing.xs,
  },
  figure: { flexGrow: 1, paddingRight: spacing.xs },
  dividedFigure: {
    paddingLeft: spacing.gridGap,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
});
