import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { LoadingView } from '../common/LoadingView';
import { Skeleton } from '../common/Skeleton';

export function TonightSkeleton() {
  return (
    <LoadingView label="Finding tonight’s pick" style={styles.skeleton}>
      <View style={styles.heading}>
        <Skeleton width="50%" height={12} />
        <Skeleton width="75%" height={40} />
        <Skeleton width="55%" height={14} />
      </View>
      <Skeleton height={70} radius={radii.card} />
      <Skeleton height={sizes.button} radius={radii.control} />
      <View style={styles.row}>
        <Skeleton width="48.5%" height={sizes.button} radius={radii.control} />
        <Skeleton width="48.5%" height={sizes.button} radius={radii.control} />
      </View>
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.gridGap,
    paddingHorizontal: spacing.gutter,
    paddingBottom: sizes.touchTarget + spacing.xs,
  },
  heading: { alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
