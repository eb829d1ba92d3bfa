import CirclePause from 'lucide-react-native/icons/circle-pause';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import {
  isPaidDirectly,
  type PlatformShare,
  type PlatformValue,
} from '../../domain/platformValue/platformValue';
import {
  formatPrice,
  getMonthlyPrices,
  sumPrices,
} from '../../domain/platformValue/prices';
import { useProfile } from '../../hooks/useProfile';
import { joinMeta } from '../../utils/formatTitle';
import { formatCount, formatNumber, joinWords } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { SettingsGroup } from '../common/SettingsGroup';
import { BestAdditionNotice } from './BestAdditionNotice';
import { formatHours } from './formatTotals';
import { PlatformBar } from './PlatformBar';

interface PlatformValueReportProps {
  value: PlatformValue;
  watchlistCount: number;
  bundleName?: string;
}

export function PlatformValueReport({
  value: { playable, owned, others, unused, bestAddition },
  watchlistCount,
  bundleName,
}: PlatformValueReportProps) {
  const shares = [...owned, ...others];
  const maxCount = Math.max(1, ...shares.map(({ held }) => held.titles.length));
  const hours = formatHours(playable);
  const profile = useProfile();
  const prices = getMonthlyPrices(profile);
  const totalPrice = sumPrices(
    owned.filter(isPaidDirectly).map(({ platform }) => platform),
    prices,
  );
  const unusedPrice = sumPrices(unused, prices);
  const pauseAdvice = unused.every(({ id }) => prices[id])
    ? `Pausing would save you ${formatPrice(unusedPrice, profile.region)} a month.`
    : `Paying for ${unused.length === 1 ? 'it' : 'them'}? This could be the month to pause.`;

  function renderChart(title: string, chartShares: PlatformShare[]) {
    return (
      chartShares.length > 0 && (
        <SettingsGroup title={title}>
          {chartShares.map(share => (
            <PlatformBar
              key={share.platform.id}
              share={share}
              maxCount={maxCount}
              bundleName={bundleName}
            />
          ))}
        </SettingsGroup>
      )
    );
  }

  return (
    <>
      <Card tone="accent" style={styles.summary}>
        <AppText variant="overline" color="accentText">
          From your watchlist
        </AppText>
        <AppText variant="title">
          {formatNumber(playable.titles.length)} of{' '}
          {formatCount(watchlistCount, 'title')}
        </AppText>
        <AppText color="textSecondary">
          {joinMeta(['Ready to play', hours])}
        </AppText>
        {totalPrice > 0 && (
          <AppText color="textSecondary">
            Your prices: {formatPrice(totalPrice, profile.region)} a month
          </AppText>
        )}
      </Card>
      {renderChart('Platforms you have', owned)}
      {unused.length > 0 && (
        <Notice
          icon={CirclePause}
          title={`Nothing on ${joinWords(unused.map(({ name }) => name))}`}
          message={pauseAdvice}
        />
      )}
      {bestAddition && <BestAdditionNotice share={bestAddition} />}
      {renderChart('Platforms you don’t have', others)}
      <AppText variant="caption" color="textTertiary">
        The bright part of a bar is what none of your other platforms has.
        Rentals don’t count
        {shares.some(({ held }) => held.hasUnknownLength)
          ? ', and a + means that some lengths are unknown.'
          : '.'}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, padding: spacing.lg },
});
