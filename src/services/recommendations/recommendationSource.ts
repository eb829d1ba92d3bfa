import type { Collection } from '../../types/browse';
import type {
  HomeRows,
  RecommendationRequest,
  TitlePage,
  ViewerAccess,
} from '../../types/catalogue';
import type { Digest } from '../../types/digest';
import type { components } from '../http/schema';

export type DigestRequest = components['schemas']['DigestRequest'];

export type SuggestionList = components['schemas']['SuggestionList'];
export type SuggestionRequest = components['schemas']['SuggestionRequest'];

export interface RecommendationSource {
  getHomeRows(request: RecommendationRequest): Promise<HomeRows>;
  getHomeRowPage(
    request: RecommendationRequest,
    rowId: string,
    page: number,
  ): Promise<TitlePage>;
  getTonightCandidates(request: SuggestionRequest): Promise<SuggestionList>;
  getMovieNightBatch(
    request: SuggestionRequest,
    seed: number,
  ): Promise<SuggestionList>;
  getCollections(access: ViewerAccess): Promise<Collection[]>;
  /** Returns one collection for each mood, whose `id` is the mood. */
  getMoods(access: ViewerAccess): Promise<Collection[]>;
  getDigests(request: DigestRequest): Promise<Digest[]>;
}
