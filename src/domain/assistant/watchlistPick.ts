import type { Advisories, Title } from '../../types/catalogue';
import type { Criterion, ReplyCard } from '../../types/conversation';
import { formatShortDate } from '../../utils/calendarDate';
import { normalizeText } from '../../utils/text';
import { getImminentLeavingDate } from '../catalogue/availabilityWindow';
import { describeMerit } from '../recommendations/verification';
import { MAX_SHOWN_CARDS } from './assistantReply';
import type { ListAnswer } from './listAnswers';
import { MORE_FROM_WATCHLIST_PROMPT } from './shownReply';
import {
  checkContentLimits,
  checkLimits,
  isContentLimit,
  type LimitCheck,
  type LimitContext,
} from './watchlistLimits';

/** Bounds the requests for details that one reply makes. */
export const MAX_ADVISORY_LOOKUP_COUNT = 24;
const MIN_WORD_LENGTH = 3;

export interface WatchlistPickInput extends LimitContext {
  /** The verified titles on the watchlist. */
  titles: readonly Title[];
  criteria: readonly Criterion[];
  /** Offered again only when nothing else fits. */
  shownTitleIds: readonly string[];
  getAdvisories(titleId: string): Promise<Advisories | null>;
}

function extractStems(text: string): string[] {
  return normalizeText(text)
    .split(' ')
    .filter(word => word.length >= MIN_WORD_LENGTH)
    .map(word => word.replace(/s$/, ''));
}

function findMatchedQualities(
  title: Title,
  criteria: readonly Criterion[],
): Criterion[] {
  const qualities = criteria.filter(({ type }) => type === 'quality');
  if (qualities.length === 0) {
    return [];
  }
  const titleStems = extractStems(
    [...title.moods, ...title.genres, title.pitch, title.overview].join(' '),
  );
  return qualities.filter(({ value = '' }) => {
    const stems = extractStems(value);
    return stems.length > 0 && stems.every(stem => titleStems.includes(stem));
  });
}

/** Orders by the qualities asked for, then titles that leave soon, then rating. */
function rankTitles({
  titles,
  criteria,
  access,
  shownTitleIds,
}: WatchlistPickInput): Title[] {
  return titles
    .map(title => ({
      title,
      isShown: shownTitleIds.includes(title.id),
      qualityScore: findMatchedQualities(title, criteria).reduce(
        (score, { isNegated }) => score + (isNegated ? -1 : 1),
        0,
      ),
      isLeaving: getImminentLeavingDate(title, access) !== null,
    }))
    .sort(
      (first, second) =>
        Number(first.isShown) - Number(second.isShown) ||
        second.qualityScore - first.qualityScore ||
        Number(second.isLeaving) - Number(first.isLeaving) ||
        (second.title.rating ?? 0) - (first.title.rating ?? 0),
    )
    .map(({ title }) => title);
}

function buildCard(
  title: Title,
  { criteria, access }: WatchlistPickInput,
): ReplyCard {
  const labels = findMatchedQualities(title, criteria)
    .filter(({ isNegated }) => !isNegated)
    .map(({ label }) => label);
  const leavingOn = getImminentLeavingDate(title, access);
  const leavingText =
    leavingOn && `Leaves ${formatShortDate(leavingOn, access.date)}`;
  const sentences = [
    ...labels.map(label => `${label}.`),
    title.pitch ?? describeMerit(title),
    leavingText && `${leavingText}.`,
  ];
  return {
    titleId: title.id,
    reason: sentences.filter(Boolean).join(' '),
    highlights: leavingText ? [...labels, leavingText] : labels,
  };
}

function quoteLabels(labels: readonly string[]): string {
  return [...new Set(labels)].map(label => `“${label}”`).join(' or ');
}

function describeChecks(
  picks: readonly Title[],
  uncheckedLabels: readonly string[],
  criteria: readonly Criterion[],
): string[] {
  const matchedQualities = picks.flatMap(title =>
    findMatchedQualities(title, criteria),
  );
  const unmetLabels = criteria
    .filter(criterion =>
      criterion.type === 'quality'
        ? Boolean(criterion.isNegated) || !matchedQualities.includes(criterion)
        : ['company', 'title'].includes(criterion.type),
    )
    .map(({ label }) => label);
  return [
    uncheckedLabels.length > 0 &&
      `I’ve left out what I couldn’t check for ${quoteLabels(uncheckedLabels)}.`,
    picks.length > 0 &&
      unmetLabels.length > 0 &&
      `I can’t vouch for ${quoteLabels(unmetLabels)}.`,
  ].filter(sentence => sentence !== false);
}

/** Picks the best titles that pass every limit. */
export async function pickFromWatchlist(
  input: WatchlistPickInput,
): Promise<ListAnswer> {
  const { criteria, listRequest, shownTitleIds } = input;
  const uncheckedLabels: string[] = [];
  function recordCheck(check: LimitCheck): boolean {
    uncheckedLabels.push(...check.uncheckedLabels);
    return !check.isExcluded;
  }

  const candidates = rankTitles(input).filter(title =>
    recordCheck(checkLimits(title, criteria, input)),
  );
  let matches = candidates;
  if (criteria.some(isContentLimit)) {
    const checkedTitles = candidates.slice(0, MAX_ADVISORY_LOOKUP_COUNT);
    const advisories = await Promise.all(
      checkedTitles.map(title => input.getAdvisories(title.id)),
    );
    matches = candidates.filter((_title, index) =>
      recordCheck(
        checkContentLimits(advisories[index] ?? null, criteria, listRequest),
      ),
    );
  }
  const unshownMatches = matches.filter(
    title => !shownTitleIds.includes(title.id),
  );
  const picks = (unshownMatches.length > 0 ? unshownMatches : matches).slice(
    0,
    MAX_SHOWN_CARDS,
  );

  const opening =
    unshownMatches.length > 0
      ? 'Here’s what I’d put on from your watchlist.'
      : 'Nothing else on your watchlist fits, so I’d stay with this choice.';
  return {
    text: [
      picks.length > 0
        ? opening
        : 'Nothing on your watchlist fits all of that.',
      ...describeChecks(picks, uncheckedLabels, criteria),
    ].join(' '),
    cards: picks.map(title => buildCard(title, input)),
    followUpPrompts: [
      picks.length > 0 ? 'Is the first one any good?' : 'Surprise me',
      ...(unshownMatches.length > MAX_SHOWN_CARDS
        ? [MORE_FROM_WATCHLIST_PROMPT]
        : []),
    ],
  };
}
