import { useEffect, useMemo, useState } from 'react';

import { useTonightCandidates } from '../../api/tonight';
import { verifyTitle } from '../../domain/recommendations/verification';
import {
  appendRecentPick,
  createTonightSession,
  explainPick,
  listTonightPicks,
  rankTonightCandidates,
} from '../../domain/tonight/tonight';
import { useLibrary } from '../../hooks/useLibrary';
import {
  AVAILABILITY_MAX_AGE_MS,
  useListTitles,
} from '../../hooks/useListTitles';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import { useSession } from '../../store/session/useSession';
import { reportSaveFailure } from '../../store/toast';
import { recentPicksSetting } from '../../store/tonight/tonightSettings';
import type { Suggestion } from '../../types/catalogue';
import type { SessionFilters } from '../../types/sessionFilters';

export interface Tonight {
  pick?: Suggestion;
  nextPick?: Suggestion;
  /** The verified candidates, including those already shown. */
  candidateCount: number;
  isLoading: boolean;
  isError: boolean;
  isFetching: boolean;
  refetch: () => void;
  skipPick: () => void;
  startOver: () => void;
}

export function useTonight(filters: SessionFilters): Tonight {
  const session = useSession();
  const { settings } = session;
  const access = useViewerAccess();
  const { watchlist, watched, progress, dismissed } = useLibrary(
    library => library,
  );
  const [pickState, setPickState] = useState(() =>
    createTonightSession(settings.getValue(recentPicksSetting)),
  );
  const { suggestions, ...request } = useTonightCandidates(filters);
  const { findTitle, absence } = useListTitles(
    watchlist,
    AVAILABILITY_MAX_AGE_MS,
  );
  const isLoading = absence === 'loading' || request.isLoading;
  const candidates = useMemo(() => {
    const watchlistTitles = [...watchlist.keys()].flatMap(
      titleId => findTitle(titleId) ?? [],
    );
    return isLoading
      ? []
      : rankTonightCandidates(suggestions, watchlistTitles, access);
  }, [isLoading, suggestions, watchlist, findTitle, access]);
  const criteria = { access, watched, progress, dismissed, filters };
  const [pick, nextPick] = listTonightPicks(candidates, pickState, criteria);

  const isNewPick = pick !== undefined && !pickState.picks.includes(pick);
  if (isNewPick) {
    setPickState({ ...pickState, picks: [...pickState.picks, pick] });
  }
  const pickId = pick?.title.id;
  useEffect(() => {
    if (pickId !== undefined) {
      void reportSaveFailure(
        session,
        settings.updateValue(recentPicksSetting, titleIds =>
          appendRecentPick(titleIds, pickId),
        ),
      );
    }
  }, [pickId, session, settings]);

  return {
    ...request,
    pick: pick && {
      ...pick,
      reason: explainPick(pick, { watchlist, watched }, access),
    },
    nextPick,
    candidateCount: candidates.filter(({ title }) =>
      verifyTitle(title, criteria),
    ).length,
    isLoading,
    skipPick() {
      if (pickId !== undefined) {
        const skippedTitleIds = [...pickState.skippedTitleIds, pickId];
        setPickState({ ...pickState, skippedTitleIds });
      }
    },
    async startOver() {
      if (
        await reportSaveFailure(
          session,
          settings.setValue(recentPicksSetting, []),
        )
      ) {
        setPickState(createTonightSession([]));
      }
    },
  };
}
