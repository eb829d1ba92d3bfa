import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { LoadingView } from '../common/LoadingView';
import { Skeleton } from '../common/Skeleton';

export function TitleRowsSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <LoadingView label="Loading titles" style={styles.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={54} height={81} radius={radii.thumbnail} />
          <View style={styles.text}>
            <Skeleton width="70%" height={16} />
            <Skeleton width="55%" height={12} />
            <Skeleton width="30%" height={12} />
          </View>
        </View>
      ))}
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  rows: { flexShrink: 1, paddingHorizontal: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, height: 100 },
  text: { flex: 1, gap: spacing.gridGap },
});
