import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCollections } from '../../api/browse';
import { spacing } from '../../constants/theme';
import { useTileScale } from '../../hooks/useTileScale';
import { Sheet } from '../common/Sheet';
import { CollectionTile } from './CollectionTile';

interface CollectionSheetProps {
  visible: boolean;
  onSelect: (collectionId: string) => void;
  onClose: () => void;
}

const MIN_TILE_WIDTH = 130;
const TILE_HEIGHT = 120;

export function CollectionSheet({
  visible,
  onSelect,
  onClose,
}: CollectionSheetProps) {
  const collections = useCollections().data ?? [];
  const scale = useTileScale();
  const rowWidth =
    useWindowDimensions().width - 2 * spacing.gutter + spacing.gridGap;
  const columnCount = Math.floor(
    rowWidth / (MIN_TILE_WIDTH * scale + spacing.gridGap),
  );
  const width = Math.floor(rowWidth / columnCount) - spacing.gridGap;

  function selectCollection(collectionId: string) {
    onClose();
    onSelect(collectionId);
  }

  return (
    <Sheet
      isHeaderPinned
      visible={visible}
      title="Collections"
      onClose={onClose}
    >
      <View style={styles.grid}>
        {collections.map(collection => (
          <CollectionTile
            key={collection.id}
            collection={collection}
            width={width}
            height={TILE_HEIGHT * scale}
            onPress={selectCollection}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gridGap },
});
