import { useState } from 'react';

import { useFilterOptions } from '../../api/browse';
import type { BrowseFilters } from '../../types/catalogue';
import { Button } from '../common/Button';
import { LoadingView } from '../common/LoadingView';
import { RetryRow } from '../common/RetryRow';
import { Sheet } from '../common/Sheet';
import { SheetHeader } from '../common/SheetHeader';
import { Skeleton } from '../common/Skeleton';
import {
  buildFilterDefinitions,
  formatResultCount,
  hasActiveFilter,
  type FilterName,
} from './filterDefinitions';
import { FilterSection } from './FilterSection';

interface FilterSheetProps {
  /** The filter whose chip opened the sheet, or `null` while it is closed. */
  openFilterName: FilterName | null;
  filters: BrowseFilters;
  /** Absent while the results of `filters` load. */
  resultCount: number | undefined;
  onChange: (filters: BrowseFilters) => void;
  onClose: () => void;
}

const TITLE = 'Filters';

function getSubmitLabel(filters: BrowseFilters, resultCount?: number): string {
  if (resultCount === undefined) {
    return 'Show results';
  }
  return resultCount === 0
    ? 'No matches'
    : `Show ${formatResultCount(resultCount, filters.kind)}`;
}

/** Each choice applies at once, so the button only reports the count and closes. */
export function FilterSheet({
  openFilterName,
  filters,
  resultCount,
  onChange,
  onClose,
}: FilterSheetProps) {
  const options = useFilterOptions();
  const [openSectionOffset, setOpenSectionOffset] = useState<number>();
  const definitions = buildFilterDefinitions(options.data);

  function closeSheet() {
    setOpenSectionOffset(undefined);
    onClose();
  }

  return (
    <Sheet
      visible={openFilterName !== null}
      title={TITLE}
      onClose={closeSheet}
      revealOffset={openSectionOffset}
      header={
        <SheetHeader
          title={TITLE}
          onClose={closeSheet}
          action={
            <Button
              label="Reset"
              variant="link"
              size="compact"
              disabled={!hasActiveFilter(filters)}
              onPress={() => onChange({})}
            />
          }
        />
      }
      footer={
        <Button
          label={getSubmitLabel(filters, resultCount)}
          variant={resultCount === 0 ? 'secondary' : 'primary'}
          onPress={closeSheet}
        />
      }
    >
      {definitions
        .filter(({ choices }) => choices.length > 0)
        .map(definition => {
          const isOpenFilter = definition.name === openFilterName;
          return (
            <FilterSection
              key={definition.name}
              definition={definition}
              value={filters[definition.name]}
              isInitiallyExpanded={isOpenFilter}
              onChange={value =>
                onChange({ ...filters, [definition.name]: value })
              }
              onLayout={({ nativeEvent }) => {
                if (isOpenFilter) {
                  setOpenSectionOffset(
                    offset => offset ?? nativeEvent.layout.y,
                  );
                }
              }}
            />
          );
        })}
      {options.isPending && (
        <LoadingView label="Loading more filters">
          <Skeleton height={120} />
        </LoadingView>
      )}
      {options.isLoadingError && (
        <RetryRow title="Some filters didn’t load" onRetry={options.refetch} />
      )}
    </Sheet>
  );
}
