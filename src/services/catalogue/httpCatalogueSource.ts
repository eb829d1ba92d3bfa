import type { TitleDetails } from '../../types/catalogue';
import type { Title } from '../../types/catalogue';
import { splitIntoBatches } from '../../utils/splitIntoBatches';
import { sendRequest, type ApiClient } from '../http/client';
import type { CatalogueSource } from './catalogueSource';

/** Keeps the request line under the 4 KB that web servers commonly accept. */
const TITLE_BATCH_SIZE = 100;

export function createHttpCatalogueSource(client: ApiClient): CatalogueSource {
  function getTitle(titleId: string, region: string): Promise<TitleDetails> {
    return sendRequest(signal =>
      client.GET('/api/v1/titles/{titleId}', {
        params: { path: { titleId }, query: { region } },
        signal,
      }),
    );
  }

  return {
    getTitle,
    searchTitles: (text, region, page, callerSignal) =>
      sendRequest(
        signal =>
          client.GET('/api/v1/search', {
            params: { query: { text, region, page } },
            signal,
          }),
        callerSignal,
      ),
    browseTitles: (filters, access, page) =>
      sendRequest(signal =>
        client.GET('/api/v1/titles', {
          params: { query: { ...filters, ...access, page } },
          signal,
        }),
      ),
    async getTitlesByIds(titleIds, region) {
      const titles: Title[] = [];
      for (const ids of splitIntoBatches(titleIds, TITLE_BATCH_SIZE)) {
        const { items } = await sendRequest(signal =>
          client.GET('/api/v1/titles/batch', {
            params: { query: { ids, region } },
            signal,
          }),
        );
        titles.push(...items);
      }
      return titles;
    },
    async matchTitles(queries, region, callerSignal) {
      const { items } = await sendRequest(
        signal =>
          client.POST('/api/v1/titles/matches', {
            body: { region, queries },
            signal,
          }),
        callerSignal,
      );
      return items;
    },
    getSimilarTitles: (titleId, access) =>
      sendRequest(signal =>
        client.GET('/api/v1/titles/{titleId}/similar', {
          params: { path: { titleId }, query: access },
          signal,
        }),
      ),
    getPerson: (name, region) =>
      sendRequest(signal =>
        client.GET('/api/v1/people', {
          params: { query: { name, region } },
          signal,
        }),
      ),
    async getAvailability(titleId, region) {
      return (await getTitle(titleId, region)).availability;
    },
    getPlatforms: region =>
      sendRequest(signal =>
        client.GET('/api/v1/platforms', {
          params: { query: { region } },
          signal,
        }),
      ),
    async getRegions() {
      const { items } = await sendRequest(signal =>
        client.GET('/api/v1/regions', { signal }),
      );
      return items;
    },
    getFilterOptions: () =>
      sendRequest(signal => client.GET('/api/v1/filters', { signal })),
    async isSampleCatalogue() {
      const { isSample } = await sendRequest(signal =>
        client.GET('/api/v1/health', { signal }),
      );
      return isSample;
    },
  };
}
