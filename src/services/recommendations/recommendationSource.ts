import type {
  HomeRows,
  RecommendationRequest,
  Suggestion,
  TitlePage,
} from '../../types/catalogue';
import type { Digest } from '../../types/digest';
import type { components } from '../http/schema';

export type DigestRequest = components['schemas']['DigestRequest'];

export interface RecommendationSource {
  getHomeRows(request: RecommendationRequest): Promise<HomeRows>;
  getHomeRowPage(
    request: RecommendationRequest,
    rowId: string,
    page: number,
  ): Promise<TitlePage>;
  getTonightCandidates(request: RecommendationRequest): Promise<Suggestion[]>;
  getMovieNightBatch(
    request: RecommendationRequest,
    seed: number,
  ): Promise<Suggestion[]>;
  getDigests(request: DigestRequest): Promise<Digest[]>;
}
