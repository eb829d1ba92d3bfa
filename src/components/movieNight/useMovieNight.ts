import { useMemo } from 'react';

import {
  findUndoIndex,
  getMovieNightStage,
  type MovieNightAction,
  type MovieNightStage,
} from '../../domain/movieNight/movieNight';
import { matchesSessionFilters } from '../../domain/recommendations/verification';
import {
  AVAILABILITY_MAX_AGE_MS,
  useListTitles,
  type ListTitles,
} from '../../hooks/useListTitles';
import { useVerifyTitle } from '../../hooks/useVerifyTitle';
import { dispatchMovieNightAction } from '../../store/movieNight/movieNightGame';
import { useSession } from '../../store/session/useSession';
import { useSetting } from '../../store/session/useSetting';
import { movieNightFiltersSetting } from '../../store/sessionFilters/sessionFilterSettings';
import { reportSaveFailure } from '../../store/toast';
import type { MovieNight } from '../../types/movieNight';

export interface MovieNightControl {
  /** `null` while the dealt titles load from the cache. */
  stage: MovieNightStage | null;
  findTitle: ListTitles['findTitle'];

  /** Resolves to whether the action was saved. */
  dispatchAction: (action: MovieNightAction) => Promise<boolean>;
  /** Absent when there is no choice to undo. */
  undoChoice?: () => void;
}

export function useMovieNight(game: MovieNight): MovieNightControl {
  const session = useSession();
  const filters = useSetting(movieNightFiltersSetting);
  const verifyTitle = useVerifyTitle();

  const dealtIds = useMemo(() => new Set(game.batches.flat()), [game.batches]);
  const { findTitle, absence } = useListTitles(
    dealtIds,
    AVAILABILITY_MAX_AGE_MS,
  );

  function isEligible(titleId: string): boolean {
    const title = findTitle(titleId);
    return (
      title !== undefined &&
      verifyTitle(title) &&
      matchesSessionFilters(title, filters)
    );
  }

  function dispatchAction(action: MovieNightAction): Promise<boolean> {
    return reportSaveFailure(
      session,
      dispatchMovieNightAction(session, action),
    );
  }

  const choiceIndex = findUndoIndex(game, isEligible);
  return {
    stage: absence === 'loading' ? null : getMovieNightStage(game, isEligible),
    findTitle,

    dispatchAction,
    undoChoice:
      choiceIndex === null
        ? undefined
        : () => dispatchAction({ type: 'undo', choiceIndex }),
  };
}
