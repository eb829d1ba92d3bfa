import { FlashList } from '@shopify/flash-list';
import ListVideo from 'lucide-react-native/icons/list-video';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useLibrary } from '../../hooks/useLibrary';
import { usePushScreen } from '../../hooks/usePushScreen';
import type { TitleList } from '../../types/library';
import { splitIntoBatches } from '../../utils/splitIntoBatches';
import { OfflineBanner } from '../common/OfflineBanner';
import { StateView } from '../common/StateView';
import { PlatformValueCard } from '../platformValue/PlatformValueCard';
import { ListCard } from './ListCard';
import { ListNameSheet } from './ListNameSheet';
import { ListOrderSheet } from './ListOrderSheet';
import { ListsHeader } from './ListsHeader';
import { useListsTitles } from './useListsTitles';

/** At normal text size. */
const MIN_CARD_WIDTH = 130;

function useCardLayout(): { columnCount: number; cardWidth: number } {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = width - 2 * spacing.gutter + spacing.gridGap;
  const columnCount = Math.max(
    1,
    Math.floor(
      rowWidth / (MIN_CARD_WIDTH * Math.max(1, fontScale) + spacing.gridGap),
    ),
  );
  return {
    columnCount,
    cardWidth: Math.floor(rowWidth / columnCount) - spacing.gridGap,
  };
}

export function Lists() {
  const pushScreen = usePushScreen();
  const lists = useLibrary(library => library.lists);
  const { titles, getAvailability } = useListsTitles(lists);
  const { columnCount, cardWidth } = useCardLayout();
  const [sheet, setSheet] = useState<'name' | 'order' | null>(null);

  function renderRow({ item: rowLists }: { item: TitleList[] }) {
    return (
      <View style={styles.row}>
        {rowLists.map(list => (
          <ListCard
            key={list.id}
            list={list}
            availability={getAvailability(list)}
            findTitle={titles.findTitle}
            width={cardWidth}
            onPress={() => pushScreen('List', { listId: list.id })}
          />
        ))}
      </View>
    );
  }

  return (
    <>
      <FlashList
        testID="lists"
        data={splitIntoBatches(lists, columnCount)}
        renderItem={renderRow}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View>
            {titles.absence === 'offline' && (
              <OfflineBanner
                message="Some titles haven’t loaded yet"
                onRetry={titles.refetch}
                style={styles.banner}
              />
            )}
            {lists.length > 0 && (
              <ListsHeader
                lists={lists}
                onCreate={() => setSheet('name')}
                onReorder={() => setSheet('order')}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <View style={styles.emptyView}>
            <StateView
              illustration={ListVideo}
              title="A list for every mood"
              message="Rainy Sundays, date night, films for a friend. See what’s on your platforms."
              action={{
                label: 'New list',
                icon: Plus,
                onPress: () => setSheet('name'),
              }}
            />
          </View>
        }
        ListFooterComponent={<PlatformValueCard />}
      />
      <ListNameSheet
        visible={sheet === 'name'}
        onClose={() => setSheet(null)}
      />
      <ListOrderSheet
        lists={lists}
        visible={sheet === 'order'}
        onClose={() => setSheet(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  banner: { marginBottom: spacing.gridGap },
  row: {
    flexDirection: 'row',
    gap: spacing.gridGap,
    paddingBottom: spacing.gridGap,
  },
  emptyView: {
    marginHorizontal: -spacing.gutter,
    paddingVertical: spacing.xxl,
  },
});
