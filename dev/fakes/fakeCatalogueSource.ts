import {
  hasAnyPlatform,
  hasPlayableOffer,
} from '../../src/domain/catalogue/offers';
import { isEpisodic } from '../../src/domain/catalogue/titleLength';
import { matchesSessionFilters } from '../../src/domain/recommendations/verification';
import type { CatalogueSource } from '../../src/services/catalogue/catalogueSource';
import { ApiError } from '../../src/services/http/client';
import type { BrowseFilters, BrowseSort } from '../../src/types/browse';
import type {
  RuntimeBand,
  Title,
  TitleDetails,
  ViewerAccess,
} from '../../src/types/catalogue';
import { normalizeText } from '../../src/utils/text';
import {
  assertReachable,
  getPage,
  getRegionTitles,
  type FakeCatalogueData,
} from './fakeCatalogueData';
import { listPeople, MAX_PEOPLE_COUNT } from './fakePeople';

const EMPTY_DETAILS = {
  descriptors: [],
  advisories: null,
  awards: [],
  franchise: null,
  franchiseTitles: [],
};

function getDecade(title: Title): number {
  return title.year - (title.year % 10);
}

function getRuntimeBand({ runtimeMin }: Title): RuntimeBand | null {
  if (runtimeMin === null) {
    return null;
  }
  if (runtimeMin < 90) {
    return 'under-90';
  }
  return runtimeMin <= 120 ? '90-120' : 'over-120';
}

function matchesFilters(title: Title, filters: BrowseFilters): boolean {
  const { kind, decade, language, runtimeBand, mood, viewerAge } = filters;
  // The fake has no guide, so a genre stands in for a collection and a descriptor.
  const genres = [filters.genre, filters.collection, filters.descriptor];
  return (
    matchesSessionFilters(title, { mood, viewerAge }) &&
    (!kind || title.kind === kind) &&
    genres.every(genre => !genre || title.genres.includes(genre)) &&
    (!decade || getDecade(title) === decade) &&
    (!language || title.language === language) &&
    (!runtimeBand || getRuntimeBand(title) === runtimeBand)
  );
}

const SORT_KEYS: Record<BrowseSort, (title: Title) => number> = {
  popular: () => 0,
  rating: ({ rating }) => -(rating ?? 0),
  newest: ({ year }) => -year,
  shortest: ({ runtimeMin }) => runtimeMin ?? Number.MAX_VALUE,
};

function getDistinctValues<Value>(values: Value[]): Value[] {
  return [...new Set(values)].sort();
}

export function createFakeCatalogueSource(
  data: FakeCatalogueData,
): CatalogueSource {
  async function getTitle(
    titleId: string,
    region: string,
  ): Promise<TitleDetails> {
    const title = getRegionTitles(data, region).find(
      ({ id }) => id === titleId,
    );
    if (!title) {
      throw new ApiError(404);
    }
    return { ...EMPTY_DETAILS, ...title };
  }

  function getAccessibleTitles(access: ViewerAccess): Title[] {
    return getRegionTitles(data, access.region).filter(
      title => !hasAnyPlatform(access) || hasPlayableOffer(title, access),
    );
  }

  return {
    getTitle,
    async searchTitles(text, region, page) {
      const titles = getRegionTitles(data, region);
      const hasText = (name: string) =>
        normalizeText(name).includes(normalizeText(text));
      const people =
        page === 1
          ? listPeople(titles).filter(({ name }) => hasText(name))
          : [];
      return {
        ...getPage(
          titles.filter(({ name }) => hasText(name)),
          page,
        ),
        people: people.slice(0, MAX_PEOPLE_COUNT),
      };
    },
    async getPerson(name, region) {
      const person = listPeople(getRegionTitles(data, region)).find(
        candidate => candidate.name === name,
      );
      if (!person) {
        throw new ApiError(404);
      }
      return person;
    },
    async browseTitles(filters, access, page) {
      const titles = getAccessibleTitles(access).filter(title =>
        matchesFilters(title, filters),
      );
      const getSortKey = SORT_KEYS[filters.sort ?? 'popular'];
      titles.sort((first, second) => getSortKey(first) - getSortKey(second));
      return { ...getPage(titles, page), totalCount: titles.length };
    },
    async getTitlesByIds(titleIds, region) {
      const requestedIds = new Set(titleIds);
      return getRegionTitles(data, region).filter(({ id }) =>
        requestedIds.has(id),
      );
    },
    async matchTitles(queries, region) {
      const titles = getRegionTitles(data, region);
      return queries.map(({ name, year, imdbId, kind }) => {
        const candidates = titles.filter(title =>
          imdbId
            ? title.imdbId === imdbId
            : normalizeText(title.name) === normalizeText(name) &&
              (!year || title.year === year),
        );
        const sameKind = candidates.filter(
          title => imdbId || !kind || isEpisodic(title) === (kind === 'series'),
        );
        return sameKind.length > 0
          ? { isConfident: true, candidates: sameKind }
          : { isConfident: false, candidates };
      });
    },
    async getSimilarTitles(titleId, access) {
      const { genres } = await getTitle(titleId, access.region);
      const titles = getAccessibleTitles(access).filter(
        title =>
          title.id !== titleId &&
          title.genres.some(genre => genres.includes(genre)),
      );
      return getPage(titles, 1);
    },
    async getAvailability(titleId, region) {
      return (await getTitle(titleId, region)).availability;
    },
    async getPlatforms(region) {
      assertReachable(data);
      const { items, bundle } = data.platforms;
      return {
        items: items.filter(platform => platform.regions.includes(region)),
        bundle: bundle?.region === region ? bundle : null,
      };
    },
    async getRegions() {
      assertReachable(data);
      return data.regions;
    },
    async getFilterOptions() {
      assertReachable(data);
      const { titles } = data;
      return {
        genres: getDistinctValues(titles.flatMap(title => title.genres)),
        moods: getDistinctValues(titles.flatMap(title => title.moods)),
        decades: getDistinctValues(titles.map(getDecade)),
        languages: getDistinctValues(
          titles.flatMap(title => title.language ?? []),
        ).map(code => ({ code, name: code.toUpperCase() })),
      };
    },
    async isSampleCatalogue() {
      assertReachable(data);
      return true;
    },
  };
}
