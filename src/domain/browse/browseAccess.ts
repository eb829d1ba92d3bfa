import type { ViewerAccess } from '../../types/catalogue';

/** The `platformId` that lists every title, on any platform or none. */
export const WHOLE_CATALOGUE = '*';

/** Returns the platforms to browse: the viewer's own unless `platformId` is set. */
export function getBrowseAccess(
  access: ViewerAccess,
  platformId: string | undefined,
): ViewerAccess {
  if (platformId === undefined) {
    return access;
  }
  return {
    ...access,
    platformIds: platformId === WHOLE_CATALOGUE ? [] : [platformId],
    bundleRoute: false,
  };
}
