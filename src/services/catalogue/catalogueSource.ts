import type {
  Availability,
  BrowseFilters,
  BrowsePage,
  FilterOptions,
  PlatformList,
  Region,
  Title,
  TitlePage,
  ViewerAccess,
} from '../../types/catalogue';

export interface CatalogueSource {
  searchTitles(
    text: string,
    region: string,
    page: number,
    signal?: AbortSignal,
  ): Promise<TitlePage>;
  browseTitles(
    filters: BrowseFilters,
    access: ViewerAccess,
    page: number,
  ): Promise<BrowsePage>;
  getTitle(titleId: string, region: string): Promise<Title>;
  /** Accepts any number of ids, and omits the unknown ones. */
  getTitlesByIds(titleIds: readonly string[], region: string): Promise<Title[]>;
  getSimilarTitles(titleId: string, access: ViewerAccess): Promise<TitlePage>;
  getAvailability(titleId: string, region: string): Promise<Availability[]>;
  getPlatforms(region: string): Promise<PlatformList>;
  getRegions(): Promise<Region[]>;
  getFilterOptions(): Promise<FilterOptions>;
  /** True when the server holds the sample, whose availability is invented. */
  isSampleCatalogue(): Promise<boolean>;
}
