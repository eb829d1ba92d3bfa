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
  const dates = getPlayableOffers(title, access).map(offer => offer.leavingOn);
  const lastDate = dates.includes(null) ? null : dates.sort().at(-1);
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

/**
 * A title arrives with its first playable offer and leaves with its last. The
 * date shown is that of the offer whose platform is named beside the badge.
 */
export function getAvailabilityBadge(
  title: Title,
  access: ViewerAccess,
): AvailabilityBadge | null {
  const offers = getPlayableOffers(title, access);
  const [namedOffer] = offers;
  if (!namedOffer) {
    return null;
  }
  if (namedOffer.leavingOn && getImminentLeavingDate(title, access)) {
    const date = formatLeavingDate(namedOffer.leavingOn, access.date);
    return { label: `Leaves ${date}`, tone: 'warning' };
  }
  return offers.every(offer => isOfferNew(offer, access.date))
    ? { label: 'Just arrived', tone: 'success' }
    : null;
}
