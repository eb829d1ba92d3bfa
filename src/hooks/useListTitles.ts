import { useMemo } from 'react';

import { useCachedTitles } from '../api/titles';
import { HOUR_MS } from '../constants/time';
import type { Title } from '../types/catalogue';

/** How old a cached title may be where its offers are shown. */
export const AVAILABILITY_MAX_AGE_MS = 6 * HOUR_MS;

/** Why a listed title is absent from the cache. */
export type TitleAbsence = 'loading' | 'offline' | 'unlisted';

export interface ListTitles {
  findTitle: (titleId: string) => Title | undefined;
  /** `null` when every title is cached. */
  absence: TitleAbsence | null;
  refetch: () => void;
}

/** Loads the titles whose ids are the keys of `list`. */
export function useListTitles(
  list: { keys(): Iterable<string> },
  maxAgeMs?: number,
): ListTitles {
  const titleIds = useMemo(() => [...list.keys()], [list]);
  const { findTitle, isPending, isError, refetch } = useCachedTitles(
    titleIds,
    maxAgeMs,
  );

  function getAbsence(): TitleAbsence | null {
    if (titleIds.every(findTitle)) {
      return null;
    }
    if (isPending) {
      return 'loading';
    }
    return isError ? 'offline' : 'unlisted';
  }

  return { findTitle, absence: getAbsence(), refetch };
}
