import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import {
  useDeferredValue,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { LibraryItem } from '../../domain/library/libraryItems';
import type { ListTitles } from '../../hooks/useListTitles';
import { useSession } from '../../store/session/useSession';
import type { TitleReference } from '../../types/records';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { OfflineBanner } from '../common/OfflineBanner';
import { OpenRowContext, type SwipeableRef } from './SwipeableRow';

interface LibraryListProps<Entry> {
  items: LibraryItem<Entry>[];
  titles: ListTitles;
  header: ReactNode;
  emptyView?: ReactElement;
  /** Return a memoised row, because any change to the list calls this for every visible item. */
  renderRow: (entries: Entry[]) => ReactElement | null;
}

/** A fast fling mounts extra rows, which would otherwise stay mounted. */
const MAX_RECYCLED_ROW_COUNT = 10;
const FIRST_PAGE_ITEM_COUNT = 20;

export function LibraryList<Entry extends { title: TitleReference }>({
  items,
  titles,
  header,
  emptyView,
  renderRow,
}: LibraryListProps<Entry>) {
  const openRowRef = useRef<SwipeableRef>(null);
  // The list lays out every item, so the first frame gets only the first page.
  const isComplete = useDeferredValue(true, false);
  const { titleRepository, services } = useSession();

  // A child's effect runs first, so the top rows do not wait for thousands of titles to load.
  useEffect(() => {
    const titleIds = items
      .slice(0, FIRST_PAGE_ITEM_COUNT)
      .flatMap(item => (item.type === 'row' ? item.entries : []))
      .flatMap(({ title }) => title.id ?? []);
    titleRepository
      .loadTitles(titleIds)
      .catch(error => services.logger.logError('loadTitles', error));
  }, [items, titleRepository, services]);

  function renderItem({ item }: ListRenderItemInfo<LibraryItem<Entry>>) {
    if (item.type === 'row') {
      return renderRow(item.entries);
    }
    return (
      <View style={styles.heading}>
        <AppText
          variant="overline"
          color="textSecondary"
          role="heading"
          style={styles.month}
        >
          {item.key}
        </AppText>
        <AppText variant="captionSmall" color="textSecondary">
          {formatCount(item.titleCount, 'title')}
        </AppText>
      </View>
    );
  }

  function closeOpenRow() {
    openRowRef.current?.current?.close();
    openRowRef.current = null;
  }

  return (
    <OpenRowContext value={openRowRef}>
      <FlashList
        testID="library-list"
        data={isComplete ? items : items.slice(0, FIRST_PAGE_ITEM_COUNT)}
        renderItem={renderItem}
        keyExtractor={({ type, key }) => `${type}/${key}`}
        getItemType={item => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        maxItemsInRecyclePool={MAX_RECYCLED_ROW_COUNT}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={closeOpenRow}
        contentContainerStyle={styles.content}
        ListEmptyComponent={emptyView}
        ListHeaderComponent={
          <View>
            {titles.absence === 'offline' && (
              <OfflineBanner
                message="Some titles haven’t loaded yet"
                onRetry={titles.refetch}
                style={styles.banner}
              />
            )}
            {header}
          </View>
        }
      />
    </OpenRowContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
  },
  month: { flex: 1 },
});
