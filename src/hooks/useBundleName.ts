import { usePlatforms } from '../api/platforms';
import { isOfferViaBundle } from '../domain/catalogue/offers';
import { useViewerAccess } from '../store/profile/useViewerAccess';
import type { Availability } from '../types/catalogue';

/** Returns the bundle's name when the viewer reaches `offer` only through it. */
export function useBundleName(
  offer: Availability | undefined,
): string | undefined {
  const access = useViewerAccess();
  const bundle = usePlatforms(access.region).data?.bundle;
  return offer && isOfferViaBundle(offer, access) ? bundle?.name : undefined;
}
