import { useNavigation } from '@react-navigation/native';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import {
  buildWatchlistItems,
  WATCHLIST_SORTS,
} from '../../domain/library/libraryItems';
import { useLibrary } from '../../hooks/useLibrary';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import {
  AVAILABILITY_MAX_AGE_MS,
  useListTitles,
} from '../../hooks/useListTitles';
import { watchlistSortSetting } from '../../store/library/librarySettings';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import { useSetting } from '../../store/session/useSetting';
import type { WatchlistItem } from '../../types/library';
import { BlockedAlertsNotice } from '../alerts/BlockedAlertsNotice';
import { StateView } from '../common/StateView';
import { LibraryList } from './LibraryList';
import { LibraryToolbar } from './LibraryToolbar';
import { NoMatchesView } from './NoMatchesView';
import { ReferenceRow } from './ReferenceRow';
import { SortChip } from './SortChip';
import { useLibraryEntries } from './useLibraryEntries';
import { useLibraryFilter } from './useLibraryFilter';
import { WATCHLIST_POSTER_WIDTH, WatchlistRow } from './WatchlistRow';

export function Watchlist() {
  const navigation = useNavigation();
  const watchlist = useLibrary(library => library.watchlist);
  const entries = useLibraryEntries(collections => collections.watchlist);
  const { removeFromWatchlist } = useLibraryActions();
  const access = useViewerAccess();
  const sort = useSetting(watchlistSortSetting);
  const filter = useLibraryFilter();
  const titles = useListTitles(watchlist, AVAILABILITY_MAX_AGE_MS);
  const { findTitle } = titles;
  const { text, isPlayableOnly } = filter;
  const items = useMemo(
    () =>
      buildWatchlistItems(entries, {
        text,
        isPlayableOnly,
        sort,
        access,
        findTitle,
      }),
    [entries, text, isPlayableOnly, sort, access, findTitle],
  );

  function renderRow([entry]: WatchlistItem[]) {
    return (
      <ReferenceRow
        reference={entry!.title}
        titles={titles}
        posterWidth={WATCHLIST_POSTER_WIDTH}
        onRemove={removeFromWatchlist}
        renderTitle={title => <WatchlistRow title={title} />}
      />
    );
  }

  if (entries.length === 0) {
    return (
      <StateView
        illustration={BookmarkPlus}
        title="Nothing saved yet"
        message="Add a title and ring its bell. We’ll tell you when it arrives, or before it leaves."
        action={{
          label: 'Browse titles',
          onPress: () => navigation.navigate('Tabs', { screen: 'Browse' }),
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
          {!filter.isSearchOpen && (
            <BlockedAlertsNotice style={styles.notice} />
          )}
          <LibraryToolbar
            filter={filter}
            searchLabel="Search your watchlist"
            sortChip={
              <SortChip
                setting={watchlistSortSetting}
                sorts={WATCHLIST_SORTS}
              />
            }
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
});
