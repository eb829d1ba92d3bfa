import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { EMPTY_LIBRARY } from '../../domain/library/library';
import {
  buildJournalItems,
  JOURNAL_SORTS,
} from '../../domain/library/libraryItems';
import { useLibrary } from '../../hooks/useLibrary';
import {
  AVAILABILITY_MAX_AGE_MS,
  useListTitles,
} from '../../hooks/useListTitles';
import {
  journalLayoutSetting,
  journalSortSetting,
} from '../../store/library/librarySettings';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import { useSetting } from '../../store/session/useSetting';
import type { WatchedEntry } from '../../types/library';
import { StateView } from '../common/StateView';
import { YearSummaryCard } from '../year/YearSummaryCard';
import { JournalPoster } from './JournalPoster';
import { JournalRow } from './JournalRow';
import { LayoutToggle } from './LayoutToggle';
import { LibraryList } from './LibraryList';
import { LibraryToolbar } from './LibraryToolbar';
import { NoMatchesView } from './NoMatchesView';
import { SortChip } from './SortChip';
import { useLibraryEntries } from './useLibraryEntries';
import { useLibraryFilter } from './useLibraryFilter';

/** The least width at which a title without artwork shows its name. */
const WALL_POSTER_WIDTH = 80;
const MIN_WALL_COLUMN_COUNT = 3;

function useWallLayout(): { columnCount: number; posterWidth: number } {
  const rowWidth =
    useWindowDimensions().width - 2 * spacing.gutter + spacing.gridGap;
  const columnCount = Math.max(
    MIN_WALL_COLUMN_COUNT,
    Math.floor(rowWidth / (WALL_POSTER_WIDTH + spacing.gridGap)),
  );
  return {
    columnCount,
    posterWidth: Math.floor(rowWidth / columnCount) - spacing.gridGap,
  };
}

export function Journal() {
  const navigation = useNavigation();
  const entries = useLibraryEntries(({ watched }) => watched);
  // Deferred, so that the first rows do not wait for thousands of titles.
  const matched = useDeferredValue(
    useLibrary(({ watched }) => watched),
    EMPTY_LIBRARY.watched,
  );
  const access = useViewerAccess();
  const sort = useSetting(journalSortSetting);
  const isWall = useSetting(journalLayoutSetting) === 'wall';
  const { columnCount, posterWidth } = useWallLayout();
  const filter = useLibraryFilter();
  const { text, isPlayableOnly } = filter;
  // The rows show no offers, so only the platform filter needs them refetched.
  const titles = useListTitles(
    matched,
    isPlayableOnly ? AVAILABILITY_MAX_AGE_MS : undefined,
  );
  const findTitle = useDeferredValue(titles.findTitle);
  const items = useMemo(
    () =>
      buildJournalItems(
        entries,
        { text, isPlayableOnly, sort, access, findTitle },
        isWall ? columnCount : 1,
      ),
    [
      entries,
      text,
      isPlayableOnly,
      sort,
      access,
      findTitle,
      isWall,
      columnCount,
    ],
  );

  function renderRow(rowEntries: WatchedEntry[]) {
    return isWall ? (
      <View style={styles.wallRow}>
        {rowEntries.map((entry, index) => (
          <JournalPoster key={index} entry={entry} width={posterWidth} />
        ))}
      </View>
    ) : (
      <JournalRow entry={rowEntries[0]!} />
    );
  }

  if (entries.length === 0) {
    return (
      <StateView
        illustration={NotebookPen}
        title="Your journal starts here"
        message="Rate what you’ve watched. We’ll learn your taste and never suggest it again."
        action={{
          label: 'Browse titles',
          onPress: () => navigation.navigate('Tabs', { screen: 'Browse' }),
        }}
        secondaryAction={{
          label: 'Import your history',
          onPress: () => navigation.navigate('ImportHistory'),
        }}
      />
    );
  }
  return (
    <LibraryList
      items={items}
      titles={titles}
      renderRow={renderRow}
      emptyView={<NoMatchesView filter={filter} />}
      header={
        <>
          {!filter.isSearchOpen && <YearSummaryCard findTitle={findTitle} />}
          <LibraryToolbar
            filter={filter}
            searchLabel="Search titles and notes"
            sortChip={
              <SortChip setting={journalSortSetting} sorts={JOURNAL_SORTS} />
            }
            trailing={<LayoutToggle />}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  wallRow: {
    flexDirection: 'row',
    gap: spacing.gridGap,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gridGap,
    paddingBottom: 2,
  },
});
