import type {
  PlatformList,
  Region,
  Title,
  TitlePage,
} from '../../src/types/catalogue';

const PAGE_SIZE = 20;

/** The mutable contents that the fake catalogue and recommendations serve. */
export interface FakeCatalogueData {
  titles: Title[];
  regions: Region[];
  platforms: PlatformList;
  isReachable: boolean;
}

export function createEmptyCatalogueData(): FakeCatalogueData {
  return {
    titles: [],
    regions: [],
    platforms: { items: [], bundle: null },
    isReachable: true,
  };
}

export function assertReachable(data: FakeCatalogueData): void {
  if (!data.isReachable) {
    throw new Error('The fake catalogue has isReachable set to false');
  }
}

/** Returns every title with only its offers in `region`, as the server does. */
export function getRegionTitles(
  data: FakeCatalogueData,
  region: string,
): Title[] {
  assertReachable(data);
  return data.titles.map(title => ({
    ...title,
    availability: title.availability.filter(offer => offer.region === region),
  }));
}

export function getPage(titles: Title[], page: number): TitlePage {
  return {
    items: titles.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE),
    page,
    hasMore: titles.length > page * PAGE_SIZE,
  };
}
