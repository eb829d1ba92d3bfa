import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { hasAnyPlatform } from '../domain/catalogue/offers';
import {
  matchesSessionFilters,
  verifyTitle,
} from '../domain/recommendations/verification';
import { useViewerAccess } from '../store/profile/useViewerAccess';
import { getVerificationCriteria } from '../store/profile/viewer';
import { fetchSuggestions } from '../store/recommendations/fetchSuggestions';
import { useSession } from '../store/session/useSession';
import type { Title } from '../types/catalogue';
import type { SessionFilters } from '../types/sessionFilters';

export interface FittingTitles {
  /** The best verified titles. */
  titles: Title[];
  /** Absent while the request for the current filters is pending or has failed. */
  totalCount: number | undefined;
  isError: boolean;
}

/** Counts the unseen titles on the viewer's platforms that pass `filters`. */
export function useFittingTitles(
  filters: SessionFilters,
  isEnabled = true,
): FittingTitles {
  const session = useSession();
  const access = useViewerAccess();
  const { data, isError, isPlaceholderData } = useQuery({
    queryKey: ['fitting-titles', access, filters],
    meta: { sources: ['catalogue', 'library'] },
    async queryFn() {
      const { items, totalCount } = await fetchSuggestions(session, request =>
        session.services.recommendations.getTonightCandidates({
          ...request,
          filters,
        }),
      );
      const criteria = { ...getVerificationCriteria(session), filters };
      const titles = items
        .map(({ title }) => title)
        .filter(title => verifyTitle(title, criteria));
      return {
        titles,
        totalCount: totalCount - (items.length - titles.length),
      };
    },
    enabled: isEnabled && hasAnyPlatform(access),
    placeholderData: keepPreviousData,
  });
  return {
    titles:
      data?.titles.filter(title => matchesSessionFilters(title, filters)) ?? [],
    totalCount: isPlaceholderData ? undefined : data?.totalCount,
    isError,
  };
}
