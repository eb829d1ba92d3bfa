import Tv from 'lucide-react-native/icons/tv';

import {
  getSeasonCount,
  moveToEpisode,
  START_POSITION,
} from '../../domain/series/seriesStatus';
import { useLibrary } from '../../hooks/useLibrary';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import type { Title } from '../../types/catalogue';
import { Icon } from '../common/Icon';
import { LinkCard } from '../common/LinkCard';

/** Gives a series its first progress: its start, or its end if it is in the journal. */
export function TrackSeriesCard({ title }: { title: Title }) {
  const isWatched = useLibrary(({ watched }) => watched.has(title.id));
  const { setProgress } = useLibraryActions();
  const finishedSeasonCount = isWatched ? (getSeasonCount(title) ?? 0) : 0;
  const position = moveToEpisode(START_POSITION, {
    season: finishedSeasonCount + 1,
    number: 0,
  });

  return (
    <LinkCard
      leading={<Icon icon={Tv} size={26} color="accentText" />}
      label="Track episodes"
      caption="Keep your place, hear of new seasons"
      onPress={() =>
        setProgress(
          title,
          position,
          finishedSeasonCount > 0 ? 'Tracking episodes' : 'Added to Watching',
        )
      }
    />
  );
}
