import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBrowseTitles, useFilterOptions } from '../../api/browse';
import { getPagedTitles } from '../../api/pagination';
import { fonts, sizes, spacing } from '../../constants/theme';
import { hasAnyPlatform } from '../../domain/catalogue/offers';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import type { BrowseSelection } from '../../types/browse';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { StateView } from '../common/StateView';
import { ChoosePlatformsView } from '../title/ChoosePlatformsView';
import { PagedPosterGrid } from '../title/PagedPosterGrid';
import { FilterBar } from './FilterBar';
import {
  buildFilterDefinitions,
  formatResultCount,
  hasActiveFilter,
  type FilterName,
} from './filterDefinitions';
import { FilterSheet } from './FilterSheet';

interface BrowseResultsProps {
  filters: BrowseSelection;
  onChangeFilters: (filters: BrowseSelection) => void;
}

export function BrowseResults({
  filters,
  onChangeFilters,
}: BrowseResultsProps) {
  const access = useViewerAccess();
  const query = useBrowseTitles(filters, access);
  const definitions = buildFilterDefinitions(useFilterOptions().data);
  const [openFilterName, setOpenFilterName] = useState<FilterName | null>(null);
  const titles = useMemo(() => getPagedTitles(query.data), [query.data]);
  const resultCount = query.data?.pages[0]?.totalCount;
  const countText =
    resultCount === undefined
      ? undefined
      : formatResultCount(resultCount, filters.kind);
  useAnnouncement(countText);
  const isFiltered = hasActiveFilter(filters);
  const filtersKey = JSON.stringify(filters);

  const emptyView = isFiltered ? (
    <StateView
      illustration={SearchX}
      title="Nothing fits all of that"
      message="Try dropping a filter or two."
      action={{ label: 'Clear filters', onPress: () => onChangeFilters({}) }}
    />
  ) : (
    <ChoosePlatformsView />
  );

  return (
    <>
      <FilterBar
        key={`bar${filtersKey}`}
        definitions={definitions}
        filters={filters}
        onChange={onChangeFilters}
        onOpenFilter={setOpenFilterName}
      />
      <View style={styles.summary}>
        <AppText
          variant="caption"
          color="textSecondary"

          style={styles.summaryText}
        >
          {countText !== undefined && (
            <>
              <AppText variant="caption" style={styles.count}>
                {countText}
              </AppText>
              {hasAnyPlatform(access)
                ? ' on your platforms'
                : ' in the catalogue'}
            </>
          )}
        </AppText>
        {isFiltered && (
          <Button
            label="Clear"
            variant="link"
            size="compact"
            onPress={() => onChangeFilters({})}
            style={styles.clearButton}
          />
        )}
      </View>
      <PagedPosterGrid
        key={filtersKey}
        query={query}
        titles={titles}
        emptyView={emptyView}
      />
      <FilterSheet
        openFilterName={openFilterName}
        filters={filters}
        resultCount={resultCount}
        onChange={onChangeFilters}
        onClose={() => setOpenFilterName(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
  },
  summaryText: { flex: 1, paddingVertical: spacing.sm },
  count: { fontFamily: fonts.semiBold },
  clearButton: { marginRight: -spacing.xs },
});
