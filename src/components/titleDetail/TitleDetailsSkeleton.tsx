import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../../constants/theme';
import { LoadingView } from '../common/LoadingView';
import { Skeleton } from '../common/Skeleton';
import { SUMMARY_OVERLAP, useBackdropHeight } from './useBackdropHeight';

/** Sits under a `ScreenHeader`. */
export function TitleDetailsSkeleton() {
  const headerHeight = useSafeAreaInsets().top + sizes.headerHeight;
  const paddingTop = useBackdropHeight() - SUMMARY_OVERLAP - headerHeight;

  return (
    <LoadingView label="Loading details" style={[styles.body, { paddingTop }]}>
      <View style={styles.summary}>
        <Skeleton width={92} height={138} radius={radii.thumbnail} />
        <View style={styles.text}>
          <Skeleton width="85%" height={28} />
          <Skeleton width="60%" height={14} />
          <Skeleton width="70%" height={14} />
        </View>
      </View>
      <Skeleton height={sizes.button} radius={radii.control} />
      <Skeleton height={sizes.touchTarget} radius={radii.control} />
      <Skeleton height={14} />
      <Skeleton height={14} />
      <Skeleton width="60%" height={14} />
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
  summary: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.lg,
    marginBottom: 6,
  },
  text: { flex: 1, gap: spacing.gridGap },
});
