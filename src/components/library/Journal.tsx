import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useMemo } from 'react';

import { computeJournalTotals } from '../../domain/journalTotals';
import { buildJournalItems, JOURNAL_SORTS } from '../../domain/libraryItems';
import { useLibrary } from '../../hooks/useLibrary';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import {
  AVAILABILITY_MAX_AGE_MS,
  useListTitles,
} from '../../hooks/useListTitles';
import { journalSortSetting } from '../../store/library/librarySettings';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import { useSetting } from '../../store/session/useSetting';
import { StateView } from '../common/StateView';
import { AbsentTitleRow } from './AbsentTitleRow';
import { JournalEntryLines } from './JournalEntryLines';
import { JOURNAL_POSTER_WIDTH, JournalRow } from './JournalRow';
import { JournalTotalsCard } from './JournalTotalsCard';
import { LibraryList } from './LibraryList';
import { LibraryToolbar } from './LibraryToolbar';
import { NoMatchesView } from './NoMatchesView';
import { SortChip } from './SortChip';
import { useLibraryFilter } from './useLibraryFilter';

export function Journal() {
  const navigation = useNavigation();
  const watched = useLibrary(library => library.watched);
  const { removeWatchedEntry } = useLibraryActions();
  const access = useViewerAccess();
  const sort = useSetting(journalSortSetting);
  const filter = useLibraryFilter();
  const { text, isPlayableOnly } = filter;
  // The rows show no offers, so only the platform filter needs them refetched.
  const titles = useListTitles(
    watched,
    isPlayableOnly ? AVAILABILITY_MAX_AGE_MS : undefined,
  );
  const { findTitle } = titles;
  const items = useMemo(
    () =>
      buildJournalItems(watched, {
        text,
        isPlayableOnly,
        sort,
        access,
        findTitle,
      }),
    [watched, text, isPlayableOnly, sort, access, findTitle],
  );
  const totals = useMemo(
    () => computeJournalTotals(watched, findTitle, access.date),
    [watched, findTitle, access.date],
  );

  function renderRow(titleId: string) {
    const title = findTitle(titleId);
    const entry = watched.get(titleId)!;
    return title ? (
      <JournalRow title={title} entry={entry} />
    ) : (
      <AbsentTitleRow
        absence={titles.absence ?? 'loading'}
        posterWidth={JOURNAL_POSTER_WIDTH}
        onRemove={() => removeWatchedEntry(titleId)}
      >
        <JournalEntryLines entry={entry} />
      </AbsentTitleRow>
    );
  }

  if (watched.size === 0) {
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
          {!filter.isSearchOpen && <JournalTotalsCard totals={totals} />}
          <LibraryToolbar
            filter={filter}
            searchLabel="Search titles and notes"
            sortChip={
              <SortChip setting={journalSortSetting} sorts={JOURNAL_SORTS} />
            }
          />
        </>
      }
    />
  );
}
