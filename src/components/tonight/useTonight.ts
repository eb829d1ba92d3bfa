import { useEffect, useMemo, useState } from 'react';

import { useTonightCandidates } from '../../api/tonight';
import {
  appendRecentPick,
  createTonightSession,
  listTonightPicks,
  rankTonightCandidates,
} from '../../domain/tonight';
import { verifyTitle } from '../../domain/verification';
import { useLibrary } from '../../hooks/useLibrary';
import {
  AVAILABILITY_MAX_AGE_MS,
  useListTitles,
} from '../../hooks/useListTitles';
import { useRuntime } from '../../hooks/useRuntime';
import { useViewerAccess } from '../../hooks/useViewerAccess';
import { recentPicksSetting } from '../../store/suggestionSettings';
import type { Suggestion } from '../../types/catalogue';
import { reportSaveFailure } from '../common/reportSaveFailure';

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

export function useTonight(): Tonight {
  const { settings } = useRuntime();
  const access = useViewerAccess();
  const { watchlist, watched, dismissed } = useLibrary(library => library);
  const [session, setSession] = useState(() =>
    createTonightSession(settings.getValue(recentPicksSetting)),
  );
  const { suggestions, ...request } = useTonightCandidates();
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
  const criteria = { access, watched, dismissed };
  const [pick, nextPick] = listTonightPicks(candidates, session, criteria);

  const isNewPick = pick !== undefined && !session.picks.includes(pick);
  if (isNewPick) {
    setSession({ ...session, picks: [...session.picks, pick] });
  }
  const pickId = pick?.title.id;
  useEffect(() => {
    if (pickId !== undefined) {
      void reportSaveFailure(
        settings.updateValue(recentPicksSetting, titleIds =>
          appendRecentPick(titleIds, pickId),
        ),
      );
    }
  }, [pickId, settings]);

  return {
    ...request,
    pick,
    nextPick,
    candidateCount: candidates.filter(({ title }) =>
      verifyTitle(title, criteria),
    ).length,
    isLoading,
    skipPick() {
      if (pickId !== undefined) {
        const skippedTitleIds = [...session.skippedTitleIds, pickId];
        setSession({ ...session, skippedTitleIds });
      }
    },
    async startOver() {
      if (await reportSaveFailure(settings.setValue(recentPicksSetting, []))) {
        setSession(createTonightSession([]));
      }
    },
  };
}
