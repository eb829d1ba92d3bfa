import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import FileText from 'lucide-react-native/icons/file-text';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import type { ImportPlan } from '../../domain/history/importPlan';
import { formatCount, formatNumber } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

const TOTALS = [
  { name: 'matched', icon: CircleCheck, color: 'success', label: 'matched' },
  {
    name: 'undecided',
    icon: CircleQuestionMark,
    color: 'rating',
    label: 'need a choice',
  },
  {
    name: 'unmatched',
    icon: Archive,
    color: 'textSecondary',
    label: 'kept without a match',
  },
  {
    name: 'skipped',
    icon: CircleMinus,
    color: 'textTertiary',
    label: 'skipped',
  },
] as const;

interface ImportSummaryCardProps {
  fileName: string;
  rowCounts: ImportPlan['rowCounts'];
}

export function ImportSummaryCard({
  fileName,
  rowCounts,
}: ImportSummaryCardProps) {
  const rowCount = TOTALS.reduce((sum, { name }) => sum + rowCounts[name], 0);
  const totals = TOTALS.filter(
    ({ name }) => name !== 'skipped' || rowCounts.skipped > 0,
  );

  return (
    <Card testID="import-summary" style={styles.card}>
      <View style={styles.header}>
        <AppText variant="heading" role="heading">
          {formatCount(rowCount, 'row')}
          {rowCounts.skipped === 0 && ', none lost'}
        </AppText>
        <View style={styles.file}>
          <Icon icon={FileText} size={14} color="textSecondary" />
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.fileName}
          >
            {fileName}
          </AppText>
        </View>
      </View>
      <View aria-hidden style={styles.bar}>
        {TOTALS.filter(({ name }) => rowCounts[name] > 0).map(
          ({ name, color }) => (
            <View
              key={name}
              style={[
                styles.segment,
                { flexGrow: rowCounts[name], backgroundColor: colors[color] },
              ]}
            />
          ),
        )}
      </View>
      <View style={styles.totals}>
        {totals.map(({ name, icon, color, label }) => (
          <View
            key={name}
            accessible
            style={
              totals.length === TOTALS.length ? styles.halfTotal : styles.total
            }
          >
            <View style={styles.count}>
              <Icon icon={icon} size={sizes.iconSmall} color={color} />
              <AppText variant="heading">
                {formatNumber(rowCounts[name])}
              </AppText>
            </View>
            <AppText variant="captionSmall" color="textSecondary">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: 14,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  fileName: { flexShrink: 1 },
  bar: { flexDirection: 'row', gap: 3, height: 8 },
  segment: { minWidth: 6, borderRadius: radii.full },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  total: { flexGrow: 1 },
  halfTotal: { flexGrow: 1, flexBasis: '45%' },
  count: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
