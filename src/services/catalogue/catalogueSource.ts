import type { BrowseFilters } from '../../types/browse';
import type {
  Availability,
  BrowsePage,
  FilterOptions,
  PersonDetails,
  PlatformList,
  Region,
  SearchPage,
  Title,
  TitleDetails,
  TitlePage,
  ViewerAccess,
} from '../../types/catalogue';
import type { TitleMatch, TitleQuery } from '../../types/history';

/** The server's limit for one `matchTitles` call. */
export const MAX_TITLE_QUERY_COUNT = 250;

export interface CatalogueSource {
  searchTitles(
    text: string,
    region: string,
    page: number,
    signal?: AbortSignal,
  ): Promise<SearchPage>;
  browseTitles(
    filters: BrowseFilters,
    access: ViewerAccess,
    page: number,
  ): Promise<BrowsePage>;
  getTitle(titleId: string, region: string): Promise<TitleDetails>;
  /** Accepts any number of ids, and omits the unknown ones. */
  getTitlesByIds(titleIds: readonly string[], region: string): Promise<Title[]>;
  /** Returns one match for each query, in order. */
  matchTitles(
    queries: TitleQuery[],
    region: string,
    signal?: AbortSignal,
  ): Promise<TitleMatch[]>;
  getSimilarTitles(titleId: string, access: ViewerAccess): Promise<TitlePage>;
  /** Rejects with a 404 `ApiError` if no title credits `name`. */
  getPerson(name: string, region: string): Promise<PersonDetails>;
  getAvailability(titleId: string, region: string): Promise<Availability[]>;
  getPlatforms(region: string): Promise<PlatformList>;
  getRegions(): Promise<Region[]>;
  getFilterOptions(): Promise<FilterOptions>;
  /** True when the server holds the sample, whose availability is invented. */
  isSampleCatalogue(): Promise<boolean>;
}
