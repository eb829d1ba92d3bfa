import type { Title, ViewerAccess } from '../../types/catalogue';
import type { Library } from '../../types/records';
import { hasPlayableOffer } from '../catalogue/offers';

export interface VerificationCriteria {
  access: ViewerAccess;
  watched: Library['watched'];
  dismissed: Library['dismissed'];
  /** The titles skipped in the current conversation. */
  skippedTitleIds?: readonly string[];
}

/** The check that every suggestion passes before it is displayed. */
export function verifyTitle(
  title: Title,
  criteria: VerificationCriteria,
): boolean {
  return (
    !criteria.watched.has(title.id) &&
    !criteria.dismissed.has(title.id) &&
    !criteria.skippedTitleIds?.includes(title.id) &&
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
