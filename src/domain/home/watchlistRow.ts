import type { Title, ViewerAccess } from '../../types/catalogue';
import { countDaysBetween } from '../../utils/calendarDate';
import { formatCount } from '../../utils/text';
import {
  getAvailabilityBadge,
  getImminentLeavingDate,
  isNewArrival,
  LEAVING_SOON_DAYS,
} from '../catalogue/availabilityWindow';
import { hasPlayableOffer } from '../catalogue/offers';

const MAX_TITLE_COUNT = 20;
/** A title that leaves within this many days comes before the new arrivals. */
const URGENT_DAY_COUNT = 7;

function countDaysLeft(title: Title, access: ViewerAccess): number | null {
  const leavingOn = getImminentLeavingDate(title, access);
  return leavingOn === null ? null : countDaysBetween(access.date, leavingOn);
}

/** A lower rank comes first. */
function getRank(title: Title, access: ViewerAccess): number {
  return (
    countDaysLeft(title, access) ??
    (isNewArrival(title, access)
      ? URGENT_DAY_COUNT + 0.5
      : LEAVING_SOON_DAYS + 1)
  );
}

/** Returns the playable `titles`: those about to leave, new arrivals, those that leave later, then the rest in their given order. */
export function selectWatchlistRow(
  titles: readonly Title[],
  access: ViewerAccess,
): Title[] {
  return titles
    .filter(title => hasPlayableOffer(title, access))
    .sort((first, second) => getRank(first, access) - getRank(second, access))
    .slice(0, MAX_TITLE_COUNT);
}

/** As `getAvailabilityBadge`, with a countdown that fits a small poster in place of the date. */
export function getCountdownBadge(
  title: Title,
  access: ViewerAccess,
): ReturnType<typeof getAvailabilityBadge> {
  const dayCount = countDaysLeft(title, access);
  if (dayCount === null) {
    return getAvailabilityBadge(title, access);
  }
  return {
    label: dayCount === 0 ? 'Last day' : `${formatCount(dayCount, 'day')} left`,
    tone: 'warning',
  };
}
