import type { Platform } from '../../types/catalogue';
import type { Profile } from '../../types/records';

export type PlatformSelection = Pick<
  Profile,
  'region' | 'platformIds' | 'bundleRoute'
>;

export function togglePlatform(
  selection: PlatformSelection,
  platformId: string,
): PlatformSelection {
  const { platformIds } = selection;
  return {
    ...selection,
    platformIds: platformIds.includes(platformId)
      ? platformIds.filter(id => id !== platformId)
      : [...platformIds, platformId],
  };
}

/** Deselects the `platforms` that do not operate in `region`. A bundle belongs to one region. */
export function changeRegion(
  selection: PlatformSelection,
  region: string,
  platforms: readonly Platform[],
): PlatformSelection {
  const absentIds = platforms
    .filter(platform => !platform.regions.includes(region))
    .map(platform => platform.id);
  return {
    region,
    platformIds: selection.platformIds.filter(id => !absentIds.includes(id)),
    bundleRoute: selection.bundleRoute && region === selection.region,
  };
}
