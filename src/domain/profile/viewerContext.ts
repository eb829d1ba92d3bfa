import type {
  RecommendationRequest,
  ViewerAccess,
  ViewerContext,
} from '../../types/catalogue';
import type { Library } from '../../types/library';
import type { Profile } from '../../types/records';
import { getWeekday, parseCalendarDate } from '../../utils/calendarDate';
import { compareByWatchedDate } from '../library/viewings';

const MIN_LIKED_STARS = 4;
export const MAX_EXCLUDED_TITLE_IDS = 10_000;
const MAX_LIKED_TITLE_IDS = 30;
const MAX_WATCHED_TITLE_IDS = 500;

const SEASONS = ['winter', 'spring', 'summer', 'autumn'] as const;
const SOUTHERN_REGIONS = 'AR AU BO BR CL ID NZ PE PY UY ZA'.split(' ');

/** Returns the meteorological season in the hemisphere of `region`. */
export function getSeason(
  date: string,
  region: string,
): ViewerContext['season'] {
  const monthsSinceDecember = parseCalendarDate(date).getMonth() + 1;
  const hemisphereOffset = SOUTHERN_REGIONS.includes(region) ? 2 : 0;
  const seasonIndex = Math.floor(monthsSinceDecember / 3) + hemisphereOffset;
  return SEASONS[seasonIndex % SEASONS.length]!;
}

export function buildViewerAccess(
  profile: Profile,
  date: string,
): ViewerAccess {
  const { region, platformIds, bundleRoute } = profile;
  return { region, platformIds, bundleRoute, date };
}

/**
 * Returns what the server is told about the viewer. The assistant's request
 * adds `firstName` and `weather`, which no other route uses.
 */
export function buildRecommendationRequest(
  access: ViewerAccess,
  library: Library,
): RecommendationRequest {
  const journal = [...library.watched].sort(([, first], [, second]) =>
    compareByWatchedDate(first, second),
  );
  const likes = journal.filter(
    ([, entry]) => (entry.stars ?? 0) >= MIN_LIKED_STARS,
  );
  return {
    context: {
      ...access,
      likedTitleIds: likes
        .slice(0, MAX_LIKED_TITLE_IDS)
        .map(([titleId]) => titleId),
      watchedTitleIds: journal
        .slice(0, MAX_WATCHED_TITLE_IDS)
        .map(([titleId]) => titleId),
      weekday: getWeekday(access.date),
      season: getSeason(access.date, access.region),
    },
    excludedTitleIds: [
      ...library.progress.keys(),
      ...library.dismissed.keys(),
    ].slice(-MAX_EXCLUDED_TITLE_IDS),
  };
}
