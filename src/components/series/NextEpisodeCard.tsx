import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { SeriesStatus } from '../../domain/series/seriesStatus';
import type { Title } from '../../types/catalogue';
import { formatRuntime, joinMeta } from '../../utils/formatTitle';
import { formatCount } from '../../utils/text';
import { AlertBell } from '../alerts/AlertBell';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { SeriesBar } from './SeriesBar';
import { formatEpisode, formatRemainder } from './seriesText';
import { TickButton } from './TickButton';
import type { SeriesControl } from './useSeries';

interface NextEpisodeCardProps {
  title: Title;
  series: SeriesControl;
}

const TICK_SIZE = 52;
/** Pads one line of text to the height of a touch target. */
const FOOTER_PADDING = 13;

function formatCountLine(title: Title, status: SeriesStatus): string {
  return status.totalCount === null
    ? (formatRemainder(title, status) ??
        `Season ${status.seasons.at(-1)!.number}`)
    : `${status.watchedCount} of ${formatCount(status.totalCount, 'episode')}`;
}

function formatTimeLeft(
  { runtimeMin }: Title,
  { watchedCount, totalCount }: SeriesStatus,
): string | null {
  const minuteCount =
    (runtimeMin ?? 0) * ((totalCount ?? watchedCount) - watchedCount);
  if (minuteCount === 0) {
    return null;
  }
  return `About ${formatRuntime(minuteCount < 120 ? minuteCount : Math.round(minuteCount / 60) * 60)} to go`;
}

export function NextEpisodeCard({ title, series }: NextEpisodeCardProps) {
  const { status, tickEpisode, tickSeason } = series;
  const { nextEpisode } = status;
  const season = status.seasons.find(
    ({ number }) => number === nextEpisode?.season,
  );
  const canEndSeason = season?.episodeCount === null && season.watchedCount > 0;

  return (
    <Card tone="accent" testID="next-episode-card" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText
            variant="titleSmall"
            color={nextEpisode ? 'accentText' : 'textPrimary'}
          >
            {nextEpisode ? 'Up next: ' : 'All caught up'}
            {nextEpisode && (
              <AppText variant="titleSmall" style={styles.episode}>
                {formatEpisode(nextEpisode)}
              </AppText>
            )}
          </AppText>
          <AppText variant="caption" color="textBody">
            {nextEpisode
              ? joinMeta([
                  title.runtimeMin && formatRuntime(title.runtimeMin),
                  'Seen it? Tick it off',
                ])
              : 'Ring the bell for new seasons'}
          </AppText>
        </View>
        {nextEpisode ? (
          <TickButton
            title={title}
            episode={nextEpisode}
            onTick={tickEpisode}
            size={TICK_SIZE}
          />
        ) : (
          <AlertBell title={title} />
        )}
      </View>
      <SeriesBar status={status} />
      <View style={styles.footer}>
        <AppText variant="caption" color="textBody">
          {formatCountLine(title, status)}
        </AppText>
        {canEndSeason ? (
          <Button
            label="Season finished?"
            accessibilityHint={`Makes episode ${season.watchedCount} the last of season ${season.number}`}
            variant="link"
            size="compact"
            onPress={() => tickSeason(season)}
            style={styles.link}
          />
        ) : (
          <AppText variant="caption" color="textSecondary">
            {formatTimeLeft(title, status)}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingBottom: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TICK_SIZE,
    marginBottom: spacing.md,
  },
  text: { flex: 1 },
  episode: { letterSpacing: 0.8 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: FOOTER_PADDING,
  },
  link: { marginVertical: -FOOTER_PADDING },
});
