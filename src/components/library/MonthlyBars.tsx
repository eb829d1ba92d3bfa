import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import type { MonthlyCount } from '../../domain/library/journalTotals';
import { getMonthName } from '../../utils/calendarDate';
import { AppText } from '../common/AppText';

const MAX_BAR_HEIGHT = 42;
const MIN_BAR_HEIGHT = 4;

export function MonthlyBars({ months }: { months: MonthlyCount[] }) {
  const maxCount = Math.max(1, ...months.map(month => month.titleCount));
  const description = months
    .map(month => `${getMonthName(month.startDate)} ${month.titleCount}`)
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={`Titles watched each month: ${description}`}
      style={styles.chart}
    >
      {months.map(({ startDate, titleCount }, index) => {
        const isCurrent = index === months.length - 1;
        const height =
          MIN_BAR_HEIGHT +
          ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * titleCount) / maxCount;
        return (
          <View key={startDate} style={styles.column}>
            <View
              style={[
                styles.bar,
                { height },
                isCurrent && styles.currentBar,
                titleCount === 0 && styles.emptyBar,
              ]}
            />
            <AppText
              variant="micro"
              align="center"
              color={isCurrent ? 'textPrimary' : 'textTertiary'}
              maxFontSizeMultiplier={1.5}
            >
              {getMonthName(startDate).charAt(0)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  column: { flex: 1, gap: spacing.xs + 2 },
  bar: { borderRadius: radii.badge - 1, backgroundColor: colors.accentBorder },
  currentBar: { backgroundColor: colors.accent },
  emptyBar: { backgroundColor: colors.controlBackgroundRaised },
});
