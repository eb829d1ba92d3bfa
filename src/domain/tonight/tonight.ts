import type {
  HomeRow,
  Suggestion,
  Title,
  ViewerAccess,
} from '../../types/catalogue';
import type { Library } from '../../types/library';
import { countDaysBetween } from '../../utils/calendarDate';
import {
  formatLeavingDate,
  getImminentLeavingDate,
  LEAVING_SOON_DAYS,
} from '../catalogue/availabilityWindow';
import {
  describeMerit,
  getVerifiedReason,
  verifyTitle,
  type VerificationCriteria,
} from '../recommendations/verification';

const RECENT_PICK_COUNT = 10;
const MAX_RATING = 10;
/** Added on a title's last day, and less the further away that is. Server scores run from 0 to 1. */
const MAX_LEAVING_BOOST = 1;

/** One visit to Tonight. */
interface TonightSession {
  /** The last picks of earlier visits. */
  recentPickIds: readonly string[];
  /** What has been shown, in order. */
  picks: Suggestion[];
  skippedTitleIds: string[];
}

export function createTonightSession(
  recentPickIds: readonly string[],
): TonightSession {
  return { recentPickIds, picks: [], skippedTitleIds: [] };
}

/** Scores Home's titles by rating, with those similar to a liked title above the rest. */
export function suggestFromHomeRows(rows: readonly HomeRow[]): Suggestion[] {
  const suggestions = rows.flatMap(({ items, seedTitle }) =>
    items.map(title => ({
      title,
      reason: seedTitle
        ? `You liked ${seedTitle.name}, so give this a try.`
        : describeMerit(title),
      likedTitleId: seedTitle?.id,
      score: ((seedTitle ? 1 : 0) + (title.rating ?? 0) / MAX_RATING) / 2,
    })),
  );
  // In ascending order, the map keeps the best score of a title that is in several rows.
  suggestions.sort((first, second) => first.score - second.score);
  return [...new Map(suggestions.map(item => [item.title.id, item])).values()];
}

function getLeavingBoost(title: Title, access: ViewerAccess): number {
  const leavingOn = getImminentLeavingDate(title, access);
  if (leavingOn === null) {
    return 0;
  }
  const leavingProximity =
    1 - countDaysBetween(access.date, leavingOn) / (LEAVING_SOON_DAYS + 1);
  return MAX_LEAVING_BOOST * leavingProximity ** 2;
}

/** Returns the reason that is true of `pick` now, whatever held when it was ranked. */
export function explainPick(
  pick: Suggestion,
  { watchlist, watched }: Pick<Library, 'watchlist' | 'watched'>,
  access: ViewerAccess,
): string {
  const leavingOn =
    watchlist.has(pick.title.id) && getImminentLeavingDate(pick.title, access);
  if (!leavingOn) {
    return getVerifiedReason(pick, watched);
  }
  const date = formatLeavingDate(leavingOn, access.date);
  const preposition = /^\d/.test(date) ? 'on ' : '';
  return `It’s on your watchlist, and it leaves your platforms ${preposition}${date}.`;
}

/**
 * Orders the server's `suggestions`, best first, with a boost for the
 * `watchlistTitles` that leave soon. The server does not know the watchlist,
 * so one that it did not suggest starts from its lowest score.
 */
export function rankTonightCandidates(
  suggestions: readonly Suggestion[],
  watchlistTitles: readonly Title[],
  access: ViewerAccess,
): Suggestion[] {
  const candidates = new Map(suggestions.map(item => [item.title.id, item]));
  const lowestScore = Math.min(1, ...suggestions.map(({ score }) => score));
  for (const title of watchlistTitles) {
    const suggestion = candidates.get(title.id) ?? {
      title,
      reason: describeMerit(title),
      score: lowestScore,
    };
    const boost = getLeavingBoost(suggestion.title, access);
    if (boost > 0) {
      candidates.set(title.id, {
        ...suggestion,
        score: suggestion.score + boost,
      });
    }
  }
  return [...candidates.values()].sort(
    (first, second) => second.score - first.score,
  );
}

/**
 * Returns the verified picks that remain, the one to show first. A shown pick
 * keeps its position, so it returns when "Not interested" is undone.
 */
export function listTonightPicks(
  candidates: readonly Suggestion[],
  { recentPickIds, picks, skippedTitleIds }: TonightSession,
  criteria: VerificationCriteria,
): Suggestion[] {
  const usedIds = new Set([
    ...recentPickIds,
    ...picks.map(({ title }) => title.id),
  ]);
  return [
    ...picks,
    ...candidates.filter(({ title }) => !usedIds.has(title.id)),
  ].filter(({ title }) => verifyTitle(title, { ...criteria, skippedTitleIds }));
}

export function appendRecentPick(
  recentPickIds: readonly string[],
  titleId: string,
): string[] {
  return [...recentPickIds.filter(id => id !== titleId), titleId].slice(
    -RECENT_PICK_COUNT,
  );
}
