import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState } from 'react';

import type {
  JournalSort,
  WatchlistSort,
} from '../../domain/library/libraryItems';
import type { Setting } from '../../store/session/settingsStore';
import { useSession } from '../../store/session/useSession';
import { useSetting } from '../../store/session/useSetting';
import { reportSaveFailure } from '../../store/toast';
import type { BrowseSort } from '../../types/browse';
import { FilterChip } from '../common/FilterChip';
import { OptionRow } from '../common/OptionRow';
import { SettingsGroup } from '../common/SettingsGroup';
import { Sheet } from '../common/Sheet';

const SORT_LABELS: Record<WatchlistSort | JournalSort | BrowseSort, string> = {
  popular: 'Popular',
  newest: 'Newest',
  shortest: 'Shortest',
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

export function SortChip<Sort extends keyof typeof SORT_LABELS>({
  setting,
  sorts,
}: SortChipProps<Sort>) {
  const session = useSession();
  const { settings } = session;
  const currentSort = useSetting(setting);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectSort(sort: Sort) {
    setIsSheetVisible(false);
    void reportSaveFailure(session, settings.setValue(setting, sort));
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
          {sorts.map(sort => (
            <OptionRow
              key={sort}
              label={SORT_LABELS[sort]}
              isSelected={sort === currentSort}
              onPress={() => selectSort(sort)}
            />
          ))}
        </SettingsGroup>
      </Sheet>
    </>
  );
}
