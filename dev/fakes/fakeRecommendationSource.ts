import { hasPlayableOffer } from '../../src/domain/catalogue/offers';
import type {
  RecommendationSource,
  SuggestionList,
} from '../../src/services/recommendations/recommendationSource';
import type { Collection } from '../../src/types/browse';
import type {
  RecommendationRequest,
  Title,
  ViewerAccess,
} from '../../src/types/catalogue';
import { capitalizeText } from '../../src/utils/text';
import {
  getPage,
  getRegionTitles,
  type FakeCatalogueData,
} from './fakeCatalogueData';

/**
 * Suggests every title in catalogue order, watched and unavailable ones too,
 * so that only the phone's own verification removes them.
 */
export function createFakeRecommendationSource(
  data: FakeCatalogueData,
): RecommendationSource {
  function getTitles(request: RecommendationRequest): Title[] {
    return getRegionTitles(data, request.context.region).filter(
      title => !request.excludedTitleIds?.includes(title.id),
    );
  }

  function getSuggestions(request: RecommendationRequest): SuggestionList {
    const items = getTitles(request).map((title, index, titles) => ({
      title,
      reason: `Released in ${title.year}.`,
      score: 1 - index / titles.length,
    }));
    return { items, totalCount: items.length };
  }

  /** The fake has no guide, so a genre stands in for a collection. */
  function groupTitles(
    access: ViewerAccess,
    field: 'genres' | 'moods',
  ): Collection[] {
    const titles = getRegionTitles(data, access.region).filter(title =>
      hasPlayableOffer(title, access),
    );
    return [...new Set(titles.flatMap(title => title[field]))].map(id => {
      const members = titles.filter(title => title[field].includes(id));
      return {
        id,
        name: `${capitalizeText(id)} picks`,
        tagline: null,
        titleCount: members.length,
        coverTitle: members[0]!,
      };
    });
  }

  return {
    async getHomeRows(request) {
      const { items, hasMore } = getPage(getTitles(request), 1);
      return {
        featured: items.slice(0, 10),
        rows: [
          {
            id: 'top-rated',
            kind: 'top-rated',
            heading: 'Top rated',
            seedTitle: null,
            items,
            hasMore,
          },
        ],
      };
    },
    getHomeRowPage: async (request, _rowId, page) =>
      getPage(getTitles(request), page),
    getTonightCandidates: async request => getSuggestions(request),
    getMovieNightBatch: async request => getSuggestions(request),
    getCollections: async access => groupTitles(access, 'genres'),
    getMoods: async access => groupTitles(access, 'moods'),
    async getDigests(request) {
      const picks = getSuggestions(request).items.slice(0, 3);
      const title = picks.at(-1)?.title;
      return request.dates.map(date => ({
        date,
        picks,
        anniversary: title
          ? {
              title,
              label: `On this day · ${title.year}`,
              headline: `${title.name} has an anniversary`,
              text: `It was released in ${title.year}.`,
            }
          : null,
        story: title
          ? {
              title,
              label: 'Behind the scenes',
              headline: title.name,
              text: `A story about ${title.name}.`,
            }
          : null,
      }));
    },
  };
}
