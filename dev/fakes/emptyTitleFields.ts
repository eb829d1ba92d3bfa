import type { Title } from '../../src/types/catalogue';

/** The fields of a title whose feed gave only the required ones. */
export const EMPTY_TITLE_FIELDS: Omit<Title, 'id' | 'kind' | 'name' | 'year'> =
  {
    originalName: null,
    imdbId: null,
    posterUrl: null,
    backdropUrl: null,
    tintColor: null,
    rating: null,
    voteCount: null,
    runtimeMin: null,
    totalRuntimeMin: null,
    seasons: null,
    language: null,
    overview: null,
    ageRating: null,
    releaseDate: null,
    genres: [],
    moods: [],
    countries: [],
    directors: [],
    cast: [],
    availability: [],
  };
