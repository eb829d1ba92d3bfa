import type { Platform } from '../../types/catalogue';
import type { Profile } from '../../types/records';

export type PlatformSelection = Pick<
  Profile,
  'region' | 'platformIds' | 'bundleRoute' | 'regionSelections'
>;

/** Also deselects ids that are not among `platforms`, since the viewer cannot see those. */
export function togglePlatform(
  selection: PlatformSelection,
  platformId: string,
  platforms: readonly Platform[],
): PlatformSelection {
  const platformIds = selection.platformIds.filter(id =>
    platforms.some(platform => platform.id === id),
  );
  return {
    ...selection,
    platformIds: platformIds.includes(platformId)
      ? platformIds.filter(id => id !== platformId)
      : [...platformIds, platformId],
  };
}

/**
 * Restores the choice last made in `region`. Without one, it keeps the selected
 * `platforms` that operate there. A bundle belongs to one region.
 */
export function changeRegion(
  {
    region: previousRegion,
    platformIds,
    bundleRoute,
    regionSelections,
  }: PlatformSelection,
  region: string,
  platforms: readonly Platform[],
): PlatformSelection {
  const { [region]: saved, ...otherSelections } = {
    ...regionSelections,
    [previousRegion]: { platformIds, bundleRoute },
  };
  const sharedIds = platformIds.filter(id =>
    platforms.some(
      platform => platform.id === id && platform.regions.includes(region),
    ),
  );
  return {
    region,
    ...(saved ?? { platformIds: sharedIds, bundleRoute: false }),
    regionSelections: otherSelections,
  };
}
