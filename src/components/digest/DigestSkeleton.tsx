import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { LoadingView } from '../common/LoadingView';
import { Skeleton } from '../common/Skeleton';
import { PickCardSkeleton } from './PickCardSkeleton';

export function DigestSkeleton() {
  return (
    <LoadingView label="Loading your digest" style={styles.skeleton}>
      <Skeleton width="80%" height={34} />
      <PickCardSkeleton />
      <Skeleton height={128} radius={radii.card} />
      <Skeleton height={128} radius={radii.card} />
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
});
