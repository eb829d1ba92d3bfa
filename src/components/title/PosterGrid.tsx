import {
  FlashList,
  type FlashListProps,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useGridLayout } from '../../hooks/useGridLayout';
import type { Title } from '../../types/catalogue';
import { PosterCard } from './PosterCard';

interface PosterGridProps extends Pick<
  FlashListProps<Title>,
  'onEndReached' | 'onScroll' | 'testID'
> {
  titles: readonly Title[];
  header?: ReactElement;
  footer?: ReactElement;
  /** Replaces the default `PosterCard`. */
  renderPoster?: (title: Title, width: number) => ReactElement;
}

const CELL_PADDING = spacing.gridGap / 2;

function renderPosterCard(title: Title, width: number): ReactElement {
  return <PosterCard title={title} width={width} />;
}

export function PosterGrid({
  titles,
  header,
  footer,
  renderPoster = renderPosterCard,
  ...listProps
}: PosterGridProps) {
  const { columnCount, itemWidth } = useGridLayout();
  const renderCell = useCallback(
    ({ item }: ListRenderItemInfo<Title>) => (
      <View style={styles.cell}>{renderPoster(item, itemWidth)}</View>
    ),
    [renderPoster, itemWidth],
  );

  return (
    <FlashList
      {...listProps}
      data={titles}
      renderItem={renderCell}
      keyExtractor={title => title.id}
      numColumns={columnCount}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.edgeRow}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.edgeRow}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.gutter - CELL_PADDING,
    paddingBottom: spacing.lg,
  },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: spacing.md },
  edgeRow: { paddingHorizontal: CELL_PADDING },
});
