import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { formatNumber } from '../../utils/text';
import { AppText } from '../common/AppText';
import { ChartCard } from './ChartCard';

interface RankingCardProps {
  title: string;
  /** By decreasing `count`. */
  rows: { name: string; count: number; badge?: ReactNode }[];
}

export function RankingCard({ title, rows }: RankingCardProps) {
  const maxCount = rows[0]?.count ?? 1;

  return (
    <ChartCard title={title}>
      {rows.map(({ name, count, badge }) => (
        <View key={name} accessible style={styles.row}>
          {badge}
          <View style={styles.body}>
            <View style={styles.line}>
              <AppText variant="caption" style={styles.name}>
                {name}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {formatNumber(count)}
              </AppText>
            </View>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  count < maxCount && styles.dimmedBar,
                  { width: `${(100 * count) / maxCount}%` },
                ]}
              />
            </View>
          </View>
        </View>
      ))}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: 2,
  },
  body: { flex: 1, gap: spacing.xs },
  line: { flexDirection: 'row', gap: spacing.xs },
  name: { flex: 1 },
  track: {
    height: 5,
    borderRadius: radii.full,
    backgroundColor: colors.controlBackground,
  },
  bar: {
    height: '100%',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  dimmedBar: { opacity: 0.6 },
});
