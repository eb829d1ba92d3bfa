import { MAX_EXCLUDED_TITLE_IDS } from '../../domain/profile/viewerContext';
import type { RecommendationRequest, Suggestion } from '../../types/catalogue';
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
  sendRequest: (request: RecommendationRequest) => Promise<Suggestion[]>,
  excludedTitleIds: readonly string[] = [],
): Promise<Suggestion[]> {
  const request = getRecommendationRequest(session);
  const { watched } = session.library.state.getState();

  function requestWithout(titleIds: string[]): Promise<Suggestion[]> {
    return sendRequest({
      ...request,
      excludedTitleIds: [
        ...titleIds,
        ...request.excludedTitleIds,
        ...excludedTitleIds,
      ].slice(-MAX_EXCLUDED_TITLE_IDS),
    });
  }

  const suggestions = await requestWithout([]);
  const unwatched = suggestions.filter(({ title }) => !watched.has(title.id));
  const hasTooFewUnwatched =
    unwatched.length < Math.min(suggestions.length, MIN_UNWATCHED_COUNT);
  return hasTooFewUnwatched ? requestWithout([...watched.keys()]) : suggestions;
}
