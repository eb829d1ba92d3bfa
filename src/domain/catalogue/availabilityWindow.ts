import type { Title, ViewerAccess } from '../../types/catalogue';
import {
  countDaysBetween,
  findRelativeDayName,
  formatShortDate,
} from '../../utils/calendarDate';
import { getPlayableOffers } from './offers';
import { isOfferNew } from './titleOffers';

export const LEAVING_SOON_DAYS = 30;

interface AvailabilityBadge {
  label: string;
  tone: 'success' | 'warning';
}

/** Returns the last day on which the viewer can play `title`, if that is within `LEAVING_SOON_DAYS`. */
export function getImminentLeavingDate(
  title: Title,
  access: ViewerAccess,
): string | null {
  const lastDate = getPlayableOffers(title, access)[0]?.leavingOn;
  return lastDate &&
    countDaysBetween(access.date, lastDate) <= LEAVING_SOON_DAYS
    ? lastDate
    : null;
}

/** Returns "today", "tomorrow" or "30 Nov". */
export function formatLeavingDate(leavingOn: string, today: string): string {
  return (
    findRelativeDayName(leavingOn, today) ?? formatShortDate(leavingOn, today)
  );
}

/** True when every playable offer is new, so the viewer could not play `title` before. */
export function isNewArrival(title: Title, access: ViewerAccess): boolean {
  const offers = getPlayableOffers(title, access);
  return (
    offers.length > 0 && offers.every(offer => isOfferNew(offer, access.date))
  );
}

export function getAvailabilityBadge(
  title: Title,
  access: ViewerAccess,
): AvailabilityBadge | null {
  const leavingOn = getImminentLeavingDate(title, access);
  if (leavingOn) {
    return {
      label: `Leaves ${formatLeavingDate(leavingOn, access.date)}`,
      tone: 'warning',
    };
  }
  return isNewArrival(title, access)
    ? { label: 'Just arrived', tone: 'success' }
    : null;
}
