import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import {
  isInProgress,
  selectRecentProgress,
} from '../../domain/series/watchingList';
import { useLibrary } from '../../hooks/useLibrary';
import {
  AVAILABILITY_MAX_AGE_MS,
  useListTitles,
} from '../../hooks/useListTitles';
import { useToday } from '../../store/session/useToday';
import type { Title } from '../../types/catalogue';
import { PosterRail } from '../title/PosterRail';
import { ContinueWatchingCard } from './ContinueWatchingCard';
import { useStableOrder } from './useStableOrder';

function renderCard(title: Title) {
  return <ContinueWatchingCard title={title} />;
}

/** Home's rail of recently touched series. Renders nothing when there is none. */
export function ContinueWatchingRail() {
  const navigation = useNavigation();
  const progress = useLibrary(library => library.progress);
  const watched = useLibrary(library => library.watched);
  const today = useToday();
  const recentProgress = useMemo(
    () => selectRecentProgress(progress, today),
    [progress, today],
  );
  const { findTitle } = useListTitles(recentProgress, AVAILABILITY_MAX_AGE_MS);
  const titles = useStableOrder([...recentProgress.values()]).flatMap(entry => {
    const title = findTitle(entry.title.id!);
    return title && isInProgress(entry, title, watched.has(title.id))
      ? title
      : [];
  });

  return (
    titles.length > 0 && (
      <PosterRail
        heading="Continue watching"
        titles={titles}
        renderCard={renderCard}
        onSeeAll={() =>
          navigation.navigate('Tabs', {
            screen: 'Library',
            params: { segment: 'watching' },
          })
        }
      />
    )
  );
}
