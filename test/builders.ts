import { EMPTY_TITLE_FIELDS } from '../dev/fakes/emptyTitleFields';
import type {
  Availability,
  Platform,
  Title,
  ViewerAccess,
} from '../src/types/catalogue';
import type { City } from '../src/types/city';

/** A Thursday, at 18:00 local time. */
export const TEST_NOW = new Date(2026, 10, 26, 18);
export const TEST_TODAY = '2026-11-26';

export const TEST_CITY: City = {
  name: 'Manchester',
  area: 'England',
  countryCode: 'GB',
  latitude: 53.48,
  longitude: -2.24,
};

export function buildOffer(fields: Partial<Availability> = {}): Availability {
  return {
    platformId: 'netflix',
    region: 'GB',
    offerType: 'subscription',
    url: 'https://netflix.example/title',
    deepLinkUrl: null,
    viaBundleId: null,
    addedOn: null,
    leavingOn: null,
    ...fields,
  };
}

/** By default the title is on Netflix in GB, and its id is its name in kebab case. */
export function buildTitle(fields: Partial<Title> = {}): Title {
  const name = fields.name ?? 'Alien';
  return {
    ...EMPTY_TITLE_FIELDS,
    id: name.toLowerCase().replace(/\W+/g, '-'),
    kind: 'movie',
    name,
    year: 1979,
    rating: 8.5,
    voteCount: 1000,
    runtimeMin: 117,
    language: 'en',
    genres: ['horror'],
    availability: [buildOffer()],
    ...fields,
  };
}

export function buildPlatform(fields: Partial<Platform> = {}): Platform {
  const name = fields.name ?? 'Netflix';
  return {
    id: name.toLowerCase().replace(/\W+/g, '-'),
    name,
    regions: ['GB', 'US'],
    deepLinkScheme: null,
    monogram: name.charAt(0),
    wordmark: name,
    markPath: null,
    color: '#c11119',
    gradientEndColor: '#7a0a10',
    ...fields,
  };
}

export function buildAccess(fields: Partial<ViewerAccess> = {}): ViewerAccess {
  return {
    region: 'GB',
    platformIds: ['netflix'],
    bundleRoute: false,
    date: TEST_TODAY,
    ...fields,
  };
}
