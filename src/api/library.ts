import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';

import { DAY_MS } from '../constants/time';
import { relinkTitles } from '../store/library/relinkTitles';
import { getPersistedOptions } from '../store/session/queryClient';
import { useSession } from '../store/session/useSession';
import type { Library } from '../types/library';

function countUnnamedTitles({
  watched,
  watchlist,
  dismissed,
}: Library): number {
  return [watched, watchlist, dismissed]
    .flatMap(entries => [...entries.values()])
    .filter(({ title }) => title.name === '').length;
}

/** Runs `relinkTitles` daily, after a catalogue update, and when unnamed records arrive. */
export function useTitleRelinking(): void {
  const session = useSession();
  // Deferred, so that counting never delays a save.
  const library = useDeferredValue(useStore(session.library.state));
  const unnamedCount = useMemo(() => countUnnamedTitles(library), [library]);
  useQuery({
    ...getPersistedOptions('catalogue'),
    queryKey: ['relink-titles', unnamedCount],
    queryFn: () => relinkTitles(session).then(() => true),
    enabled: session.library.getRecords().size > 0,
    staleTime: DAY_MS,
  });
}
