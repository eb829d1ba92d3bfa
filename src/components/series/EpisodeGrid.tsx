import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../../constants/theme';
import { compareEpisodes } from '../../domain/history/importedProgress';
import {
  getCatalogueEpisodeCount,
  type Season,
} from '../../domain/series/seriesStatus';
import type { Title } from '../../types/catalogue';
import { Button } from '../common/Button';
import { EPISODE_BUTTON_PADDING, EpisodeButton } from './EpisodeButton';
import type { SeriesControl } from './useSeries';

interface EpisodeGridProps {
  title: Title;
  season: Season;
  series: SeriesControl;
}

/** A season can have hundreds of episodes, so this many rows are added at a time. */
const PAGE_ROW_COUNT = 4;
const UNKNOWN_LENGTH_ROW_COUNT = 2;

/** The episode buttons of one season. Give it the season's number as `key`. */
export function EpisodeGrid({ title, season, series }: EpisodeGridProps) {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * (spacing.gutter - EPISODE_BUTTON_PADDING);
  const columnCount = Math.floor(
    gridWidth /
      (sizes.touchTarget *
        Math.min(Math.max(1, fontScale), MAX_BAR_FONT_SCALE)),
  );
  const pageSize = PAGE_ROW_COUNT * columnCount;
  const { episodeCount, watchedCount, isFinished } = season;
  const { nextEpisode } = series.status;

  const currentIndex = isFinished ? 0 : watchedCount;
  const pageStart = currentIndex - (currentIndex % pageSize);
  const [requestedStart, setRequestedStart] = useState(pageStart);
  const [requestedEnd, setRequestedEnd] = useState(0);
  const rowCount = Math.max(
    UNKNOWN_LENGTH_ROW_COUNT,
    Math.floor(currentIndex / columnCount) + 1,
  );
  const defaultEnd =
    episodeCount === null
      ? rowCount * columnCount
      : Math.min(episodeCount, pageStart + pageSize);
  // The viewer can go past a length that they gave, but not past the catalogue's.
  const maxEnd = getCatalogueEpisodeCount(title, season.number) ?? Infinity;
  const start = Math.min(requestedStart, pageStart);
  const end = Math.min(maxEnd, Math.max(requestedEnd, defaultEnd));

  function renderButton(_item: unknown, index: number) {
    const episode = { season: season.number, number: start + index + 1 };
    const isWatched =
      episode.number <= watchedCount || (isFinished && episodeCount === null);
    const isNext =
      nextEpisode !== null && compareEpisodes(episode, nextEpisode) === 0;
    const unwatchedState = isNext ? 'next' : 'unwatched';
    return (
      <EpisodeButton
        key={episode.number}
        number={episode.number}
        state={isWatched ? 'watched' : unwatchedState}
        width={Math.floor((2 * gridWidth) / columnCount) / 2}
        onPress={() =>
          isWatched
            ? series.untickEpisode(episode)
            : series.tickEpisode(episode)
        }
      />
    );
  }

  return (
    <View>
      {start > 0 && (
        <Button
          label="Earlier episodes"
          variant="plain"
          size="compact"
          onPress={() => setRequestedStart(Math.max(0, start - pageSize))}
        />
      )}
      <View style={styles.grid}>
        {Array.from({ length: end - start }, renderButton)}
      </View>
      {end < maxEnd && (
        <Button
          label="More episodes"
          icon={ChevronDown}
          variant="plain"
          size="compact"
          onPress={() => setRequestedEnd(end + pageSize)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -EPISODE_BUTTON_PADDING,
  },
});
