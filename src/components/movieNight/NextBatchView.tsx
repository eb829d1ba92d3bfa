import { useEffect } from 'react';

import { useDealBatch } from '../../api/movieNight';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import { useSetting } from '../../store/session/useSetting';
import { movieNightFiltersSetting } from '../../store/sessionFilters/sessionFilterSettings';
import type { MovieNight } from '../../types/movieNight';
import { hasActiveFilter } from '../../utils/hasActiveFilter';
import { ErrorView } from '../common/ErrorView';
import { StateView } from '../common/StateView';
import { NothingFitsView } from '../sessionFilters/NothingFitsView';
import { ChoosePlatformsView } from '../title/ChoosePlatformsView';
import { CardSkeleton } from './CardSkeleton';

interface NextBatchViewProps {
  game: MovieNight;
  onNewGame: () => void;
}

/** Deals the game's next batch when mounted, and shows why if it cannot. */
export function NextBatchView({ game, onNewGame }: NextBatchViewProps) {
  const access = useViewerAccess();
  const filters = useSetting(movieNightFiltersSetting);
  const isFiltered = hasActiveFilter(filters);
  const isFirstBatch = game.batches.length === 0;
  const { mutate: dealBatch, data: dealtCount, isError } = useDealBatch();
  useEffect(() => dealBatch(game), [dealBatch, game, access]);

  if (isError) {
    return (
      <ErrorView
        message={
          isFirstBatch
            ? 'We couldn’t deal the cards. We’ll start as soon as you’re back online.'
            : 'We couldn’t deal more cards. Your game is saved, and carries on when you’re back online.'
        }
        onRetry={() => dealBatch(game)}
      />
    );
  }
  if (dealtCount !== 0) {
    return (
      <CardSkeleton
        label={isFirstBatch ? 'Shuffling the deck' : 'Dealing fresh cards'}
      />
    );
  }
  if (isFirstBatch && isFiltered) {
    return <NothingFitsView filters={filters} onChangeFilters={onNewGame} />;
  }
  return isFirstBatch ? (
    <ChoosePlatformsView />
  ) : (
    <StateView
      illustration={['laLaLand', 'knivesOut', 'madMax']}
      title="That’s the whole deck"
      message={`You’ve been through everything ${isFiltered ? 'that fits tonight' : 'on your platforms'}. Time for a compromise?`}
      action={{ label: 'New game', onPress: () => onNewGame() }}
    />
  );
}
