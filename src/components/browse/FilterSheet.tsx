import { useState } from 'react';

import { useFilterOptions } from '../../api/browse';
import type { BrowseSelection } from '../../types/browse';
import { hasActiveFilter } from '../../utils/hasActiveFilter';
import { Button } from '../common/Button';
import { LoadingView } from '../common/LoadingView';
import { ResetButton } from '../common/ResetButton';
import { RetryRow } from '../common/RetryRow';
import { Sheet } from '../common/Sheet';
import { SheetHeader } from '../common/SheetHeader';
import { Skeleton } from '../common/Skeleton';
import type { FilterDefinition, FilterName } from './filterDefinitions';
import { FilterSection } from './FilterSection';

interface FilterSheetProps {
  /** The filter whose chip opened the sheet, or `null` while it is closed. */
  openFilterName: FilterName | null;
  definitions: FilterDefinition[];
  filters: BrowseSelection;
  /** Absent while the results of `filters` load. */
  resultCount: number | undefined;
  countText: string | undefined;
  onChange: (filters: BrowseSelection) => void;
  onClose: () => void;
}

const TITLE = 'Filters';

function getSubmitLabel(resultCount?: number, countText = 'results'): string {
  return resultCount === 0 ? 'No matches' : `Show ${countText.toLowerCase()}`;
}

/** Each choice applies at once, so the button only reports the count and closes. */
export function FilterSheet({
  openFilterName,
  definitions,
  filters,
  resultCount,
  countText,
  onChange,
  onClose,
}: FilterSheetProps) {
  const options = useFilterOptions();
  const [openSectionOffset, setOpenSectionOffset] = useState<number>();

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
      isHeaderPinned
      header={
        <SheetHeader
          title={TITLE}
          onClose={closeSheet}
          action={
            <ResetButton
              disabled={!hasActiveFilter(filters)}
              onPress={() => onChange({})}
            />
          }
        />
      }
      footer={
        <Button
          label={getSubmitLabel(resultCount, countText)}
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
