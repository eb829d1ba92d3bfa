import type { Collection } from '../../types/browse';
import type { ViewerAccess } from '../../types/catalogue';
import { sendRequest, type ApiClient } from '../http/client';
import type { RecommendationSource } from './recommendationSource';

export function createHttpRecommendationSource(
  client: ApiClient,
): RecommendationSource {
  async function getCollectionList(
    path: '/api/v1/collections' | '/api/v1/moods',
    query: ViewerAccess,
  ): Promise<Collection[]> {
    const { items } = await sendRequest(signal =>
      client.GET(path, { params: { query }, signal }),
    );
    return items;
  }

  return {
    getHomeRows: body =>
      sendRequest(signal =>
        client.POST('/api/v1/recommendations/home', { body, signal }),
      ),
    getHomeRowPage: (request, rowId, page) =>
      sendRequest(signal =>
        client.POST('/api/v1/recommendations/rows', {
          body: { ...request, rowId, page },
          signal,
        }),
      ),
    getTonightCandidates: body =>
      sendRequest(signal =>
        client.POST('/api/v1/recommendations/tonight', { body, signal }),
      ),
    getMovieNightBatch: (request, seed) =>
      sendRequest(signal =>
        client.POST('/api/v1/recommendations/movie-night', {
          body: { ...request, seed },
          signal,
        }),
      ),
    getCollections: access => getCollectionList('/api/v1/collections', access),
    getMoods: access => getCollectionList('/api/v1/moods', access),
    async getDigests(body) {
      const { items } = await sendRequest(signal =>
        client.POST('/api/v1/digests', { body, signal }),
      );
      return items;
    },
  };
}
