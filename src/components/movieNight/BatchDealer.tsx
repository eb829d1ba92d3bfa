import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '../../hooks/useRuntime';
import { useViewerAccess } from '../../hooks/useViewerAccess';
import { dealNextBatch } from '../../runtime/suggestions/movieNightGame';
import type { MovieNight } from '../../types/movieNight';
import { ErrorView } from '../common/ErrorView';
import { StateView } from '../common/StateView';
import { ChoosePlatformsView } from '../title/ChoosePlatformsView';
import { CardSkeleton } from './CardSkeleton';

interface BatchDealerProps {
  game: MovieNight;
  onNewGame: () => void;
}

/** Deals the game's next batch when mounted, and shows why if it cannot. */
export function BatchDealer({ game, onNewGame }: BatchDealerProps) {
  const runtime = useRuntime();
  const access = useViewerAccess();
  const isFirstBatch = game.batches.length === 0;
  const {
    data: dealtCount,
    isError,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['movie-night-batch', game.seed, game.batches.length, access],
    queryFn: () => dealNextBatch(runtime, game),
    staleTime: 0,
    gcTime: 0,
  });

  if (isError) {
    return (
      <ErrorView
        message="We couldn’t deal the cards. Your game is saved, so try again when you’re online."
        isRetrying={isFetching}
        onRetry={refetch}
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
  return isFirstBatch ? (
    <ChoosePlatformsView />
  ) : (
    <StateView
      illustration={['laLaLand', 'knivesOut', 'madMax']}
      title="That’s the whole deck"
      message="You’ve been through everything on your platforms. Time for a compromise?"
      action={{ label: 'New game', onPress: () => onNewGame() }}
    />
  );
}
