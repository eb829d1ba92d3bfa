import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import {
  isPaidDirectly,
  type PlatformShare,
} from '../../domain/platformValue/platformValue';
import { joinMeta } from '../../utils/formatTitle';
import { formatNumber } from '../../utils/text';
import { AppText } from '../common/AppText';
import { PlatformBadge } from '../title/PlatformBadge';
import { formatTotals } from './formatTotals';
import { PriceButton } from './PriceButton';

interface PlatformBarProps {
  share: PlatformShare;
  /** The title count that fills the bar. */
  maxCount: number;
  bundleName?: string;
}

function describeExclusives({ route, held, exclusive }: PlatformShare): string {
  const count = formatNumber(exclusive.titles.length);
  if (held.titles.length === 0) {
    return 'Nothing from your watchlist';
  }
  if (exclusive.titles.length === 0) {
    return route === 'none' ? 'Nothing new for you' : 'All on your others too';
  }
  return route === 'none' ? `Would unlock ${count}` : `${count} only here`;
}

export function PlatformBar({ share, maxCount, bundleName }: PlatformBarProps) {
  const { platform, route, held, exclusive } = share;
  const heldCount = held.titles.length;
  const exclusiveCount = exclusive.titles.length;
  const isPaid = isPaidDirectly(share);
  const isOwned = route !== 'none';

  return (
    <View
      testID="platform-bar"
      style={[styles.row, isPaid && styles.rowWithPrice]}
    >
      <PlatformBadge platform={platform} size={28} />
      <View style={styles.body}>
        <View accessible style={styles.chart}>
          <View style={styles.line}>
            <AppText variant="subheading">{platform.name}</AppText>
            {heldCount > 0 && (
              <AppText variant="caption" color="textBody">
                {formatTotals(held)}
              </AppText>
            )}
          </View>
          <View style={styles.track}>
            <View
              style={[
                isOwned ? styles.ownedExclusive : styles.otherExclusive,
                { flexGrow: exclusiveCount },
              ]}
            />
            <View
              style={[
                isOwned ? styles.ownedShared : styles.otherShared,
                { flexGrow: heldCount - exclusiveCount },
              ]}
            />
            <View style={{ flexGrow: maxCount - heldCount }} />
          </View>
          <AppText variant="caption" color="textSecondary">
            {joinMeta([
              describeExclusives(share),
              route === 'bundle' ? `via ${bundleName}` : null,
            ])}
          </AppText>
        </View>
        {isPaid && <PriceButton share={share} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: 14 },
  rowWithPrice: { paddingBottom: 0 },
  body: { flex: 1 },
  chart: { gap: 6 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  track: {
    flexDirection: 'row',
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.controlBackground,
  },
  ownedExclusive: { backgroundColor: colors.accent },
  ownedShared: { backgroundColor: colors.accentBorder },
  otherExclusive: { backgroundColor: colors.textBody },
  otherShared: { backgroundColor: colors.inactiveIndicator },
});
