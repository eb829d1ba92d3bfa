import type { RecommendationRequest, Title } from '../../types/catalogue';
import type {
  Digest,
  DigestEntry,
  DigestPick,
  DigestSection,
} from '../../types/digest';

export interface VerifiedPick extends DigestPick {
  title: Title;
}

function convertSection(section: Digest['story']): DigestSection | null {
  if (!section) {
    return null;
  }
  const { title, ...texts } = section;
  return { ...texts, titleId: title.id };
}

export function convertDigest(digest: Digest): DigestEntry {
  return {
    date: digest.date,

    picks: digest.picks.map(({ title, reason, likedTitleId }) => ({
      titleId: title.id,
      reason,
      likedTitleId,
    })),
    anniversary: convertSection(digest.anniversary),
    story: convertSection(digest.story),
  };
}

export function getDigestTitles(digest: Digest): Title[] {
  return [...digest.picks, digest.anniversary, digest.story].flatMap(
    part => part?.title ?? [],
  );
}

export function getEntryTitleIds(entry: DigestEntry): string[] {
  return [
    ...entry.picks,
    entry.shownPick,
    entry.anniversary,
    entry.story,
  ].flatMap(part => part?.titleId ?? []);
}

/** Returns the pick, or else its first alternate that is cached and passes `isVerified`. */
export function findVerifiedPick(
  entry: DigestEntry,
  findTitle: (titleId: string) => Title | undefined,
  isVerified: (title: Title) => boolean,
): VerifiedPick | undefined {
  for (const pick of entry.picks) {
    const title = findTitle(pick.titleId);
    if (title && isVerified(title)) {
      return { ...pick, title };
    }
  }
  return undefined;
}

/** Changes when digests fetched ahead were requested for other platforms or lists. */
export function getDigestRequestKey({
  context,
  excludedTitleIds = [],
}: RecommendationRequest): string {
  return JSON.stringify([
    context.region,
    context.platformIds,
    context.bundleRoute,
    context.likedTitleIds,
    context.watchedTitleIds.length,
    context.watchedTitleIds[0],
    excludedTitleIds.length,
  ]);
}

/** Keeps the age in "Alien turns 47" from wrapping onto a line of its own. */
export function formatHeadline(headline: string): string {
  return headline.replace(/ (\d+)$/, '\u00a0$1');
}
