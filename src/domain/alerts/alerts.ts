import type { Title, ViewerAccess } from '../../types/catalogue';
import type { Library } from '../../types/library';
import { countDaysBetween } from '../../utils/calendarDate';
import { getImminentLeavingDate } from '../catalogue/availabilityWindow';
import { getPlayableOffers, hasPlayableOffer } from '../catalogue/offers';
import { getSeasonCount } from '../series/seriesStatus';

const WARNING_DAY_COUNT = 7;

/** What the viewer was last told about one title. */
export interface AlertState {
  titleId: string;
  /** The region and platforms that the flags refer to. */
  accessKey: string;
  isAvailable: boolean;
  /** True once the viewer knows that the title is about to leave. */
  isWarned: boolean;
  /** The highest season count seen, or `null` while there has been none. */
  seasonCount: number | null;
}

export interface Alert {
  kind: 'arrived' | 'leaving' | 'left' | 'newSeason';
  title: Title;
  platformId: string | null;
  /** The title's last day, if that is within `WARNING_DAY_COUNT`. */
  leavingOn: string | null;
}

type AccessTuple = [
  region: string,
  platformIds: string[],
  bundleRoute: boolean,
];

export function isAlertOn(
  { watchlist, progress }: Library,
  titleId: string,
): boolean {
  return [watchlist, progress].some(entries => entries.get(titleId)?.alertOn);
}

/** Returns the ids of the watchlist titles and the followed series whose alert is on. */
export function listAlertTitleIds(library: Library): string[] {
  const titleIds = new Set([
    ...library.watchlist.keys(),
    ...library.progress.keys(),
  ]);
  return [...titleIds].filter(titleId => isAlertOn(library, titleId));
}

function getAccessKey(access: ViewerAccess): string {
  return JSON.stringify([
    access.region,
    [...access.platformIds].sort(),
    access.bundleRoute,
  ] satisfies AccessTuple);
}

function getWarningDate(title: Title, access: ViewerAccess): string | null {
  const date = getImminentLeavingDate(title, access);
  return date && countDaysBetween(access.date, date) <= WARNING_DAY_COUNT
    ? date
    : null;
}

function getCurrentState(title: Title, access: ViewerAccess): AlertState {
  return {
    titleId: title.id,
    accessKey: getAccessKey(access),
    isAvailable: hasPlayableOffer(title, access),
    isWarned: getWarningDate(title, access) !== null,
    seasonCount: getSeasonCount(title),
  };
}

/**
 * Returns the state that later offers are compared with.  A change of
 * platforms or region raises no alert, and hides none that it did not cause.
 */
export function getBaselineState(
  stored: AlertState | undefined,
  title: Title,
  access: ViewerAccess,
): AlertState {
  const current = getCurrentState(title, access);
  if (!stored) {
    return { ...current, isWarned: false };
  }
  if (stored.accessKey === current.accessKey) {
    return stored;
  }
  const [region, platformIds, bundleRoute] = JSON.parse(
    stored.accessKey,
  ) as AccessTuple;
  const previous = getCurrentState(title, {
    ...access,
    platformIds,
    bundleRoute,
  });
  const isUnaffected =
    region === access.region &&
    previous.isAvailable === current.isAvailable &&
    previous.isWarned === current.isWarned;
  return isUnaffected
    ? { ...stored, accessKey: current.accessKey }
    : { ...current, seasonCount: stored.seasonCount };
}

function getAvailabilityKind(
  baseline: AlertState,
  state: AlertState,
): Alert['kind'] | null {
  if (state.isAvailable !== baseline.isAvailable) {
    return state.isAvailable ? 'arrived' : 'left';
  }
  return state.isWarned && !baseline.isWarned ? 'leaving' : null;
}

/** Compares the fresh offers and seasons of `title` with `stored`, and returns the state to store next. */
export function evaluateAlert(
  stored: AlertState | undefined,
  title: Title,
  access: ViewerAccess,
): { state: AlertState; alert: Alert | null } {
  const baseline = getBaselineState(stored, title, access);
  const current = getCurrentState(title, access);
  const availabilityKind = getAvailabilityKind(baseline, current);
  const hasNewSeason =
    (current.seasonCount ?? 0) > (baseline.seasonCount ?? Infinity);
  // A title raises one alert a check. A departure goes first, and the season waits for the next check.
  const isDeparture =
    availabilityKind === 'leaving' || availabilityKind === 'left';
  const kind = hasNewSeason && !isDeparture ? 'newSeason' : availabilityKind;
  const seasonCount =
    kind === 'newSeason'
      ? current.seasonCount
      : (baseline.seasonCount ?? current.seasonCount);
  const state = { ...current, seasonCount };
  const leavingOn = getWarningDate(title, access);
  const platformId = getPlayableOffers(title, access)[0]?.platformId ?? null;
  return { state, alert: kind && { kind, title, platformId, leavingOn } };
}
