import type { Availability, Title, ViewerAccess } from '../../types/catalogue';
import { countDaysBetween } from '../../utils/calendarDate';
import { getPlayableOffers, isOfferCurrent, isOfferIncluded } from './offers';

const NEW_OFFER_DAYS = 30;

/** What one platform offers for a title. */
export interface PlatformOffer {
  /** The offer to open: a playable one, else an included one, else a paid one. */
  offer: Availability;
  isPlayable: boolean;
  offerTypes: Availability['offerType'][];
}

export function isOfferNew({ addedOn }: Availability, today: string): boolean {
  return addedOn !== null && countDaysBetween(addedOn, today) <= NEW_OFFER_DAYS;
}

/** Returns one entry per platform with a current offer, the viewer's platforms first. */
export function getPlatformOffers(
  title: Title,
  access: ViewerAccess,
): PlatformOffer[] {
  const playableOffers = getPlayableOffers(title, access);
  const currentOffers = title.availability.filter(offer =>
    isOfferCurrent(offer, access),
  );
  const rankedOffers = [
    ...playableOffers,
    ...currentOffers.filter(isOfferIncluded),
    ...currentOffers,
  ];
  return rankedOffers
    .filter(
      (offer, index) =>
        rankedOffers.findIndex(
          ({ platformId }) => platformId === offer.platformId,
        ) === index,
    )
    .map(offer => ({
      offer,
      isPlayable: playableOffers.includes(offer),
      offerTypes: currentOffers
        .filter(({ platformId }) => platformId === offer.platformId)
        .map(({ offerType }) => offerType),
    }));
}
