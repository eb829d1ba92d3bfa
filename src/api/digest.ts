import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useEntitlement } from '../store/billing/useEntitlement';
import {
  loadDigest,
  loadDigestHistory,
  replaceDigestPicks,
  updateDigest,
} from '../store/digest/digestContent';
import { loadNextDeliveryDate } from '../store/digest/digestSchedule';
import { useSession } from '../store/session/useSession';
import { useToday } from '../store/session/useToday';
import type { DigestEntry, StoredDigest } from '../types/digest';
import { RECOVERABLE_MUTATION_OPTIONS } from './recovery';

/** The data is `null` when `date` has no digest. */
export function useDigest(date: string): UseQueryResult<StoredDigest | null> {
  const session = useSession();
  const { isPremium } = useEntitlement();

  return useQuery({
    queryKey: ['digests', date, isPremium],
    meta: { sources: ['digests'] },
    queryFn: () => loadDigest(session, date),
  });
}

export function useDigestHistory(): UseQueryResult<StoredDigest[]> {
  const session = useSession();
  const today = useToday();

  return useQuery({
    queryKey: ['digests', 'history', today],
    meta: { sources: ['digests'] },
    queryFn: () => loadDigestHistory(session, today),
  });
}

export function useNextDeliveryDate(): UseQueryResult<string | null> {
  const session = useSession();
  return useQuery({
    queryKey: ['digests', 'next-delivery'],
    meta: { sources: ['digests'] },
    queryFn: () => loadNextDeliveryDate(session),
  });
}

/** The mutation's variable is a key that identifies the attempt. */
export function useReplacePicks(digest: StoredDigest) {
  const session = useSession();
  return useMutation({
    ...RECOVERABLE_MUTATION_OPTIONS,
    mutationFn: (_attemptKey: string) => replaceDigestPicks(session, digest),
  });
}

export function useUpdateDigest(date: string) {
  const session = useSession();
  return useMutation({
    mutationFn: (fields: Partial<DigestEntry>) =>
      updateDigest(session, date, fields),
  });
}
