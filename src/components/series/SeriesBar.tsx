import type { Season, SeriesStatus } from '../../domain/series/seriesStatus';
import { SegmentedBar } from '../common/SegmentedBar';

interface SeriesBarProps {
  status: SeriesStatus;
  height?: number;
}

/** A season of unknown length fills as if this many episodes were always left. */
const ASSUMED_REMAINING_COUNT = 5;

function getFraction({
  isFinished,
  watchedCount,
  episodeCount,
}: Season): number {
  return isFinished
    ? 1
    : watchedCount / (episodeCount ?? watchedCount + ASSUMED_REMAINING_COUNT);
}

/** One segment a season. */
export function SeriesBar({ status, height }: SeriesBarProps) {
  return (
    <SegmentedBar fractions={status.seasons.map(getFraction)} height={height} />
  );
}
