import { useState } from 'react';

interface ImageSource {
  /** The first URL that has not failed to load. */
  source: string | undefined;
  markSourceFailed: () => void;
}

export function useImageSource(urls: readonly (string | null)[]): ImageSource {
  const [failedUrls, setFailedUrls] = useState<(string | undefined)[]>([]);
  const source = urls
    .filter(url => url !== null)
    .find(url => !failedUrls.includes(url));
  return {
    source,
    markSourceFailed: () => setFailedUrls(previous => [...previous, source]),
  };
}
