import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';

import type { JournalSort, WatchlistSort } from '../../domain/libraryItems';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import type { Setting } from '../../store/settingsStore';
import { FilterChip } from '../common/FilterChip';
import { Icon } from '../common/Icon';
import { reportSaveFailure } from '../common/reportSaveFailure';
import { SettingsGroup } from '../common/SettingsGroup';
import { SettingsRow } from '../common/SettingsRow';
import { Sheet } from '../common/Sheet';

const SORT_LABELS: Record<WatchlistSort | JournalSort, string> = {
  recent: 'Recent',
  leaving: 'Leaving soon',
  rating: 'Top rated',
  runtime: 'Shortest',
  stars: 'Your rating',
  year: 'Release year',
  name: 'A to Z',
};

interface SortChipProps<Sort> {
  setting: Setting<Sort>;
  sorts: readonly Sort[];
}

export function SortChip<Sort extends WatchlistSort | JournalSort>({
  setting,
  sorts,
}: SortChipProps<Sort>) {
  const { settings } = useRuntime();
  const currentSort = useSetting(setting);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectSort(sort: Sort) {
    setIsSheetVisible(false);
    void reportSaveFailure(settings.setValue(setting, sort));
  }

  return (
    <>
      <FilterChip
        label={SORT_LABELS[currentSort]}
        aria-label={`Sort by: ${SORT_LABELS[currentSort]}`}
        leadingIcon={ArrowDownUp}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        visible={isSheetVisible}
        title="Sort by"
        onClose={() => setIsSheetVisible(false)}
      >
        <SettingsGroup>
          {sorts.map(sort => {
            const label = SORT_LABELS[sort];
            const isSelected = sort === currentSort;
            return (
              <SettingsRow
                key={sort}
                label={label}
                accessibilityLabel={isSelected ? `${label}, selected` : label}
                hasChevron={false}
                trailing={
                  isSelected && <Icon icon={Check} color="accentText" />
                }
                onPress={() => selectSort(sort)}
              />
            );
          })}
        </SettingsGroup>
      </Sheet>
    </>
  );
}
