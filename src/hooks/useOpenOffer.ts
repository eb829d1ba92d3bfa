import { useCallback } from 'react';
import { Linking } from 'react-native';

import { usePlatforms } from '../api/platforms';
import { getWatchUrls } from '../domain/catalogue/offers';
import { useViewerAccess } from '../store/profile/useViewerAccess';
import { showToast } from '../store/toast';
import type { Availability } from '../types/catalogue';

/** Returns false when every URL is rejected, as one is when no installed app handles it. */
async function openFirstSupportedUrl(urls: string[]): Promise<boolean> {
  for (const url of urls) {
    try {
      await Linking.openURL(url);
      return true;
    } catch {
      continue;
    }
  }
  return false;
}

/** Returns a function that opens an offer in the platform's app, or else on its web page. */
export function useOpenOffer(): (offer: Availability) => Promise<void> {
  const platforms = usePlatforms(useViewerAccess().region).data?.items;
  return useCallback(
    async offer => {
      const platform = platforms?.find(({ id }) => id === offer.platformId);
      const urls = getWatchUrls(offer, platform?.deepLinkScheme ?? null);
      if (!(await openFirstSupportedUrl(urls))) {
        showToast({
          tone: 'error',
          message: `Couldn’t open ${platform?.name ?? 'that platform'}.`,
        });
      }
    },
    [platforms],
  );
}
