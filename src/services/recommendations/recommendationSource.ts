import type { components } from '../../api/schema';
import type {
  HomeRows,
  RecommendationRequest,
  Suggestion,
  TitlePage,
} from '../../types/catalogue';

export type Digest = components['schemas']['Digest'];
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
