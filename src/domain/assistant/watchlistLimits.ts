import type { Advisories, Title, ViewerAccess } from '../../types/catalogue';
import type { Criterion, ListRequest } from '../../types/conversation';
import { normalizeText } from '../../utils/text';
import {
  getImminentLeavingDate,
  isNewArrival,
} from '../catalogue/availabilityWindow';
import { getPlayableOffers } from '../catalogue/offers';
import { getTotalRuntime } from '../catalogue/titleLength';

/** What a limit needs besides the title. */
export interface LimitContext {
  access: ViewerAccess;
  listRequest: ListRequest;
}

export interface LimitCheck {
  isExcluded: boolean;
  /** The limits that could not be checked, when nothing else excludes the title. */
  uncheckedLabels: string[];
}

/** Returns `null` when the title lacks the value. */
type LimitTest = (
  title: Title,
  criterion: Criterion,
  context: LimitContext,
) => boolean | null;

// These four match the server's limits, so that a chip means the same in both.
const WEEKEND_MINUTES = 900;
const WEEKEND_SEASON_COUNT = 2;
/** A longer time limit means one sitting, and so excludes series unless they are asked for. */
const MAX_EPISODE_LIMIT_MINUTES = 59;
/** A longer time limit applies to the whole of a series. */
const MAX_EPISODE_MINUTES = 150;

function isInRange(
  value: number | null | undefined,
  { minimum, maximum }: Criterion,
): boolean | null {
  return value === null || value === undefined
    ? null
    : value >= (minimum ?? 0) && value <= (maximum ?? Infinity);
}

const testOrigin: LimitTest = (title, { value }, { listRequest }) => {
  const origin = listRequest.origins?.find(({ id }) => id === value);
  if (!origin || (!title.language && title.countries.length === 0)) {
    return null;
  }
  const isMatch =
    title.language && origin.languages.length > 0
      ? origin.languages.includes(title.language)
      : title.countries.some(country => origin.countries.includes(country));
  return isMatch !== origin.isComplement;
};

/** The limits that a `Title` can answer. A content limit needs the title's details. */
const LIMIT_TESTS: Partial<Record<Criterion['type'], LimitTest>> = {
  runtime: (title, criterion) =>
    isInRange(
      (criterion.maximum ?? 0) > MAX_EPISODE_MINUTES
        ? getTotalRuntime(title)
        : title.runtimeMin,
      criterion,
    ),
  total_runtime: (title, criterion) =>
    isInRange(getTotalRuntime(title), criterion),
  seasons: (title, criterion) => isInRange(title.seasons, criterion),
  weekend: ({ kind, totalRuntimeMin, seasons }) =>
    kind === 'series' &&
    ((totalRuntimeMin ?? Infinity) <= WEEKEND_MINUTES ||
      (seasons ?? Infinity) <= WEEKEND_SEASON_COUNT),
  era: (title, criterion) => isInRange(title.year, criterion),
  kind: (title, { value }) => title.kind === value,
  genre: ({ genres }, { value = '' }) =>
    genres.length > 0
      ? value.split(' ').every(genre => genres.includes(genre))
      : null,
  origin: testOrigin,
  person({ directors, cast }, { value = '' }) {
    const names = [...directors, ...cast].map(normalizeText);
    return names.length > 0 ? names.includes(normalizeText(value)) : null;
  },
  platform: (title, { value }, { access }) =>
    getPlayableOffers(title, access).some(offer => offer.platformId === value),
  age: (title, criterion) => isInRange(title.minAge, criterion),
  arrival: (title, _criterion, { access }) => isNewArrival(title, access),
  departure: (title, _criterion, { access }) =>
    getImminentLeavingDate(title, access) !== null,
};

function excludesSeries(criteria: readonly Criterion[]): boolean {
  const required = criteria.filter(({ isNegated }) => !isNegated);
  const isSeriesRequested = required.some(
    ({ type, value }) =>
      (type === 'kind' && value === 'series') ||
      ['weekend', 'seasons', 'total_runtime'].includes(type),
  );
  return (
    !isSeriesRequested &&
    required.some(
      ({ type, maximum }) =>
        type === 'runtime' && (maximum ?? Infinity) > MAX_EPISODE_LIMIT_MINUTES,
    )
  );
}

/** Limits of one type are alternatives, unless they are negated. A missing value fails a limit. */
export function checkLimits(
  title: Title,
  criteria: readonly Criterion[],
  context: LimitContext,
): LimitCheck {
  const results = criteria.flatMap(criterion => {
    const testLimit = LIMIT_TESTS[criterion.type];
    return testLimit
      ? [{ ...criterion, isMatch: testLimit(title, criterion, context) }]
      : [];
  });
  const unmetLimits = results.filter(({ type, isNegated, isMatch }) =>
    isNegated
      ? isMatch !== false
      : !results.some(
          other => other.type === type && !other.isNegated && other.isMatch,
        ),
  );
  const isRuledOut =
    (title.kind === 'series' && excludesSeries(criteria)) ||
    unmetLimits.some(({ isMatch }) => isMatch !== null);
  return {
    isExcluded: isRuledOut || unmetLimits.length > 0,
    uncheckedLabels: isRuledOut ? [] : unmetLimits.map(({ label }) => label),
  };
}

/** Checks the content limits among `criteria`. Without `advisories`, each is unchecked. */
export function checkContentLimits(
  advisories: Advisories | null,
  criteria: readonly Criterion[],
  { contentTopics }: ListRequest,
): LimitCheck {
  const uncheckedLabels = [];
  for (const { label, value, maximum } of criteria.filter(isContentLimit)) {
    const topic = contentTopics?.find(({ id }) => id === value);
    if (!topic || !advisories) {
      uncheckedLabels.push(label);
    } else if (
      topic.scales.some(scale => advisories[scale] > (maximum ?? 0)) ||
      topic.notices.some(notice => advisories.notices.includes(notice))
    ) {
      return { isExcluded: true, uncheckedLabels: [] };
    }
  }
  return { isExcluded: uncheckedLabels.length > 0, uncheckedLabels };
}

export function isContentLimit({ type }: Criterion): boolean {
  return type === 'content';
}
