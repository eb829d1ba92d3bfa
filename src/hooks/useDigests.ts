import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  loadDigest,
  loadDigestHistory,
} from '../runtime/notifications/digestContent';
import { digestKeys } from '../runtime/notifications/digestKeys';
import { loadNextDeliveryDate } from '../runtime/notifications/digestSchedule';
import type { StoredDigest } from '../types/digest';
import { useEntitlement } from './useEntitlement';
import { useRuntime } from './useRuntime';
import { useToday } from './useToday';

/** The data is `null` when `date` has no digest. */
export function useDigest(date: string): UseQueryResult<StoredDigest | null> {
  const runtime = useRuntime();
  const { isPremium } = useEntitlement();
  return useQuery({
    queryKey: digestKeys.entry(date, isPremium),
    queryFn: () => loadDigest(runtime, date),
  });
}

export function useDigestHistory(): UseQueryResult<StoredDigest[]> {
  const runtime = useRuntime();
  const today = useToday();
  return useQuery({
    queryKey: digestKeys.history(today),
    queryFn: () => loadDigestHistory(runtime, today),
  });
}

export function useNextDeliveryDate(): UseQueryResult<string | null> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: digestKeys.nextDelivery,
    queryFn: () => loadNextDeliveryDate(runtime),
  });
}
