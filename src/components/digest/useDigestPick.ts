import { useQuery } from '@tanstack/react-query';

import { HOUR_MS } from '../../constants/time';
import {
  findVerifiedPick,
  type VerifiedPick,
} from '../../domain/digestContent';
import { hasAnyPlatform } from '../../domain/offers';
import { useCachedTitles } from '../../hooks/useCachedTitles';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useLibrary } from '../../hooks/useLibrary';
import { useRuntime } from '../../hooks/useRuntime';
import { useVerifyTitle } from '../../hooks/useVerifyTitle';
import { useViewerAccess } from '../../hooks/useViewerAccess';
import { replaceDigestPicks } from '../../runtime/notifications/digestContent';
import type { StoredDigest } from '../../types/digest';

const MAX_AVAILABILITY_AGE_MS = HOUR_MS;

interface DigestPickState {
  pick: VerifiedPick | undefined;
  isLoading: boolean;
  isOffline: boolean;
  retryLoading(): void;
}

/** Verifies the stored picks against fresh offers, and fetches new ones if none passes. */
export function useDigestPick(digest: StoredDigest): DigestPickState {
  const runtime = useRuntime();
  const access = useViewerAccess();
  const verifyTitle = useVerifyTitle();
  const { isPremium } = useEntitlement();
  const hiddenCount = useLibrary(
    ({ watched, dismissed }) => watched.size + dismissed.size,
  );
  const titles = useCachedTitles(
    digest.picks.map(({ titleId }) => titleId),
    MAX_AVAILABILITY_AGE_MS,
  );
  const pick = findVerifiedPick(digest, titles.findTitle, verifyTitle);

  const needsPicks =
    !pick && !titles.isPending && isPremium && hasAnyPlatform(access);
  const replacement = useQuery({
    queryKey: ['digest-picks', digest.date, access, hiddenCount],
    queryFn: () => replaceDigestPicks(runtime, digest).then(() => null),
    enabled: needsPicks,
    gcTime: 0,
  });

  return {
    pick,
    isLoading: titles.isPending || replacement.isFetching,
    isOffline: titles.isError || (needsPicks && replacement.isError),
    retryLoading() {
      titles.refetch();
      if (needsPicks) {
        void replacement.refetch();
      }
    },
  };
}
