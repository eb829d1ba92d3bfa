import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { useGridLayout } from '../../hooks/useGridLayout';
import { LoadingView } from '../common/LoadingView';
import { Skeleton } from '../common/Skeleton';

interface PosterGridSkeletonProps {
  rowCount?: number;
  style?: StyleProp<ViewStyle>;
}

/** Has no gutter of its own, so that it also fits a grid's footer. */
export function PosterGridSkeleton({
  rowCount = 3,
  style,
}: PosterGridSkeletonProps) {
  const { columnCount, itemWidth } = useGridLayout();

  return (
    <LoadingView label="Loading titles" style={[styles.grid, style]}>
      {Array.from({ length: rowCount * columnCount }, (_, index) => (
        <View key={index} style={styles.card}>
          <Skeleton
            width={itemWidth}
            height={itemWidth / sizes.posterAspectRatio}
            radius={radii.poster}
          />
          <Skeleton width="70%" height={12} />
        </View>
      ))}
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: spacing.gridGap,
  },
  card: { gap: spacing.md, paddingBottom: spacing.lg },
});
