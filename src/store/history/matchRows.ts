import {
  getQueryKey,
  groupRows,
  listQueries,
  type RowGroup,
} from '../../domain/history/rowGroups';
import { MAX_TITLE_QUERY_COUNT } from '../../services/catalogue/catalogueSource';
import type { HistoryRow, TitleMatch } from '../../types/history';
import { splitIntoBatches } from '../../utils/splitIntoBatches';
import { getProfile } from '../profile/viewer';
import type { ViewerSession } from '../session/viewerSession';

/** The server matches one batch while the phone reads the other's response. */
const CONCURRENT_BATCH_COUNT = 2;

interface MatchOptions {
  /** Filled as batches arrive. Pass the same map again to resume after a failure. */
  matches: Map<string, TitleMatch>;
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

export async function matchRows(
  session: ViewerSession,
  rows: readonly HistoryRow[],
  { matches, signal, onProgress }: MatchOptions,
): Promise<RowGroup[]> {
  const { region } = getProfile(session);
  const queries = listQueries(rows);
  const batches = splitIntoBatches(
    queries.filter(query => !matches.has(getQueryKey(query))),
    MAX_TITLE_QUERY_COUNT,
  );

  async function sendBatches(): Promise<void> {
    for (let batch = batches.shift(); batch; batch = batches.shift()) {
      if (signal?.aborted) {
        throw new Error('matchRows was aborted');
      }
      const results = await session.services.catalogue.matchTitles(
        batch,
        region,
        signal,
      );
      batch.forEach((query, index) =>
        matches.set(getQueryKey(query), results[index]!),
      );
      onProgress?.(matches.size / queries.length);
    }
  }

  await Promise.all(
    Array.from({ length: CONCURRENT_BATCH_COUNT }, sendBatches),
  );
  return groupRows(rows, matches);
}
