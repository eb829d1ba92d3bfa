import { Mutex } from 'async-mutex';

import { selectDigests, upsertDigests } from '../../database/digests';
import {
  convertDigest,
  findVerifiedPick,
  getDigestRequestKey,
  getDigestTitles,
  getEntryTitleIds,
} from '../../domain/digestContent';
import { verifyTitle } from '../../domain/verification';
import { MAX_EXCLUDED_TITLE_IDS } from '../../domain/viewerContext';
import type { DigestRequest } from '../../services/recommendations/recommendationSource';
import type { DigestEntry, StoredDigest } from '../../types/digest';
import { addDays } from '../../utils/calendarDate';
import { memoizeByReference } from '../../utils/memoizeByReference';
import type { AppRuntime } from '../appRuntime';
import { isPremiumActive } from '../subscription/entitlement';
import {
  getProfile,
  getRecommendationRequest,
  getToday,
  getVerificationCriteria,
  isOnboardingComplete,
} from '../viewer';
import { digestKeys } from './digestKeys';
import { getScheduledDates } from './digestSchedule';

const getContentMutex = memoizeByReference(
  (_runtime: AppRuntime) => new Mutex(),
);

function limitIds(titleIds: readonly (string | undefined)[]): string[] {
  const definedIds = titleIds.filter(titleId => titleId !== undefined);
  return [...new Set(definedIds)].slice(-MAX_EXCLUDED_TITLE_IDS);
}

/** Tells the server what `keptDigests` have used, including any alternate that stands in for a pick. */
async function buildDigestRequest(
  runtime: AppRuntime,
  dates: string[],
  keptDigests: readonly DigestEntry[],
): Promise<DigestRequest> {
  await runtime.titleCache.loadTitles(keptDigests.flatMap(getEntryTitleIds));
  const request = getRecommendationRequest(runtime);
  const criteria = getVerificationCriteria(runtime);

  const pickIds = keptDigests.flatMap(digest => [
    digest.picks[0]?.titleId,
    findVerifiedPick(digest, runtime.titleCache.findTitle, title =>
      verifyTitle(title, criteria),
    )?.title.id,
  ]);
  // Watched titles that the context has no room for would fail verification as picks.
  const sentIds = new Set(request.context.watchedTitleIds);
  const unsentIds = [...criteria.watched.keys()].filter(id => !sentIds.has(id));
  return {
    ...request,
    dates,
    usedPickTitleIds: limitIds([...unsentIds, ...pickIds]),
    usedStoryTitleIds: limitIds(keptDigests.map(({ story }) => story?.titleId)),
  };
}

/** Fetches digests and caches their titles. Returns none if the viewer's data was erased meanwhile. */
async function fetchDigests(
  runtime: AppRuntime,
  request: DigestRequest,
): Promise<DigestEntry[]> {
  const { createdAt } = getProfile(runtime);
  const digests = await runtime.services.recommendations.getDigests(request);
  if (getProfile(runtime).createdAt !== createdAt) {
    return [];
  }
  await runtime.titleCache.saveTitles(
    digests.flatMap(getDigestTitles),
    request.context.region,
  );
  return digests.map(convertDigest);
}

async function saveDigests(
  runtime: AppRuntime,
  entries: readonly DigestEntry[],
  requestKey: string,
): Promise<void> {
  await upsertDigests(runtime.database, entries, requestKey);
  void runtime.queryClient.invalidateQueries({ queryKey: digestKeys.all });
}

/** Fetches today's digest and the scheduled ones, where they are absent or were chosen for another taste. */
export function fetchUpcomingDigests(runtime: AppRuntime): Promise<void> {
  return getContentMutex(runtime).runExclusive(async () => {
    if (!isPremiumActive(runtime) || !isOnboardingComplete(runtime)) {
      return;
    }
    const today = getToday(runtime);
    const requestKey = getDigestRequestKey(getRecommendationRequest(runtime));
    const keptDigests = (await selectDigests(runtime.database)).filter(
      digest => digest.date <= today || digest.requestKey === requestKey,
    );
    const dates = [...new Set([today, ...getScheduledDates(runtime)])].filter(
      date => !keptDigests.some(digest => digest.date === date),
    );
    if (dates.length > 0) {
      const request = await buildDigestRequest(runtime, dates, keptDigests);
      await saveDigests(
        runtime,
        await fetchDigests(runtime, request),
        requestKey,
      );
    }
  });
}

/** Gives `digest` new picks that are playable today, and keeps its other sections. */
export function replaceDigestPicks(
  runtime: AppRuntime,
  { date, anniversary, story, requestKey }: StoredDigest,
): Promise<void> {
  return getContentMutex(runtime).runExclusive(async () => {
    const request = await buildDigestRequest(
      runtime,
      [getToday(runtime)],
      await selectDigests(runtime.database),
    );
    const [{ picks } = { picks: [] }] = await fetchDigests(runtime, request);
    if (picks.length > 0) {
      const entry = { date, picks, anniversary, story };
      await saveDigests(runtime, [entry], requestKey);
    }
  });
}

/** Returns the digest of `date` with its titles loaded, fetching today's if it is absent. */
export async function loadDigest(
  runtime: AppRuntime,
  date: string,
): Promise<StoredDigest | null> {
  const today = getToday(runtime);
  // After a westward flight, a notification can arrive on the day before its date.
  if (date > addDays(today, 1)) {
    return null;
  }
  const range = { startDate: date, endDate: date };
  let [digest] = await selectDigests(runtime.database, range);
  if (!digest && date === today) {
    await fetchUpcomingDigests(runtime);
    [digest] = await selectDigests(runtime.database, range);
  }
  await runtime.titleCache.loadTitles(digest ? getEntryTitleIds(digest) : []);
  return digest ?? null;
}

/** Returns the digests up to `today`, newest first, with their titles loaded. */
export async function loadDigestHistory(
  runtime: AppRuntime,
  today: string,
): Promise<StoredDigest[]> {
  const digests = await selectDigests(runtime.database, { endDate: today });
  await runtime.titleCache.loadTitles(
    digests.flatMap(({ anniversary }) => anniversary?.titleId ?? []),
  );
  return digests.reverse();
}
