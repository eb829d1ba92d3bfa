import type { components, paths } from '../services/http/schema';

type Schemas = components['schemas'];
type BrowseQuery = paths['/api/v1/titles']['get']['parameters']['query'];

export type Advisories = Schemas['Advisories'];
export type Availability = Schemas['Availability'];
export type BrowsePage = Schemas['BrowsePage'];
export type Bundle = Schemas['Bundle'];
export type FilterOptions = Schemas['FilterOptions'];
export type HomeRow = Schemas['HomeRow'];
export type HomeRows = Schemas['HomeRows'];
export type Person = Schemas['Person'];
export type PersonDetails = Schemas['PersonDetails'];
export type Platform = Schemas['Platform'];
export type PlatformList = Schemas['PlatformList'];
export type RecommendationRequest = Schemas['RecommendationRequest'];
export type Region = Schemas['Region'];
export type SearchPage = Schemas['SearchPage'];
export type Suggestion = Schemas['Suggestion'];
export type Title = Schemas['Title'];
export type TitleDetails = Schemas['TitleDetails'];
export type TitleKind = Title['kind'];
export type TitlePage = Schemas['TitlePage'];
export type ViewerContext = Schemas['ViewerContext'];

/** A cached title has the fields of `TitleDetails` once its page has loaded. */
export type TitleWithDetails = Title & Partial<TitleDetails>;

export type RuntimeBand = NonNullable<BrowseQuery['runtimeBand']>;

/** Everything that determines which offers a viewer can play. */
export interface ViewerAccess {
  region: string;
  platformIds: string[];
  bundleRoute: boolean;
  /** The viewer's local calendar date. */
  date: string;
}
