import { useNavigation } from '@react-navigation/native';
import Tv from 'lucide-react-native/icons/tv';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { toRows } from '../../domain/library/libraryItems';
import { listWatchingEntries } from '../../domain/series/watchingList';
import { useLibrary } from '../../hooks/useLibrary';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import {
  AVAILABILITY_MAX_AGE_MS,
  useListTitles,
} from '../../hooks/useListTitles';
import type { SeriesProgress } from '../../types/library';
import { BlockedAlertsNotice } from '../alerts/BlockedAlertsNotice';
import { StateView } from '../common/StateView';
import { LibraryList } from '../library/LibraryList';
import { ReferenceRow } from '../library/ReferenceRow';
import { useLibraryEntries } from '../library/useLibraryEntries';
import { WATCHLIST_POSTER_WIDTH } from '../library/WatchlistRow';
import { useStableOrder } from './useStableOrder';
import { WatchingRow } from './WatchingRow';

/** The Library's list of series in progress. */
export function Watching() {
  const navigation = useNavigation();
  const progress = useLibrary(library => library.progress);
  const watched = useLibrary(library => library.watched);
  const unmatchedWatched = useLibrary(library => library.unmatched.watched);
  const allEntries = useLibraryEntries(collections => collections.progress);
  const { removeProgress } = useLibraryActions();
  const titles = useListTitles(progress, AVAILABILITY_MAX_AGE_MS);
  const { findTitle } = titles;
  const entries = useStableOrder(
    useMemo(
      () =>
        listWatchingEntries(
          allEntries,
          findTitle,
          titleKey => watched.has(titleKey) || unmatchedWatched.has(titleKey),
        ),
      [allEntries, findTitle, watched, unmatchedWatched],
    ),
  );
  const items = useMemo(() => toRows(entries), [entries]);

  function renderRow([entry]: SeriesProgress[]) {
    return (
      <ReferenceRow
        reference={entry!.title}
        titles={titles}
        posterWidth={WATCHLIST_POSTER_WIDTH}
        onRemove={removeProgress}
        renderTitle={title => <WatchingRow title={title} />}
      />
    );
  }

  if (entries.length === 0) {
    return (
      <StateView
        illustration={Tv}
        title="Nothing on the go"
        message="Open a series and tick the last episode you saw. We’ll keep your place."
        action={{
          label: 'Find a series',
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
      header={<BlockedAlertsNotice style={styles.notice} />}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
});
