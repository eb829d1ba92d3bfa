import type { Availability, Title, ViewerAccess } from '../../types/catalogue';

/** True when `offer` is in the viewer's region and valid on the viewer's date. */
export function isOfferCurrent(
  offer: Availability,
  access: ViewerAccess,
): boolean {
  return (
    offer.region === access.region &&
    (offer.addedOn === null || offer.addedOn <= access.date) &&
    (offer.leavingOn === null || offer.leavingOn >= access.date)
  );
}

/** True when `offer` needs no payment beyond the platform's subscription. */
export function isOfferIncluded(offer: Availability): boolean {
  return offer.offerType === 'subscription' || offer.offerType === 'free';
}

/** True when the viewer reaches `offer` only through the region's bundle. */
export function isOfferViaBundle(
  offer: Availability,
  access: ViewerAccess,
): boolean {
  return (
    access.bundleRoute &&
    offer.viaBundleId !== null &&
    !access.platformIds.includes(offer.platformId)
  );
}

function getEndDate({ leavingOn }: Availability): string {
  return leavingOn ?? '9999-12-31';
}

/** Returns the offers that the viewer can play: the last to end first, then direct before bundled. */
export function getPlayableOffers(
  title: Title,
  access: ViewerAccess,
): Availability[] {
  const offers = title.availability.filter(
    offer => isOfferCurrent(offer, access) && isOfferIncluded(offer),
  );
  return [
    ...offers.filter(offer => access.platformIds.includes(offer.platformId)),
    ...offers.filter(offer => isOfferViaBundle(offer, access)),
  ].sort((first, second) =>
    getEndDate(second).localeCompare(getEndDate(first)),
  );
}

export function hasPlayableOffer(title: Title, access: ViewerAccess): boolean {
  return getPlayableOffers(title, access).length > 0;
}

export function hasAnyPlatform(access: ViewerAccess): boolean {
  return access.platformIds.length > 0 || access.bundleRoute;
}

/**
 * Returns the URLs to try for `offer`, in order. Feeds come from third parties,
 * so only `https` and the platform's own `deepLinkScheme` are accepted.
 */
export function getWatchUrls(
  offer: Availability,
  deepLinkScheme: string | null,
): string[] {
  const prefixes = deepLinkScheme
    ? ['https://', `${deepLinkScheme}:`]
    : ['https://'];
  return [offer.deepLinkUrl, offer.url]
    .filter(url => url !== null)
    .filter(url =>
      prefixes.some(prefix => url.toLowerCase().startsWith(prefix)),
    );
}
