import type { BrowseFilters } from './catalogue';

/** The filters that are set on Browse. */
export interface BrowseSelection extends BrowseFilters {
  descriptor?: string;
}
