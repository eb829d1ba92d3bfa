import { useMutation } from '@tanstack/react-query';

import { dealNextBatch } from '../store/movieNight/movieNightGame';
import { useSession } from '../store/session/useSession';
import type { MovieNight } from '../types/movieNight';
import { RECOVERABLE_MUTATION_OPTIONS } from './recovery';

/** The data is the number of cards dealt, which is 0 when no title is left. */
export function useDealBatch() {
  const session = useSession();
  return useMutation({
    ...RECOVERABLE_MUTATION_OPTIONS,
    mutationFn: (game: MovieNight) => dealNextBatch(session, game),
  });
}
