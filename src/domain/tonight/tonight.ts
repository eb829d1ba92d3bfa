import type {
  HomeRow,
  Suggestion,
  Title,
  ViewerAccess,
} from '../../types/catalogue';
import { countDaysBetween } from '../../utils/calendarDate';
import { formatRating } from '../../utils/formatTitle';
import {
  formatLeavingDate,
  getImminentLeavingDate,
  LEAVING_SOON_DAYS,
} from '../catalogue/availabilityWindow';
import {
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

function explainHomeTitle({ rating }: Title, seedTitle: Title | null): string {
  if (seedTitle) {
    return `You liked ${seedTitle.name}, so give this a try.`;
  }
  return rating === null
    ? 'It’s on your platforms tonight.'
    : `Viewers rate it ${formatRating(rating)} out of 10.`;
}

/** Scores Home's titles by rating, with those similar to a liked title above the rest. */
export function suggestFromHomeRows(rows: readonly HomeRow[]): Suggestion[] {
  const suggestions = rows.flatMap(({ items, seedTitle }) =>
    items.map(title => ({
      title,
      reason: explainHomeTitle(title, seedTitle),
      score: ((seedTitle ? 1 : 0) + (title.rating ?? 0) / MAX_RATING) / 2,
    })),
  );
  // In ascending order, the map keeps the best score of a title that is in several rows.
  suggestions.sort((first, second) => first.score - second.score);
  return [...new Map(suggestions.map(item => [item.title.id, item])).values()];
}

function boostLeavingTitle(
  title: Title,
  score: number,
  access: ViewerAccess,
): Suggestion | null {
  const leavingOn = getImminentLeavingDate(title, access);
  if (leavingOn === null) {
    return null;
  }
  const urgency =
    1 - countDaysBetween(access.date, leavingOn) / (LEAVING_SOON_DAYS + 1);
  const date = formatLeavingDate(leavingOn, access.date);
  const preposition = /^\d/.test(date) ? 'on ' : '';
  return {
    title,
    score: score + MAX_LEAVING_BOOST * urgency ** 2,
    reason: `It’s on your watchlist, and it leaves your platforms ${preposition}${date}.`,
  };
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
    const suggestion = candidates.get(title.id);
    const boosted = boostLeavingTitle(
      suggestion?.title ?? title,
      suggestion?.score ?? lowestScore,
      access,
    );
    if (boosted) {
      candidates.set(title.id, boosted);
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
