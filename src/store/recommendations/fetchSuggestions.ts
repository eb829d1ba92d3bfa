import { MAX_EXCLUDED_TITLE_IDS } from '../../domain/profile/viewerContext';
import type { SuggestionList } from '../../services/recommendations/recommendationSource';
import type { RecommendationRequest } from '../../types/catalogue';
import { getRecommendationRequest } from '../profile/viewer';
import type { ViewerSession } from '../session/viewerSession';

/** Enough for one movie-night batch, or for Tonight beyond its last ten picks. */
const MIN_UNWATCHED_COUNT = 20;

/**
 * The context names only the 500 latest watched titles. When older ones leave too
 * few unwatched results, this repeats the request with the whole journal excluded.
 * The results are unverified.
 */
export async function fetchSuggestions(
  session: ViewerSession,
  sendRequest: (request: RecommendationRequest) => Promise<SuggestionList>,
  excludedTitleIds: readonly string[] = [],
): Promise<SuggestionList> {
  const request = getRecommendationRequest(session);
  const { watched } = session.library.state.getState();

  function requestWithout(titleIds: string[]): Promise<SuggestionList> {
    return sendRequest({
      ...request,
      excludedTitleIds: [
        ...titleIds,
        ...request.excludedTitleIds,
        ...excludedTitleIds,
      ].slice(-MAX_EXCLUDED_TITLE_IDS),
    });
  }

  const response = await requestWithout([]);
  const unwatched = response.items.filter(
    ({ title }) => !watched.has(title.id),
  );
  const hasTooFewUnwatched =
    unwatched.length < Math.min(response.items.length, MIN_UNWATCHED_COUNT);
  return hasTooFewUnwatched ? requestWithout([...watched.keys()]) : response;
}
