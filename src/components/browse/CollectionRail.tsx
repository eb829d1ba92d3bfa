import { FlatList, StyleSheet, View } from 'react-native';

import { useCollections } from '../../api/browse';
import { radii, spacing } from '../../constants/theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useTileScale } from '../../hooks/useTileScale';
import type { Collection } from '../../types/browse';
import { splitIntoBatches } from '../../utils/splitIntoBatches';
import { LoadingView } from '../common/LoadingView';
import { RetryRow } from '../common/RetryRow';
import { Skeleton } from '../common/Skeleton';
import { RailHeader } from '../title/RailHeader';
import { CollectionTile } from './CollectionTile';

interface CollectionRailProps {
  onSelect: (collectionId: string) => void;
  onSeeAll: () => void;
}

const TILE_WIDTH = 160;
const RAIL_HEIGHT = 238;
const SHORT_TILE_HEIGHT = (RAIL_HEIGHT - spacing.gridGap) / 2;
const SKELETON_COLUMN_COUNT = 3;

/** Alternates a column of one tall tile with a column of two short ones. */
function splitIntoColumns(collections: readonly Collection[]): Collection[][] {
  return splitIntoBatches(collections, 3)
    .flatMap(batch => [batch.slice(0, 1), batch.slice(1)])
    .filter(column => column.length > 0);
}

/** Spans the screen from inside the gutters. Renders nothing when no collection has enough titles. */
export function CollectionRail({ onSelect, onSeeAll }: CollectionRailProps) {
  const { data, isLoadingError, isFetching, refetch } = useCollections();
  const scale = useTileScale();
  // A short window has room for one row of short tiles.
  const isSingleRow = useIsShortWindow();
  const width = TILE_WIDTH * scale;
  const railHeight = (isSingleRow ? SHORT_TILE_HEIGHT : RAIL_HEIGHT) * scale;

  if (isLoadingError) {
    return (
      <RetryRow
        title="Collections didn’t load"
        isRetrying={isFetching}
        onRetry={refetch}
        style={styles.retry}
      />
    );
  }
  if (data?.length === 0) {
    return null;
  }
  return (
    <View testID="collection-rail" style={styles.rail}>
      <RailHeader heading="In the mood for…" onSeeAll={data && onSeeAll} />
      {data ? (
        <FlatList
          horizontal
          data={
            isSingleRow ? splitIntoBatches(data, 1) : splitIntoColumns(data)
          }
          keyExtractor={([first]) => first!.id}
          renderItem={({ item: column }) => (
            <View style={styles.column}>
              {column.map(collection => (
                <CollectionTile
                  key={collection.id}
                  collection={collection}
                  width={width}
                  height={
                    column.length === 1
                      ? railHeight
                      : (railHeight - spacing.gridGap) / 2
                  }
                  onPress={onSelect}
                />
              ))}
            </View>
          )}
          initialNumToRender={3}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.columns}
        />
      ) : (
        <LoadingView label="Loading collections" style={styles.columns}>
          {Array.from({ length: SKELETON_COLUMN_COUNT }, (_, index) => (
            <Skeleton
              key={index}
              width={width}
              height={railHeight}
              radius={radii.card}
            />
          ))}
        </LoadingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { marginHorizontal: -spacing.gutter, marginBottom: spacing.xs },
  columns: {
    flexDirection: 'row',
    gap: spacing.gridGap,
    paddingHorizontal: spacing.gutter,
  },
  column: { gap: spacing.gridGap },
  retry: { marginTop: spacing.sm },
});
