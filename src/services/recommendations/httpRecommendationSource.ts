import { sendRequest, type ApiClient } from '../http/client';
import type { RecommendationSource } from './recommendationSource';

export function createHttpRecommendationSource(
  client: ApiClient,
): RecommendationSource {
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
    async getTonightCandidates(body) {
      const { items } = await sendRequest(signal =>
        client.POST('/api/v1/recommendations/tonight', { body, signal }),
      );
      return items;
    },
    async getMovieNightBatch(request, seed) {
      const { items } = await sendRequest(signal =>
        client.POST('/api/v1/recommendations/movie-night', {
          body: { ...request, seed },
          signal,
        }),
      );
      return items;
    },
    async getDigests(body) {
      const { items } = await sendRequest(signal =>
        client.POST('/api/v1/digests', { body, signal }),
      );
      return items;
    },
  };
}
