import CirclePause from 'lucide-react-native/icons/circle-pause';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { PlatformValue } from '../../domain/platformValue';
import { formatCount } from '../../utils/text';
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

function joinNames(names: string[]): string {
  return names.length > 1
    ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`
    : names.join('');
}

export function PlatformValueReport({
  value: { playable, owned, others, unused, bestAddition },
  watchlistCount,
  bundleName,
}: PlatformValueReportProps) {
  const shares = [...owned, ...others];
  const maxCount = Math.max(1, ...shares.map(({ held }) => held.titles.length));
  const hours = formatHours(playable);
  const groups = [
    { title: 'Your platforms', groupShares: owned },
    { title: 'Platforms you don’t have', groupShares: others },
  ].filter(({ groupShares }) => groupShares.length > 0);

  return (
    <>
      <Card tone="accent" style={styles.summary}>
        <AppText variant="overline" color="accentText">
          From your watchlist
        </AppText>
        <AppText variant="title">
          {playable.titles.length.toLocaleString('en-GB')} of{' '}
          {formatCount(watchlistCount, 'title')}
        </AppText>
        <AppText color="textSecondary">
          ready to play on your platforms{hours && `, ${hours} in all`}
        </AppText>
      </Card>
      {unused.length > 0 && (
        <Notice
          icon={CirclePause}
          title={`Nothing on ${joinNames(unused.map(({ name }) => name))}`}
          message={`If you pay for ${unused.length === 1 ? 'it' : 'them'}, this could be a month to pause.`}
        />
      )}
      {bestAddition && <BestAdditionNotice share={bestAddition} />}
      {groups.map(({ title, groupShares }) => (
        <SettingsGroup key={title} title={title}>
          {groupShares.map(share => (
            <PlatformBar
              key={share.platform.id}
              share={share}
              maxCount={maxCount}
              bundleName={bundleName}
            />
          ))}
        </SettingsGroup>
      ))}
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
