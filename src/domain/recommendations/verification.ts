import type { Suggestion, Title, ViewerAccess } from '../../types/catalogue';
import type { Library } from '../../types/library';
import type { SessionFilters } from '../../types/sessionFilters';
import { formatRating } from '../../utils/formatTitle';
import { hasPlayableOffer } from '../catalogue/offers';

export interface VerificationCriteria {
  access: ViewerAccess;
  watched: Library['watched'];
  progress: Library['progress'];
  dismissed: Library['dismissed'];
  /** The titles skipped in the current conversation. */
  skippedTitleIds?: readonly string[];
  filters?: SessionFilters;
}

/** An unknown `value` is within no limit. */
function isWithinLimit(
  value: number | null | undefined,
  limit: number | undefined,
): boolean {
  return limit === undefined || (value ?? Infinity) <= limit;
}

export function matchesSessionFilters(
  title: Title,
  { maxRuntimeMin, kind, mood, viewerAge }: SessionFilters,
): boolean {
  return (
    isWithinLimit(title.minAge, viewerAge) &&
    isWithinLimit(title.runtimeMin, maxRuntimeMin) &&
    (kind === undefined || title.kind === kind) &&
    (mood === undefined || title.moods.includes(mood))
  );
}

/** The check that every suggestion passes before it is displayed. */
export function verifyTitle(
  title: Title,
  criteria: VerificationCriteria,
): boolean {
  return (
    !criteria.watched.has(title.id) &&
    !criteria.progress.has(title.id) &&
    !criteria.dismissed.has(title.id) &&
    !criteria.skippedTitleIds?.includes(title.id) &&
    matchesSessionFilters(title, criteria.filters ?? {}) &&
    hasPlayableOffer(title, criteria.access)
  );
}

const MIN_LIKED_STARS = 4;

export function isTitleLiked(
  titleId: string,
  watched: Library['watched'],
): boolean {
  return (watched.get(titleId)?.stars ?? 0) >= MIN_LIKED_STARS;
}

/** A reason that holds for any verified suggestion. */
export function describeMerit({ rating }: Title): string {
  return rating === null
    ? 'It’s on your platforms tonight.'
    : `Viewers rate it ${formatRating(rating)} out of 10.`;
}

/** False when a text cites `likedTitleId` and the viewer no longer likes that title. */
export function verifyLikeClaim(
  { likedTitleId }: Pick<Suggestion, 'likedTitleId'>,
  watched: Library['watched'],
): boolean {
  return !likedTitleId || isTitleLiked(likedTitleId, watched);
}

export function getVerifiedReason(
  suggestion: Omit<Suggestion, 'score'>,
  watched: Library['watched'],
): string {
  return verifyLikeClaim(suggestion, watched)
    ? suggestion.reason
    : describeMerit(suggestion.title);
}
