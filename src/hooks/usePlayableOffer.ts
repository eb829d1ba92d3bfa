import { usePlatform } from '../api/platforms';
import { getPlayableOffers } from '../domain/offers';
import type { Availability, Platform, Title } from '../types/catalogue';
import { useViewerAccess } from './useViewerAccess';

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
