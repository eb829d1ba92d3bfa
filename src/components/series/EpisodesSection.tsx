import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import type { Title } from '../../types/catalogue';
import { AlertBell } from '../alerts/AlertBell';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { SectionHeading } from '../common/SectionHeading';
import { EpisodeGrid } from './EpisodeGrid';
import { SeasonChips } from './SeasonChips';
import type { SeriesControl } from './useSeries';

interface EpisodesSectionProps {
  title: Title;
  series: SeriesControl;
}

/** The seasons and episodes of a series that has progress. */
export function EpisodesSection({ title, series }: EpisodesSectionProps) {
  const { removeProgress } = useLibraryActions();
  const [chosenNumber, setChosenNumber] = useState<number>();
  const { seasons, nextEpisode } = series.status;
  const season =
    seasons.find(
      ({ number }) => number === (chosenNumber ?? nextEpisode?.season),
    ) ?? seasons.at(-1)!;
  const isLengthUnknown = season.episodeCount === null;

  function tickSeason() {
    setChosenNumber(undefined);
    series.tickSeason(season);
  }

  return (
    <View style={styles.section}>
      <SectionHeading heading="Episodes">
        {!season.isFinished && (
          <Button
            label={
              isLengthUnknown && season.watchedCount > 0
                ? `End season at E${season.watchedCount}`
                : 'Tick the whole season'
            }
            variant="link"
            size="compact"
            onPress={tickSeason}
          />
        )}
      </SectionHeading>
      {seasons.length > 1 && (
        <SeasonChips
          seasons={seasons}
          selectedNumber={season.number}
          onSelect={setChosenNumber}
        />
      )}
      <EpisodeGrid
        key={season.number}
        title={title}
        season={season}
        series={series}
      />
      {isLengthUnknown && !season.isFinished && (
        <AppText variant="caption" color="textSecondary">
          Length unknown, so you say when the season ends.
        </AppText>
      )}
      <View style={styles.footer}>
        {nextEpisode && (
          <View style={styles.alert}>
            <AlertBell title={title} />
            <AppText
              variant="caption"
              color="textSecondary"
              style={styles.alertText}
            >
              New season alerts
            </AppText>
          </View>
        )}
        <Button
          label="Stop tracking"
          variant="plain"
          size="compact"
          onPress={() => removeProgress(title.id)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
  alert: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
  },
  alertText: { flexShrink: 1 },
});
