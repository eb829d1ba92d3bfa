import {
  getQueryKey,
  groupRows,
  listQueries,
  type RowGroup,
} from '../../domain/history/rowGroups';
import {
  MAX_TITLE_QUERY_COUNT,
  type CatalogueSource,
} from '../../services/catalogue/catalogueSource';
import type { HistoryRow, TitleMatch, TitleQuery } from '../../types/history';
import { splitIntoBatches } from '../../utils/splitIntoBatches';

/** The server matches one batch while the phone reads the other's response. */
const CONCURRENT_BATCH_COUNT = 2;

interface MatchOptions {
  /** Filled as batches arrive. Pass the same map again to resume after a failure. */
  matches?: Map<string, TitleMatch>;
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** Resolves to the match of each of `queries`, by `getQueryKey`. Each distinct query is sent once. */
export async function fetchMatches(
  catalogue: Pick<CatalogueSource, 'matchTitles'>,
  region: string,
  queries: readonly TitleQuery[],
  { matches = new Map(), signal, onProgress }: MatchOptions = {},
): Promise<ReadonlyMap<string, TitleMatch>> {
  const distinctQueries = [
    ...new Map(queries.map(query => [getQueryKey(query), query])).values(),
  ];
  const batches = splitIntoBatches(
    distinctQueries.filter(query => !matches.has(getQueryKey(query))),
    MAX_TITLE_QUERY_COUNT,
  );

  async function sendBatches(): Promise<void> {
    for (let batch = batches.shift(); batch; batch = batches.shift()) {
      if (signal?.aborted) {
        throw new Error('fetchMatches was aborted');
      }
      const results = await catalogue.matchTitles(batch, region, signal);
      batch.forEach((query, index) =>
        matches.set(getQueryKey(query), results[index]!),
      );
      onProgress?.(matches.size / distinctQueries.length);
    }
  }

  await Promise.all(
    Array.from({ length: CONCURRENT_BATCH_COUNT }, sendBatches),
  );
  return matches;
}

export async function matchRows(
  catalogue: Pick<CatalogueSource, 'matchTitles'>,
  region: string,
  rows: readonly HistoryRow[],
  options?: MatchOptions,
): Promise<RowGroup[]> {
  return groupRows(
    rows,
    await fetchMatches(catalogue, region, listQueries(rows), options),
  );
}
