import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import {
  computeListAvailability,
  getListTitleIds,
  type ListAvailability,
} from '../../domain/lists/listAvailability';
import {
  AVAILABILITY_MAX_AGE_MS,
  useListTitles,
  type ListTitles,
} from '../../hooks/useListTitles';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import { useSession } from '../../store/session/useSession';
import type { TitleList } from '../../types/library';

interface ListsTitles {
  titles: ListTitles;
  getAvailability: (list: TitleList) => ListAvailability;
}

/** Loads the titles of `lists`, with current offers. */
export function useListsTitles(lists: readonly TitleList[]): ListsTitles {
  const access = useViewerAccess();
  const cachedTitles = useStore(useSession().titleRepository.state);
  const titles = useListTitles(
    useMemo(() => getListTitleIds(lists), [lists]),
    AVAILABILITY_MAX_AGE_MS,
  );
  const isAbsentUnlisted = titles.absence === 'unlisted';
  const getAvailability = useCallback(
    (list: TitleList) =>
      computeListAvailability(
        list,
        titleId => {
          const cached = cachedTitles.get(titleId);
          if (cached) {
            return cached.region === access.region ? cached.title : undefined;
          }
          return isAbsentUnlisted ? null : undefined;
        },
        access,
      ),
    [access, cachedTitles, isAbsentUnlisted],
  );
  return { titles, getAvailability };
}
