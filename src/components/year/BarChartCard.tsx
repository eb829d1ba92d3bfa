import { StyleSheet, View } from 'react-native';

import { fonts, type ColorName } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { BAR_GAP, Bars } from './Bars';
import { ChartCard } from './ChartCard';
import { findPeakIndex } from './yearText';

interface BarChartCardProps {
  title: string;
  finding: string;
  counts: readonly number[];
  color: ColorName;
  /** Names a bar for screen readers. */
  getBarName: (index: number) => string;
  /** One for each bar, or one for each end. */
  axisLabels: string[];
}

export function BarChartCard({
  title,
  finding,
  counts,
  color,
  getBarName,
  axisLabels,
}: BarChartCardProps) {
  const isLabelPerBar = axisLabels.length === counts.length;
  const description = counts
    .flatMap((count, index) =>
      count > 0 ? `${getBarName(index)}: ${count}` : [],
    )
    .join(', ');

  return (
    <ChartCard title={title}>
      <AppText variant="label" style={styles.finding}>
        {finding}
      </AppText>
      <View accessible role="img" aria-label={description}>
        <Bars counts={counts} height={50} color={color} />
        <View style={styles.axis}>
          {axisLabels.map((label, index) => (
            <AppText
              key={index}
              variant="micro"
              align="center"
              color={
                isLabelPerBar && index === findPeakIndex(counts)
                  ? 'textPrimary'
                  : 'textTertiary'
              }
              style={isLabelPerBar && styles.barLabel}
            >
              {label}
            </AppText>
          ))}
        </View>
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  finding: { flexGrow: 1, fontSize: 13 },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: 6,
    marginHorizontal: -BAR_GAP / 2,
  },
  barLabel: { flex: 1, fontFamily: fonts.regular },
});
