import type { ViewerAccess } from '../types/catalogue';

/**
 * The keys omit the date and the journal, so that cached rows remain usable
 * offline on a later day or after a rating. Verification runs on display.
 */
export const recommendationKeys = {
  all: ['recommendations'] as const,
  getPrefix: (name: string) => ['recommendations', name] as const,
  getKey: (name: string, { region, platformIds, bundleRoute }: ViewerAccess) =>
    [
      'recommendations',
      name,
      region,
      [...platformIds].sort(),
      bundleRoute,
    ] as const,
};
