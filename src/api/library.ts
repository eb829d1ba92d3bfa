import { useQuery } from '@tanstack/react-query';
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
  const unnamedCount = useStore(session.library.state, countUnnamedTitles);
  const hasRecords = useStore(
    session.library.state,
    () => session.library.getRecords().size > 0,
  );
  useQuery({
    ...getPersistedOptions('catalogue'),
    queryKey: ['relink-titles', unnamedCount],
    queryFn: () => relinkTitles(session).then(() => true),
    enabled: hasRecords,
    staleTime: DAY_MS,
  });
}
