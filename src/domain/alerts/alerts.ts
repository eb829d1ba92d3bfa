import type { Title, ViewerAccess } from '../../types/catalogue';
import { countDaysBetween } from '../../utils/calendarDate';
import { getImminentLeavingDate } from '../catalogue/availabilityWindow';
import { getPlayableOffers, hasPlayableOffer } from '../catalogue/offers';

const WARNING_DAY_COUNT = 7;

/** What the viewer was last told about one title. */
export interface AlertState {
  titleId: string;
  /** The region and platforms that the flags refer to. */
  accessKey: string;
  isAvailable: boolean;
  /** True once the viewer knows that the title is about to leave. */
  isWarned: boolean;
}

export interface Alert {
  kind: 'arrived' | 'leaving' | 'left';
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
  return isUnaffected ? { ...stored, accessKey: current.accessKey } : current;
}

function getAlertKind(
  baseline: AlertState,
  state: AlertState,
): Alert['kind'] | null {
  if (state.isAvailable !== baseline.isAvailable) {
    return state.isAvailable ? 'arrived' : 'left';
  }
  return state.isWarned && !baseline.isWarned ? 'leaving' : null;
}

/** Compares the fresh offers of `title` with `stored`, and returns the state to store next. */
export function evaluateAlert(
  stored: AlertState | undefined,
  title: Title,
  access: ViewerAccess,
): { state: AlertState; alert: Alert | null } {
  const state = getCurrentState(title, access);
  const kind = getAlertKind(getBaselineState(stored, title, access), state);
  const leavingOn = getWarningDate(title, access);
  const platformId = getPlayableOffers(title, access)[0]?.platformId ?? null;
  return { state, alert: kind && { kind, title, platformId, leavingOn } };
}
