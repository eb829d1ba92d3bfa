import { usePlatform } from '../api/platforms';
import { getPlayableOffers } from '../domain/catalogue/offers';
import { useViewerAccess } from '../store/profile/useViewerAccess';
import type { Availability, Platform, Title } from '../types/catalogue';

interface PlayableOffer {
  /** Absent when the title is on none of the viewer's platforms. */
  offer?: Availability;
  /** Also absent until the platform list has loaded. */
  platform?: Platform;
}

/** Returns the offer that a Watch button for `title` opens. */
export function usePlayableOffer(title: Title): PlayableOffer {
  const [offer] = getPlayableOffers(title, useViewerAccess());
  return { offer, platform: usePlatform(offer?.platformId) };
}
