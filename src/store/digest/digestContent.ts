import {
  patchDigest,
  selectDigests,
  upsertDigests,
} from '../../database/digests';
import {
  convertDigest,
  findVerifiedPick,
  getDigestRequestKey,
  getDigestTitles,
  getEntryTitleIds,
} from '../../domain/digest/digestContent';
import { MAX_EXCLUDED_TITLE_IDS } from '../../domain/profile/viewerContext';
import { verifyTitle } from '../../domain/recommendations/verification';
import type { DigestRequest } from '../../services/recommendations/recommendationSource';
import type { DigestEntry, StoredDigest } from '../../types/digest';
import { addDays } from '../../utils/calendarDate';
import { isPremiumActive } from '../billing/entitlement';
import {
  getRecommendationRequest,
  getToday,
  getVerificationCriteria,
  isOnboardingComplete,
} from '../profile/viewer';
import { invalidateSource } from '../session/queryClient';
import type { ViewerSession } from '../session/viewerSession';
import { getScheduledDates } from './digestSchedule';

function limitIds(titleIds: readonly (string | undefined)[]): string[] {
  const definedIds = titleIds.filter(titleId => titleId !== undefined);
  return [...new Set(definedIds)].slice(-MAX_EXCLUDED_TITLE_IDS);
}

/** Lists the titles of `keptDigests` as used, including any alternate that replaces a pick. */
async function buildDigestRequest(
  session: ViewerSession,
  dates: string[],
  keptDigests: readonly DigestEntry[],
): Promise<DigestRequest> {
  await session.titleRepository.loadTitles(
    keptDigests.flatMap(getEntryTitleIds),
  );
  const request = getRecommendationRequest(session);
  const criteria = getVerificationCriteria(session);

  const pickIds = keptDigests.flatMap(digest => [
    digest.picks[0]?.titleId,
    findVerifiedPick(digest, session.titleRepository.findTitle, title =>
      verifyTitle(title, criteria),
    )?.title.id,
  ]);
  // Watched titles beyond the context's limit would fail verification as picks.
  const sentIds = new Set(request.context.watchedTitleIds);
  const unsentIds = [...criteria.watched.keys()].filter(id => !sentIds.has(id));
  return {
    ...request,
    dates,
    usedPickTitleIds: limitIds([...unsentIds, ...pickIds]),
    usedStoryTitleIds: limitIds(keptDigests.map(({ story }) => story?.titleId)),
  };
}

/** Fetches digests and caches their titles.  */
async function fetchDigests(
  session: ViewerSession,
  request: DigestRequest,
): Promise<DigestEntry[]> {
  const digests = await session.services.recommendations.getDigests(request);

  await session.titleRepository.saveTitles(
    digests.flatMap(getDigestTitles),
    request.context.region,
  );
  return digests.map(convertDigest);
}

export async function updateDigest(
  session: ViewerSession,
  date: string,
  fields: Partial<DigestEntry>,
): Promise<void> {
  await patchDigest(session.database, date, fields);
  await invalidateSource(session.queryClient, 'digests');
}

/** Fetches today's digest and the scheduled ones, where they are absent or have another `requestKey`. */
export function fetchUpcomingDigests(session: ViewerSession): Promise<void> {
  return session.digest.contentMutex.runExclusive(async () => {
    if (!isPremiumActive(session) || !isOnboardingComplete(session)) {
      return;
    }
    const today = getToday(session);
    const requestKey = getDigestRequestKey(getRecommendationRequest(session));
    const keptDigests = (await selectDigests(session.database)).filter(
      digest => digest.date <= today || digest.requestKey === requestKey,
    );
    const scheduledDates = getScheduledDates(session);
    const dates = [...new Set([today, ...scheduledDates])].filter(
      date => !keptDigests.some(digest => digest.date === date),
    );
    if (dates.length > 0) {
      const request = await buildDigestRequest(session, dates, keptDigests);
      const entries = (await fetchDigests(session, request)).map(entry =>
        scheduledDates.includes(entry.date)
          ? entry
          : { ...entry, isUnlisted: true },
      );
      await upsertDigests(session.database, entries, requestKey);
      void invalidateSource(session.queryClient, 'digests');
    }
  });
}

/** Gives `digest` new picks that are playable today, and keeps its other sections. */
export function replaceDigestPicks(
  session: ViewerSession,
  { date }: StoredDigest,
): Promise<void> {
  return session.digest.contentMutex.runExclusive(async () => {
    const request = await buildDigestRequest(
      session,
      [getToday(session)],
      await selectDigests(session.database),
    );
    const [{ picks } = { picks: [] }] = await fetchDigests(session, request);
    if (picks.length > 0) {
      await updateDigest(session, date, { picks });
    }
  });
}

/** Returns the digest of `date` with its titles loaded, fetching today's if it is absent. */
export async function loadDigest(
  session: ViewerSession,
  date: string,
): Promise<StoredDigest | null> {
  const today = getToday(session);
  // After a westward flight, a notification can arrive on the day before its date.
  if (date > addDays(today, 1)) {
    return null;
  }
  const range = { startDate: date, endDate: date };
  let [digest] = await selectDigests(session.database, range);
  if (!digest && date === today) {
    await fetchUpcomingDigests(session);
    [digest] = await selectDigests(session.database, range);
  }
  await session.titleRepository.loadTitles(
    digest ? getEntryTitleIds(digest) : [],
  );
  return digest ?? null;
}

/** Returns the digests up to `today`, newest first, with their titles loaded. */
export async function loadDigestHistory(
  session: ViewerSession,
  today: string,
): Promise<StoredDigest[]> {
  const digests = await selectDigests(session.database, { endDate: today });
  await session.titleRepository.loadTitles(
    digests.flatMap(({ anniversary }) => anniversary?.titleId ?? []),
  );
  return digests
    .filter(
      ({ date, delivery, isUnlisted }) =>
        date === today || delivery || !isUnlisted,
    )
    .reverse();
}
