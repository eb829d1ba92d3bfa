import { useStore } from 'zustand';

import { useViewerAccess } from '../store/profile/useViewerAccess';
import { useSession } from '../store/session/useSession';
import type { Title } from '../types/catalogue';

/** False while `title` is a stored copy that holds another region's offers. */
export function useIsAvailabilityKnown(title: Title): boolean {
  const { region } = useViewerAccess();
  return useStore(useSession().titleRepository.state, cachedTitles => {
    const cached = cachedTitles.get(title.id);
    return cached?.title !== title || cached.region === region;
  });
}

/** Returns what to say of `title` when it has no playable offer. */
export function useNoOfferLabel(title: Title): string {
  return useIsAvailabilityKnown(title)
    ? 'Not on your platforms'
    : 'Not checked for your region yet';
}
