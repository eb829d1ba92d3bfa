import type { components, paths } from '../services/http/schema';
import type { ViewerAccess } from './catalogue';

type BrowseQuery = paths['/api/v1/titles']['get']['parameters']['query'];

export type Collection = components['schemas']['Collection'];
export type BrowseSort = NonNullable<BrowseQuery['sort']>;

/** The parameters of a browse request, besides its platforms and page. */
export type BrowseFilters = Omit<
  BrowseQuery,
  keyof ViewerAccess | 'page' | 'person'
>;

/** The filters that are set on Browse. */
export interface BrowseSelection extends Omit<BrowseFilters, 'sort'> {
  /** Replaces the viewer's platforms with one platform, or with `WHOLE_CATALOGUE`. */
  platformId?: string;
}
