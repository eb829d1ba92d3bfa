import type { Title } from '../../types/catalogue';
import type {
  Library,
  SeriesProgress,
  Viewing,
  WatchedEntry,
} from '../../types/library';
import { MAX_STARS, STAR_STEP, type TitleReference } from '../../types/records';
import { groupBy } from '../../utils/groupBy';
import { isEpisodic } from '../catalogue/titleLength';
import { getTitleKey } from '../library/titleReference';
import { compareByWatchedDate, isSeparateViewing } from '../library/viewings';
import { computeWatchedMinutes } from '../series/watchedMinutes';

const MONTH_COUNT = 12;
const MAX_DIRECTOR_COUNT = 3;

/** A calendar year, or `null` for all time, which includes viewings without a date. */
export type SummaryYear = number | null;

export interface RankedGroup {
  /** A director's name, a genre id or a platform id. */
  key: string;
  count: number;
}

export interface YearSummary {
  year: SummaryYear;
  /** Every title watched, and every series with an episode ticked, the highest rated first. */
  titles: TitleReference[];
  hourCount: number;
  rewatchCount: number;
  /** `null` when no title is rated. */
  averageStars: number | null;
  /** Viewings in each month, from January. */
  monthCounts: number[];
  /** Titles with each rating, from half a star. */
  ratingCounts: number[];
  /** By title count. `title` is the director's highest rated. */
  directors: (RankedGroup & { title: Title })[];
  /** By title count. */
  genres: RankedGroup[];
  /** By viewing count. Viewings without a platform are left out. */
  platforms: RankedGroup[];
}

/** What the viewer did with one title in the year. */
interface TitleActivity {
  title: TitleReference;
  viewings: readonly Pick<Viewing, 'watchedOn' | 'platformId'>[];
  rewatchCount: number;
  stars: number | null;
}

export function getCalendarYear(calendarDate: string): number {
  return Number(calendarDate.slice(0, 4));
}

function isInYear(
  { watchedOn }: { watchedOn: string | null },
  year: SummaryYear,
): boolean {
  return (
    year === null || (watchedOn !== null && getCalendarYear(watchedOn) === year)
  );
}

function listWatched({ watched, unmatched }: Library): WatchedEntry[] {
  return [...watched.values(), ...unmatched.watched.values()];
}

function listProgress({ progress, unmatched }: Library): SeriesProgress[] {
  return [...progress.values(), ...unmatched.progress.values()];
}

/** Returns the years up to that of `today` in which something was watched, the latest first. */
export function listWatchedYears(library: Library, today: string): number[] {
  const years = [
    ...listWatched(library).flatMap(({ viewings }) => viewings),
    ...listProgress(library),
  ].flatMap(({ watchedOn }) => (watchedOn ? getCalendarYear(watchedOn) : []));
  return [...new Set(years)]
    .filter(year => year <= getCalendarYear(today))
    .sort((first, second) => second - first);
}

function buildViewingActivity(
  { title, viewings, stars }: WatchedEntry,
  year: SummaryYear,
): TitleActivity {
  const yearViewings = viewings.filter(viewing => isInYear(viewing, year));
  // `viewings` has the latest first, so the last one is the first time.
  const rewatches = viewings.filter(isSeparateViewing).slice(0, -1);
  const yearStars = yearViewings.find(viewing => viewing.stars !== null)?.stars;
  return {
    title,
    viewings: yearViewings,
    rewatchCount: rewatches.filter(viewing => isInYear(viewing, year)).length,
    stars: year === null ? stars : (yearStars ?? stars),
  };
}

/** A series without a viewing in `year` counts once, on the date of its last tick. */
function listActivities(library: Library, year: SummaryYear): TitleActivity[] {
  const activities = listWatched(library)
    .filter(({ viewings }) => viewings.some(viewing => isInYear(viewing, year)))
    .sort(compareByWatchedDate)
    .map(entry => buildViewingActivity(entry, year));
  const titleKeys = new Set(activities.map(({ title }) => getTitleKey(title)));
  const seriesActivities = listProgress(library)
    .filter(
      entry =>
        isInYear(entry, year) && !titleKeys.has(getTitleKey(entry.title)),
    )
    .map(({ title, watchedOn }) => ({
      title,
      viewings: [{ watchedOn, platformId: null }],
      rewatchCount: 0,
      stars: null,
    }));
  return [...activities, ...seriesActivities].sort(
    (first, second) => (second.stars ?? 0) - (first.stars ?? 0),
  );
}

/** Ties keep the order in which `keys` first has them. */
function rankKeys(keys: readonly string[]): RankedGroup[] {
  return [...groupBy(keys, key => key)]
    .map(([key, occurrences]) => ({ key, count: occurrences.length }))
    .sort((first, second) => second.count - first.count);
}

function countIndices(indices: readonly number[], length: number): number[] {
  return Array.from(
    { length },
    (_, index) => indices.filter(other => other === index).length,
  );
}

/** A title that `findTitle` lacks is counted, but adds no hours, director or genre. */
export function computeYearSummary(
  library: Library,
  findTitle: (titleId: string) => Title | undefined,
  year: SummaryYear,
): YearSummary {
  const activities = listActivities(library, year);
  const viewings = activities.flatMap(activity => activity.viewings);
  const ratings = activities.flatMap(({ stars }) => stars ?? []);
  const titles = activities.flatMap(
    ({ title }) => (title.id && findTitle(title.id)) || [],
  );
  // A series' `directors` are usually its creators.
  const films = titles.filter(title => !isEpisodic(title));
  return {
    year,
    titles: activities.map(({ title }) => title),
    hourCount: Math.round(
      computeWatchedMinutes(library, findTitle, year ?? undefined) / 60,
    ),
    rewatchCount: activities.reduce(
      (sum, { rewatchCount }) => sum + rewatchCount,
      0,
    ),
    averageStars:
      ratings.length > 0
        ? ratings.reduce((sum, stars) => sum + stars) / ratings.length
        : null,
    monthCounts: countIndices(
      viewings.flatMap(({ watchedOn }) =>
        watchedOn ? Number(watchedOn.slice(5, 7)) - 1 : [],
      ),
      MONTH_COUNT,
    ),
    ratingCounts: countIndices(
      ratings.map(stars => stars / STAR_STEP - 1),
      MAX_STARS / STAR_STEP,
    ),
    directors: rankKeys(films.flatMap(({ directors }) => directors))
      .slice(0, MAX_DIRECTOR_COUNT)
      .map(group => ({
        ...group,
        title: films.find(({ directors }) => directors.includes(group.key))!,
      })),
    genres: rankKeys(titles.flatMap(({ genres }) => genres)),
    platforms: rankKeys(viewings.flatMap(({ platformId }) => platformId ?? [])),
  };
}
