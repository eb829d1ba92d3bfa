import { useState } from 'react';

import { useCollections, useFilterOptions } from '../../api/browse';
import { usePlatforms } from '../../api/platforms';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import type { BrowseSelection } from '../../types/browse';
import { PagedPosterGrid } from '../title/PagedPosterGrid';
import { BrowseEmptyView } from './BrowseEmptyView';
import { BrowseToolbar } from './BrowseToolbar';
import { CollectionRail } from './CollectionRail';
import { CollectionSheet } from './CollectionSheet';
import { FilterBar } from './FilterBar';
import {
  buildFilterDefinitions,
  buildPlatformChoices,
  listActiveFilters,
  type FilterName,
} from './filterDefinitions';
import { FilterSheet } from './FilterSheet';
import { useBrowseResults } from './useBrowseResults';

interface BrowseResultsProps {
  filters: BrowseSelection;
  onChangeFilters: (filters: BrowseSelection) => void;
}

export function BrowseResults({
  filters,
  onChangeFilters,
}: BrowseResultsProps) {
  const access = useViewerAccess();
  const { query, titles, resultCount, countText, hasHiddenTitles, scopeText } =
    useBrowseResults(filters);
  const definitions = buildFilterDefinitions(
    useFilterOptions().data,
    buildPlatformChoices(usePlatforms(access.region).data?.items ?? [], access),
  );
  const activeFilters = listActiveFilters(
    filters,
    definitions,
    useCollections().data ?? [],
  );
  const [openFilterName, setOpenFilterName] = useState<FilterName | null>(null);
  const [isCollectionSheetVisible, setIsCollectionSheetVisible] =
    useState(false);
  const filtersKey = JSON.stringify(filters);
  const selectCollection = (collection: string) =>
    onChangeFilters({ collection });

  useAnnouncement(query.data?.pages.length === 1 ? countText : undefined);
  useAndroidBack(filters.collection !== undefined, () => onChangeFilters({}));

  return (
    <>
      <FilterBar
        key={`bar${filtersKey}`}
        definitions={definitions}
        activeFilters={activeFilters}
        onRemove={name => onChangeFilters({ ...filters, [name]: undefined })}
        onClear={() => onChangeFilters({})}
        onOpenFilter={setOpenFilterName}
      />
      <PagedPosterGrid
        key={filtersKey}
        query={query}
        titles={titles}
        header={
          <>
            {activeFilters.length === 0 && (
              <CollectionRail
                onSelect={selectCollection}
                onSeeAll={() => setIsCollectionSheetVisible(true)}
              />
            )}
            <BrowseToolbar countText={countText} scopeText={scopeText} />
          </>
        }
        emptyView={
          <BrowseEmptyView
            filters={filters}
            hasHiddenTitles={hasHiddenTitles}
            onChangeFilters={onChangeFilters}
          />
        }
      />
      <FilterSheet
        openFilterName={openFilterName}
        definitions={definitions}
        filters={filters}
        resultCount={resultCount}
        countText={countText}
        onChange={onChangeFilters}
        onClose={() => setOpenFilterName(null)}
      />
      <CollectionSheet
        visible={isCollectionSheetVisible}
        onSelect={selectCollection}
        onClose={() => setIsCollectionSheetVisible(false)}
      />
    </>
  );
}
