import type { Title } from '../../types/catalogue';
import type { Episode, RecordValue } from '../../types/records';

/** The fields of a progress record that ticking an episode changes. */
export type SeriesPosition = Pick<
  RecordValue<'progress'>,
  'episode' | 'seasonLengths'
>;

export const START_POSITION: SeriesPosition = {
  episode: { season: 1, number: 0 },
  seasonLengths: {},
};

/** Some sources number seasons by year, so a season number does not bound the list. */
const MAX_LISTED_SEASON_COUNT = 100;

export interface Season {
  number: number;
  /** The catalogue's count, else the viewer's, else `null`. */
  episodeCount: number | null;
  /** 0 in a finished season whose `episodeCount` is `null`. */
  watchedCount: number;
  isFinished: boolean;
}

export interface SeriesStatus {
  /** `null` after the last episode of the last season. */
  nextEpisode: Episode | null;
  seasons: Season[];
  watchedCount: number;
  /** `null` unless every season's length is known. */
  totalCount: number | null;
}

export function getSeasonCount({
  seasons,
  episodeCounts,
}: Title): number | null {
  return Math.max(seasons ?? 0, episodeCounts?.length ?? 0) || null;
}

export function getCatalogueEpisodeCount(
  title: Title,
  season: number,
): number | null {
  return title.episodeCounts?.[season - 1] || null;
}

function getSeason(
  title: Title,
  { episode, seasonLengths }: SeriesPosition,
  number: number,
): Season {
  const episodeCount =
    getCatalogueEpisodeCount(title, number) ?? seasonLengths[number] ?? null;
  if (number !== episode.season) {
    const isFinished = number < episode.season;
    return {
      number,
      episodeCount,
      isFinished,
      watchedCount: isFinished ? (episodeCount ?? 0) : 0,
    };
  }
  const watchedCount = Math.min(episode.number, episodeCount ?? Infinity);
  return {
    number,
    episodeCount,
    watchedCount,
    isFinished: watchedCount === episodeCount,
  };
}

function findNextEpisode(
  title: Title,
  position: SeriesPosition,
): Episode | null {
  const { season, number } = position.episode;
  const next = getSeason(title, position, season).isFinished
    ? { season: season + 1, number: 1 }
    : { season, number: number + 1 };
  // A viewer who is partway through a season that the catalogue lacks can finish it.
  const isPastEnd =
    next.number === 1 && next.season > (getSeasonCount(title) ?? Infinity);
  return isPastEnd ? null : next;
}

export function getSeriesStatus(
  title: Title,
  position: SeriesPosition,
): SeriesStatus {
  const nextEpisode = findNextEpisode(title, position);
  const { season, number } = position.episode;
  const seasonCount = getSeasonCount(title);
  const lastSeason = Math.max(
    seasonCount ?? 1,
    nextEpisode?.season ?? (number > 0 ? season : season - 1),
  );
  const length = Math.min(lastSeason, MAX_LISTED_SEASON_COUNT);
  const seasons = Array.from({ length }, (_, index) =>
    getSeason(title, position, lastSeason - length + index + 1),
  );
  const isTotalKnown =
    seasonCount !== null &&
    seasons.every(({ episodeCount }) => episodeCount !== null);
  return {
    nextEpisode,
    seasons,
    watchedCount: seasons.reduce(
      (sum, { watchedCount }) => sum + watchedCount,
      0,
    ),
    totalCount: isTotalKnown
      ? seasons.reduce((sum, { episodeCount }) => sum + episodeCount!, 0)
      : null,
  };
}

/** Makes `episode` the last one watched. Passing a season's end that the viewer gave withdraws it. */
export function moveToEpisode(
  { seasonLengths }: SeriesPosition,
  episode: Episode,
): SeriesPosition {
  const { [episode.season]: length = Infinity, ...otherLengths } =
    seasonLengths;
  return {
    episode,
    seasonLengths: episode.number > length ? otherLengths : seasonLengths,
  };
}

/** Ticks all of `season`. If its length is unknown, its last ticked episode becomes its last. */
export function finishSeason(
  position: SeriesPosition,
  season: Season,
): SeriesPosition {
  const { number, episodeCount, watchedCount } = season;
  if (episodeCount !== null) {
    return moveToEpisode(position, { season: number, number: episodeCount });
  }
  return watchedCount > 0
    ? {
        episode: position.episode,
        seasonLengths: { ...position.seasonLengths, [number]: watchedCount },
      }
    : moveToEpisode(position, { season: number + 1, number: 0 });
}
