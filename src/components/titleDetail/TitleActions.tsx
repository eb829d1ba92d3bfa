import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { isEpisodic } from '../../domain/catalogue/titleLength';
import type { PlatformOffer } from '../../domain/catalogue/titleOffers';
import { useLibrary } from '../../hooks/useLibrary';
import type { Title } from '../../types/catalogue';
import { EpisodesSection } from '../series/EpisodesSection';
import { NextEpisodeCard } from '../series/NextEpisodeCard';
import { TrackSeriesCard } from '../series/TrackSeriesCard';
import { useSeries } from '../series/useSeries';
import { WatchButton } from '../title/WatchButton';
import { DismissedNotice } from './DismissedNotice';
import { LibraryButtons } from './LibraryButtons';
import { UnavailableNotice } from './UnavailableNotice';

interface TitleActionsProps {
  title: Title;
  offers: PlatformOffer[];
}

/** Watch and the library buttons, with a series' progress around them. */
export function TitleActions({ title, offers }: TitleActionsProps) {
  const hasProgress = useLibrary(({ progress }) => progress.has(title.id));
  const series = useSeries(title);

  return (
    <>
      <View style={styles.group}>
        {hasProgress && <NextEpisodeCard title={title} series={series} />}
        {offers.some(offer => offer.isPlayable) ? (
          <WatchButton title={title} />
        ) : (
          <UnavailableNotice title={title} offers={offers} />
        )}
        <LibraryButtons title={title} />
        <DismissedNotice title={title} />
        {!hasProgress && isEpisodic(title) && <TrackSeriesCard title={title} />}
      </View>
      {hasProgress && <EpisodesSection title={title} series={series} />}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.gridGap },
});
