import { useEffect } from 'react';

import { useReplacePicks, useUpdateDigest } from '../../api/digest';
import { useCachedTitles } from '../../api/titles';
import { HOUR_MS } from '../../constants/time';
import { hasAnyPlatform } from '../../domain/catalogue/offers';
import {
  findVerifiedPick,
  type VerifiedPick,
} from '../../domain/digest/digestContent';
import { useLibrary } from '../../hooks/useLibrary';
import { useVerifyTitle } from '../../hooks/useVerifyTitle';
import { useEntitlement } from '../../store/billing/useEntitlement';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import type { StoredDigest } from '../../types/digest';

const MAX_AVAILABILITY_AGE_MS = HOUR_MS;

interface DigestPickState {
  pick: VerifiedPick | undefined;
  isLoading: boolean;
  isOffline: boolean;
  retryLoading(): void;
}

function useRecordOpening(
  { date, isUnlisted, picks, shownPick }: StoredDigest,
  pick: VerifiedPick | undefined,
): void {
  const { mutate: updateDigest } = useUpdateDigest(date);
  const firstPick = shownPick
    ? undefined
    : picks.find(({ titleId }) => titleId === pick?.titleId);
  useEffect(() => {
    if (firstPick || isUnlisted) {
      updateDigest({ isUnlisted: false, shownPick: firstPick });
    }
  }, [firstPick, isUnlisted, updateDigest]);
}

/**
 * Verifies today's picks against fresh offers, and fetches new ones if none passes.
 * A past digest keeps the pick that it had.
 */
export function useDigestPick(digest: StoredDigest): DigestPickState {
  const access = useViewerAccess();
  const verifyTitle = useVerifyTitle();
  const { isPremium } = useEntitlement();
  const hiddenCount = useLibrary(
    ({ watched, dismissed }) => watched.size + dismissed.size,
  );
  const isPast = digest.date < access.date;
  const picks = isPast && digest.shownPick ? [digest.shownPick] : digest.picks;
  const titles = useCachedTitles(
    picks.map(({ titleId }) => titleId),
    MAX_AVAILABILITY_AGE_MS,
  );
  const pick = findVerifiedPick(
    { ...digest, picks },
    titles.findTitle,
    title => isPast || verifyTitle(title),
  );
  useRecordOpening(digest, pick);
  const needsPicks =
    !pick &&
    !isPast &&
    !titles.isPending &&
    isPremium &&
    hasAnyPlatform(access);
  const { mutate: replacePicks, ...replacement } = useReplacePicks(digest);
  const attemptKey = JSON.stringify([digest.date, access, hiddenCount]);
  const isAttemptDue = needsPicks && replacement.variables !== attemptKey;
  useEffect(() => {
    if (isAttemptDue) {
      replacePicks(attemptKey);
    }
  }, [isAttemptDue, attemptKey, replacePicks]);

  return {
    pick,
    isLoading: titles.isPending || isAttemptDue || replacement.isPending,
    isOffline: titles.isError || (needsPicks && replacement.isError),
    retryLoading() {
      titles.refetch();
      if (needsPicks) {
        replacePicks(attemptKey);
      }
    },
  };
}
