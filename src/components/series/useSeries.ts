import {
  finishSeason,
  getSeriesStatus,
  moveToEpisode,
  START_POSITION,
  type Season,
  type SeriesPosition,
  type SeriesStatus,
} from '../../domain/series/seriesStatus';
import { useLibrary } from '../../hooks/useLibrary';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import { useRateTitle } from '../../hooks/useRateTitle';
import type { Title } from '../../types/catalogue';
import type { Episode } from '../../types/records';
import { formatEpisode } from './seriesText';

export interface SeriesControl {
  status: SeriesStatus;
  /** Makes `episode` the last one watched. */
  tickEpisode(episode: Episode): Promise<void>;
  /** Unticks `episode` and every later one. */
  untickEpisode(episode: Episode): Promise<void>;
  tickSeason(season: Season): Promise<void>;
}

/** The viewer's position in `title`. An edit that finishes the series opens the rating sheet. */
export function useSeries(title: Title): SeriesControl {
  const position =
    useLibrary(({ progress }) => progress.get(title.id)) ?? START_POSITION;
  const { setProgress } = useLibraryActions();
  const rateTitle = useRateTitle(title);
  const status = getSeriesStatus(title, position);

  async function savePosition(
    next: SeriesPosition,
    message: string,
  ): Promise<void> {
    const isFinishing =
      status.nextEpisode !== null &&
      getSeriesStatus(title, next).nextEpisode === null;
    if ((await setProgress(title, next, message)) && isFinishing) {
      rateTitle();
    }
  }

  return {
    status,
    tickEpisode: episode =>
      savePosition(
        moveToEpisode(position, episode),
        `${formatEpisode(episode)} watched`,
      ),
    untickEpisode: episode =>
      savePosition(
        moveToEpisode(position, { ...episode, number: episode.number - 1 }),
        `Back to ${formatEpisode(episode)}`,
      ),
    tickSeason: season =>
      savePosition(
        finishSeason(position, season),
        `Season ${season.number} watched`,
      ),
  };
}
