import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getPagedTitles,
  loadNextPage,
  type PagedTitlesQuery,
} from '../../api/pagination';
import { useSearchTitles } from '../../api/search';
import { colors, spacing } from '../../constants/theme';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import type { Person, Title } from '../../types/catalogue';
import { RetryRow } from '../common/RetryRow';
import { StateView } from '../common/StateView';
import { PersonRow } from '../person/PersonRow';
import { TitleRow } from '../title/TitleRow';
import { TitleRowsSkeleton } from '../title/TitleRowsSkeleton';

function renderRow({ item }: ListRenderItemInfo<Title>) {
  return <TitleRow title={item} />;
}

function renderPeople(people: readonly Person[]): ReactElement | undefined {
  return people.length === 0 ? undefined : (
    <View style={styles.people}>
      {people.map(person => (
        <PersonRow key={person.name} person={person} />
      ))}
    </View>
  );
}

function renderFooter(query: PagedTitlesQuery): ReactElement | undefined {
  if (query.isFetchNextPageError) {
    return (
      <RetryRow
        title="More results didn’t load"
        isRetrying={query.isFetching}
        onRetry={query.fetchNextPage}
        style={styles.retryRow}
      />
    );
  }
  return query.hasNextPage ? <TitleRowsSkeleton rowCount={1} /> : undefined;
}

/** The last results stay on screen while those for a new `text` load. */
export function SearchResults({ text }: { text: string }) {
  const query = useSearchTitles(text, useViewerAccess().region);
  const titles = useMemo(() => getPagedTitles(query.data), [query.data]);
  const people = query.data?.pages[0]?.people ?? [];
  const listRef = useRef<FlashListRef<Title>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text]);

  if (query.isLoadingError) {
    return (
      <RetryRow
        title="Results didn’t load"
        onRetry={query.refetch}
        style={styles.retryRow}
      />
    );
  }
  if (titles.length === 0 && people.length === 0) {
    return query.isPending || query.isPlaceholderData ? (
      <TitleRowsSkeleton />
    ) : (
      <StateView
        illustration={SearchX}
        title="No luck with that one"
        message={`Nothing matches “${text}”. Try fewer words or another spelling.`}
      />
    );
  }
  return (
    <FlashList
      ref={listRef}
      testID="search-results"
      data={titles}
      renderItem={renderRow}
      keyExtractor={title => title.id}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={renderPeople(people)}
      ListFooterComponent={renderFooter(query)}
    />
  );
}

const styles = StyleSheet.create({
  people: {
    marginBottom: spacing.xs,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  retryRow: { marginHorizontal: spacing.gutter, marginVertical: spacing.md },
});
